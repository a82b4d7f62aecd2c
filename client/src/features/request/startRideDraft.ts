import { isRideAssigned } from '@sameway/contracts';
import type { AppRuntime } from '../../runtime/AppRuntime';
import { locationStore } from '../location/state/locationStore';
import { stabilizePosition } from './core/currentPosition';
import { clearDraft, updateDraft, useRideDraft } from './state/rideDraft';

/** Keeps the ride draft in step with the device's position, the active ride and the session. */
export const startRideDraft = ({ session, rides }: AppRuntime): (() => void) => {
  const followDevicePosition = (): void => {
    const { permission, fix } = locationStore.getState();
    const draft = useRideDraft.getState();
    // An approximate fix can be kilometres off, and a driver would be sent there.
    const currentPosition =
      fix && permission === 'precise' ? stabilizePosition(draft.currentPosition, fix) : null;
    if (currentPosition === draft.currentPosition) return;
    updateDraft({ currentPosition, pickup: draft.pickup ?? currentPosition });
  };

  // A search that is cancelled or expires leaves the pickup and the note for the next attempt.
  const clearPickupAfterMatch = (): void => {
    const ride = rides.getActiveRide();
    if (ride && isRideAssigned(ride.status)) {
      updateDraft({ chosenPickup: null, pickupNote: '', paymentMethodId: null });
    }
  };

  const unsubscribers = [
    locationStore.subscribe(followDevicePosition),
    rides.subscribe(clearPickupAfterMatch),
    session.onSignOut(clearDraft),
  ];
  followDevicePosition();

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    clearDraft();
  };
};
