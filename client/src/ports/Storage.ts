import type { TokenPair } from '@sameway/contracts';

export type TokenStorage = {
  load: () => Promise<TokenPair | null>;
  save: (tokens: TokenPair) => Promise<void>;
  clear: () => Promise<void>;
};

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};
