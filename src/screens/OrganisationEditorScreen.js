import { StackScreen } from '../components';

export function OrganisationEditorScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
