import type { Coordinates } from '@sameway/contracts';

type Tags = Record<string, string>;

const GRID_SIZE = 6;
const BLOCK_LAT_DEGREES = 0.0018;
const BLOCK_LNG_DEGREES = 0.0028;

const AVENUE_NAMES = [
  'Linden Avenue',
  'Main Street',
  'West 4th Avenue',
  'Ritterstraße',
  'Невский проспект',
  '中山东路',
];
const CROSS_STREET_NAMES = [
  'Mill Road',
  'Rue de l’Église',
  'Böhlitzer Weg',
  'Harbour Lane',
  'Oak Drive',
  'Quarry Road',
];

/** A point of the town's grid, whose blocks are about 200 m square. */
export const getGridPoint = (column: number, row: number): Coordinates => ({
  lat: 48 + row * BLOCK_LAT_DEGREES,
  lng: 11 + column * BLOCK_LNG_DEGREES,
});

const renderTags = (tags: Tags): string =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');

const createAddressTags = (street: string, houseNumber: string): Tags => ({
  'addr:street': street,
  'addr:housenumber': houseNumber,
});

const TAGGED_NODES: [number, number, Tags][] = [
  [0, 0, { place: 'suburb', name: 'Southgate' }],
  [5, 5, { place: 'suburb', name: 'Northfield' }],
  [1.5, 0.1, createAddressTags('Linden Avenue', '18')],
  [2.5, 0.1, createAddressTags('Linden Avenue', '18a')],
  [3.5, 0.1, createAddressTags('Linden Avenue', '30-34')],
  [0.5, 2.1, createAddressTags('W 4th Ave', '1200')],
  [0.5, 3.1, createAddressTags('Ritterstraße', '7')],
  [0.5, 5.1, createAddressTags('中山东路', '88')],
  [0.5, 1.1, { amenity: 'cafe', name: 'Café Aurora', ...createAddressTags('Main Street', '3') }],
  [4.1, 4.6, { amenity: 'cafe', name: 'Café Aurora' }],
  [3, 2.3, { railway: 'station', name: 'Central Station' }],
  [3.1, 2.3, { building: 'train_station', name: 'Central Station' }],
  [2.5, 3.2, { aeroway: 'aerodrome', name: 'Flughafen Ost' }],
];

/**
 * OSM XML of a grid town. Each avenue runs east and has one way per block. Without `hasCrossStreets`,
 * only the outermost two streets connect the avenues.
 */
export const renderTown = ({ hasCrossStreets = true } = {}): string => {
  const indexes = Array.from({ length: GRID_SIZE }, (_value, index) => index);
  const getNodeId = (column: number, row: number): number => 1 + row * GRID_SIZE + column;
  const gridNodes = indexes.flatMap((row) =>
    indexes.map((column): [number, number, Tags] => [column, row, {}]),
  );
  const nodes = [...gridNodes, ...TAGGED_NODES].map(([column, row, tags], index) => {
    const { lat, lng } = getGridPoint(column, row);
    return `<node id="${index + 1}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${renderTags(tags)}</node>`;
  });

  const avenues = AVENUE_NAMES.flatMap((name, row) =>
    indexes
      .slice(1)
      .map((column) => ({ name, nodeIds: [getNodeId(column - 1, row), getNodeId(column, row)] })),
  );
  const crossStreets = CROSS_STREET_NAMES.map((name, column) => ({
    name,
    nodeIds: indexes.map((row) => getNodeId(column, row)),
  })).filter((_street, column) => hasCrossStreets || column === 0 || column === GRID_SIZE - 1);
  const ways = [...avenues, ...crossStreets].map(({ name, nodeIds }, index) => {
    const references = nodeIds.map((id) => `<nd ref="${id}"/>`).join('');
    return `<way id="${index + 1}">${references}${renderTags({ highway: 'residential', name })}</way>`;
  });

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodes,
    ...ways,
    '</osm>',
    '',
  ].join('\n');
};
