import countryNames from 'countries-list/minimal/countries.en.min.json';
import { getCountries, getCountryCallingCode, type CountryCode } from 'libphonenumber-js';
import { normalizeSearchText } from '../format/searchText';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

// Hermes has no Intl.DisplayNames.
const NAMES_BY_CODE: Partial<Record<CountryCode, string>> = countryNames;

export type Country = { code: CountryCode; name: string; flag: string; callingCode: string };

export const getCountry = (code: CountryCode): Country => ({
  code,
  name: NAMES_BY_CODE[code] ?? code,
  flag: String.fromCodePoint(
    ...Array.from(code, (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  ),
  callingCode: `+${getCountryCallingCode(code)}`,
});

/** Matches part of a name, an ISO code or the start of a calling code, and sorts by name. */
export const searchCountries = (query: string): Country[] => {
  const normalizedQuery = normalizeSearchText(query);
  const callingCodePrefix = `+${normalizedQuery.replace(/^(\+|00)/, '')}`;
  return getCountries()
    .map(getCountry)
    .map((country) => ({ country, normalizedName: normalizeSearchText(country.name) }))
    .filter(
      ({ country, normalizedName }) =>
        normalizedName.includes(normalizedQuery) ||
        country.code.toLowerCase() === normalizedQuery ||
        country.callingCode.startsWith(callingCodePrefix),
    )
    .sort((first, second) => (first.normalizedName < second.normalizedName ? -1 : 1))
    .map(({ country }) => country);
};
