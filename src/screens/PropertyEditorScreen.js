import { StackScreen } from '../components';

export function PropertyEditorScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
