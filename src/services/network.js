import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetwork(apiUrl) {
  // By default NetInfo probes a Google URL on iOS and trusts the system's verdict on Android.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  // iOS reports no change to a suspended app, and fails a probe that the suspension interrupted.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') NetInfo.refresh();
  });

  return {
    /** Calls `listener(isConnected)` now and on each change. Returns the function that unsubscribes. */
    subscribe: (listener) =>
      // Both fields are null until the first probe ends, which counts as connected.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
