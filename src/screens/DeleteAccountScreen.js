import { StackScreen } from '../components';

export function DeleteAccountScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
