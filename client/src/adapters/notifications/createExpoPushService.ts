import type { PushPayload } from '@sameway/contracts';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import type { PushPermission, PushService } from '../../ports/PushService';
import type { RealtimeClient } from '../../ports/RealtimeClient';

/** The app config copies this file into both native projects. */
const OFFER_SOUND_FILE_NAME = 'offer_chime.wav';

// Android fixes a channel's importance and sound at creation: changing either needs a new channel id.
const CHANNEL_BY_KIND: Record<PushPayload['kind'], Notifications.NotificationChannelInput> = {
  offer: {
    name: 'Ride requests',
    importance: Notifications.AndroidImportance.HIGH,
    sound: OFFER_SOUND_FILE_NAME,
    vibrationPattern: [0, 400, 200, 400],
  },
  ride_status: { name: 'Ride updates', importance: Notifications.AndroidImportance.HIGH },
  chat: { name: 'Chat messages', importance: Notifications.AndroidImportance.HIGH },
};

const createChannels = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNEL_BY_KIND).map(([kind, channel]) =>
      Notifications.setNotificationChannelAsync(kind, channel),
    ),
  );
};

// Android 13 and later report the status "denied" before the first prompt, so canAskAgain decides.
const getPermission = async (): Promise<PushPermission> => {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

const register = async (): Promise<PushPermission> => {
  await createChannels();
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
};

const showNotification = async (payload: PushPayload): Promise<void> => {
  const { id, kind, rideId, title, body } = payload;
  if ((await getPermission()) !== 'granted') return;
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    // A notification replaces the one with the same identifier, so a ride shows only its latest status.
    identifier: kind === 'chat' ? id : `${kind}:${rideId}`,
    content: { title, body, data: payload, sound: kind === 'offer' ? OFFER_SOUND_FILE_NAME : true },
    trigger: { channelId: kind },
  });
};

const dismissNotifications = async (isMatch: (payload: PushPayload) => boolean): Promise<void> => {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    const { data } = request.content;
    // Android also lists the location service's notification, which has no payload.
    if (data?.rideId !== undefined && isMatch(data as PushPayload)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
};

const onOpen: PushService['onOpen'] = (listener) => {
  const handleResponse = (response: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    // Without remote push, showNotification is the only source of notifications.
    listener(response.notification.request.content.data as PushPayload);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse !== null) handleResponse(launchResponse);
  return () => subscription.remove();
};

const logFailure = (error: unknown): void => console.warn('Failed to update a notification', error);

/** Raises a local notification for each push that arrives over the socket outside the foreground. */
export const createExpoPushService = (realtime: Pick<RealtimeClient, 'on'>): PushService => {
  // iOS consults the handler while the app is inactive, such as under the app switcher.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Updates run in order, so that a dismissal cannot overtake the notification that it applies to.
  let lastUpdate = Promise.resolve();
  const enqueueUpdate = (update: () => Promise<void>): void => {
    lastUpdate = lastUpdate.then(update).catch(logFailure);
  };

  realtime.on('push:message', (payload) => {
    if (AppState.currentState !== 'active') enqueueUpdate(() => showNotification(payload));
  });

  return {
    getPermission,
    register,
    onMessage: (listener) => realtime.on('push:message', listener),
    onOpen,
    dismiss: (isMatch) => enqueueUpdate(() => dismissNotifications(isMatch)),
  };
};
