import { pino, type DestinationStream, type LevelWithSilent } from 'pino';
import type { Logger } from '../../ports/Logger';

const REDACTED = '[redacted]';
const SENSITIVE_FIELDS = ['token', 'accessToken', 'refreshToken', 'shareToken', 'phone', 'lat', 'lng'];

// PostgreSQL, SMTP servers and JSON.parse repeat their input in error messages.
const SENSITIVE_TEXT_PATTERNS = [
  /(?<=\w:\/\/)[^\s/]+@/g, // credentials in a URL
  /(?<=: )".*"/gs, // a quoted input value
  /(?=[\w-]*[A-Z\d])[\w-]{22,}/g, // a token
  /-?\d+\.\d{2,}|\d{6,}/g, // a coordinate, phone number or code
];

const redactText = (text: string): string =>
  SENSITIVE_TEXT_PATTERNS.reduce((redactedText, pattern) => redactedText.replace(pattern, REDACTED), text);

/** Copies only known members: pg's `detail` and nodemailer's `rejected`, among others, hold users' data. */
const serializeError = (error: unknown): object => {
  if (!(error instanceof Error)) return { message: redactText(String(error)) };
  return {
    type: error.name,
    message: redactText(error.message),
    code: 'code' in error ? error.code : undefined,
    stack: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
};

/** Writes JSON lines, to standard output unless `destination` is given. Pass an error as `err`. */
export const createLogger = (level: LevelWithSilent, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
      redact: { paths: SENSITIVE_FIELDS.flatMap((field) => [field, `*.${field}`]), censor: REDACTED },
    },
    destination,
  );
