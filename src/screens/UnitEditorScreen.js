import { StackScreen } from '../components';

export function UnitEditorScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
