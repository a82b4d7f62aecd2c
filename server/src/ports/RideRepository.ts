import type {
  Address,
  PaymentType,
  Ride,
  RideStatus,
  RoadRoute,
  VehicleClass,
  VehicleInput,
} from '@sameway/contracts';
import type { FareRates } from './CityRepository';

export type DropoffPhase = 'approaching' | 'reached' | 'left';

/** Amounts are in major currency units. */
export type RideRecord = {
  id: string;
  clientId: string;
  version: number;
  status: RideStatus;
  cityId: string;
  riderId: string;
  driverId: string | null;
  assignmentId: string | null;
  /** The driver's vehicle as it was at acceptance. */
  vehicle: VehicleInput | null;
  class: VehicleClass;
  pickup: Address;
  dropoff: Address;
  pickupNote: string | null;
  route: RoadRoute;
  navigation: RoadRoute | null;
  currency: string;
  fareRates: FareRates;
  fareLow: number;
  fareHigh: number;
  fareFinal: number | null;
  fareBreakdown: Ride['fareBreakdown'];
  drivenRoute: string | null;
  lateCancellationFee: number;
  paymentMethodId: string;
  paymentType: PaymentType;
  paymentLabel: string | null;
  searchRadiusKm: number;
  searchStartedAt: Date;
  isReplacementSearch: boolean;
  pickupPin: string | null;
  failedPinCount: number;
  dropoffPhase: DropoffPhase;
  isRatingSkippedByRider: boolean;
  isRatingSkippedByDriver: boolean;
  requestedAt: Date;
  acceptedAt: Date | null;
  arrivedAt: Date | null;
  startedAt: Date | null;
  endedAt: Date | null;
  cancelledBy: Ride['cancelledBy'];
};

export type AssignmentRecord = {
  id: string;
  rideId: string;
  driverId: string;
  requestedAt: Date;
  acceptedAt: Date;
  cancelledAt: Date | null;
};

export type RideVersionRecord = Pick<RideRecord, 'id' | 'version' | 'riderId' | 'driverId'>;

export type SearchRecord = Pick<
  RideRecord,
  'id' | 'class' | 'pickup' | 'dropoff' | 'searchRadiusKm' | 'searchStartedAt'
>;

export type RideSummaryRecord = Pick<
  RideRecord,
  | 'id'
  | 'status'
  | 'cityId'
  | 'riderId'
  | 'class'
  | 'pickup'
  | 'dropoff'
  | 'currency'
  | 'fareLow'
  | 'fareHigh'
  | 'fareFinal'
  | 'requestedAt'
  | 'endedAt'
  | 'cancelledBy'
>;

/** `assignmentCancelledAt` is set when the listed user accepted the ride as its driver and then cancelled. */
export type HistoryRecord = RideSummaryRecord & { assignmentCancelledAt: Date | null };

/** Selects up to `limit` rows that sort after `cursor`, newest first. */
export type PageQuery = { cursor: { time: Date; id: string } | null; limit: number };

export type RideRepository = {
  insert: (ride: RideRecord) => Promise<void>;
  update: (id: string, changes: Partial<RideRecord>) => Promise<void>;
  findById: (id: string) => Promise<RideRecord | null>;
  /** Like `findById`, holding the row until the transaction ends. */
  lockById: (id: string) => Promise<RideRecord | null>;
  /** Like `lockById`, but null instead of waiting when another transaction holds the row. */
  tryLockById: (id: string) => Promise<RideRecord | null>;
  findByClientId: (riderId: string, clientId: string) => Promise<RideRecord | null>;
  /** The user's active ride in either role. */
  findActiveByUser: (userId: string) => Promise<RideRecord | null>;
  listVersions: (ids: string[]) => Promise<RideVersionRecord[]>;
  /** Every searching ride, oldest search first. */
  listSearches: () => Promise<SearchRecord[]>;
  listActiveIdsRequestedBefore: (time: Date) => Promise<string[]>;
  /** The user's rides in both roles, ordered by `requestedAt`. */
  listHistory: (userId: string, page: PageQuery) => Promise<HistoryRecord[]>;
};

export type AssignmentRepository = {
  insert: (assignment: AssignmentRecord) => Promise<void>;
  cancel: (id: string, cancelledAt: Date) => Promise<void>;
  find: (rideId: string, driverId: string) => Promise<AssignmentRecord | null>;
};
