import { measureDistanceKm, type Coordinates } from '@sameway/contracts';

export const measurePathKm = (points: Coordinates[]): number =>
  points.reduce((totalKm, point, index) => totalKm + measureDistanceKm(points[index - 1] ?? point, point), 0);
