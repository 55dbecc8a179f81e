/**
 * Holds the session's tokens and keeps one refresh in flight at a time.
 * `onSessionExpired` is called only when the server refuses the refresh token.
 */
export function createTokenManager({ apiClient, tokenStorage, onSessionExpired }) {
  let tokens = null;
  let pendingRefresh = null;

  const postPublic = (url, body) => apiClient.post(url, body, { isPublic: true });

  async function saveTokens({ access_token, refresh_token }) {
    tokens = { access_token, refresh_token };
    await tokenStorage.save(tokens);
  }

  async function clearTokens() {
    tokens = null;
    await tokenStorage.clear();
  }

  async function rotateTokens() {
    const previousTokens = tokens;
    // The user can sign out while the request is in flight; its outcome is then ignored.
    try {
      const { data } = await postPublic('/auth/refresh', { refresh_token: previousTokens.refresh_token });
      if (tokens === previousTokens) await saveTokens(data);
    } catch (error) {
      if (error.response?.status === 401 && tokens === previousTokens) {
        onSessionExpired();
        await clearTokens();
      }
      throw error;
    }
  }

  return {
    getAccessToken: () => tokens?.access_token,

    /** Resolves with whether a session is stored. An unreadable store counts as signed out. */
    async restoreTokens() {
      tokens = await tokenStorage.load().catch(() => null);
      return tokens !== null;
    },

    async exchangeCode({ code, codeVerifier }) {
      const { data } = await postPublic('/auth/token', { code, code_verifier: codeVerifier });
      await saveTokens(data);
    },

    /** Replaces `rejectedAccessToken`, unless another caller already has. */
    async refreshTokens(rejectedAccessToken) {
      if (!tokens || tokens.access_token !== rejectedAccessToken) return;
      pendingRefresh ??= rotateTokens().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    },

    async revokeTokens() {
      // Signing out must work offline: a token that the server never hears about expires there.
      if (tokens) postPublic('/auth/logout', { refresh_token: tokens.refresh_token }).catch(() => {});
      await clearTokens();
    },
  };
}
