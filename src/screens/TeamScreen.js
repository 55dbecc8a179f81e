import { StackScreen } from '../components';

export function TeamScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
