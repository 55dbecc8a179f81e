import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/factories';
import { respondWithError } from '../../../test/fakeApi';
import { completeSignIn, pressButton, renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/renderScreen';
import { signOut } from '../session/sessionThunks';

jest.mock('../../screens/BookingEditorScreen', () => ({
  BookingEditorScreen: require('../../../test/SampleScreen').SampleScreen,
}));

async function renderEditedForm() {
  const context = await renderApp();
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Late arrival');
  return context;
}

async function expireSession(api) {
  const unauthorised = respondWithError(401);
  Object.assign(api.routes, { 'GET /sample': unauthorised, 'POST /auth/refresh': unauthorised });
  await advanceTime(10_000);
  api.routes['GET /sample'] = 'Sample text';
}

test('an unsaved form returns when the same user signs in after expiry', async () => {
  const { api, services } = await renderEditedForm();
  await expireSession(api);
  await completeSignIn(services);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late arrival');
});

test('a form above the tabs reopens after expiry', async () => {
  const { api, services } = await renderApp();
  await pressButton('Open editor');
  await fireEvent.changeText(screen.getByLabelText('Note'), 'Late arrival');
  await expireSession(api);
  await completeSignIn(services);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late arrival');
});

test("another user does not see an expired session's form", async () => {
  const { api, services } = await renderEditedForm();
  await expireSession(api);
  api.routes['GET /me'] = buildUser({ id: 'user-2' });
  await completeSignIn(services);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('signing out keeps no form', async () => {
  const { services, store } = await renderEditedForm();
  await act(() => store.dispatch(signOut()));
  await completeSignIn(services);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
