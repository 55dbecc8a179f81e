import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectMembership } from '../session/sessionSlice';
import { refetchAll, startPolling, startStreaming } from './liveUpdatesThunks';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Keeps the server data on screen current while the app is in the foreground. */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const organisationId = useSelector((state) => selectMembership(state)?.org.id);
  const isNetworkConnected = useSelector((state) => state.connectivity.isNetworkConnected);
  // The "inactive" state of iOS is brief, as under Control Centre, and counts as the foreground.
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
  const isActive = isForeground && isNetworkConnected;
  const wasActiveRef = useRef(isActive);

  useEffect(() => {
    if (isActive && !wasActiveRef.current) dispatch(refetchAll());
    wasActiveRef.current = isActive;
    if (isActive) return dispatch(startPolling());
  }, [dispatch, isActive]);

  useEffect(() => {
    if (isActive && organisationId) return dispatch(startStreaming(organisationId));
  }, [dispatch, isActive, organisationId]);
}
