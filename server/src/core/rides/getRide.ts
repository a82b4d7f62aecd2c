import type { Ride } from '@sameway/contracts';
import DataLoader from 'dataloader';
import type { RideVersionRecord } from '../../ports/RideRepository';
import { loadRide, requireParticipant, type RideCommand } from './rideAccess';
import type { RideDependencies } from './rideDependencies';
import { loadRideView } from './rideView';

const POLL_BATCH_INTERVAL_MS = 25;

type RidePoll = (input: RideCommand & { knownVersion?: number }) => Promise<Ride | null>;

export const getRide = async (dependencies: RideDependencies, command: RideCommand): Promise<Ride> =>
  loadRideView(dependencies, await loadRide(dependencies.database, command), command.userId);

/** A poll resolves to null while the ride is at `knownVersion`. Concurrent polls share the query that tells. */
export const createRidePoll = (dependencies: RideDependencies): RidePoll => {
  const versionLoader = new DataLoader<string, RideVersionRecord | null>(
    async (rideIds) => {
      const records = await dependencies.database.rides.listVersions([...rideIds]);
      const recordsById = new Map(records.map((record) => [record.id, record]));
      return rideIds.map((rideId) => recordsById.get(rideId.toLowerCase()) ?? null);
    },
    { cache: false, batchScheduleFn: (dispatch) => setTimeout(dispatch, POLL_BATCH_INTERVAL_MS) },
  );

  const isUnchanged = async (command: RideCommand, knownVersion: number): Promise<boolean> =>
    requireParticipant(await versionLoader.load(command.rideId), command).version === knownVersion;

  return async ({ knownVersion, ...command }) =>
    knownVersion !== undefined && (await isUnchanged(command, knownVersion))
      ? null
      : getRide(dependencies, command);
};
