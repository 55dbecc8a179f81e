import { createPkceRequest } from './pkce';
import { organisationSelected, signedIn, signedOut, userLoaded } from './sessionSlice';

/** Runs the sign-in page in the browser sheet. Closing the sheet resolves without signing in. */
export function signIn() {
  return async (dispatch, getState, { services: { apiUrl, browserSheet }, tokenManager }) => {
    const { state, codeVerifier, codeChallenge } = await createPkceRequest();
    const redirectUri = browserSheet.getRedirectUri();
    const query = new URLSearchParams({ redirect_uri: redirectUri, state, code_challenge: codeChallenge });

    const redirectUrl = await browserSheet.open(`${apiUrl}/auth/sign-in?${query}`, redirectUri);
    if (!redirectUrl) return;

    const { searchParams } = new URL(redirectUrl);
    if (searchParams.get('state') !== state)
      throw new Error('state of the redirect differs from the request');
    await tokenManager.exchangeCode({ code: searchParams.get('code'), codeVerifier });
    dispatch(signedIn());
  };
}

export function signOut() {
  return async (dispatch, getState, { tokenManager }) => {
    dispatch(signedOut());
    await tokenManager.revokeTokens();
  };
}

/** Opens an organisation that the user has just created, as its owner. */
export function openCreatedOrganisation(organisationId) {
  return async (dispatch, getState, { apiClient }) => {
    // A GET /me that is already in flight can predate the organisation, so the query is not reused.
    const { data: user } = await apiClient.get('/me');
    dispatch(userLoaded(user));
    dispatch(organisationSelected(organisationId));
  };
}
