import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProperty } from '../../../test/factories';
import { failWithNetworkError, neverRespond, respondWithError } from '../../../test/fakeApi';
import { pressButton, renderApp } from '../../../test/renderApp';
import { advanceTime, flushRequests } from '../../../test/renderScreen';

async function refetchWith(api, response) {
  api.routes['GET /sample'] = response;
  await advanceTime(10_000);
}

test('a failed load offers Retry', async () => {
  const { api } = await renderApp({ routes: { 'GET /sample': respondWithError(500) } });
  api.routes['GET /sample'] = 'Sample text';
  await pressButton('Retry');
  expect(screen.getByText('Sample text')).toBeOnTheScreen();
});

test('a failed refetch keeps the content and says how old it is', async () => {
  const { api } = await renderApp();
  await refetchWith(api, respondWithError(500));
  expect(screen.getByText('Sample text')).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn't refresh — updated/)).toBeOnTheScreen();
});

test('a refetch that is refused removes the content', async () => {
  const { api } = await renderApp();
  await refetchWith(api, respondWithError(403, { code: 'property_not_assigned' }));
  expect(screen.queryByText('Sample text')).toBeNull();
});

test("the previous scope's content does not show while the next loads", async () => {
  const properties = [buildProperty(), buildProperty({ id: 'property-2', name: 'Villa Azul' })];
  const { api } = await renderApp({ properties });
  api.routes['GET /sample'] = neverRespond;
  await pressButton('Showing All properties');
  await fireEvent.press(screen.getByRole('radio', { name: /Villa Azul/ }));
  await flushRequests();
  expect(screen.getByText('Skeleton')).toBeOnTheScreen();
});

test('a lost network disables writes and says why', async () => {
  const { services } = await renderApp();
  await act(() => services.network.setConnected(false));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText("You're offline. Reconnect to make changes.")).toBeOnTheScreen();
});

test('an unreachable server disables writes until it answers again', async () => {
  const { api } = await renderApp();
  await refetchWith(api, failWithNetworkError);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await refetchWith(api, 'Sample text');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
