import {
  AsYouType,
  formatIncompletePhoneNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

const FALLBACK_COUNTRY = 'US';
const INTERNATIONAL_PREFIX_PATTERN = /^\s*(\+|00)/;

/** What a phone field displays: the picker's country and the input's text. */
export type PhoneEntry = { country: CountryCode; text: string };

export const hasInternationalPrefix = (text: string): boolean => INTERNATIONAL_PREFIX_PATTERN.test(text);

export const createPhoneEntry = (phone: string, regionCode: string | null): PhoneEntry => {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (phoneNumber?.country) return { country: phoneNumber.country, text: phoneNumber.formatNational() };
  const country = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : FALLBACK_COUNTRY;
  return { country, text: phone };
};

const detectCountry = (text: string): CountryCode | undefined => {
  if (!hasInternationalPrefix(text)) return undefined;
  const formatter = new AsYouType();
  formatter.input(text.replace(INTERNATIONAL_PREFIX_PATTERN, '+'));
  return formatter.getCountry();
};

export const editPhoneEntry = (entry: PhoneEntry, text: string): PhoneEntry => {
  const country = detectCountry(text) ?? entry.country;
  // Formatting any other edit would restore a deleted separator or move the caret.
  const isAppended = text.startsWith(entry.text);
  return { country, text: isAppended ? formatIncompletePhoneNumber(text, country) : text };
};

/** Drops a typed calling code, which would otherwise override `country`. */
export const changePhoneCountry = (entry: PhoneEntry, country: CountryCode): PhoneEntry => {
  if (!hasInternationalPrefix(entry.text)) return { country, text: entry.text };
  const phoneNumber = parsePhoneNumberFromString(entry.text.replace(INTERNATIONAL_PREFIX_PATTERN, '+'));
  return { country, text: phoneNumber?.nationalNumber ?? '' };
};
