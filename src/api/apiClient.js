import { create } from 'axios';

import { toApiError } from './apiError';
import { createTokenManager } from './tokenManager';

const REQUEST_TIMEOUT_MS = 15_000;

export function createAuthHeaders(accessToken, organisationId) {
  return { Authorization: `Bearer ${accessToken}`, ...(organisationId && { 'X-Org-Id': organisationId }) };
}

function reportReachability(apiClient, onReachabilityChange) {
  apiClient.interceptors.response.use(
    (response) => {
      onReachabilityChange(true);
      return response;
    },
    (error) => {
      const { code, status } = toApiError(error);
      // A write that timed out leaves the app online, so that its form can be submitted again at once.
      const isUnreachable = code === 'network' || (code === 'timeout' && error.config.method === 'get');
      if (isUnreachable || status !== null) onReachabilityChange(!isUnreachable);
      throw error;
    },
  );
}

function authenticateRequests(apiClient, tokenManager, getOrganisationId) {
  apiClient.interceptors.request.use(
    (config) => {
      config.accessToken = tokenManager.getAccessToken();
      // A retry stays with the organisation that was open when the request was made.
      config.organisationId ??= getOrganisationId();
      config.headers.set(createAuthHeaders(config.accessToken, config.organisationId));
      return config;
    },
    null,
    { synchronous: true, runWhen: (config) => !config.isPublic },
  );

  apiClient.interceptors.response.use(null, async (error) => {
    const { config, response } = error;
    if (response?.status !== 401 || config.isPublic || config.isRetry) throw error;
    await tokenManager.refreshTokens(config.accessToken);
    if (!tokenManager.getAccessToken()) throw error;
    return apiClient.request({ ...config, isRetry: true });
  });
}

/** Creates the axios client, which answers a 401 with one token refresh and one retry, and its tokens. */
export function createApiClient({
  apiUrl,
  tokenStorage,
  getOrganisationId,
  onReachabilityChange,
  onSessionExpired,
}) {
  const apiClient = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list as `status=a&status=b`.
    paramsSerializer: { indexes: null },
  });
  const tokenManager = createTokenManager({ apiClient, tokenStorage, onSessionExpired });
  reportReachability(apiClient, onReachabilityChange);
  authenticateRequests(apiClient, tokenManager, getOrganisationId);
  return { apiClient, tokenManager };
}
