import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../ports/Storage';

// The app works from memory without its stored copies, so neither function rejects.

/** Resolves to null when `key` is missing, unreadable or does not match `schema`. */
export const readJson = <Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> =>
  storage
    .getItem(key)
    .then((json) => (json === null ? null : schema.parse(JSON.parse(json))))
    .catch(() => null);

/** A null `value` removes `key`. */
export const writeJson = (storage: KeyValueStorage, key: string, value: object | null): void => {
  const write = value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
  write.catch((error: unknown) => console.warn(`Failed to write ${key}`, error));
};
