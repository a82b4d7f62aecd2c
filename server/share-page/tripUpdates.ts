import type { Position, SharedTrip } from '@sameway/contracts';

export const getPosition = (trip: SharedTrip | null): Position | null =>
  trip === null || trip.status === 'ended' ? null : trip.position;

/** Ignores a position that is older than the current one, or that arrives after the driver has left the trip. */
export const applyPosition = (trip: SharedTrip | null, position: Position): SharedTrip | null => {
  if (trip === null || trip.status === 'ended' || trip.status === 'searching') return trip;
  const isOlder = trip.position && Date.parse(position.recordedAt) < Date.parse(trip.position.recordedAt);
  return isOlder ? trip : { ...trip, position };
};

/** Events may arrive out of order: `ended` is final, and a lower version is ignored. */
export const applyTrip = (current: SharedTrip | null, received: SharedTrip): SharedTrip | null => {
  if (current === null || received.status === 'ended') return received;
  if (current.status === 'ended' || received.version < current.version) return current;
  const isSameCar = current.vehicle?.plate === received.vehicle?.plate;
  return isSameCar && current.position ? applyPosition(received, current.position) : received;
};
