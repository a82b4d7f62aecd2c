type LogMethod = (fields: Record<string, unknown>, message: string) => void;

/** Fields never hold tokens, codes, phone numbers, coordinates or users' text. */
export type Logger = { info: LogMethod; warn: LogMethod; error: LogMethod };
