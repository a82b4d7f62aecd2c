import { z } from 'zod';
import { addressSchema, coordinatesSchema, polylineSchema } from './geometry';
import { paymentTypeSchema } from './payments';
import { nearbyDriverSchema } from './presence';
import { amountSchema, clientIdSchema, createTextSchema, idSchema, timestampSchema } from './primitives';
import { vehicleClassSchema } from './vehicles';

export const SEARCH_RADII_KM = [3, 5, 8] as const;
export const SEARCH_STEP_MS = 60_000;
export const SEARCH_TIMEOUT_MS = 300_000;
export const OFFER_TIMEOUT_MS = 20_000;
export const MIN_TRIP_DISTANCE_KM = 0.1;
export const MAX_TRIP_DISTANCE_KM = 80;
export const MAX_PICKUP_NOTE_LENGTH = 140;

export const quoteRequestSchema = z.object({ pickup: coordinatesSchema, dropoff: coordinatesSchema });
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

const quoteOptionSchema = z.object({
  class: vehicleClassSchema,
  fareLow: amountSchema,
  fareHigh: amountSchema,
  driverCount: z.number(),
  etaMin: z.number().nullable(),
});
export type QuoteOption = z.infer<typeof quoteOptionSchema>;

export const quoteSchema = z.object({
  distanceKm: z.number(),
  durationMin: z.number(),
  route: polylineSchema,
  currency: z.string(),
  options: z.array(quoteOptionSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const rideRequestSchema = z.object({
  clientId: clientIdSchema,
  class: vehicleClassSchema,
  pickup: addressSchema,
  dropoff: addressSchema,
  paymentMethodId: idSchema,
  acceptedFareHigh: amountSchema,
  pickupNote: createTextSchema(MAX_PICKUP_NOTE_LENGTH).optional(),
});
export type RideRequest = z.infer<typeof rideRequestSchema>;

export const searchProgressSchema = z.object({
  radiusKm: z.number(),
  /** Null while no driver is eligible. */
  waitMin: z.number().nullable(),
  drivers: z.array(nearbyDriverSchema),
});
export type SearchProgress = z.infer<typeof searchProgressSchema>;

export const offerSchema = z.object({
  id: idSchema,
  rideId: idSchema,
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
  serverTime: timestampSchema,
  class: vehicleClassSchema,
  pickup: addressSchema,
  dropoff: addressSchema,
  distanceKm: z.number(),
  durationMin: z.number(),
  currency: z.string(),
  fareLow: amountSchema,
  fareHigh: amountSchema,
  paymentType: paymentTypeSchema,
  rider: z.object({ firstName: z.string(), ratingAvg: z.number(), ratingCount: z.number() }),
  /** The road route from the driver to the pickup; null when routing was unavailable. */
  pickupRoute: z
    .object({ polyline: polylineSchema, distanceKm: z.number(), durationMin: z.number() })
    .nullable(),
});
export type Offer = z.infer<typeof offerSchema>;

export const offerResponseSchema = z.object({
  offerId: idSchema,
  response: z.enum(['accepted', 'declined']),
});
export type OfferResponse = z.infer<typeof offerResponseSchema>;
