import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** "+46701234567" gives "+46 70 123 45 67". */
export const formatPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
