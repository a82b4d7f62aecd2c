import { tokenPairSchema } from '@sameway/contracts';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../../ports/Storage';

const TOKENS_KEY = 'sameway.tokens';

// The default, WHEN_UNLOCKED, would fail a token refresh while a driver's iPhone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** Both tokens share one entry, so a killed process cannot leave half of a rotated pair. */
export const secureTokenStorage: TokenStorage = {
  load: async () => {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS);
    return json === null ? null : tokenPairSchema.parse(JSON.parse(json));
  },
  save: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
