import * as SecureStore from 'expo-secure-store';
import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

test('loads the saved tokens', async () => {
  await secureTokenStorage.save(TOKENS);

  expect(await secureTokenStorage.load()).toEqual(TOKENS);
});

test('loads null after clearing', async () => {
  await secureTokenStorage.save(TOKENS);

  await secureTokenStorage.clear();

  expect(await secureTokenStorage.load()).toBeNull();
});

test('saves the tokens so that a locked iPhone can read them', async () => {
  await secureTokenStorage.save(TOKENS);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
