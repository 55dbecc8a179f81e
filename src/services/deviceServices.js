import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';

import { browserSheet } from './browserSheet';
import { clipboard } from './clipboard';
import { dialer } from './dialer';
import { files } from './files';
import { createNetwork } from './network';
import { tokenStorage } from './tokenStorage';

/** @typedef {ReturnType<typeof createDeviceServices>} Services */

export function createDeviceServices() {
  const { apiUrl } = Constants.expoConfig.extra;
  if (!apiUrl) throw new Error('extra.apiUrl is empty: set API_URL when building the app');
  return {
    apiUrl,
    browserSheet,
    clipboard,
    dialer,
    files,
    network: createNetwork(apiUrl),
    streamingFetch: fetch,
    tokenStorage,
  };
}
