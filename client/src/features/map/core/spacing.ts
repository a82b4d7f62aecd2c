import { measureDistanceKm, type Coordinates } from '@sameway/contracts';

/** Omits each candidate that is within `minDistanceKm` of a fixed point or of an earlier selected candidate. */
export const selectSpacedPoints = <Point extends Coordinates>(
  candidates: readonly Point[],
  fixedPoints: readonly Coordinates[],
  minDistanceKm: number,
): Point[] => {
  const selectedPoints: Point[] = [];
  for (const candidate of candidates) {
    const isClear = [...fixedPoints, ...selectedPoints].every(
      (point) => measureDistanceKm(point, candidate) >= minDistanceKm,
    );
    if (isClear) selectedPoints.push(candidate);
  }
  return selectedPoints;
};
