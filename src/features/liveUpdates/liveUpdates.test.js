import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildMembership, buildOrganisation, buildUser } from '../../../test/factories';
import { createFakeEventServer } from '../../../test/fakeEventServer';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, flushRequests } from '../../../test/renderScreen';

const BOOKING_CHANGE = { type: 'booking', id: 'booking-1', property_id: 'property-1' };

async function renderLiveApp(options) {
  const server = createFakeEventServer();
  const { api } = await renderApp({ services: { streamingFetch: server.streamingFetch }, ...options });
  server.sendEvent('resync');
  await advanceTime(1_000);
  const initialRequestCount = api.getRequests('GET /sample').length;
  return { api, server, getRefetchCount: () => api.getRequests('GET /sample').length - initialRequestCount };
}

async function setAppState(state) {
  AppState.currentState = state;
  await act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await flushRequests();
}

async function sendChanges(server, { count, intervalMs }) {
  for (let index = 0; index < count; index += 1) {
    server.sendEvent('change', BOOKING_CHANGE);
    await advanceTime(intervalMs);
  }
}

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
});

test('a single change shows within half a second', async () => {
  const { api, server } = await renderLiveApp();
  api.routes['GET /sample'] = 'Changed text';
  await sendChanges(server, { count: 1, intervalMs: 500 });
  expect(screen.getByText('Changed text')).toBeOnTheScreen();
});

test('a burst of changes causes one refetch', async () => {
  const { server, getRefetchCount } = await renderLiveApp();
  await sendChanges(server, { count: 20, intervalMs: 50 });
  await advanceTime(1_000);
  expect(getRefetchCount()).toBe(1);
});

test('continuous changes do not postpone the refetch', async () => {
  const { server, getRefetchCount } = await renderLiveApp();
  await sendChanges(server, { count: 25, intervalMs: 100 });
  expect(getRefetchCount()).toBe(1);
});

test('an open stream needs no polling', async () => {
  const { getRefetchCount } = await renderLiveApp();
  await advanceTime(30_000);
  expect(getRefetchCount()).toBe(0);
});

test('a stream that is down is replaced by polling every 10 s', async () => {
  const { server, getRefetchCount } = await renderLiveApp();
  server.status = 503;
  server.closeConnection();
  await advanceTime(1_000);
  const refetchCountAtDisconnect = getRefetchCount();
  await advanceTime(30_000);
  expect(getRefetchCount() - refetchCountAtDisconnect).toBe(3);
});

test('the background makes no requests', async () => {
  const { server, getRefetchCount } = await renderLiveApp();
  await setAppState('background');
  await advanceTime(120_000);
  expect(getRefetchCount()).toBe(0);
  expect(server.streamingFetch).toHaveBeenCalledTimes(1);
});

test('returning to the foreground refetches and reopens the stream', async () => {
  const { server, getRefetchCount } = await renderLiveApp();
  await setAppState('background');
  await setAppState('active');
  expect(getRefetchCount()).toBe(1);
  expect(server.streamingFetch).toHaveBeenCalledTimes(2);
});

test("today rolls over at the organisation's midnight", async () => {
  const createUserOn = (today) =>
    buildUser({
      memberships: [buildMembership({ org: buildOrganisation({ timezone: 'Asia/Makassar', today }) })],
    });
  jest.setSystemTime(new Date('2027-03-09T15:59:45Z'));
  const { api } = await renderLiveApp({ user: createUserOn('2027-03-09') });
  api.routes['GET /me'] = createUserOn('2027-03-10');
  await advanceTime(25_000);
  expect(screen.getByText('2027-03-10')).toBeOnTheScreen();
});
