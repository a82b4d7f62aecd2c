import { z } from 'zod';
import { addressSchema, coordinatesSchema } from './geometry';
import { timestampSchema } from './primitives';
import { vehicleClassSchema } from './vehicles';

export const POSITION_INTERVAL_MS = 5_000;
export const POSITION_MAX_AGE_MS = 30_000;
export const MAX_FIXES_PER_UPLOAD = 1_000;
export const MAX_NEARBY_DRIVER_COUNT = 20;

/** A GPS fix. It carries an age instead of a time, so the device's clock has no effect. */
export const positionFixSchema = coordinatesSchema.extend({
  /** Degrees clockwise from north. A negative value means unknown. */
  heading: z.number().min(-360).max(360).nullish(),
  accuracyMeters: z.number().min(-1).max(1e7).nullish(),
  ageMs: z.number().min(0).max(1e12).optional(),
});
export type PositionFix = z.infer<typeof positionFixSchema>;

export const positionFixesSchema = z.array(positionFixSchema).max(MAX_FIXES_PER_UPLOAD);

export const positionSchema = coordinatesSchema.extend({
  heading: z.number().nullable(),
  recordedAt: timestampSchema,
});
export type Position = z.infer<typeof positionSchema>;

const destinationFilterSchema = addressSchema.partial({ label: true });
export type DestinationFilter = z.infer<typeof destinationFilterSchema>;

export const availabilitySchema = z.object({
  online: z.boolean(),
  destinationFilter: destinationFilterSchema.nullish(),
});
export type Availability = z.infer<typeof availabilitySchema>;

export const nearbyDriverSchema = coordinatesSchema.extend({
  /** Opaque; changes with each shift and each ride. */
  id: z.string(),
  firstName: z.string(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  class: vehicleClassSchema,
  make: z.string(),
  model: z.string(),
  colour: z.string(),
  heading: z.number().nullable(),
});
export type NearbyDriver = z.infer<typeof nearbyDriverSchema>;
