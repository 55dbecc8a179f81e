import { createParser } from 'eventsource-parser';

import { createAuthHeaders } from './apiClient';

// The server pings every 15 s, so a connection that misses two pings is dead.
const IDLE_TIMEOUT_MS = 35_000;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

function getRetryDelay(failureCount) {
  const maxDelay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  // Jitter spreads the reconnections that follow a server restart.
  return maxDelay * (0.5 + Math.random() / 2);
}

async function readEvents(body, { onChunk, onEvent }) {
  const parser = createParser({ onEvent });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onChunk();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/**
 * Keeps an organisation's server-sent event stream open until the returned function is called.
 * `onEvent` receives `{ event, data }`; `onDisconnect` follows each connection that ends or fails.
 */
export function openEventStream({ services, tokenManager, organisationId, onEvent, onDisconnect }) {
  let isClosed = false;
  let failureCount = 0;
  let abortController;
  let timer;

  function restartIdleTimeout() {
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), IDLE_TIMEOUT_MS);
  }

  function handleEvent(event) {
    failureCount = 0;
    if (!isClosed) onEvent(event);
  }

  async function readStream() {
    const accessToken = tokenManager.getAccessToken();
    const { streamingFetch, apiUrl } = services;
    const response = await streamingFetch(`${apiUrl}/events`, {
      headers: { Accept: 'text/event-stream', ...createAuthHeaders(accessToken, organisationId) },
      signal: abortController.signal,
    });
    if (response.status === 401) await tokenManager.refreshTokens(accessToken);
    if (response.ok) await readEvents(response.body, { onChunk: restartIdleTimeout, onEvent: handleEvent });
  }

  async function connect() {
    abortController = new AbortController();
    restartIdleTimeout();
    // Every failure has the same remedy: connect again.
    await readStream().catch(() => {});
    clearTimeout(timer);
    if (isClosed) return;
    timer = setTimeout(connect, getRetryDelay(failureCount++));
    onDisconnect();
  }

  connect();
  return function closeEventStream() {
    isClosed = true;
    clearTimeout(timer);
    abortController.abort();
  };
}
