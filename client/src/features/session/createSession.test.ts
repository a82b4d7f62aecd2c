import { ApiError, type TokenPair } from '@sameway/contracts';
import { createDeferred } from '@sameway/dev-app/src/testing/asyncControl';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { buildRide, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import {
  createMemoryStorage,
  createMemoryTokenStorage,
  TOKENS,
} from '@sameway/dev-app/src/testing/memoryStorage';
import { startCoreRuntime } from '@sameway/dev-app/src/testing/startCoreRuntime';
import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { ConnectionError } from '../../ports/Transport';

const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const EMPTY_PAGE = { items: [], nextCursor: null };

const rejectWith = (error: Error) => () => Promise.reject(error);

const createFixture = async (context: TestContext, user = RIDER) => {
  const server = createFakeServer({ user, routes: { refreshTokens: () => ROTATED_TOKENS } });
  // This route accepts the rotated token only, as if the first one had expired.
  server.routes.listPaymentMethods = (_request, accessToken) => {
    if (accessToken !== ROTATED_TOKENS.accessToken) throw new ApiError('unauthenticated', 'Token expired');
    return EMPTY_PAGE;
  };
  const dependencies = {
    transport: server.transport,
    tokenStorage: createMemoryTokenStorage(TOKENS),
    storage: createMemoryStorage(),
  };
  const launch = () => startCoreRuntime(context, dependencies);
  const runtime = await launch();
  const getStatus = () => runtime.session.store.getState().status;
  return { ...runtime, ...dependencies, server, launch, getStatus };
};

describe('token refresh', () => {
  test('repeats a request with the rotated token', async (context) => {
    const { api } = await createFixture(context);

    assert.deepEqual(await api('listPaymentMethods', {}), EMPTY_PAGE);
  });

  test('stores the rotated tokens', async (context) => {
    const { api, tokenStorage } = await createFixture(context);

    await api('listPaymentMethods', {});

    assert.deepEqual(await tokenStorage.load(), ROTATED_TOKENS);
  });

  test('shares one refresh between parallel requests', async (context) => {
    const { api, server } = await createFixture(context);

    await Promise.all([1, 2, 3].map(() => api('listPaymentMethods', {})));

    assert.equal(server.listRequests('refreshTokens').length, 1);
  });

  test('does not treat a wrong code as an expired token', async (context) => {
    const { api, server } = await createFixture(context);
    server.routes.changePhone = rejectWith(new ApiError('wrong_code', 'Wrong code'));

    await assert.rejects(api('changePhone', { body: { phone: DRIVER.phone, code: '000000' } }), {
      code: 'wrong_code',
    });

    assert.deepEqual(server.listRequests('refreshTokens'), []);
  });

  test('signs out when the server rejects the refresh token', async (context) => {
    const { api, server, getStatus } = await createFixture(context);
    server.routes.refreshTokens = rejectWith(new ApiError('invalid_refresh_token', 'Revoked'));

    await assert.rejects(api('listPaymentMethods', {}));

    assert.equal(getStatus(), 'signedOut');
  });

  for (const [description, error] of [
    ['times out', new ConnectionError('timeout', 'refreshTokens')],
    ['fails with a server error', new ApiError('internal_error', 'Failure')],
  ] as const) {
    test(`keeps the session when the refresh ${description}`, async (context) => {
      const { api, server } = await createFixture(context);
      server.routes.refreshTokens = rejectWith(error);
      await assert.rejects(api('listPaymentMethods', {}), error);

      server.routes.refreshTokens = () => ROTATED_TOKENS;

      assert.deepEqual(await api('listPaymentMethods', {}), EMPTY_PAGE);
    });
  }

  test('discards tokens that arrive after sign-out', async (context) => {
    const { api, server, session, tokenStorage } = await createFixture(context);
    const refresh = createDeferred<TokenPair>();
    server.routes.refreshTokens = () => refresh.promise;
    const request = api('listPaymentMethods', {});
    await setImmediate();

    await session.signOut();
    refresh.resolve(ROTATED_TOKENS);

    await assert.rejects(request);
    assert.equal(await tokenStorage.load(), null);
  });
});

describe('restoring', () => {
  test('restores the cached user without a connection', async (context) => {
    const { server, launch, stop } = await createFixture(context);
    stop();
    server.setIsReachable(false);

    const { session } = await launch();

    assert.deepEqual(session.store.getState(), { status: 'signedIn', user: RIDER });
  });

  test('keeps a profile edit that was saved while the user was being fetched', async (context) => {
    const { server, session } = await createFixture(context);
    const response = createDeferred<typeof RIDER>();
    server.routes.getUser = () => response.promise;
    const refresh = session.refreshUser();

    session.setUser({ ...RIDER, displayName: 'Maya Berg' });
    response.resolve(RIDER);
    await refresh;

    assert.equal(session.store.getState().user?.displayName, 'Maya Berg');
  });
});

describe('signing out', () => {
  test('stays signed out after a restart', async (context) => {
    const { session, launch } = await createFixture(context);

    await session.signOut();

    assert.equal((await launch()).session.store.getState().status, 'signedOut');
  });

  test('clears the query cache and closes the socket', async (context) => {
    const { session, queryClient, realtime } = await createFixture(context);

    await session.signOut();

    assert.deepEqual(queryClient.getQueryCache().getAll(), []);
    assert.equal(realtime.getStatus(), 'stopped');
  });

  test('runs every sign-out handler, even after one fails', async (context) => {
    const { session } = await createFixture(context);
    const clearedUserIds: string[] = [];
    session.onSignOut(rejectWith(new Error('Storage is full')));
    session.onSignOut((userId) => void clearedUserIds.push(userId));

    await session.signOut();

    assert.deepEqual(clearedUserIds, [RIDER.id]);
  });

  test("keeps a previous user's late response out of the next user's cache", async (context) => {
    const { server, session, rides } = await createFixture(context);
    const ride = buildRide();
    const response = createDeferred<typeof ride>();
    server.routes.getRide = () => response.promise;
    const request = rides.fetchRide(ride.id);

    await session.signIn({ ...ROTATED_TOKENS, user: DRIVER });
    response.resolve(ride);

    await assert.rejects(request, { code: 'unauthenticated' });
    assert.equal(rides.getRide(ride.id), undefined);
  });

  test('signs a rider out without a connection', async (context) => {
    const { server, session, getStatus } = await createFixture(context);
    server.setIsReachable(false);

    await session.signOut();

    assert.equal(getStatus(), 'signedOut');
  });

  test('keeps a driver signed in when the server refuses', async (context) => {
    const { server, session, getStatus } = await createFixture(context, DRIVER);
    server.routes.signOut = rejectWith(new ApiError('ride_active', 'A ride is active'));

    await assert.rejects(session.signOut(), { code: 'ride_active' });

    assert.equal(getStatus(), 'signedIn');
  });
});
