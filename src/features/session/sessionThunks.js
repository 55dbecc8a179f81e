import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPkceRequest } from './pkce';
import { organisationSelected, signedIn, signedOut, userLoaded } from './sessionSlice';

// Stored, because Android can stop the process while the user reads the code in another app.
const PENDING_SIGN_IN_KEY = 'pendingSignIn';

function getQueryParameter(url, name) {
  return new URL(url).searchParams.get(name);
}

function exchangeRedirect(redirectUrl, codeVerifier) {
  return async (dispatch, getState, { tokenManager }) => {
    await AsyncStorage.removeItem(PENDING_SIGN_IN_KEY);
    await tokenManager.exchangeCode({ code: getQueryParameter(redirectUrl, 'code'), codeVerifier });
    dispatch(signedIn());
  };
}

/** Runs the sign-in page in the browser sheet. Closing the sheet resolves without signing in. */
export function signIn() {
  return async (dispatch, getState, { services: { apiUrl, browserSheet } }) => {
    const { state, codeVerifier, codeChallenge } = await createPkceRequest();
    await AsyncStorage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify({ state, codeVerifier }));
    const redirectUri = browserSheet.getRedirectUri();
    const query = new URLSearchParams({ redirect_uri: redirectUri, state, code_challenge: codeChallenge });

    const redirectUrl = await browserSheet.open(`${apiUrl}/auth/sign-in?${query}`, redirectUri);
    if (!redirectUrl) return;
    if (getQueryParameter(redirectUrl, 'state') !== state)
      throw new Error('state of the redirect differs from the request');
    await dispatch(exchangeRedirect(redirectUrl, codeVerifier));
  };
}

/** Completes the pending sign-in if `url` is its redirect, and ignores any other link. */
export function resumeSignIn(url) {
  return async (dispatch) => {
    const pendingSignIn = JSON.parse(await AsyncStorage.getItem(PENDING_SIGN_IN_KEY));
    if (pendingSignIn && getQueryParameter(url, 'state') === pendingSignIn.state)
      await dispatch(exchangeRedirect(url, pendingSignIn.codeVerifier));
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
