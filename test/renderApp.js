import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppContent } from '../src/app/AppContent';
import { AppProviders } from '../src/app/AppProviders';
import { TOKENS } from './fakeServices';
import { createTestContext, flushRequests } from './renderScreen';

jest.mock('../src/screens/DashboardScreen', () => ({
  DashboardScreen: require('./SampleScreen').SampleScreen,
}));

/** Cold-starts the whole app, with SampleScreen as its first tab. AsyncStorage lasts until the test ends. */
export async function renderApp({ routes, ...options } = {}) {
  const context = createTestContext({
    routes: {
      'GET /sample': 'Sample text',
      'POST /auth/token': TOKENS,
      'POST /auth/logout': null,
      ...routes,
    },
    ...options,
  });
  await render(
    <AppProviders store={context.store} services={context.services}>
      <AppContent />
    </AppProviders>,
  );
  await flushRequests();
  return context;
}

export async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await flushRequests();
}

export function completeSignIn({ browserSheet }) {
  browserSheet.open.mockImplementation(
    async (url, redirectUri) => `${redirectUri}?code=code-1&state=${new URL(url).searchParams.get('state')}`,
  );
  return pressButton('Sign in with email');
}
