import type { AppRuntime } from '../../runtime/AppRuntime';

/** Dismisses the notification of an offer that has ended, and every notification on sign-out. */
export const startNotificationDismissal = ({ push, rides, session }: AppRuntime): (() => void) => {
  let offeredRideId: string | undefined;

  const dismissEndedOffer = (): void => {
    const previousRideId = offeredRideId;
    offeredRideId = rides.getUserState()?.pendingOffer?.rideId;
    if (previousRideId === undefined || previousRideId === offeredRideId) return;
    push.dismiss(({ kind, rideId }) => kind === 'offer' && rideId === previousRideId);
  };

  const unsubscribers = [
    rides.subscribe(dismissEndedOffer),
    session.onSignOut(() => push.dismiss(() => true)),
  ];

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
};
