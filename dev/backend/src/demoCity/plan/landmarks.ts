import type { Point } from '../projection';

export type Landmark = Point & {
  /** Null for a plain address. */
  name: string | null;
  street: string;
  houseNumber: number;
  tags: Record<string, string>;
};

export const LANDMARKS = {
  home: { name: null, street: 'Linden Avenue', houseNumber: 18, x: 10, y: 45, tags: {} },
  centralStation: {
    name: 'Central Station',
    street: 'Harbour Road',
    houseNumber: 1,
    x: 3250,
    y: 1085,
    tags: { railway: 'station' },
  },
  centralLibrary: {
    name: 'Central Library',
    street: 'Mill Bridge Way',
    houseNumber: 40,
    x: 1900,
    y: 925,
    tags: { amenity: 'library' },
  },
  cafeCentral: {
    name: 'Café Central',
    street: 'Quay Street',
    houseNumber: 7,
    x: 1890,
    y: 2060,
    tags: { amenity: 'cafe' },
  },
  airportTerminal: {
    name: 'Airport, Terminal 1',
    street: 'Airport Way',
    houseNumber: 1,
    x: 7520,
    y: -2330,
    tags: { aeroway: 'terminal' },
  },
  hospital: {
    name: 'St Anne’s Hospital',
    street: 'Western Avenue',
    houseNumber: 440,
    x: -1100,
    y: 2225,
    tags: { amenity: 'hospital' },
  },
  university: {
    name: 'Aldermere University',
    street: 'College Road',
    houseNumber: 132,
    x: 4900,
    y: 3220,
    tags: { amenity: 'university' },
  },
  stadium: {
    name: 'Meadowbank Stadium',
    street: 'Southgate Road',
    houseNumber: 296,
    x: 3520,
    y: -1400,
    tags: { leisure: 'stadium' },
  },
  museum: {
    name: 'Museum of Modern Art',
    street: 'Centre Street',
    houseNumber: 24,
    x: 2550,
    y: 2470,
    tags: { tourism: 'museum' },
  },
  hotel: {
    name: 'Grand Hotel Aldermere',
    street: 'Station Avenue',
    houseNumber: 30,
    x: 3250,
    y: 1400,
    tags: { tourism: 'hotel' },
  },
  market: {
    name: 'Northfield Market Hall',
    street: 'Northfield Road',
    houseNumber: 256,
    x: 1320,
    y: 4600,
    tags: { shop: 'mall' },
  },
} satisfies Record<string, Landmark>;

/** Points at the edges of two parks, beside the street from which each is entered. */
export const PARK_ENTRANCES = {
  foundryPark: { name: 'Foundry Park', street: 'Linden Avenue', x: -14, y: 1230 },
  alderGreen: { name: 'Alder Green', street: 'Harbour Road', x: 110, y: -104 },
};
