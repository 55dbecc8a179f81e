import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createApiClient } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import { connectivitySlice, serverReachabilityChanged } from '../features/connectivity/connectivitySlice';
import { draftsSlice } from '../features/drafts/draftsSlice';
import { offlineCacheSlice } from '../features/offlineCache/offlineCacheSlice';
import { scopeSlice } from '../features/scope/scopeSlice';
import { addSessionListeners } from '../features/session/sessionListeners';
import { sessionExpired, sessionSlice } from '../features/session/sessionSlice';
import { addPersistenceListeners } from './persistence';

const rootReducer = combineSlices(
  baseApi,
  connectivitySlice,
  draftsSlice,
  offlineCacheSlice,
  scopeSlice,
  sessionSlice,
);

/** Thunks and queries receive `{ services, apiClient, tokenManager }` as their extra argument. */
export function createStore(services) {
  const { apiClient, tokenManager } = createApiClient({
    apiUrl: services.apiUrl,
    tokenStorage: services.tokenStorage,
    getOrganisationId: () => store.getState().session.organisationId,
    onReachabilityChange: (isReachable) => store.dispatch(serverReachabilityChanged(isReachable)),
    onSessionExpired: () => store.dispatch(sessionExpired()),
  });

  const listeners = createListenerMiddleware();
  addSessionListeners(listeners.startListening);
  addPersistenceListeners(listeners.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, apiClient, tokenManager } },
        // Both development checks walk every cached response on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  return store;
}
