import type { Coordinates, GeocodingResult } from '@sameway/contracts';

/** A street, district or point of interest. */
export type GeocodingFeature = GeocodingResult & {
  /** Unique within one data version. */
  id: number;
  /** At least 1. A feature ranks as if it were this many times nearer. */
  prominence: number;
  /** The normalised name and its alternatives. */
  searchNames: string[];
  /** The normalised street, district and city, which a query may add to the name. */
  searchContext: string;
};

export type GeocodingAddress = Omit<GeocodingResult, 'category'> & {
  streetId: number;
  /** Normalised, such as `12a`. */
  houseNumber: string;
};

export type GeocodingData = {
  features: (GeocodingFeature & { terms: string[] })[];
  addresses: GeocodingAddress[];
  /** The distinct name terms of all features. */
  vocabulary: string[];
};

/** Satisfied by a feature that has one of `terms`, or a term that starts with one of `prefixes`. */
export type TermCondition = { terms: string[]; prefixes: string[] };

type FeatureQuery = {
  /** A feature matches a filter when it satisfies all of the filter's conditions. */
  filters: TermCondition[][];
  origin: Coordinates;
  limitPerFilter: number;
};

export type BoundingBox = { southWest: Coordinates; northEast: Coordinates };

export type GeocodingRepository = {
  listVocabulary: (dataVersion: string) => Promise<string[]>;
  /** For each filter, the matches with the least distance ÷ prominence. A feature is listed once. */
  findFeatures: (dataVersion: string, query: FeatureQuery) => Promise<GeocodingFeature[]>;
  /** For each street, the addresses whose number starts with `houseNumberPrefix`, in code point order. */
  findAddresses: (
    dataVersion: string,
    query: { streetIds: number[]; houseNumberPrefix: string; limitPerStreet: number },
  ) => Promise<GeocodingAddress[]>;
  /** The addresses and features inside `box`. */
  listResultsInBox: (dataVersion: string, box: BoundingBox) => Promise<GeocodingResult[]>;
};
