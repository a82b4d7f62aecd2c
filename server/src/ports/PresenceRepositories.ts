import type { Coordinates, DestinationFilter, RideStatus, VehicleClass } from '@sameway/contracts';
import type { DropoffPhase } from './RideRepository';

export type AvailabilityRecord = {
  driverId: string;
  /** The opaque id under which riders see the driver. */
  listingId: string;
  destinationFilter: DestinationFilter | null;
  lastRideEndedAt: Date | null;
};

/** An online driver who is not suspended and has no active ride. */
export type AvailableDriver = Coordinates & {
  driverId: string;
  listingId: string;
  displayName: string;
  ratingAvg: number;
  ratingCount: number;
  class: VehicleClass;
  make: string;
  model: string;
  colour: string;
  heading: number | null;
  recordedAtMs: number;
  lastRideEndedAtMs: number | null;
  destinationFilter: Coordinates | null;
  hasPendingOffer: boolean;
};

export type AvailabilityRepository = {
  find: (driverId: string) => Promise<AvailabilityRecord | null>;
  save: (availability: AvailabilityRecord) => Promise<void>;
  remove: (driverId: string) => Promise<void>;
  /** Records the end of a ride and replaces the listing id, if the driver is online. */
  relist: (driverId: string, listing: { listingId: string; lastRideEndedAt: Date }) => Promise<void>;
  listAvailableDrivers: (positionRecordedAfter: Date) => Promise<AvailableDriver[]>;
  /**
   * Locks the user row of the first of `driverIds` who is available in `vehicleClass` and has no pending
   * offer. Never waits for a lock.
   */
  lockFirstFreeDriver: (driverIds: string[], vehicleClass: VehicleClass) => Promise<string | null>;
};

export type PositionRecord = Coordinates & { userId: string; heading: number | null; recordedAt: Date };
export type FixRecord = PositionRecord & { accuracyMeters: number | null };
export type TraceFix = Coordinates & { accuracyMeters: number | null; recordedAt: Date };

/** The newest position of a participant in an active ride, with everyone who might see it. */
export type RidePosition = PositionRecord & {
  rideId: string;
  status: RideStatus;
  riderId: string;
  driverId: string | null;
  dropoff: Coordinates;
  dropoffPhase: DropoffPhase;
  shareTokens: string[];
};

export type PositionRepository = {
  /**
   * Stores the fixes of online drivers, and of riders whose ride status and privacy setting allow it.
   * A driver's fixes join the trace of their ride. Returns the positions of ride participants that advanced.
   */
  storeFixes: (fixes: FixRecord[]) => Promise<RidePosition[]>;
  listByUsers: (userIds: string[]) => Promise<PositionRecord[]>;
  /** The driver's fixes from `start` to `end` inclusive, oldest first, at most one per second. */
  listTrace: (trace: { rideId: string; driverId: string; start: Date; end: Date }) => Promise<TraceFix[]>;
  findLastTracePosition: (rideId: string, driverId: string) => Promise<PositionRecord | null>;
  /** Deletes the traces of ended rides, and the positions of users who are neither online nor on a ride. */
  deleteUnused: () => Promise<void>;
};
