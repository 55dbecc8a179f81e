import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildMembership, buildUser } from '../../../test/factories';
import { failWithNetworkError, neverRespond } from '../../../test/fakeApi';
import { pressButton, renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/renderScreen';
import { OFFLINE_CACHE_KEY } from '../../app/persistence';
import { signOut } from '../session/sessionThunks';

async function fillCache(options) {
  jest.setSystemTime(new Date('2027-01-10T14:32:00Z'));
  const context = await renderApp(options);
  await advanceTime(1_000);
  return context;
}

async function restartApp(response) {
  await screen.unmount();
  await renderApp({ routes: { 'GET /me': response, 'GET /properties': response, 'GET /sample': response } });
}

test('a cold start draws cached data before any response', async () => {
  await fillCache();
  await restartApp(neverRespond);
  expect(screen.getByText('Sample text')).toBeOnTheScreen();
});

test('a cold start without a server shows the time of the cached data', async () => {
  await fillCache();
  jest.setSystemTime(new Date('2027-01-10T18:00:00Z'));
  await restartApp(failWithNetworkError);
  expect(screen.getByText('Offline — updated 14:32')).toBeOnTheScreen();
});

test('data of an earlier day shows its date', async () => {
  await fillCache();
  jest.setSystemTime(new Date('2027-01-11T08:00:00Z'));
  await restartApp(failWithNetworkError);
  expect(screen.getByText('Offline — updated 10 Jan, 14:32')).toBeOnTheScreen();
});

test('sign-out erases the stored cache', async () => {
  const { store } = await fillCache();
  await act(() => store.dispatch(signOut()));
  await advanceTime(1_000);
  expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toBeNull();
});

test("a change of assignments erases the member's cached responses", async () => {
  const createStaff = (propertyIds) =>
    buildUser({ memberships: [buildMembership({ role: 'staff', property_ids: propertyIds })] });
  const { api } = await fillCache({ user: createStaff(['property-1', 'property-2']) });
  Object.assign(api.routes, { 'GET /me': createStaff(['property-1']), 'GET /sample': failWithNetworkError });
  await advanceTime(11_000);
  expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).not.toContain('Sample text');
});

test('a cached response that breaks its screen is discarded', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await fillCache();
  const text = await AsyncStorage.getItem(OFFLINE_CACHE_KEY);
  await AsyncStorage.setItem(OFFLINE_CACHE_KEY, text.replace('"Sample text"', '{"shape":"outdated"}'));
  await screen.unmount();
  await renderApp();
  await pressButton('Try again');
  expect(screen.getByText('Sample text')).toBeOnTheScreen();
});

test.each([
  ['truncated', (text) => text.slice(0, -5)],
  ['of another version', (text) => JSON.stringify({ ...JSON.parse(text), version: 0 })],
  ['of another shape', (text) => JSON.stringify({ ...JSON.parse(text), value: { user: 1 } })],
])('a cache that is %s is discarded', async (_, damageText) => {
  await fillCache();
  await AsyncStorage.setItem(OFFLINE_CACHE_KEY, damageText(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)));
  await restartApp(failWithNetworkError);
  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
