import type { KeyValueStorage, TokenStorage } from '@sameway/client/src/ports/Storage';
import type { TokenPair } from '@sameway/contracts';
import { TOKEN_STORAGE_KEY } from '@sameway/dev-app/src/device/simulatedDevice';

export const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const tabTokenStorage: TokenStorage = {
  load: async () => JSON.parse(sessionStorage.getItem(TOKEN_STORAGE_KEY) ?? 'null') as TokenPair | null,
  save: (tokens) => tabStorage.setItem(TOKEN_STORAGE_KEY, JSON.stringify(tokens)),
  clear: () => tabStorage.removeItem(TOKEN_STORAGE_KEY),
};
