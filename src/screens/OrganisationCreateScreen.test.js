import { fireEvent, screen } from '@testing-library/react-native';

import { respondWithError } from '../../test/fakeApi';
import { pressButton } from '../../test/renderApp';
import { renderScreen } from '../../test/renderScreen';
import { OrganisationCreateScreen } from './OrganisationCreateScreen';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IN', regionCode: 'IN', currencyCode: 'INR' }],
  getCalendars: () => [{ timeZone: 'Asia/Calcutta' }],
}));

const LOOKUP_ROUTES = {
  'GET /currencies': { items: [{ code: 'INR', name: 'Indian Rupee' }] },
  'GET /timezones': { items: [{ name: 'Asia/Kolkata', country_name: 'India', utc_offset: '+05:30' }] },
};

test("the currency defaults to the device's", async () => {
  await renderScreen(OrganisationCreateScreen, { routes: LOOKUP_ROUTES });
  expect(screen.getByRole('button', { name: 'Currency, INR · Indian Rupee' })).toBeOnTheScreen();
});

test("the device's legacy time zone name stays selected", async () => {
  await renderScreen(OrganisationCreateScreen, { routes: LOOKUP_ROUTES });
  expect(screen.getByRole('button', { name: 'Time zone, Asia/Calcutta' })).toBeOnTheScreen();
});

test('a list that failed to load can be retried', async () => {
  const routes = { ...LOOKUP_ROUTES, 'GET /currencies': respondWithError(500) };
  const { api } = await renderScreen(OrganisationCreateScreen, { routes });
  Object.assign(api.routes, LOOKUP_ROUTES);
  await pressButton('Retry');
  expect(screen.getByRole('button', { name: 'Currency, INR · Indian Rupee' })).toBeOnTheScreen();
});

test('a retry repeats the id of the failed attempt', async () => {
  const routes = { ...LOOKUP_ROUTES, 'POST /orgs': respondWithError(500) };
  const { api } = await renderScreen(OrganisationCreateScreen, { routes });
  await fireEvent.changeText(screen.getByLabelText('Organisation name'), 'Goa Retreats');
  await pressButton('Create organisation');
  await pressButton('Create organisation');
  const [firstId, secondId] = api.getRequests('POST /orgs').map(({ body }) => body.id);
  expect(firstId).toEqual(expect.any(String));
  expect(secondId).toBe(firstId);
});
