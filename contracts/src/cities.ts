import { z } from 'zod';
import { coordinatesQuerySchema, coordinatesSchema } from './geometry';
import { createTextSchema, idSchema } from './primitives';

export const citySchema = z.object({
  id: idSchema,
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  emergencyNumber: z.string(),
  center: coordinatesSchema,
});
export type City = z.infer<typeof citySchema>;

export const MAX_ADDRESS_QUERY_LENGTH = 120;

export const addressSearchQuerySchema = coordinatesQuerySchema
  .partial()
  .extend({ query: createTextSchema(MAX_ADDRESS_QUERY_LENGTH) });

export const geocodingResultSchema = coordinatesSchema.extend({
  label: z.string(),
  secondaryLabel: z.string().nullable(),
  category: z.enum([
    'address',
    'street',
    'district',
    'station',
    'airport',
    'hospital',
    'food',
    'shop',
    'hotel',
    'education',
    'culture',
    'park',
    'sport',
    'other',
  ]),
});
export type GeocodingResult = z.infer<typeof geocodingResultSchema>;
