import { StackScreen } from '../components';

export function BookingOverviewScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
