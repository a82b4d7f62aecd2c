import { MAX_RIDE_DURATION_MS, rideSchema, type Ride } from '@sameway/contracts';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '../../ports/Storage';
import { readJson, writeJson } from '../../storage/jsonStorage';
import { getServerNowMs } from '../connectivity/serverClock';
import type { Session } from '../session/createSession';
import type { RideState } from './createRideState';
import { USER_STATE_KEY } from './rideKeys';

type Dependencies = {
  rides: RideState;
  session: Session;
  queryClient: QueryClient;
  storage: KeyValueStorage;
};

const getStorageKey = (userId: string): string => `ride.active.${userId}`;

const isRecentSnapshot = ({ serverTime }: Ride): boolean =>
  getServerNowMs() - Date.parse(serverTime) < MAX_RIDE_DURATION_MS;

/**
 * Stores the active ride, and restores it when the first request for the user state fails. Restoring it
 * before that request would open a ride that has since ended, and upload positions for it.
 * Returns the stop function.
 */
export const startRidePersistence = ({
  rides,
  session,
  queryClient,
  storage,
}: Dependencies): (() => void) => {
  let savedRide: Ride | null | undefined;

  const getUserId = (): string | undefined => session.store.getState().user?.id;

  const saveRide = (): void => {
    const userId = getUserId();
    const ride = rides.getActiveRide();
    if (userId === undefined || rides.getUserState() === undefined || ride === savedRide) return;
    savedRide = ride;
    writeJson(storage, getStorageKey(userId), ride);
  };

  const restoreRide = async (): Promise<void> => {
    const userId = getUserId();
    if (userId === undefined || rides.getUserState() !== undefined) return;
    const ride = await readJson(storage, getStorageKey(userId), rideSchema);
    if (ride && isRecentSnapshot(ride) && getUserId() === userId) rides.applyStoredRide(ride);
  };

  const unsubscribers = [
    rides.subscribe(saveRide),
    queryClient.getQueryCache().subscribe((event) => {
      const isFailure = event.type === 'updated' && event.action.type === 'error';
      if (isFailure && matchQuery({ queryKey: USER_STATE_KEY }, event.query)) void restoreRide();
    }),
    session.onSignOut((userId) => storage.removeItem(getStorageKey(userId))),
  ];

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
};
