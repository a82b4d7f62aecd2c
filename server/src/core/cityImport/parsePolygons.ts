import type { Polygon } from 'geojson';
import { z } from 'zod';

const POSITION_MESSAGE = 'Positions must be [longitude, latitude] in degrees (EPSG:4326)';

// GIS tools may append an elevation.
const positionSchema = z
  .tuple(
    [
      z.number().min(-180, POSITION_MESSAGE).max(180, POSITION_MESSAGE),
      z.number().min(-90, POSITION_MESSAGE).max(90, POSITION_MESSAGE),
    ],
    z.number(),
  )
  .transform(([lng, lat]) => [lng, lat]);

const ringSchema = z
  .array(positionSchema)
  .min(4, 'A ring must have at least 4 positions')
  .refine((ring) => ring[0]?.join() === ring.at(-1)?.join(), 'A ring must end at its first position');

const ringsSchema = z.array(ringSchema).min(1);

type Rings = Polygon['coordinates'];

const areaSchema: z.ZodType<Rings[]> = z.lazy(() =>
  z.discriminatedUnion('type', [
    z
      .object({ type: z.literal('Polygon'), coordinates: ringsSchema })
      .transform(({ coordinates }) => [coordinates]),
    z
      .object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) })
      .transform(({ coordinates }) => coordinates),
    z
      .object({ type: z.literal('GeometryCollection'), geometries: z.array(areaSchema) })
      .transform(({ geometries }) => geometries.flat()),
    z
      .object({ type: z.literal('Feature'), geometry: areaSchema.nullable() })
      .transform(({ geometry }) => geometry ?? []),
    z
      .object({ type: z.literal('FeatureCollection'), features: z.array(areaSchema) })
      .transform(({ features }) => features.flat()),
    // A boundary export often includes a label point.
    z.object({ type: z.literal('Point') }).transform(() => []),
  ]),
);

/** The polygons of a GeoJSON geometry, Feature or FeatureCollection. Throws when it is malformed or has none. */
export const parsePolygons = (geoJson: unknown): Polygon[] => {
  const result = areaSchema.safeParse(geoJson);
  if (!result.success) throw new Error(z.prettifyError({ issues: result.error.issues.slice(0, 1) }));
  if (result.data.length === 0) throw new Error('It contains no Polygon or MultiPolygon');
  return result.data.map((coordinates) => ({ type: 'Polygon', coordinates }));
};
