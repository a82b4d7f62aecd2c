import { ApiError, CHAT_RETENTION_MS, type Message, type MessageInput } from '@sameway/contracts';
import { createDeferred } from '@sameway/dev-app/src/testing/asyncControl';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { buildMessage, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { createMemoryStorage, TOKENS } from '@sameway/dev-app/src/testing/memoryStorage';
import { startCoreRuntime } from '@sameway/dev-app/src/testing/startCoreRuntime';
import { QueryObserver } from '@tanstack/react-query';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { EMPTY_CONVERSATION } from './core/conversation';
import { buildTimeline } from './core/timeline';

const { rideId, assignmentId } = buildMessage();
const OTHER_ASSIGNMENT_ID = '00000000-0000-4000-8000-000000000099';
const DRAFT = { assignmentId, text: 'By the blue' };
const SERVER_FAULT_RETRY_DELAY_MS = 2_000;

const launchChat = async (context: TestContext, storage = createMemoryStorage()) => {
  const storedMessages: Message[] = [];
  const storeMessage = (overrides: Partial<Message>) => {
    const message = buildMessage({ sequence: storedMessages.length + 1, ...overrides });
    storedMessages.push(message);
    return message;
  };
  const acceptMessage = (input: MessageInput) => ({
    message: storeMessage({ ...input, senderId: RIDER.id }),
  });
  const server = createFakeServer({
    user: RIDER,
    routes: { listMessages: () => ({ items: [...storedMessages], nextCursor: null }) },
    events: { 'chat:send': acceptMessage, 'chat:read': () => ({}) },
  });
  const runtime = await startCoreRuntime(context, { transport: server.transport, storage });
  const { chat, queryClient } = runtime;
  const observer = new QueryObserver(
    queryClient,
    chat.conversations.getQueryOptions({ rideId, assignmentId }),
  );
  context.after(observer.subscribe(() => undefined));
  await setImmediate();

  return {
    server,
    runtime,
    chat,
    storedMessages,
    storeMessage,
    acceptMessage,
    sendTexts: async (...texts: string[]) => {
      for (const text of texts) chat.enqueueMessage({ rideId, assignmentId, clientId: text, text });
      await setImmediate();
    },
    refuseMessages: (code: ApiError['code']) => {
      server.events['chat:send'] = () => Promise.reject(new ApiError(code, code));
    },
    reconnect: async () => {
      server.setIsReachable(false);
      server.setIsReachable(true);
      await setImmediate();
    },
    listTimeline: () =>
      buildTimeline(
        observer.getCurrentResult().data ?? EMPTY_CONVERSATION,
        chat.queue.getState(),
        RIDER.id,
      ).map(({ text, status }) => `${text}: ${status}`),
  };
};

test('sends a message only after the previous one is acknowledged', async (context) => {
  const { server, sendTexts } = await launchChat(context);
  server.events['chat:send'] = () => createDeferred<never>().promise;

  await sendTexts('first', 'second');

  assert.equal(server.listRequests('chat:send').length, 1);
});

test('shows a message once when its event precedes its acknowledgement', async (context) => {
  const { server, acceptMessage, sendTexts, listTimeline } = await launchChat(context);
  server.events['chat:send'] = (input) => {
    server.sendEvent('chat:message', acceptMessage(input).message);
    return createDeferred<never>().promise;
  };

  await sendTexts('first');

  assert.deepEqual(listTimeline(), ['first: sent']);
});

test('sends again after a server fault', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const { server, acceptMessage, refuseMessages, sendTexts, listTimeline } = await launchChat(context);
  refuseMessages('service_unavailable');
  await sendTexts('first');

  server.events['chat:send'] = acceptMessage;
  context.mock.timers.tick(SERVER_FAULT_RETRY_DELAY_MS);
  await setImmediate();

  assert.deepEqual(listTimeline(), ['first: sent']);
});

test('lets no waiting message overtake a rejected one', async (context) => {
  const { server, acceptMessage, sendTexts, listTimeline } = await launchChat(context);
  server.events['chat:send'] = (input) =>
    input.text === 'first' ? Promise.reject(new ApiError('rate_limited', 'limit')) : acceptMessage(input);

  await sendTexts('first', 'second');

  assert.deepEqual(listTimeline(), ['first: rejected', 'second: rejected']);
});

test('keeps a rejected message unsent after a restart', async (context) => {
  const storage = createMemoryStorage();
  const firstLaunch = await launchChat(context, storage);
  firstLaunch.refuseMessages('chat_closed');
  await firstLaunch.sendTexts('first');

  const { listTimeline } = await launchChat(context, storage);

  assert.deepEqual(listTimeline(), ['first: rejected']);
});

test('drops a rejected message at the first launch after the retention period', async (context) => {
  context.mock.timers.enable({ apis: ['Date'] });
  const storage = createMemoryStorage();
  const firstLaunch = await launchChat(context, storage);
  firstLaunch.refuseMessages('chat_closed');
  await firstLaunch.sendTexts('first');
  context.mock.timers.tick(2 * CHAT_RETENTION_MS);

  const { listTimeline } = await launchChat(context, storage);

  assert.deepEqual(listTimeline(), []);
});

test('queues a message behind stored ones that are still being restored', async (context) => {
  const storage = createMemoryStorage();
  const firstLaunch = await launchChat(context, storage);
  firstLaunch.server.setIsReachable(false);
  await firstLaunch.sendTexts('first');
  const queueRead = createDeferred<undefined>();
  const getItem = async (key: string) => {
    if (key.startsWith('chat.')) await queueRead.promise;
    return storage.getItem(key);
  };
  const { sendTexts, listTimeline } = await launchChat(context, { ...storage, getItem });

  await sendTexts('second');
  queueRead.resolve(undefined);
  await setImmediate();

  assert.deepEqual(listTimeline(), ['first: sent', 'second: sent']);
});

test('discards the queue on sign-out', async (context) => {
  const { server, runtime, sendTexts } = await launchChat(context);
  server.setIsReachable(false);
  await sendTexts('first');

  await runtime.session.signOut();
  server.setIsReachable(true);
  await runtime.session.signIn({ ...TOKENS, user: RIDER });
  await setImmediate();

  assert.deepEqual(server.listRequests('chat:send'), []);
});

test('restores the draft after a restart', async (context) => {
  const storage = createMemoryStorage();
  const firstLaunch = await launchChat(context, storage);
  firstLaunch.chat.draft.setState(DRAFT);

  const { chat } = await launchChat(context, storage);

  assert.deepEqual(chat.draft.getState(), DRAFT);
});

test('discards the draft on sign-out', async (context) => {
  const { runtime, chat } = await launchChat(context);
  chat.draft.setState(DRAFT);

  await runtime.session.signOut();
  await runtime.session.signIn({ ...TOKENS, user: RIDER });
  await setImmediate();

  assert.equal(chat.draft.getState(), null);
});

test('keeps the messages of another assignment out of the conversation', async (context) => {
  const { server, storeMessage, reconnect, listTimeline } = await launchChat(context);

  server.sendEvent('chat:message', storeMessage({ assignmentId: OTHER_ASSIGNMENT_ID }));
  await reconnect();

  assert.deepEqual(listTimeline(), []);
});

test('fetches a lost message when the next one reveals the gap', async (context) => {
  const { server, storeMessage, listTimeline } = await launchChat(context);
  storeMessage({ text: 'lost' });

  server.sendEvent('chat:message', storeMessage({ text: 'next' }));
  await setImmediate();

  assert.deepEqual(listTimeline(), ['lost: received', 'next: received']);
});

test('makes no request for a message that follows without a gap', async (context) => {
  const { server, storeMessage } = await launchChat(context);

  server.sendEvent('chat:message', storeMessage({}));
  await setImmediate();

  assert.equal(server.listRequests('listMessages').length, 1);
});

test('learns of a missed read receipt on reconnection', async (context) => {
  const { storedMessages, sendTexts, reconnect, listTimeline } = await launchChat(context);
  await sendTexts('first');
  const readAt = new Date().toISOString();
  storedMessages.splice(0, 1, ...storedMessages.map((message) => ({ ...message, readAt })));

  await reconnect();

  assert.deepEqual(listTimeline(), ['first: read']);
});

test('sends the receipt for a message read offline on reconnection', async (context) => {
  const { server, chat, storeMessage, reconnect } = await launchChat(context);
  const message = storeMessage({ senderId: DRIVER.id });
  server.sendEvent('chat:message', message);
  server.setIsReachable(false);
  chat.conversations.markRead(message);

  await reconnect();

  assert.deepEqual(server.listRequests('chat:read'), [{ rideId, assignmentId, sequence: 1 }]);
});
