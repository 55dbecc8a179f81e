import { StackScreen } from '../components';

export function PerformanceScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
