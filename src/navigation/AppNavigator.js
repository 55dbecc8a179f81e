import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { useSelector } from 'react-redux';

import { useRestoredDraft, useSaveDraftOnExpiry } from '../features/drafts/draftHooks';
import { selectIsSignedIn, selectMembershipId, selectUser } from '../features/session/sessionSlice';
import { AccountLoadingScreen } from '../screens/AccountLoadingScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { OrganisationPickerScreen } from '../screens/OrganisationPickerScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { colors } from '../styles/colors';
import { MainStack } from './MainStack';
import { ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.action,
    background: colors.pageBackground,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};

const GATE_SCREENS = {
  [ROUTES.signIn]: SignInScreen,
  [ROUTES.accountLoading]: AccountLoadingScreen,
  [ROUTES.organisationPicker]: OrganisationPickerScreen,
  [ROUTES.onboarding]: OnboardingScreen,
};

/** The route that the user must complete before an organisation opens, or null. */
function selectGateRoute(state) {
  const user = selectUser(state);
  if (!selectIsSignedIn(state)) return ROUTES.signIn;
  if (!user) return ROUTES.accountLoading;
  if (selectMembershipId(state)) return null;
  return user.memberships.length > 0 ? ROUTES.organisationPicker : ROUTES.onboarding;
}

/** Reopens the same screens, with the same route keys, after an expired session. */
function RestorableContainer({ draftKey, children }) {
  const containerRef = useRef(null);
  const stateRef = useRef(undefined);
  const initialState = useRestoredDraft(draftKey);
  useSaveDraftOnExpiry(draftKey, () => stateRef.current);

  function recordState() {
    stateRef.current = containerRef.current.getRootState();
  }

  return (
    <NavigationContainer
      ref={containerRef}
      theme={THEME}
      initialState={initialState}
      onReady={recordState}
      onStateChange={recordState}
    >
      {children}
    </NavigationContainer>
  );
}

export function AppNavigator() {
  const gateRoute = useSelector(selectGateRoute);
  const membershipId = useSelector(selectMembershipId);
  // A new key unmounts every screen, so none carries state from one user or organisation to the next.
  const key = gateRoute ?? membershipId;

  return (
    <RestorableContainer key={key} draftKey={key}>
      {gateRoute ? (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name={gateRoute} component={GATE_SCREENS[gateRoute]} />
          {gateRoute === ROUTES.onboarding && (
            <Stack.Screen name={ROUTES.deleteAccount} component={DeleteAccountScreen} />
          )}
        </Stack.Navigator>
      ) : (
        <MainStack />
      )}
    </RestorableContainer>
  );
}
