import type { NamedLocation, Names, PostalAddress } from '../../core/cityImport/cityExtract';
import type { OsmTags } from './osmElement';

type Classification = Pick<NamedLocation, 'category' | 'prominence'>;

// Keeps an address label, a street name and a house number, within the 200 characters that a ride accepts.
const MAX_NAME_LENGTH = 90;
const MAX_HOUSE_NUMBER_LENGTH = 16;

const ROAD_PATTERN =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road)$/;
const ALTERNATIVE_NAME_KEYS = [
  'name:en',
  'int_name',
  'alt_name',
  'short_name',
  'official_name',
  'loc_name',
  'iata',
];

// The first rule that matches one of an element's `key=value` pairs applies. Null leaves the element out.
const CLASSIFICATION_RULES: [RegExp, Classification | null][] = [
  [/^place=(city|town)$/, { category: 'district', prominence: 6 }],
  [/^place=(borough|suburb|quarter|neighbourhood|village|hamlet)$/, { category: 'district', prominence: 3 }],
  [/^(aeroway=terminal|iata=.+)$/, { category: 'airport', prominence: 30 }],
  [/^aeroway=aerodrome$/, { category: 'airport', prominence: 10 }],
  [
    /^(railway=(station|halt)|building=train_station|amenity=(bus_station|ferry_terminal))$/,
    { category: 'station', prominence: 6 },
  ],
  [/^amenity=hospital$/, { category: 'hospital', prominence: 4 }],
  [/^(amenity=(clinic|doctors|dentist|pharmacy)|healthcare=.+)$/, { category: 'hospital', prominence: 1 }],
  [
    /^amenity=(restaurant|cafe|fast_food|food_court|bar|pub|biergarten|ice_cream)$/,
    { category: 'food', prominence: 1 },
  ],
  [/^(shop=(mall|department_store)|amenity=marketplace)$/, { category: 'shop', prominence: 2 }],
  [/^shop=/, { category: 'shop', prominence: 1 }],
  [/^tourism=(hotel|hostel|motel|guest_house|apartment)$/, { category: 'hotel', prominence: 1.5 }],
  [/^amenity=(university|college)$/, { category: 'education', prominence: 3 }],
  [/^amenity=(school|kindergarten|library)$/, { category: 'education', prominence: 1 }],
  [
    /^(tourism=(museum|gallery|attraction|zoo|aquarium|theme_park)|amenity=(theatre|cinema|arts_centre|concert_hall))$/,
    { category: 'culture', prominence: 2 },
  ],
  [/^(historic=.+|amenity=place_of_worship)$/, { category: 'culture', prominence: 1 }],
  [
    /^(leisure=(park|garden|nature_reserve|playground)|natural=beach|landuse=cemetery)$/,
    { category: 'park', prominence: 1.5 },
  ],
  [/^leisure=stadium$/, { category: 'sport', prominence: 3 }],
  [
    /^leisure=(sports_centre|fitness_centre|swimming_pool|water_park|golf_course|ice_rink|pitch|marina)$/,
    { category: 'sport', prominence: 1 },
  ],
  [
    /^(tourism=information|amenity=(bench|post_box|vending_machine|recycling|telephone|bicycle_parking|atm))$/,
    null,
  ],
  [
    /^((amenity|tourism|leisure|office|craft|building)=.+|place=square)$/,
    { category: 'other', prominence: 1 },
  ],
];

const cleanText = (text: string | undefined, maxLength: number): string =>
  Array.from((text ?? '').replace(/[\p{Cc}\s]+/gu, ' ').trim())
    .slice(0, maxLength)
    .join('');

export const isPublicRoad = (tags: OsmTags): boolean => {
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  return ROAD_PATTERN.test(tags.highway ?? '') && access !== 'no' && access !== 'private';
};

export const isStreet = ({ highway = '' }: OsmTags): boolean =>
  highway === 'pedestrian' || ROAD_PATTERN.test(highway);

export const readNames = (tags: OsmTags): Names | null => {
  const name = cleanText(tags.name, MAX_NAME_LENGTH);
  if (name === '') return null;
  const alternatives = ALTERNATIVE_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
  return [name, ...alternatives.map((alternative) => cleanText(alternative, MAX_NAME_LENGTH))];
};

/** One address for each number in a list such as "12;14". */
export const readAddresses = (tags: OsmTags): PostalAddress[] => {
  const street = cleanText(tags['addr:street'] ?? tags['addr:place'], MAX_NAME_LENGTH);
  const houseNumbers = street === '' ? [] : (tags['addr:housenumber']?.split(/[;,]/) ?? []);
  return houseNumbers
    .map((houseNumber) => ({ street, houseNumber: cleanText(houseNumber, MAX_HOUSE_NUMBER_LENGTH) }))
    .filter(({ houseNumber }) => /\p{N}/u.test(houseNumber));
};

export const classifyLocation = (tags: OsmTags): Classification | null => {
  const pairs = Object.entries(tags).map(([key, value = '']) => `${key}=${value}`);
  return CLASSIFICATION_RULES.find(([pattern]) => pairs.some((pair) => pattern.test(pair)))?.[1] ?? null;
};
