import AsyncStorage from '@react-native-async-storage/async-storage';

import { scopesRestored } from '../features/scope/scopeSlice';
import { selectIsSignedIn, sessionRestored } from '../features/session/sessionSlice';

export const OFFLINE_CACHE_KEY = 'offlineCache';
const SCOPES_KEY = 'scopes';
// Increment when a stored response changes shape: items of another version are discarded.
const STORAGE_VERSION = 1;
const WRITE_DELAY_MS = 500;

async function readItem(key) {
  try {
    const { version, value } = JSON.parse(await AsyncStorage.getItem(key));
    return version === STORAGE_VERSION ? value : null;
  } catch {
    return null;
  }
}

function writeItem(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, value }));
}

function isValidOfflineCache(cache) {
  return Array.isArray(cache?.user?.memberships) && Array.isArray(cache.entries);
}

/** Restores the session, the scope choices and the offline cache without any request. */
export function restoreState() {
  return async (dispatch, getState, { tokenManager }) => {
    const [isSignedIn, cache, scopes] = await Promise.all([
      tokenManager.restoreTokens(),
      readItem(OFFLINE_CACHE_KEY),
      readItem(SCOPES_KEY),
    ]);
    if (scopes) dispatch(scopesRestored(scopes));
    dispatch(sessionRestored({ isSignedIn, ...(isSignedIn && isValidOfflineCache(cache) && cache) }));
  };
}

export function addPersistenceListeners(startListening) {
  startListening({
    predicate: (action, state, previousState) => state.scope !== previousState.scope,
    effect: (action, { getState }) => writeItem(SCOPES_KEY, getState().scope),
  });

  startListening({
    predicate: (action, state, previousState) =>
      state.session !== previousState.session || state.offlineCache !== previousState.offlineCache,
    async effect(action, { cancelActiveListeners, delay, getState }) {
      cancelActiveListeners();
      if (!selectIsSignedIn(getState())) return AsyncStorage.removeItem(OFFLINE_CACHE_KEY);
      await delay(WRITE_DELAY_MS);
      const { session, offlineCache: entries } = getState();
      return writeItem(OFFLINE_CACHE_KEY, {
        user: session.user,
        organisationId: session.organisationId,
        entries,
      });
    },
  });
}
