import type { Message, MessageInput } from '@sameway/contracts';
import { waitUntil } from '@sameway/dev-app/src/testing/asyncControl';
import { createMemoryStorage, createMemoryTokenStorage } from '@sameway/dev-app/src/testing/memoryStorage';
import { startCoreRuntime } from '@sameway/dev-app/src/testing/startCoreRuntime';
import { createRideFixture } from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer } from '@sameway/dev-backend/testing/startTestServer';
import type { TestUser } from '@sameway/dev-backend/testing/testUsers';
import { QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';
import { createRequestSender } from '../../adapters/network/createRequestSender';
import { createSocketClient } from '../../adapters/network/createSocketClient';
import type { RealtimeClient } from '../../ports/RealtimeClient';
import { ConnectionError, type Transport } from '../../ports/Transport';

const SEED = 20_270_110;
const MESSAGE_COUNT = 500;
const MAX_BACKLOG = 3;
const RECONNECT_DELAY_MS = 50;
const TEST_TIMEOUT_MS = 180_000;

const FAULT_WEIGHTS = {
  none: 895,
  lostAcknowledgement: 30,
  lostEvent: 20,
  droppedConnection: 25,
  clientRestart: 20,
  serverRestart: 10,
};
type Fault = keyof typeof FAULT_WEIGHTS;
type PendingLosses = { acknowledgement: boolean; event: boolean };
type ConversationReference = Pick<MessageInput, 'rideId' | 'assignmentId'>;

const generateFaults = (count: number) => {
  const weightedFaults = Object.entries(FAULT_WEIGHTS).map(([fault, weight]) => ({
    arbitrary: fc.constant(fault as Fault),
    weight,
  }));
  return fc.sample(fc.oneof(...weightedFaults), { seed: SEED, numRuns: count, plugins: [fc.unbiased()] });
};

/** Discards the next acknowledgement or incoming message that `losses` asks for. */
const injectLosses = (realtime: RealtimeClient, losses: PendingLosses): RealtimeClient => ({
  ...realtime,
  on: (name, listener) =>
    realtime.on(name, (payload) => {
      if (name === 'chat:message' && losses.event) losses.event = false;
      else listener(payload);
    }),
  emit: async (name, payload) => {
    const result = await realtime.emit(name, payload);
    if (name !== 'chat:send' || !losses.acknowledgement || realtime.getStatus() === 'stopped') return result;
    losses.acknowledgement = false;
    // The socket client also replaces its connection after a timeout.
    realtime.start();
    throw new ConnectionError('timeout', name);
  },
});

/** The app of `user` with the conversation open. Only its storage survives `restart`. */
const startClient = async (
  context: TestContext,
  { apiUrl, user, reference }: { apiUrl: string; user: TestUser; reference: ConversationReference },
) => {
  const losses = { acknowledgement: false, event: false };
  const transport: Transport = {
    sendRequest: createRequestSender(apiUrl),
    createRealtimeClient: (credentials) =>
      injectLosses(createSocketClient({ apiUrl, credentials, getDelayMs: () => RECONNECT_DELAY_MS }), losses),
  };
  const storage = createMemoryStorage();
  const tokenStorage = createMemoryTokenStorage(user.getTokens());

  const launch = async () => {
    const runtime = await startCoreRuntime(context, { transport, storage, tokenStorage });
    const options = runtime.chat.conversations.getQueryOptions(reference);
    const observer = new QueryObserver(runtime.queryClient, options);
    observer.subscribe(() => undefined);
    return { runtime, observer };
  };
  let app = await launch();

  const listMessages = () => app.observer.getCurrentResult().data?.messages ?? [];
  const sentTexts: string[] = [];

  return {
    userId: user.id,
    losses,
    sentTexts,
    listMessages,
    sendMessage: (text: string) => {
      sentTexts.push(text);
      app.runtime.chat.enqueueMessage({ ...reference, clientId: randomUUID(), text });
    },
    dropConnection: () => app.runtime.realtime.start(),
    restart: async () => {
      app.runtime.stop();
      app = await launch();
    },
    waitForBacklog: (maxLength: number) => {
      const { queue } = app.runtime.chat;
      return waitUntil(queue.subscribe, () => queue.getState().length <= maxLength);
    },
    waitForMessageCount: (count: number) =>
      waitUntil(
        (listener) => app.observer.subscribe(listener),
        () => listMessages().length >= count,
      ),
  };
};

/** An accepted ride on PostgreSQL, served by a second server that can restart on its port. */
const startBackend = async (context: TestContext) => {
  const setupServer = await startTestServer();
  const { params, rider, driver } = await createRideFixture(setupServer).createRide('accepted');
  const { id: rideId, assignmentId } = await rider.call('getRide', { params });
  assert.ok(assignmentId);
  for (const user of [rider, driver]) user.socket.close();

  const options = { databaseUrl: setupServer.databaseUrl, time: setupServer.time };
  let server = await startTestServer(options);
  context.after(async () => {
    await server.stop();
    await setupServer.stop();
  });

  return {
    apiUrl: server.url,
    rider,
    driver,
    reference: { rideId, assignmentId },
    restart: async () => {
      await server.stop();
      server = await startTestServer({ ...options, env: { PORT: String(server.port) } });
    },
    listStoredMessages: () =>
      setupServer.database.messages.listAfter(assignmentId, { sequence: 0, limit: Number.MAX_SAFE_INTEGER }),
  };
};

const listTexts = (messages: Pick<Message, 'text'>[]) => messages.map((message) => message.text);

test(
  'delivers 500 messages in both directions once and in order, through connection faults and restarts',
  { timeout: TEST_TIMEOUT_MS },
  async (context) => {
    const backend = await startBackend(context);
    const rider = await startClient(context, { ...backend, user: backend.rider });
    const driver = await startClient(context, { ...backend, user: backend.driver });
    const faults = generateFaults(MESSAGE_COUNT);
    assert.deepEqual(new Set(faults), new Set(Object.keys(FAULT_WEIGHTS)));

    for (const [index, fault] of faults.entries()) {
      const sender = index % 2 === 0 ? rider : driver;
      sender.sendMessage(`Message ${index}`);
      if (fault === 'lostAcknowledgement') sender.losses.acknowledgement = true;
      if (fault === 'lostEvent') sender.losses.event = true;
      if (fault === 'droppedConnection') sender.dropConnection();
      if (fault === 'clientRestart') await sender.restart();
      if (fault === 'serverRestart') await backend.restart();
      await sender.waitForBacklog(MAX_BACKLOG);
    }
    for (const client of [rider, driver]) await client.waitForBacklog(0);
    // The loss of the last event leaves no gap, so only a reconnection reveals it.
    for (const client of [rider, driver]) client.dropConnection();
    const storedMessages = await backend.listStoredMessages();

    for (const client of [rider, driver]) {
      const ownMessages = storedMessages.filter((message) => message.senderId === client.userId);
      assert.deepEqual(listTexts(ownMessages), client.sentTexts);
      await client.waitForMessageCount(storedMessages.length);
      assert.deepEqual(listTexts(client.listMessages()), listTexts(storedMessages));
    }
  },
);
