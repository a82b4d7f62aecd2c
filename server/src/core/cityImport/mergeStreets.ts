import type { Coordinates } from '@sameway/contracts';
import { splitWords } from '../geocoding/normalizeText';
import { toStreetKey } from '../geocoding/synonyms';
import type { CityExtract, Names } from './cityExtract';

export type Street = { names: Names; points: Coordinates[]; addresses: CityExtract['addresses'] };

// Parts of one name in the same or adjacent cells, of about 550 m, are one street.
const CELLS_PER_DEGREE = 200;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

const getCellKey = ({ lat, lng }: Coordinates, latOffset = 0, lngOffset = 0): string =>
  `${Math.floor(lat * CELLS_PER_DEGREE) + latOffset},${Math.floor(lng * CELLS_PER_DEGREE) + lngOffset}`;

const appendTo = <Item>(groups: Map<string, Item[]>, key: string, item: Item): void => {
  const group = groups.get(key) ?? [];
  group.push(item);
  groups.set(key, group);
};

const listConnectedGroups = (parts: Street[]): Street[][] => {
  const partsByCell = new Map<string, Street[]>();
  const listPoints = (part: Street): Coordinates[] => [...part.points, ...part.addresses];
  for (const part of parts)
    for (const point of listPoints(part)) appendTo(partsByCell, getCellKey(point), part);

  // Removing a cell once it is read makes the search linear.
  const takeNeighbours = (point: Coordinates): Street[] =>
    NEIGHBOUR_OFFSETS.flatMap((latOffset) =>
      NEIGHBOUR_OFFSETS.flatMap((lngOffset) => {
        const key = getCellKey(point, latOffset, lngOffset);
        const neighbours = partsByCell.get(key) ?? [];
        partsByCell.delete(key);
        return neighbours;
      }),
    );

  const groups: Street[][] = [];
  const ungroupedParts = new Set(parts);
  for (const firstPart of ungroupedParts) {
    const group = [firstPart];
    ungroupedParts.delete(firstPart);
    for (const part of group) {
      for (const neighbour of listPoints(part).flatMap(takeNeighbours)) {
        if (ungroupedParts.delete(neighbour)) group.push(neighbour);
      }
    }
    groups.push(group);
  }
  return groups;
};

const joinParts = (parts: Street[]): Street => {
  const addresses = parts.flatMap((part) => part.addresses);
  const points = parts.flatMap((part) => part.points);
  return {
    names: [...new Set(parts.flatMap(({ names }) => names))] as Names,
    points: points.length > 0 ? points : addresses,
    addresses,
  };
};

/** Merges the ways and addresses of each street. Namesakes in different areas stay separate. */
export const mergeStreets = ({ streetWays, addresses }: CityExtract): Street[] => {
  // Ways come first, so that a street shows the spelling of a way and not that of an address.
  const parts: Street[] = [
    ...streetWays.map((way) => ({ ...way, addresses: [] })),
    ...addresses.map((address): Street => ({ names: [address.street], points: [], addresses: [address] })),
  ];
  const partsByKey = new Map<string, Street[]>();
  for (const part of parts) appendTo(partsByKey, toStreetKey(splitWords(part.names[0])), part);
  return [...partsByKey.values()].flatMap(listConnectedGroups).map(joinParts);
};
