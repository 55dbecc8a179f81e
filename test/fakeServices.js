export const TOKENS = { access_token: 'access-1', refresh_token: 'refresh-1' };

export function createFakeTokenStorage(initialTokens = TOKENS) {
  let tokens = initialTokens;
  return {
    load: async () => tokens,
    save: async (nextTokens) => (tokens = nextTokens),
    clear: async () => (tokens = null),
  };
}

/** Device services as Jest mocks, with a stored session and an event stream that never connects. */
export function createFakeServices(overrides) {
  let networkListener;
  return {
    apiUrl: 'https://api.example.com',
    browserSheet: {
      getRedirectUri: () => 'com.pergola.app://auth',
      open: jest.fn(async () => null),
      subscribeToLinks: jest.fn(),
    },
    clipboard: { copy: jest.fn(async () => {}) },
    dialer: { dial: jest.fn(async () => {}) },
    files: { pickDocument: jest.fn(async () => null), shareTextFile: jest.fn(async () => {}) },
    network: {
      subscribe(listener) {
        networkListener = listener;
        return () => {};
      },
      setConnected: (isConnected) => networkListener(isConnected),
    },
    streamingFetch: () => new Promise(() => {}),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
}
