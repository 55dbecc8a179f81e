import { act, screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

import { buildMembership, buildOrganisation, buildUser } from '../../../test/factories';
import { failWithNetworkError, neverRespond, respondWithError } from '../../../test/fakeApi';
import { createFakeTokenStorage } from '../../../test/fakeServices';
import { completeSignIn, pressButton, renderApp } from '../../../test/renderApp';
import { advanceTime, flushRequests } from '../../../test/renderScreen';
import { organisationSelected } from './sessionSlice';
import { openCreatedOrganisation, signOut } from './sessionThunks';

const FIRST_MEMBERSHIP = buildMembership();
const SECOND_MEMBERSHIP = buildMembership({
  org: buildOrganisation({ id: 'org-2', name: 'Ubud Hideaways' }),
});
const USER_WITH_TWO_ORGANISATIONS = buildUser({ memberships: [FIRST_MEMBERSHIP, SECOND_MEMBERSHIP] });

const renderSignedOutApp = (routes) =>
  renderApp({ routes, services: { tokenStorage: createFakeTokenStorage(null) } });
const respondWithOrganisationId = ({ headers }) => `Figures of ${headers['X-Org-Id']}`;

describe('sign-in', () => {
  test("opens the user's only organisation", async () => {
    const { services } = await renderSignedOutApp();
    await completeSignIn(services);
    expect(screen.getByText('Sample text')).toBeOnTheScreen();
  });

  test('exchanges the code with the verifier of its challenge', async () => {
    const { api, services } = await renderSignedOutApp();
    await completeSignIn(services);
    const [{ body }] = api.getRequests('POST /auth/token');
    const challenge = new URL(services.browserSheet.open.mock.lastCall[0]).searchParams.get('code_challenge');
    expect(createHash('sha256').update(body.code_verifier).digest('base64url')).toBe(challenge);
  });

  test("refuses a redirect with another request's state", async () => {
    const { api, services } = await renderSignedOutApp();
    services.browserSheet.open.mockResolvedValue('com.pergola.app://auth?code=code-1&state=other');
    await pressButton('Sign in with email');
    expect(api.getRequests('POST /auth/token')).toEqual([]);
  });

  test('shows no error when the user closes the sheet', async () => {
    await renderSignedOutApp();
    await pressButton('Sign in with email');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('asks to try again when the exchange fails', async () => {
    const { services } = await renderSignedOutApp({ 'POST /auth/token': failWithNetworkError });
    await completeSignIn(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/try again/);
  });
});

describe('a redirect that arrives as a link', () => {
  /** Opens the sheet, which ends without a result, and resolves with the page's redirect. */
  async function startSignIn({ browserSheet }) {
    await pressButton('Sign in with email');
    const state = new URL(browserSheet.open.mock.lastCall[0]).searchParams.get('state');
    return `com.pergola.app://auth?code=code-1&state=${state}`;
  }

  async function openLink({ browserSheet }, url) {
    await act(() => browserSheet.subscribeToLinks.mock.lastCall[0](url));
    await flushRequests();
  }

  test('signs in after the user has returned to the app', async () => {
    const { services } = await renderSignedOutApp();
    await openLink(services, await startSignIn(services));
    expect(screen.getByText('Sample text')).toBeOnTheScreen();
  });

  test('signs in after the process was restarted', async () => {
    const redirectUrl = await startSignIn((await renderSignedOutApp()).services);
    await screen.unmount();
    const { services } = await renderSignedOutApp();
    await openLink(services, redirectUrl);
    expect(screen.getByText('Sample text')).toBeOnTheScreen();
  });

  test("is ignored with another request's state", async () => {
    const { api, services } = await renderSignedOutApp();
    await startSignIn(services);
    await openLink(services, 'com.pergola.app://auth?code=code-1&state=other');
    expect(api.getRequests('POST /auth/token')).toEqual([]);
  });

  test('is not exchanged again after sign-out', async () => {
    const { api, services, store } = await renderSignedOutApp();
    const redirectUrl = await startSignIn(services);
    await openLink(services, redirectUrl);
    await act(() => store.dispatch(signOut()));
    await openLink(services, redirectUrl);
    expect(api.getRequests('POST /auth/token')).toHaveLength(1);
  });
});

test('an unreadable token store shows sign-in', async () => {
  await renderApp({
    services: { tokenStorage: { load: () => Promise.reject(new Error('Could not decrypt')) } },
  });
  expect(screen.getByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
});

test('sign-out removes the tokens without a server', async () => {
  const { services, store } = await renderApp({ routes: { 'POST /auth/logout': failWithNetworkError } });
  await act(() => store.dispatch(signOut()));
  expect(await services.tokenStorage.load()).toBeNull();
});

describe('organisations', () => {
  test('a member of several chooses one', async () => {
    await renderApp({
      user: USER_WITH_TWO_ORGANISATIONS,
      routes: { 'GET /sample': respondWithOrganisationId },
    });
    await pressButton(/Ubud Hideaways/);
    expect(screen.getByText('Figures of org-2')).toBeOnTheScreen();
  });

  test("one organisation's data never shows under the next", async () => {
    const { api, store } = await renderApp({ user: USER_WITH_TWO_ORGANISATIONS });
    await pressButton(/Costa Stays/);
    api.routes['GET /sample'] = neverRespond;
    await act(() => store.dispatch(organisationSelected('org-2')));
    await flushRequests();
    expect(screen.getByText('Skeleton')).toBeOnTheScreen();
  });

  test('a created organisation opens', async () => {
    const { api, store } = await renderApp({ routes: { 'GET /sample': respondWithOrganisationId } });
    api.routes['GET /me'] = USER_WITH_TWO_ORGANISATIONS;
    await act(() => store.dispatch(openCreatedOrganisation('org-2')));
    await flushRequests();
    expect(screen.getByText('Figures of org-2')).toBeOnTheScreen();
  });

  test('removed access closes the organisation and says so', async () => {
    const { api } = await renderApp();
    api.routes['GET /me'] = buildUser({ memberships: [SECOND_MEMBERSHIP] });
    api.routes['GET /sample'] = respondWithError(403, { code: 'not_a_member' });
    await advanceTime(10_000);
    await flushRequests();
    expect(screen.getByText('You no longer have access to Costa Stays.')).toBeOnTheScreen();
    expect(screen.queryByText('Sample text')).toBeNull();
  });
});
