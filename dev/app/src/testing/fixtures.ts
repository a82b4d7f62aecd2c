import {
  encodePolyline,
  OFFER_TIMEOUT_MS,
  type Message,
  type Offer,
  type Payment,
  type Ride,
  type RideStatus,
  type User,
} from '@sameway/contracts';

const createId = (serial: number): string => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

const PICKUP = { lat: 51.34, lng: 12.37, label: '18 Linden Avenue' };
const DROPOFF = { lat: 51.36, lng: 12.4, label: 'Central Station' };
const VEHICLE = {
  make: 'Toyota',
  model: 'Yaris',
  colour: 'Green',
  plate: 'SW 4821',
  class: 'economy',
  photoUrl: null,
} as const;

export const RIDER: User = {
  id: createId(1),
  role: 'rider',
  displayName: 'Maya Lindgren',
  phone: '+12025550101',
  photoUrl: null,
  ratingAvg: 4.8,
  ratingCount: 12,
  isSuspended: false,
  vehicle: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

export const DRIVER: User = {
  ...RIDER,
  id: createId(2),
  role: 'driver',
  displayName: 'Daniel Okafor',
  phone: '+12025550102',
  vehicle: { ...VEHICLE, id: createId(3), driverId: createId(2) },
};

const RIDE_ID = createId(4);
const TRIP = {
  class: 'economy',
  pickup: PICKUP,
  dropoff: DROPOFF,
  distanceKm: 3,
  durationMin: 9,
  currency: 'EUR',
  fareLow: 11,
  fareHigh: 14,
} as const;

/** The statuses in order. A ride has the fields of every status up to its own. */
const RIDE_PROGRESSION: RideStatus[] = ['searching', 'accepted', 'arrived', 'in_progress', 'completed'];

export const buildPayment = (overrides: Partial<Payment> = {}): Payment => ({
  id: createId(5),
  rideId: RIDE_ID,
  kind: 'fare',
  amount: 12.4,
  currency: 'EUR',
  method: 'cash',
  status: 'pending',
  createdAt: new Date().toISOString(),
  paidAt: null,
  ...overrides,
});

/** RIDER's ride with DRIVER. `version` follows `status`, so a later status supersedes an earlier one. */
export const buildRide = (overrides: Partial<Ride> = {}): Ride => {
  const { status = 'searching' } = overrides;
  const now = new Date().toISOString();
  const route = encodePolyline([PICKUP, DROPOFF]);
  const stepIndex = RIDE_PROGRESSION.indexOf(status);
  const hasEnded = stepIndex === -1 || status === 'completed';
  const valueFrom = <Value>(firstStatus: RideStatus, value: Value): Value | null =>
    stepIndex >= RIDE_PROGRESSION.indexOf(firstStatus) ? value : null;
  const participant = { photoUrl: null, ratingAvg: 4.8, ratingCount: 12 };

  return {
    ...TRIP,
    id: RIDE_ID,
    status,
    version: (stepIndex === -1 ? RIDE_PROGRESSION.length : stepIndex) + 1,
    serverTime: now,
    viewerRole: 'rider',
    riderId: RIDER.id,
    rider: { ...participant, id: RIDER.id, displayName: 'Maya' },
    driverId: valueFrom('accepted', DRIVER.id),
    driver: valueFrom('accepted', { ...participant, id: DRIVER.id, displayName: 'Daniel' }),
    assignmentId: valueFrom('accepted', createId(6)),
    vehicle: valueFrom('accepted', VEHICLE),
    route,
    navigation: hasEnded
      ? null
      : valueFrom('accepted', { polyline: route, distanceKm: 3, durationMin: 9, maneuvers: [] }),
    driverPosition: null,
    riderPosition: null,
    pickupNote: null,
    pickupPin: null,
    remainingPinAttemptCount: null,
    timeZone: 'Europe/Berlin',
    emergencyNumber: '112',
    paymentMethodId: createId(7),
    paymentMethod: { type: 'cash', label: 'Cash' },
    searchRadiusKm: 3,
    isReplacementSearch: false,
    lateCancellationFee: 5,
    hasLeftDropoff: false,
    requestedAt: now,
    searchStartedAt: now,
    acceptedAt: valueFrom('accepted', now),
    arrivedAt: valueFrom('arrived', now),
    startedAt: valueFrom('in_progress', now),
    endedAt: hasEnded ? now : null,
    cancelledBy: status === 'cancelled' ? 'rider' : null,
    fareFinal: valueFrom('completed', 12.4),
    fareBreakdown: valueFrom('completed', {
      distanceKm: 3,
      durationMin: 9,
      lines: [
        { kind: 'base', amount: 4 },
        { kind: 'distance', amount: 4.8 },
        { kind: 'time', amount: 3.6 },
      ],
    }),
    drivenRoute: valueFrom('completed', route),
    payment: valueFrom('completed', buildPayment()),
    rating: null,
    canRate: status === 'completed',
    ...overrides,
  };
};

export const buildOffer = (overrides: Partial<Offer> = {}): Offer => ({
  ...TRIP,
  id: createId(8),
  rideId: RIDE_ID,
  sentAt: new Date().toISOString(),
  expiresAt: new Date(Date.now() + OFFER_TIMEOUT_MS).toISOString(),
  serverTime: new Date().toISOString(),
  paymentType: 'cash',
  rider: { firstName: 'Maya', ratingAvg: 4.8, ratingCount: 12 },
  pickupRoute: null,
  ...overrides,
});

/** An unread message from DRIVER in the conversation of `buildRide`. Its ids follow `sequence`. */
export const buildMessage = ({ sequence = 1, ...overrides }: Partial<Message> = {}): Message => ({
  id: createId(1_000 + sequence),
  rideId: RIDE_ID,
  assignmentId: createId(6),
  senderId: DRIVER.id,
  clientId: `message-${sequence}`,
  text: 'On my way',
  sequence,
  sentAt: new Date().toISOString(),
  readAt: null,
  ...overrides,
});
