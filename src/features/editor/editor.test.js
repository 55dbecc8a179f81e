import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/factories';
import { respondWithError } from '../../../test/fakeApi';
import { completeSignIn, pressButton, renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/renderScreen';

async function renderEditedOrganisation() {
  const emptyList = { items: [] };
  const context = await renderApp({
    routes: {
      'GET /members': emptyList,
      'GET /currencies': emptyList,
      'GET /timezones': emptyList,
      'PATCH /orgs/org-1': {},
    },
  });
  await fireEvent.press(screen.getByText('Settings'));
  await pressButton(/Europe\/Lisbon/);
  await fireEvent.changeText(screen.getByLabelText('Organisation name'), 'Costa Villas');
  return context;
}

async function expireSession(api) {
  const unauthorised = respondWithError(401);
  Object.assign(api.routes, { 'GET /me': unauthorised, 'POST /auth/refresh': unauthorised });
  await advanceTime(10_000);
  api.routes['GET /me'] = buildUser();
}

test('an edit that outlived an expired session is saved', async () => {
  const { api, services } = await renderEditedOrganisation();
  await expireSession(api);
  await completeSignIn(services);
  await pressButton('Save');
  expect(api.getRequests('PATCH /orgs/org-1')).toMatchObject([{ body: { name: 'Costa Villas' } }]);
});

test('a failed save keeps what was typed', async () => {
  const { api } = await renderEditedOrganisation();
  api.routes['PATCH /orgs/org-1'] = respondWithError(500, { code: 'internal_error' });
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong on our side/);
  expect(screen.getByLabelText('Organisation name')).toHaveDisplayValue('Costa Villas');
});
