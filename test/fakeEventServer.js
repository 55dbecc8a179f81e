import { ReadableStream } from 'node:stream/web';

/** A `streamingFetch` whose latest connection a test writes to. */
export function createFakeEventServer() {
  let streamController;

  const server = {
    status: 200,
    streamingFetch: jest.fn(async (url, { signal }) => {
      const body = new ReadableStream({
        start(controller) {
          streamController = controller;
          signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
        },
      });
      return { status: server.status, ok: server.status === 200, body };
    }),
    sendText: (text) => streamController.enqueue(new TextEncoder().encode(text)),
    sendEvent: (event, data = {}) => server.sendText(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`),
    closeConnection: () => streamController.close(),
  };
  return server;
}
