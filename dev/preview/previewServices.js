import { browserSheet } from './browserSheet';
import { files } from './files';

const tokenStorage = {
  load: async () => JSON.parse(localStorage.getItem('tokens')),
  save: async (tokens) => localStorage.setItem('tokens', JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem('tokens'),
};

const network = {
  subscribe(listener) {
    const abortController = new AbortController();
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, { signal: abortController.signal });
    window.addEventListener('offline', reportStatus, { signal: abortController.signal });
    reportStatus();
    return () => abortController.abort();
  },
};

const dialer = {
  // A browser cannot place calls, so the preview shows the number unless a test installs `dialPhoneNumber`.
  async dial(phoneNumber) {
    if (!window.dialPhoneNumber) throw new Error('The preview has no dialer');
    await window.dialPhoneNumber(phoneNumber);
  },
};

/** @type {import('../../src/services/deviceServices').Services} */
export const previewServices = {
  // Browser tests share the bundler with `npm run dev`, and point each page at their own server.
  apiUrl: window.previewApiUrl ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  browserSheet,
  clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
  dialer,
  files,
  network,
  streamingFetch: (url, options) => fetch(url, options),
  tokenStorage,
};
