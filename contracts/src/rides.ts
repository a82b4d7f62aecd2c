import { z } from 'zod';
import { roleSchema } from './accounts';
import { addressSchema, polylineSchema } from './geometry';
import { roadRouteSchema } from './navigation';
import { paymentSchema, paymentTypeSchema } from './payments';
import { availabilitySchema, positionFixesSchema, positionSchema } from './presence';
import { amountSchema, idSchema, timestampSchema } from './primitives';
import { ratingSchema } from './ratings';
import { offerSchema } from './requests';
import { vehicleClassSchema, vehicleSchema } from './vehicles';

export const PICKUP_PIN_LENGTH = 4;

export const rideStatusSchema = z.enum([
  'searching',
  'accepted',
  'arrived',
  'in_progress',
  'completed',
  'cancelled',
  'expired',
]);
export type RideStatus = z.infer<typeof rideStatusSchema>;

const participantSchema = z.object({
  id: idSchema,
  /** Already reduced to the first name where the participant's privacy setting asks for it. */
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
});
export type Participant = z.infer<typeof participantSchema>;

const rideVehicleSchema = vehicleSchema.omit({ id: true, driverId: true });
export type RideVehicle = z.infer<typeof rideVehicleSchema>;

const fareLineSchema = z.object({
  /** `minimum` is the top-up to the minimum fare; `cap` is the negative reduction to the cap. */
  kind: z.enum(['base', 'distance', 'time', 'minimum', 'cap']),
  amount: amountSchema,
});
export type FareLine = z.infer<typeof fareLineSchema>;

/** A row of History. */
export const rideSummarySchema = z.object({
  id: idSchema,
  /** A driver who cancelled sees `cancelled` by `driver` in History, and can no longer read the ride itself. */
  status: rideStatusSchema,
  viewerRole: roleSchema,
  class: vehicleClassSchema,
  pickup: addressSchema,
  dropoff: addressSchema,
  currency: z.string(),
  fareLow: amountSchema,
  fareHigh: amountSchema,
  fareFinal: amountSchema.nullable(),
  payment: paymentSchema.nullable(),
  requestedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  cancelledBy: z.enum(['rider', 'driver', 'system']).nullable(),
  /** The rating that the viewer gave. */
  rating: ratingSchema.nullable(),
  /** Whether the viewer can still rate the ride. */
  canRate: z.boolean(),
});
export type RideSummary = z.infer<typeof rideSummarySchema>;

/** A ride as one of its two participants may see it. */
export const rideSchema = rideSummarySchema.extend({
  /** Increases with every change. Positions, ratings and participant profiles change without it. */
  version: z.number(),
  serverTime: timestampSchema,
  riderId: idSchema,
  driverId: idSchema.nullable(),
  assignmentId: idSchema.nullable(),
  rider: participantSchema,
  driver: participantSchema.nullable(),
  vehicle: rideVehicleSchema.nullable(),
  pickupNote: z.string().nullable(),
  /** The quoted route, distance and duration. */
  route: polylineSchema,
  distanceKm: z.number(),
  durationMin: z.number(),
  timeZone: z.string(),
  emergencyNumber: z.string(),
  paymentMethodId: idSchema,
  /** The driver sees the type only, with a null label. */
  paymentMethod: z.object({ type: paymentTypeSchema, label: z.string().nullable() }),
  searchRadiusKm: z.number(),
  searchStartedAt: timestampSchema,
  /** True once a driver has cancelled and the search has restarted. */
  isReplacementSearch: z.boolean(),
  acceptedAt: timestampSchema.nullable(),
  arrivedAt: timestampSchema.nullable(),
  startedAt: timestampSchema.nullable(),
  /** The current leg: to the pickup in `accepted`, to the drop-off in `arrived` and `in_progress`. */
  navigation: roadRouteSchema.nullable(),
  driverPosition: positionSchema.nullable(),
  /** For the driver, until pickup. */
  riderPosition: positionSchema.nullable(),
  /** For the rider, when the ride requires a PIN. */
  pickupPin: z.string().nullable(),
  /** Null when the ride requires no PIN. */
  remainingPinAttemptCount: z.number().nullable(),
  /** The fee for a late cancellation; `getCancellationFee` says whether it applies. */
  lateCancellationFee: amountSchema,
  /** The driver reached the drop-off and drove on without completing. */
  hasLeftDropoff: z.boolean(),
  fareBreakdown: z
    .object({ distanceKm: z.number(), durationMin: z.number(), lines: z.array(fareLineSchema) })
    .nullable(),
  drivenRoute: polylineSchema.nullable(),
});
export type Ride = z.infer<typeof rideSchema>;

export const rideTransitionSchema = z.object({
  /** Time since the tap, for a retry after lost signal. */
  ageMs: z.number().min(0).max(1e12).optional(),
  positions: positionFixesSchema.optional(),
  pin: z
    .string()
    .regex(/^\d{4}$/, 'Enter the four-digit PIN')
    .optional(),
});
export type RideTransition = z.infer<typeof rideTransitionSchema>;

export const userStateSchema = z.object({
  serverTime: timestampSchema,
  availability: availabilitySchema,
  activeRide: rideSchema.nullable(),
  pendingOffer: offerSchema.nullable(),
  /** The latest ride, while it awaits the driver's payment confirmation or, for an hour, a rating. */
  completedRide: rideSchema.nullable(),
});
export type UserState = z.infer<typeof userStateSchema>;
