import type { RoadRoute } from '@sameway/contracts';

export type OfferOutcome = 'accepted' | 'declined' | 'timeout' | 'withdrawn';

export type OfferRecord = {
  id: string;
  rideId: string;
  driverId: string;
  sentAt: Date;
  expiresAt: Date;
  response: 'pending' | OfferOutcome;
  pickupRoute: RoadRoute | null;
};

export type OfferSummaryRecord = Omit<OfferRecord, 'pickupRoute'>;

export type OfferRepository = {
  insert: (offer: OfferRecord) => Promise<void>;
  findById: (id: string) => Promise<OfferRecord | null>;
  findPendingByDriver: (driverId: string) => Promise<OfferRecord | null>;
  listByRides: (rideIds: string[]) => Promise<OfferSummaryRecord[]>;
  /** Resolves to false, and stores nothing, when the offer is no longer pending. */
  setPickupRoute: (id: string, pickupRoute: RoadRoute | null) => Promise<boolean>;
  /** Records the outcome and discards the pickup route. */
  close: (id: string, outcome: OfferOutcome) => Promise<void>;
};
