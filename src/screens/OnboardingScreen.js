import { StackScreen } from '../components';
import { SignOutLink } from '../features/session/SignOutLink';

export function OnboardingScreen({ route }) {
  return <StackScreen title={route.name} headerRight={<SignOutLink />} />;
}
