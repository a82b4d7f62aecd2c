import { z } from 'zod';
import layoutJson from './layout.json' with { type: 'json' };

const pathSchema = z.array(z.tuple([z.number(), z.number()]).transform(([x, y]) => ({ x, y })));
const pointSchema = z.object({ x: z.number(), y: z.number() });
const namedCircleSchema = pointSchema.extend({ name: z.string(), radius: z.number() });

/** `points` are the control points of a curve. A road that ends on another shares one with it. */
const roadSchema = z.object({
  name: z.string(),
  highway: z.enum(['trunk', 'primary', 'secondary', 'tertiary']),
  points: pathSchema,
});

const districtSchema = pointSchema.extend({
  name: z.string(),
  pattern: z.enum(['grid', 'radial', 'winding']),
  /** Degrees anticlockwise. */
  angle: z.number(),
  blockWidth: z.number(),
  blockDepth: z.number(),
  /** The greatest distance by which noise displaces a street. */
  warp: z.number(),
});
export type District = z.infer<typeof districtSchema>;

/** A park is the block that remains once the side streets inside its rectangle are removed. */
const parkSchema = pointSchema.extend({
  name: z.string(),
  width: z.number(),
  depth: z.number(),
  angle: z.number(),
});

const layoutSchema = z.object({
  urbanOutline: pathSchema,
  villages: z.array(namedCircleSchema),
  river: pathSchema,
  railway: pathSchema,
  ringRoads: z.array(roadSchema),
  avenues: z.array(roadSchema),
  districts: z.array(districtSchema),
  parks: z.array(parkSchema),
  woods: z.array(namedCircleSchema),
  lakes: z.array(namedCircleSchema),
  airport: z.object({
    outline: pathSchema,
    apron: pathSchema,
    terminal: pathSchema,
    runways: z.array(pathSchema),
    taxiways: z.array(pathSchema),
  }),
});

/** The large-scale features of the city. Every length is in metres. */
export const LAYOUT = layoutSchema.parse(layoutJson);

export const CITY_CENTER = { x: 1600, y: 1400 };
