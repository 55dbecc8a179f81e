import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { baseApi } from '../src/api/baseApi';
import { AppProviders } from '../src/app/AppProviders';
import { createStore } from '../src/app/store';
import { sessionRestored } from '../src/features/session/sessionSlice';
import { ROUTES } from '../src/navigation/routes';
import { buildMembership, buildProperty, buildUser } from './factories';
import { installFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';

const REQUEST_ROUND_COUNT = 5;

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;
const stores = [];

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  stores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState()));
  jest.clearAllTimers();
  jest.useRealTimers();
  await AsyncStorage.clear();
});

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets requests finish and render, including those that each render starts in turn. */
export async function flushRequests() {
  for (let round = 0; round < REQUEST_ROUND_COUNT; round += 1) await advanceTime(50);
}

/** Creates a store whose API is fake. GET /me and GET /properties have default responses. */
export function createTestContext({
  user = buildUser(),
  properties = [buildProperty()],
  routes,
  services,
} = {}) {
  const api = installFakeApi({ 'GET /me': user, 'GET /properties': { items: properties }, ...routes });
  const fakeServices = createFakeServices(services);
  const store = createStore(fakeServices);
  stores.push(store);
  return { api, services: fakeServices, store };
}

/**
 * Renders one screen for a signed-in member, above an empty one that it can go back to. Every other route
 * is empty too: `navigation.getCurrentRoute()` tells where the screen navigated.
 */
export async function renderScreen(Screen, { params, membership = buildMembership(), ...options } = {}) {
  const user = buildUser({ memberships: [membership] });
  const { api, services, store } = createTestContext({ user, ...options });
  const navigation = createNavigationContainerRef();
  await store.dispatch((dispatch, getState, { tokenManager }) => tokenManager.restoreTokens());
  store.dispatch(sessionRestored({ isSignedIn: true, user, organisationId: membership.org.id }));

  await render(
    <AppProviders store={store} services={services}>
      <NavigationContainer
        ref={navigation}
        initialState={{ index: 1, routes: [{ name: ROUTES.mainTabs }, { name: 'ScreenUnderTest', params }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" component={Screen} />
          {Object.values(ROUTES).map((name) => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushRequests();
  return { api, navigation, services, store };
}
