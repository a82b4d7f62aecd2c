import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { ROUTES, type RouteDefinition, type RouteName } from '@sameway/contracts';
import { sendRouteRequest } from '@sameway/dev-backend/api/apiClient';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import type { TestUser } from '@sameway/dev-backend/testing/testUsers';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../src/core/auth/sessions';
import { createValidRequests, type ValidRequests } from './validRequests';

let server: TestServer;
let requests: ValidRequests;
let expiredToken: string;
let otherUsers: TestUser[];

before(async () => {
  server = await startTestServer();
  expiredToken = (await server.createRider()).getTokens().accessToken;
  server.time.advance(ACCESS_TOKEN_LIFETIME_MS);
  requests = await createValidRequests(server);
  otherUsers = [await server.createRider(), await server.createDriver()];
});
after(() => server.stop());

const routes = Object.entries(ROUTES) as [RouteName, RouteDefinition][];

const getStatus = async (name: RouteName, accessToken?: string) =>
  (await sendRouteRequest(server.url, name, requests.routes[name], accessToken)).status;

test('only the sign-in routes and the operator links are public', () => {
  const publicPaths = routes.filter(([, route]) => route.isPublic).map(([, route]) => route.path);

  assert.deepEqual(publicPaths, [
    '/operator-links',
    '/auth/request-code',
    '/auth/verify',
    '/auth/refresh',
    '/auth/sign-out',
  ]);
});

for (const [name, route] of routes.filter(([, { isPublic }]) => !isPublic)) {
  describe(`${route.method.toUpperCase()} ${route.path}`, () => {
    test('answers 401 without a token', async () => {
      assert.equal(await getStatus(name), 401);
    });

    test('answers 401 to an expired token', async () => {
      assert.equal(await getStatus(name, expiredToken), 401);
    });

    // A route without parameters can name only the caller's own resources.
    if (route.params) {
      test("answers 404 to another user's token", async () => {
        for (const user of otherUsers) assert.equal(await getStatus(name, user.getTokens().accessToken), 404);
      });
    }
  });
}

for (const name of ['offer:respond', 'chat:send', 'chat:read', 'ride:join'] as const) {
  test(`${name} answers not_found on another user's socket`, async () => {
    for (const user of otherUsers) {
      const socket = await user.connect();
      await assertRefusal(socket.emit(name, requests.events[name]), 'not_found');
    }
  });
}

test("a ride cannot be requested with another user's payment method", async () => {
  await assertRefusal(
    otherUsers[0]!.call('requestRide', requests.routes.requestRide),
    'payment_method_unavailable',
  );
});
