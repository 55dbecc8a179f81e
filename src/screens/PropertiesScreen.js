import { StackScreen } from '../components';

export function PropertiesScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
