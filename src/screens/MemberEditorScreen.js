import { StackScreen } from '../components';

export function MemberEditorScreen({ navigation, route }) {
  return <StackScreen title={route.name} onBack={navigation.goBack} />;
}
