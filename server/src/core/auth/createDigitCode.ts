import { randomInt } from 'node:crypto';

/** An unpredictable code of `length` digits, which may start with zeros. */
export const createDigitCode = (length: number): string =>
  String(randomInt(10 ** length)).padStart(length, '0');
