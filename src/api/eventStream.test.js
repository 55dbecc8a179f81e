import { createFakeEventServer } from '../../test/fakeEventServer';
import { openEventStream } from './eventStream';

let closeEventStream;

async function openStream({ status = 200 } = {}) {
  const server = Object.assign(createFakeEventServer(), { status });
  const options = {
    services: { apiUrl: 'https://api.example.com', streamingFetch: server.streamingFetch },
    tokenManager: { getAccessToken: () => 'access-1', refreshTokens: jest.fn() },
    organisationId: 'org-1',
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
  };
  closeEventStream = openEventStream(options);
  await jest.advanceTimersByTimeAsync(0);
  return { server, ...options };
}

beforeEach(() => {
  jest.useFakeTimers();
  // The largest jitter, which makes each retry delay its nominal value.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  closeEventStream();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('an event split across chunks arrives whole', async () => {
  const { server, onEvent } = await openStream();
  server.sendText('event: change\r\ndata: {"type":');
  server.sendText('"booking"}\r\n\r\n');
  await jest.advanceTimersByTimeAsync(0);
  expect(onEvent.mock.calls).toEqual([[{ event: 'change', data: '{"type":"booking"}' }]]);
});

test('a connection that the server closes is reported and reopened', async () => {
  const { server, onDisconnect } = await openStream();
  server.closeConnection();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
  expect(server.streamingFetch).toHaveBeenCalledTimes(2);
});

test('a silent connection is reopened after the idle timeout', async () => {
  const { server } = await openStream();
  await jest.advanceTimersByTimeAsync(36_000);
  expect(server.streamingFetch).toHaveBeenCalledTimes(2);
});

test('a ping restarts the idle timeout', async () => {
  const { server, onDisconnect } = await openStream();
  await jest.advanceTimersByTimeAsync(30_000);
  server.sendText(': ping\n\n');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(onDisconnect).not.toHaveBeenCalled();
});

test('the retry delay doubles up to 30 s', async () => {
  const { server } = await openStream({ status: 503 });
  await jest.advanceTimersByTimeAsync((1 + 2 + 4 + 8 + 16 + 30 + 30) * 1_000);
  expect(server.streamingFetch).toHaveBeenCalledTimes(8);
});

test('a 401 refreshes the rejected access token', async () => {
  const { tokenManager } = await openStream({ status: 401 });
  expect(tokenManager.refreshTokens).toHaveBeenCalledWith('access-1');
});

test('a closed stream stays closed', async () => {
  const { server } = await openStream();
  closeEventStream();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(server.streamingFetch).toHaveBeenCalledTimes(1);
});
