import { isAwaitingPickup, type Position, type Ride, type Role } from '@sameway/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The newest position of each party, by ride id. */
export type LivePositions = Record<Role, Partial<Record<string, Position>>>;
export type PositionStore = StoreApi<LivePositions>;

export const createPositionStore = (): PositionStore =>
  createStore<LivePositions>(() => ({ driver: {}, rider: {} }));

const setPosition = (store: PositionStore, role: Role, rideId: string, position?: Position): void =>
  store.setState((positions) =>
    positions[role][rideId] === position ? positions : { [role]: { ...positions[role], [rideId]: position } },
  );

export const recordPosition = (
  store: PositionStore,
  role: Role,
  rideId: string,
  position: Position,
): void => {
  const knownPosition = store.getState()[role][rideId];
  if (knownPosition && Date.parse(knownPosition.recordedAt) >= Date.parse(position.recordedAt)) return;
  setPosition(store, role, rideId, position);
};

export const recordRidePositions = (store: PositionStore, ride: Ride, previousRide?: Ride): void => {
  const hasDriverChanged = previousRide !== undefined && previousRide.assignmentId !== ride.assignmentId;
  if (hasDriverChanged) setPosition(store, 'driver', ride.id, undefined);
  if (!isAwaitingPickup(ride.status)) setPosition(store, 'rider', ride.id, undefined);
  if (ride.driverPosition) recordPosition(store, 'driver', ride.id, ride.driverPosition);
  if (ride.riderPosition) recordPosition(store, 'rider', ride.id, ride.riderPosition);
};
