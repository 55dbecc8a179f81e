import { StackScreen } from '../components';

export function ProfileEditorScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
