import type { PushPayload } from '@sameway/contracts';
import { setAppState } from '@sameway/dev-app/src/testing/appState';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { RIDER } from '@sameway/dev-app/src/testing/fixtures';
import * as Notifications from 'expo-notifications';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';
import { createExpoPushService } from './createExpoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const { DENIED, GRANTED } = Notifications.PermissionStatus;

const OFFER_PUSH: PushPayload = {
  id: 'push-1',
  kind: 'offer',
  rideId: 'ride-1',
  title: 'New request',
  body: '2 km',
};
const ARRIVAL_PUSH: PushPayload = {
  ...OFFER_PUSH,
  kind: 'ride_status',
  title: 'Daniel has arrived',
  body: 'SW 4821',
};
const CHAT_PUSH: PushPayload = { ...OFFER_PUSH, kind: 'chat', title: 'Maya', body: 'I’m here' };

const createPermissionStatus = (status: Notifications.PermissionStatus, canAskAgain = false) =>
  ({ status, canAskAgain }) as Notifications.NotificationPermissionsStatus;

const createResponse = (data: Record<string, unknown>) =>
  ({ notification: { request: { content: { data } } } }) as Notifications.NotificationResponse;

const createFixture = (permissionStatus = createPermissionStatus(GRANTED)) => {
  notifications.getPermissionsAsync.mockResolvedValue(permissionStatus);
  const server = createFakeServer({ user: RIDER });
  const realtime = server.transport.createRealtimeClient({
    getAccessToken: jest.fn(),
    renewAccessToken: jest.fn(),
  });
  realtime.start();
  const sendPush = async (payload: PushPayload) => {
    server.sendEvent('push:message', payload);
    await setImmediate();
  };
  return { sendPush, push: createExpoPushService(realtime) };
};

const listNotifications = () =>
  notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

test.each([
  ['a driver’s offer', OFFER_PUSH, 'offer_chime.wav'],
  ['a driver’s chat message', CHAT_PUSH, true],
  ['a rider’s ride status', ARRIVAL_PUSH, true],
])('raises a notification in the background for %s', async (_description, payload, sound) => {
  const { sendPush } = createFixture();
  setAppState('background');

  await sendPush(payload);

  expect(listNotifications()).toMatchObject([
    {
      content: { title: payload.title, body: payload.body, data: payload, sound },
      trigger: { channelId: payload.kind },
    },
  ]);
});

test('reports a push in the foreground without raising a notification', async () => {
  const { push, sendPush } = createFixture();
  const listener = jest.fn();
  push.onMessage(listener);

  await sendPush(CHAT_PUSH);

  expect(listener).toHaveBeenCalledWith(CHAT_PUSH);
  expect(listNotifications()).toEqual([]);
});

test('raises no notification while the permission is denied', async () => {
  const { sendPush } = createFixture(createPermissionStatus(DENIED));
  setAppState('background');

  await sendPush(CHAT_PUSH);

  expect(listNotifications()).toEqual([]);
});

test.each([
  [1, ARRIVAL_PUSH],
  [2, CHAT_PUSH],
])('leaves %i notifications after two pushes like %j', async (expectedCount, payload) => {
  const { sendPush } = createFixture();
  setAppState('background');

  await sendPush(payload);
  await sendPush({ ...payload, id: 'push-2' });

  expect(new Set(listNotifications().map(({ identifier }) => identifier)).size).toBe(expectedCount);
});

test('dismisses only the matching notifications, one that is still being raised included', async () => {
  const { push, sendPush } = createFixture();
  notifications.getPresentedNotificationsAsync.mockImplementation(async () =>
    listNotifications().map((request) => ({ request }) as Notifications.Notification),
  );
  setAppState('background');
  await sendPush(CHAT_PUSH);

  const delivery = sendPush(OFFER_PUSH);
  push.dismiss(({ kind }) => kind === 'offer');
  await delivery;

  expect(notifications.dismissNotificationAsync.mock.calls).toEqual([['offer:ride-1']]);
});

test('does not dismiss the location service’s notification', async () => {
  const request = { identifier: 'location', content: {} };
  notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request } as Notifications.Notification]);

  createFixture().push.dismiss(() => true);
  await setImmediate();

  expect(notifications.dismissNotificationAsync).not.toHaveBeenCalled();
});

test('creates one channel per kind on Android', async () => {
  await createFixture().push.register();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['offer', 'ride_status', 'chat'] : []);
});

test('prompts when Android reports "denied" before the first prompt', async () => {
  const { push } = createFixture(createPermissionStatus(DENIED, true));
  notifications.requestPermissionsAsync.mockResolvedValue(createPermissionStatus(GRANTED));

  expect(await push.register()).toBe('granted');
});

test('does not prompt after a final refusal', async () => {
  const { push } = createFixture(createPermissionStatus(DENIED));

  expect(await push.register()).toBe('denied');
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a tap on a notification', () => {
  const listener = jest.fn();
  createFixture().push.onOpen(listener);

  notifications.addNotificationResponseReceivedListener.mock.calls[0]![0](createResponse(CHAT_PUSH));

  expect(listener).toHaveBeenCalledWith(CHAT_PUSH);
});

test('reports and clears the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(createResponse(CHAT_PUSH));
  const listener = jest.fn();

  createFixture().push.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(CHAT_PUSH);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
