import { StackScreen } from '../components';

export function BookingMoveScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
