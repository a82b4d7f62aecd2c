import { measureDistanceKm, type Coordinates } from '@sameway/contracts';
import { convex } from '@turf/convex';
import type { Polygon } from 'geojson';

// About 200 m.
const HULL_CELLS_PER_DEGREE = 500;

export const findMeanPoint = (points: Coordinates[]): Coordinates => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
});

/** The member of `points` that is nearest to their mean. `points` must not be empty. */
export const findCentralPoint = (points: Coordinates[]): Coordinates => {
  const mean = findMeanPoint(points);
  const { lat, lng } = points.reduce((nearest, point) =>
    measureDistanceKm(mean, point) < measureDistanceKm(mean, nearest) ? point : nearest,
  );
  return { lat, lng };
};

/** The convex hull of `points`, with a margin of up to about 300 m. */
export const enclosePoints = (points: Coordinates[]): Polygon => {
  const cells = new Map<string, [number, number]>();
  for (const { lat, lng } of points) {
    const cell: [number, number] = [
      Math.round(lng * HULL_CELLS_PER_DEGREE),
      Math.round(lat * HULL_CELLS_PER_DEGREE),
    ];
    cells.set(cell.join(), cell);
  }
  const coordinates = [...cells.values()].flatMap(([x, y]) =>
    [x - 1, x + 1].flatMap((cornerX) =>
      [y - 1, y + 1].map((cornerY) => [cornerX / HULL_CELLS_PER_DEGREE, cornerY / HULL_CELLS_PER_DEGREE]),
    ),
  );
  const hull = convex({ type: 'MultiPoint', coordinates });
  if (!hull) throw new RangeError(`points must contain at least one point, received ${points.length}`);
  return hull.geometry;
};
