import { StackScreen } from '../components';

export function RevenueHistoryScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
