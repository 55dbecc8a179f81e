import { StackScreen } from '../components';

export function OrganisationCreateScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
