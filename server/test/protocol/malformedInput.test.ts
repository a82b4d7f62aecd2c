import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  CLIENT_EVENT_SCHEMAS,
  errorBodySchema,
  ROUTES,
  type ClientEventName,
  type RouteDefinition,
  type RouteName,
} from '@sameway/contracts';
import { sendRouteRequest, type UntypedRequest } from '@sameway/dev-backend/api/apiClient';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import type { TestSocket } from '@sameway/dev-backend/testing/testUsers';
import fc from 'fast-check';
import type { Socket } from 'socket.io-client';
import type { z } from 'zod';
import { createValidRequests, type ValidRequests } from './validRequests';

const ROLES = fc.constantFrom('rider' as const, 'driver' as const);
const RUN_OPTIONS = { seed: 20_260_301, numRuns: 40, endOnFailure: true };

// Values that pass a careless schema and then fail in PostgreSQL or in arithmetic.
const BOUNDARY_VALUES = [
  null,
  '',
  ' ',
  '\0',
  '\uD800',
  "'; --",
  '%_\\',
  '😀'.repeat(300),
  0,
  -1,
  0.5,
  90,
  -180,
  1e-320,
  2 ** 31,
  1e12,
  2 ** 53 - 1,
  1e308,
  [],
  {},
];

const anyValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom<unknown>(...BOUNDARY_VALUES) },
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

/** Replaces `value`, or one member at any depth, so that the rest still reaches the handler. */
const corruptValue = (value: unknown): fc.Arbitrary<unknown> => {
  if (typeof value !== 'object' || value === null || Object.keys(value).length === 0) return anyValue;
  const withCorruptMember = Object.entries(value).map(([key, member]) =>
    corruptValue(member).map((corruptMember) =>
      Array.isArray(value) ? [corruptMember] : { ...value, [key]: corruptMember },
    ),
  );
  return fc.oneof(anyValue, { weight: 6, arbitrary: fc.oneof(...withCorruptMember) });
};

const corruptUrlValues = (values: object): fc.Arbitrary<Record<string, string>> =>
  fc.tuple(fc.constantFrom(...Object.keys(values)), anyValue).map(([key, value]) => {
    const text = typeof value === 'string' ? Buffer.from(value).toString() : JSON.stringify(value);
    return { ...values, [key]: text };
  });

const corruptRequest = (route: RouteDefinition, request: UntypedRequest): fc.Arbitrary<UntypedRequest> => {
  const bodies = route.hasImageBody
    ? fc.uint8Array().map((bytes) => bytes.buffer)
    : corruptValue(request.body);
  return fc.oneof(
    ...(request.params ? [corruptUrlValues(request.params).map((params) => ({ ...request, params }))] : []),
    ...(request.query ? [corruptUrlValues(request.query).map((query) => ({ ...request, query }))] : []),
    ...(request.body ? [{ weight: 3, arbitrary: bodies.map((body) => ({ ...request, body })) }] : []),
  );
};

const matchesSchema = (schema: z.ZodType, value: unknown) =>
  schema.safeParse(JSON.parse(JSON.stringify(value))).success;

let server: TestServer;
let requests: ValidRequests;
before(async () => {
  server = await startTestServer();
  requests = await createValidRequests(server);
});
after(() => server.stop());

const emitUntyped = ({ socket }: TestSocket, name: unknown, ...eventArguments: unknown[]) =>
  (socket as Socket).timeout(10_000).emitWithAck(name as string, ...eventArguments) as Promise<{
    ok: boolean;
    error?: { code: string };
  }>;

// Events run first, while the ride is still active.
for (const name of Object.keys(CLIENT_EVENT_SCHEMAS) as ClientEventName[]) {
  test(`${name} refuses invalid payloads, and never with an internal error`, async () => {
    const property = fc.asyncProperty(ROLES, corruptValue(requests.events[name]), async (role, payload) => {
      const acknowledgement = await emitUntyped(requests[role].socket, name, payload);

      if (!matchesSchema(CLIENT_EVENT_SCHEMAS[name], payload))
        assert.equal(acknowledgement.error?.code, 'invalid_request');
      if (!acknowledgement.ok)
        assert.notEqual(errorBodySchema.parse(acknowledgement.error).code, 'internal_error');
    });
    await fc.assert(property, RUN_OPTIONS);
  });
}

for (const name of ['unknown', 'constructor', 'error', 7]) {
  test(`the unknown event ${name} is acknowledged with not_found`, async () => {
    assert.equal((await emitUntyped(requests.rider.socket, name, {})).error?.code, 'not_found');
  });
}

test('an event without a payload is acknowledged with invalid_request', async () => {
  assert.equal((await emitUntyped(requests.rider.socket, 'chat:send')).error?.code, 'invalid_request');
});

test('an event without an acknowledgement callback is handled', async () => {
  (requests.rider.socket.socket as Socket).emit('chat:send', {
    ...requests.events['chat:send'],
    clientId: 'unacknowledged',
  });

  await requests.driver.socket.waitForEvent('chat:message', ({ clientId }) => clientId === 'unacknowledged');
});

test('an oversized packet closes only its own connection', async () => {
  const socket = await requests.rider.connect();

  (socket.socket as Socket).emit('chat:send', 'x'.repeat(100_000));

  await socket.waitForDisconnect();
  assert.equal(
    (await emitUntyped(requests.rider.socket, 'ride:join', requests.events['ride:join'])).ok,
    true,
  );
});

for (const [name, route] of Object.entries(ROUTES) as [RouteName, RouteDefinition][]) {
  if (!(route.params ?? route.query ?? route.body ?? route.hasImageBody)) continue;

  test(`${route.method.toUpperCase()} ${route.path} refuses invalid input, and never with a 5xx`, async () => {
    const property = fc.asyncProperty(
      ROLES,
      corruptRequest(route, requests.routes[name]),
      async (role, request) => {
        const response = await sendRouteRequest(
          server.url,
          name,
          request,
          requests[role].getTokens().accessToken,
        );
        const text = await response.text();

        assert.ok(response.status < 500, `received ${response.status} ${text}`);
        if (route.body && !matchesSchema(route.body, request.body))
          assert.ok(!response.ok, 'accepted an invalid body');
        if (!response.ok) errorBodySchema.parse((JSON.parse(text) as { error: unknown }).error);
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  });

  if (route.body) {
    test(`${route.method.toUpperCase()} ${route.path} answers 413 to an oversized body`, async () => {
      const request = { ...requests.routes[name], body: { padding: 'x'.repeat(300_000) } };

      assert.equal(
        (await sendRouteRequest(server.url, name, request, requests.rider.getTokens().accessToken)).status,
        413,
      );
    });
  }
}
