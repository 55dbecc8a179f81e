import { failWithNetworkError, failWithTimeout, installFakeApi, respondWithError } from '../../test/fakeApi';
import { createFakeTokenStorage, TOKENS } from '../../test/fakeServices';
import { createApiClient } from './apiClient';

const NEW_TOKENS = { access_token: 'access-2', refresh_token: 'refresh-2' };
const UNAUTHORISED = respondWithError(401, { code: 'invalid_token' });

const requireNewToken = ({ headers }) =>
  headers.Authorization === 'Bearer access-2' ? 'stats' : UNAUTHORISED;

async function createClient(routes) {
  const api = installFakeApi({ 'GET /stats': requireNewToken, 'POST /auth/refresh': NEW_TOKENS, ...routes });
  const options = {
    apiUrl: 'https://api.example.com',
    tokenStorage: createFakeTokenStorage(),
    getOrganisationId: jest.fn(() => 'org-1'),
    onReachabilityChange: jest.fn(),
    onSessionExpired: jest.fn(),
  };
  const { apiClient, tokenManager } = createApiClient(options);
  await tokenManager.restoreTokens();
  return { api, apiClient, tokenManager, ...options };
}

test('a request carries the access token, the organisation and a 15 s timeout', async () => {
  const { api, apiClient } = await createClient({ 'GET /stats': 'stats' });
  await apiClient.get('/stats');
  expect(api.getRequests('GET /stats')[0]).toMatchObject({
    headers: { Authorization: 'Bearer access-1', 'X-Org-Id': 'org-1' },
    config: { timeout: 15_000 },
  });
});

test('a list parameter repeats its name', async () => {
  const { apiClient } = await createClient();
  const uri = apiClient.getUri({ url: '/bookings', params: { status: ['pending', 'confirmed'] } });
  expect(uri).toBe('https://api.example.com/bookings?status=pending&status=confirmed');
});

test('concurrent 401s share one refresh and are retried', async () => {
  const { api, apiClient } = await createClient();
  const responses = await Promise.all([apiClient.get('/stats'), apiClient.get('/stats')]);
  expect(responses.map(({ data }) => data)).toEqual(['stats', 'stats']);
  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refresh stores the rotated tokens', async () => {
  const { apiClient, tokenStorage } = await createClient();
  await apiClient.get('/stats');
  expect(await tokenStorage.load()).toEqual(NEW_TOKENS);
});

test('a request is retried only once', async () => {
  const { api, apiClient } = await createClient({ 'GET /stats': UNAUTHORISED });
  await expect(apiClient.get('/stats')).rejects.toMatchObject({ response: { status: 401 } });
  expect(api.getRequests('GET /stats')).toHaveLength(2);
});

test('a retry keeps its organisation after the user switches to another', async () => {
  const { api, apiClient, getOrganisationId } = await createClient();
  const request = apiClient.get('/stats');
  getOrganisationId.mockReturnValue('org-2');
  await request;
  expect(api.getRequests('GET /stats')[1].headers['X-Org-Id']).toBe('org-1');
});

test('a refused refresh ends the session', async () => {
  const { apiClient, onSessionExpired, tokenStorage } = await createClient({
    'POST /auth/refresh': UNAUTHORISED,
  });
  await expect(apiClient.get('/stats')).rejects.toThrow();
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
  expect(await tokenStorage.load()).toBeNull();
});

test.each([
  ['a network failure during refresh', { 'POST /auth/refresh': failWithNetworkError }],
  ['a 503 during refresh', { 'POST /auth/refresh': respondWithError(503) }],
  ['a 403', { 'GET /stats': respondWithError(403) }],
])('%s keeps the session', async (_, routes) => {
  const { apiClient, onSessionExpired, tokenStorage } = await createClient(routes);
  await expect(apiClient.get('/stats')).rejects.toThrow();
  expect(onSessionExpired).not.toHaveBeenCalled();
  expect(await tokenStorage.load()).toEqual(TOKENS);
});

test('a refresh that ends after sign-out stores nothing', async () => {
  const { api, apiClient, tokenManager, tokenStorage } = await createClient({ 'POST /auth/logout': null });
  api.routes['POST /auth/refresh'] = async () => {
    await tokenManager.revokeTokens();
    return NEW_TOKENS;
  };
  await expect(apiClient.get('/stats')).rejects.toThrow();
  expect(await tokenStorage.load()).toBeNull();
});

test.each([
  ['a network failure', failWithNetworkError, false],
  ['a timeout', failWithTimeout, false],
  ["a proxy's 502", respondWithError(502), false],
  ["the server's 500", respondWithError(500), true],
])('%s on a read reports the reachability of the server', async (_, response, expectedReachability) => {
  const { apiClient, onReachabilityChange } = await createClient({ 'GET /stats': response });
  await expect(apiClient.get('/stats')).rejects.toThrow();
  expect(onReachabilityChange).toHaveBeenLastCalledWith(expectedReachability);
});

test('a timeout on a write leaves the app online', async () => {
  const { apiClient, onReachabilityChange } = await createClient({ 'POST /bookings': failWithTimeout });
  await expect(apiClient.post('/bookings', {})).rejects.toThrow();
  expect(onReachabilityChange).not.toHaveBeenCalled();
});
