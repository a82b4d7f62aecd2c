import type { Maneuver, RoadRoute } from '@sameway/contracts';

type Leg = {
  shape: string;
  summary: { length: number; time: number };
  maneuvers: { type: number; instruction: string; begin_shape_index: number }[];
};

export type RouteResponse = { trip: { legs: [Leg] } };
export type TraceResponse = { shape: string };
export type LocateResponse = [{ edges: { distance: number; edge_info: { names?: string[] } }[] | null }];

// The values of DirectionsLeg.Maneuver.Type in Valhalla's directions.proto. Any other value is `straight`.
const VALHALLA_MANEUVER_TYPES: [Maneuver['type'], number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight_right', [9, 18, 20, 23]],
  ['right', [10]],
  ['sharp_right', [11]],
  ['u_turn', [12, 13]],
  ['sharp_left', [14]],
  ['left', [15]],
  ['slight_left', [16, 19, 21, 24]],
  ['merge', [25, 37, 38]],
  ['roundabout', [26, 27]],
  ['ferry', [28]],
];

// Tiles built without a database of country borders assume left-hand traffic, which makes the side of a
// U-turn and the number of a roundabout exit wrong elsewhere. The exit's street name is always right.
const removeDrivingSideDetails = (instruction: string): string =>
  instruction
    .replace(/(left|right) U-turn/, 'U-turn')
    .replace(/take the \d+\w\w exit/, 'take the exit')
    .replace(' and take the exit.', '.');

export const toRoadRoute = ({ trip }: RouteResponse, durationFactor: number): RoadRoute => {
  const [{ shape, summary, maneuvers }] = trip.legs;
  return {
    polyline: shape,
    distanceKm: summary.length,
    durationMin: (summary.time / 60) * durationFactor,
    maneuvers: maneuvers.map(({ type, instruction, begin_shape_index }) => ({
      type: VALHALLA_MANEUVER_TYPES.find(([, values]) => values.includes(type))?.[0] ?? 'straight',
      instruction: removeDrivingSideDetails(instruction),
      pointIndex: begin_shape_index,
    })),
  };
};

/** The name of the nearest named road. A road number such as "B 87" is used only when it is the sole name. */
export const toStreetName = ([{ edges }]: LocateResponse): string | null => {
  const names = (edges ?? [])
    .toSorted((first, second) => first.distance - second.distance)
    .map(({ edge_info }) => edge_info.names ?? [])
    .find((edgeNames) => edgeNames.length > 0);
  return names?.find((name) => !/^\p{Lu}{0,3}[ -]?\d+\p{Lu}?$/u.test(name)) ?? names?.[0] ?? null;
};
