import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { test, type TestContext } from 'node:test';
import { ConnectionError, REQUEST_TIMEOUT_MS } from '../../ports/Transport';
import { createRequestSender } from './createRequestSender';

const getUrl = (server: Server) => `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

const startServer = async (context: TestContext, listener: RequestListener) => {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  return getUrl(server);
};

const respondWith =
  (status: number, body: string): RequestListener =>
  (_request, response) =>
    response.writeHead(status).end(body);

const neverRespond = () => undefined;

test('sends the path, query and access token of a route', async (context) => {
  const url = await startServer(context, (request, response) =>
    response.end(JSON.stringify([request.method, request.url, request.headers.authorization])),
  );

  const response = await createRequestSender(url)(
    'listMessages',
    { params: { id: 'a/b' }, query: { cursor: 'c&d' } },
    'token',
  );

  assert.deepEqual(response, ['GET', '/rides/a%2Fb/messages?cursor=c%26d', 'Bearer token']);
});

test('sends a photo as its bytes', async (context) => {
  const url = await startServer(context, (request, response) => {
    void buffer(request).then((bytes) =>
      response.end(JSON.stringify([request.headers['content-type'], ...bytes])),
    );
  });

  const response = await createRequestSender(url)('uploadUserPhoto', { body: new Uint8Array([1, 2]).buffer });

  assert.deepEqual(response, ['image/jpeg', 1, 2]);
});

test('accepts an empty response to a route that declares none', async (context) => {
  const url = await startServer(context, respondWith(204, ''));

  await assert.doesNotReject(createRequestSender(url)('deleteAccount', {}));
});

test('rejects a refusal with its code and details', async (context) => {
  const error = { code: 'rate_limited', message: 'Too many requests', retryAfterSeconds: 30 };
  const url = await startServer(context, respondWith(429, JSON.stringify({ error })));

  await assert.rejects(createRequestSender(url)('getUser', {}), {
    name: 'ApiError',
    code: 'rate_limited',
    details: { retryAfterSeconds: 30 },
  });
});

test('rejects with timeout when the server does not answer', async (context) => {
  const url = await startServer(context, neverRespond);

  await assert.rejects(createRequestSender(url, 20)('getUser', {}), { reason: 'timeout' });
});

test('rejects with timeout when the platform reports the timeout as a network error', async (context) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const url = await startServer(context, (request) => {
    context.mock.timers.tick(REQUEST_TIMEOUT_MS);
    request.socket.destroy();
  });

  await assert.rejects(createRequestSender(url)('getUser', {}), { reason: 'timeout' });
});

test('rejects with unreachable when the connection is reset', async (context) => {
  const url = await startServer(context, (request) => request.socket.destroy());

  await assert.rejects(createRequestSender(url)('getUser', {}), { reason: 'unreachable' });
});

test('rejects with unreachable when a gateway answers in place of the server', async (context) => {
  const url = await startServer(context, respondWith(502, 'Bad Gateway'));

  await assert.rejects(createRequestSender(url)('getUser', {}), { reason: 'unreachable' });
});

test('rejects with unreachable when a captive portal answers', async (context) => {
  const url = await startServer(context, respondWith(200, '<html>Accept the terms</html>'));

  await assert.rejects(createRequestSender(url)('getUserState', {}), { reason: 'unreachable' });
});

test('does not report an aborted request as a connection failure', async (context) => {
  const controller = new AbortController();
  const url = await startServer(context, () => controller.abort());

  await assert.rejects(
    createRequestSender(url)('getUser', { signal: controller.signal }),
    (error) => !(error instanceof ConnectionError),
  );
});
