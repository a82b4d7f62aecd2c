import polyline from '@mapbox/polyline';
import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';
import { z } from 'zod';
import { createTextSchema } from './primitives';

const POLYLINE_PRECISION = 6;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const coordinatesQuerySchema = z.object({
  lat: z.coerce.number<number>().min(-90).max(90),
  lng: z.coerce.number<number>().min(-180).max(180),
});

export const addressSchema = coordinatesSchema.extend({
  label: createTextSchema(200, 'Choose an address'),
  secondaryLabel: createTextSchema(200).nullish(),
});
export type Address = z.infer<typeof addressSchema>;

export const polylineSchema = z.string().describe('Encoded polyline with six digits of precision');

export const toGeoJsonPosition = ({ lat, lng }: Coordinates): [number, number] => [lng, lat];

export const measureDistanceKm = (origin: Coordinates, destination: Coordinates): number =>
  distance(toGeoJsonPosition(origin), toGeoJsonPosition(destination));

export const measurePathKm = (points: readonly Coordinates[]): number =>
  points.reduce((totalKm, point, index) => totalKm + measureDistanceKm(points[index - 1] ?? point, point), 0);

/** Degrees clockwise from north, from 0 to 360. */
export const measureHeading = (origin: Coordinates, destination: Coordinates): number =>
  (bearing(toGeoJsonPosition(origin), toGeoJsonPosition(destination)) + 360) % 360;

export const encodePolyline = (points: readonly Coordinates[]): string =>
  polyline.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );

export const decodePolyline = (encoded: string): Coordinates[] =>
  polyline.decode(encoded, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));

/** Rounds to three decimals (about 110 m), the precision of a query for nearby drivers or addresses. */
export const coarsenCoordinates = ({ lat, lng }: Coordinates): Coordinates => ({
  lat: Number(lat.toFixed(3)),
  lng: Number(lng.toFixed(3)),
});
