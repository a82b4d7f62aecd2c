import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { startCoreRuntime } from '@sameway/dev-app/src/testing/startCoreRuntime';
import { MutationObserver } from '@tanstack/react-query';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { ConnectionError } from '../../ports/Transport';

const createFixture = async (context: TestContext) => {
  context.mock.timers.enable({ apis: ['setInterval'] });
  const server = createFakeServer({ user: RIDER });
  const runtime = await startCoreRuntime(context, { transport: server.transport });
  return { ...runtime, server, getStatus: () => runtime.connectivity.store.getState().status };
};

test('is offline after a request finds the server unreachable', async (context) => {
  const { api, server, getStatus } = await createFixture(context);
  server.setIsReachable(false);

  await assert.rejects(api('getUser', {}));

  assert.equal(getStatus(), 'offline');
});

test('stays online after a request times out', async (context) => {
  const { api, server, getStatus } = await createFixture(context);
  server.routes.getUser = () => Promise.reject(new ConnectionError('timeout', 'getUser'));

  await assert.rejects(api('getUser', {}));

  assert.equal(getStatus(), 'online');
});

test('detects that the server is back without a request from a screen', async (context) => {
  const { api, server, getStatus } = await createFixture(context);
  server.setIsReachable(false);
  await assert.rejects(api('getUser', {}));

  server.setIsReachable(true);
  context.mock.timers.tick(3_000);
  await setImmediate();

  assert.equal(getStatus(), 'online');
});

test('fails a mutation without a network instead of pausing it', async (context) => {
  const { api, server, queryClient, setHasNetwork } = await createFixture(context);
  server.setIsReachable(false);
  setHasNetwork(false);

  const mutation = new MutationObserver(queryClient, { mutationFn: () => api('deleteAccount', {}) });

  await assert.rejects(mutation.mutate(), { reason: 'unreachable' });
});
