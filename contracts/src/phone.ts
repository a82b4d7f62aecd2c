import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

/** Returns the E.164 form of a number as people type it, or null. A national number needs `country`. */
export const normalizePhone = (input: string, country?: CountryCode): string | null => {
  const phoneNumber = parsePhoneNumberFromString(input.trim().replace(/^00/, '+'), country);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
};

export const phoneSchema = z
  .string()
  .max(40)
  .transform((input) => normalizePhone(input) ?? '')
  .pipe(z.string().min(1, 'Enter a valid phone number'));
