import { StackScreen } from '../components';

export function ExportScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
