import { z } from 'zod';
import { createTextSchema, idSchema } from './primitives';

export const VEHICLE_CLASSES = ['economy', 'comfort', 'xl'] as const;
export const vehicleClassSchema = z.enum(VEHICLE_CLASSES);
export type VehicleClass = z.infer<typeof vehicleClassSchema>;

export const vehicleInputSchema = z.object({
  make: createTextSchema(30, 'Enter the make'),
  model: createTextSchema(30, 'Enter the model'),
  colour: createTextSchema(30, 'Choose the colour'),
  plate: createTextSchema(20, 'Enter the plate'),
  class: vehicleClassSchema,
});
export type VehicleInput = z.infer<typeof vehicleInputSchema>;

export const vehicleSchema = vehicleInputSchema.extend({
  id: idSchema,
  driverId: idSchema,
  photoUrl: z.string().nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
