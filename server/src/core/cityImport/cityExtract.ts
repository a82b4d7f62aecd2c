import type { Coordinates, GeocodingResult } from '@sameway/contracts';

/** The first name is the one shown. The others are searched too. */
export type Names = [string, ...string[]];

export type StreetWay = { names: Names; points: Coordinates[] };

export type PostalAddress = { street: string; houseNumber: string };

export type NamedLocation = Coordinates & {
  names: Names;
  category: GeocodingResult['category'];
  prominence: number;
  address: PostalAddress | null;
};

/** What the importer takes from an OpenStreetMap file. */
export type CityExtract = {
  /** The nodes of public roads that a car may use. */
  roadPoints: Coordinates[];
  streetWays: StreetWay[];
  addresses: (Coordinates & PostalAddress)[];
  /** Districts and points of interest. */
  locations: NamedLocation[];
};
