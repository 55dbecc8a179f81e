import '../locales/i18n';

import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from '../components';
import { networkChanged } from '../features/connectivity/connectivitySlice';
import { ServicesContext } from './ServicesContext';

export function AppProviders({ store, services, children }) {
  useEffect(
    () => services.network.subscribe((isConnected) => store.dispatch(networkChanged(isConnected))),
    [store, services],
  );

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <Provider store={store}>{children}</Provider>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
