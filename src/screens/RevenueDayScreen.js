import { StackScreen } from '../components';

export function RevenueDayScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
