import { splitWords } from '../geocoding/normalizeText';
import type { PostalAddress } from './cityExtract';

// Street types of the languages that put the house number first: English, French, Vietnamese and Thai.
const NUMBER_FIRST_STREET_TYPE_PATTERN =
  /^(street|st|avenue|ave|road|rd|drive|lane|way|close|court|crescent|rue|chemin|duong|pho|ถนน.*|ซอย.*)$/;
const MIN_NUMBER_FIRST_SHARE = 0.25;

/** Formats as "18 Linden Avenue" or as "Ritterstraße 18", by the language of a city's `streetNames`. */
export const createAddressFormatter = (streetNames: string[]): ((address: PostalAddress) => string) => {
  const numberFirstNames = streetNames.filter((name) =>
    splitWords(name).some((word) => NUMBER_FIRST_STREET_TYPE_PATTERN.test(word)),
  );
  const isNumberFirst = numberFirstNames.length >= MIN_NUMBER_FIRST_SHARE * streetNames.length;
  return ({ street, houseNumber }) =>
    isNumberFirst ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
};
