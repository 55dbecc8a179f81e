import { StackScreen } from '../components';

export function BookingEditorScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
