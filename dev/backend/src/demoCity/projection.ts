import type { Coordinates } from '@sameway/contracts';

/** A position on the city plan, in metres. The plan's axes follow the streets at the default position. */
export type Point = { x: number; y: number };

const ORIGIN: Coordinates = { lat: 52.52, lng: 5.62 };
const PLAN_ROTATION_DEGREES = 14;
const METERS_PER_LATITUDE_DEGREE = 111_195;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const toPoints = (pairs: [number, number][]): Point[] => pairs.map(([x, y]) => ({ x, y }));

/** Rotates anticlockwise around the origin. */
export const rotatePoint = ({ x, y }: Point, degrees: number): Point => {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
};

export const toCoordinates = (point: Point): Coordinates => {
  const { x: eastMeters, y: northMeters } = rotatePoint(point, PLAN_ROTATION_DEGREES);
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos(toRadians(ORIGIN.lat));
  return {
    lat: Number((ORIGIN.lat + northMeters / METERS_PER_LATITUDE_DEGREE).toFixed(6)),
    lng: Number((ORIGIN.lng + eastMeters / metersPerLongitudeDegree).toFixed(6)),
  };
};
