import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_FIXES_PER_UPLOAD, ROUTES, type ErrorBody } from '@sameway/contracts';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import type { TestUser } from '@sameway/dev-backend/testing/testUsers';

let server: TestServer;
let rider: TestUser;
before(async () => {
  server = await startTestServer({ storage: 'memory', env: { METRICS_PORT: '0', LOG_LEVEL: 'silent' } });
  rider = await server.createRider();
});
after(() => server.stop());

const sendRequest = (path: string, init: RequestInit = {}) =>
  fetch(server.url + path, {
    headers: { authorization: `Bearer ${rider.getTokens().accessToken}` },
    ...init,
  });
const readError = async (response: Response) => ({
  status: response.status,
  ...((await response.json()) as { error: ErrorBody }).error,
});

test('an unknown path gets a JSON 404', async () => {
  const { status, code } = await readError(await sendRequest('/unknown'));

  assert.deepEqual([status, code], [404, 'not_found']);
});

test('a body that is not JSON gets a JSON 400', async () => {
  const { status, code } = await readError(await sendRequest('/me', { method: 'PATCH', body: '{"role":' }));

  assert.deepEqual([status, code], [400, 'invalid_request']);
});

test('a path that is not valid percent-encoding gets a JSON 400', async () => {
  const { status, code } = await readError(await sendRequest('/rides/%E0%A4%A'));

  assert.deepEqual([status, code], [400, 'invalid_request']);
});

test('a validation error names the field', async () => {
  const { message } = await readError(
    await sendRequest('/me', { method: 'PATCH', body: '{"role":"admin"}' }),
  );

  assert.match(message, /^body\.role: /);
});

test('an absent body counts as an empty object', async () => {
  assert.equal((await sendRequest('/me', { method: 'PATCH' })).status, 200);
});

test('a JSON body is read without a JSON content type', async () => {
  await sendRequest('/me', { method: 'PATCH', body: '{"displayName":"Plain"}' });

  assert.equal((await rider.call('getUser', {})).displayName, 'Plain');
});

test('the largest position upload fits the body limit', async () => {
  const digits = 1.123_456_789_012_345;
  const fix = {
    lat: -digits,
    lng: -100 - digits,
    heading: 100 + digits,
    accuracyMeters: 100 + digits,
    ageMs: 1e6 + digits,
  };

  await assert.doesNotReject(
    rider.call('uploadPositions', {
      body: { positions: Array.from({ length: MAX_FIXES_PER_UPLOAD }, () => fix) },
    }),
  );
});

test("an unexpected error's message does not reach the caller", async (context) => {
  context.mock.method(server.database.users, 'findById', () => Promise.reject(new Error('internal detail')));

  const refusal = await assertRefusal(rider.call('getUser', {}), 'internal_error');

  assert.doesNotMatch(refusal.message, /internal detail/);
});

test('API responses forbid caching and content sniffing', async () => {
  const { headers } = await sendRequest('/me');

  assert.deepEqual(
    [headers.get('cache-control'), headers.get('x-content-type-options')],
    ['no-store', 'nosniff'],
  );
});

test('the OpenAPI document has an operation for every route', async () => {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, { operationId: string }>>;
  };

  const operationIds = Object.values(paths).flatMap((path) =>
    Object.values(path).map((operation) => operation.operationId),
  );

  assert.deepEqual(operationIds.sort(), Object.keys(ROUTES).sort());
});

test('the metrics port counts requests and socket events', async () => {
  await rider.call('getPrivacyPrefs', {});
  await (await rider.connect()).emit('presence:update', server.city.center);

  const text = await (await fetch(`http://127.0.0.1:${server.metricsPort!}/metrics`)).text();

  assert.match(
    text,
    /^sameway_http_request_duration_seconds_count\{route="getPrivacyPrefs",status="200"\} 1$/m,
  );
  assert.match(
    text,
    /^sameway_socket_event_duration_seconds_count\{event="presence:update",outcome="ok"\} 1$/m,
  );
  assert.match(text, /^sameway_sockets 1$/m);
});

test('the public port does not serve metrics', async () => {
  assert.equal((await sendRequest('/metrics')).status, 404);
});
