import { render } from '@testing-library/react-native';

import { AppContent } from '../src/app/AppContent';
import { AppProviders } from '../src/app/AppProviders';
import { advanceTime, createTestContext } from './renderScreen';

/** Starts the whole app as after a cold start. AsyncStorage keeps its content until the test ends. */
export async function renderApp(options) {
  const context = createTestContext(options);
  await render(
    <AppProviders store={context.store} services={context.services}>
      <AppContent />
    </AppProviders>,
  );
  await advanceTime();
  return context;
}
