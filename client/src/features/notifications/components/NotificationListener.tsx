import type { PushPayload } from '@sameway/contracts';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../../components/toastStore';
import { useRuntime } from '../../../runtime/runtimeContext';
import { useIsForeground } from '../../../runtime/useIsForeground';
import { goHome, openRide, openRideChat, openRideCompletion } from '../../navigation/navigationActions';
import type { RideState } from '../../ride/createRideState';

const openPushScreen = ({ kind, rideId }: PushPayload, rides: RideState): void => {
  if (kind === 'chat') openRideChat(rideId);
  else if (rides.getUserState()?.completedRideId === rideId) openRideCompletion(rideId);
  else if (kind === 'ride_status') openRide(rideId);
  else if (rides.getActiveRide() === null) goHome();
};

/** An offer covers every screen. Each screen of a ride but Share trip shows its status and messages. */
const isShownOnScreen = ({ kind, rideId }: PushPayload, pathname: string): boolean =>
  kind === 'offer' || (pathname.startsWith(`/ride/${rideId}`) && pathname !== `/ride/${rideId}/share`);

/**
 * Opens the screen of a tapped notification, shows a toast for a push that arrives in the foreground, and
 * dismisses the notifications whose content is on the screen.
 */
export const NotificationListener = (): null => {
  const { push, rides } = useRuntime();
  const pathname = usePathname();
  const isForeground = useIsForeground();

  const showPushToast = useEffectEvent((payload: PushPayload): void => {
    if (!isForeground || isShownOnScreen(payload, pathname)) return;
    showToast(payload.body, {
      title: payload.title,
      action: {
        label: payload.kind === 'chat' ? 'Reply' : 'View',
        onPress: () => openPushScreen(payload, rides),
      },
    });
  });

  useEffect(() => push.onMessage((payload) => showPushToast(payload)), [push]);
  useEffect(() => push.onOpen((payload) => openPushScreen(payload, rides)), [push, rides]);
  useEffect(() => {
    if (isForeground) push.dismiss((payload) => isShownOnScreen(payload, pathname));
  }, [push, isForeground, pathname]);

  return null;
};
