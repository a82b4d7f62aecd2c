import type { KeyValueStorage, TokenStorage } from '@sameway/client/src/ports/Storage';
import type { TokenPair } from '@sameway/contracts';

export const createMemoryStorage = (): KeyValueStorage => {
  const items = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
  };
};

export const createMemoryTokenStorage = (initialTokens: TokenPair | null = null): TokenStorage => {
  let storedTokens = initialTokens;
  const store = (tokens: TokenPair | null): Promise<void> => {
    storedTokens = tokens;
    return Promise.resolve();
  };
  return { load: () => Promise.resolve(storedTokens), save: store, clear: () => store(null) };
};

export const TOKENS: TokenPair = { accessToken: 'access-1', refreshToken: 'refresh-1' };
