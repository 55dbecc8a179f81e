import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ErrorBoundary } from '../components';
import { offlineCacheCleared } from '../features/offlineCache/offlineCacheSlice';
import { SessionMonitor } from '../features/session/SessionMonitor';
import { selectSessionStatus } from '../features/session/sessionSlice';
import { AppNavigator } from '../navigation/AppNavigator';
import { fontAssets } from '../styles/fonts';
import { restoreState } from './persistence';

/** Keeps the splash screen up until the fonts and the stored session are ready. */
export function AppContent() {
  const dispatch = useDispatch();
  const sessionStatus = useSelector(selectSessionStatus);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = sessionStatus !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    dispatch(restoreState());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="dark" />
      {sessionStatus === 'signedIn' ? <SessionMonitor /> : null}
      {/* A cached response that breaks a screen would break it on every start, before any refetch. */}
      <ErrorBoundary onError={() => dispatch(offlineCacheCleared())}>
        <AppNavigator />
      </ErrorBoundary>
    </>
  );
}
