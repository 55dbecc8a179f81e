import './global.css';

import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';

import { AppContent } from './src/app/AppContent';
import { AppProviders } from './src/app/AppProviders';
import { createStore } from './src/app/store';

SplashScreen.preventAutoHideAsync();

/** @param {{ services: import('./src/services/deviceServices').Services }} props */
export function App({ services }) {
  const [store] = useState(() => createStore(services));
  return (
    <AppProviders store={store} services={services}>
      <AppContent />
    </AppProviders>
  );
}
