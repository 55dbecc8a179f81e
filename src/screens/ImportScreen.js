import { StackScreen } from '../components';

export function ImportScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
