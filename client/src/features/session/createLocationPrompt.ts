import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../ports/Services';

const DECLINED_STORAGE_KEY = 'locationPrompt.declined';

/** Belongs to the device, like the permission itself, and so outlives a session. */
export type LocationPrompt = { store: StoreApi<{ isDue: boolean | null }>; finish: () => Promise<void> };

export const createLocationPrompt = ({ location, storage }: Services): LocationPrompt => {
  const store = createStore<{ isDue: boolean | null }>(() => ({ isDue: null }));

  const isUndetermined = async (): Promise<boolean> => (await location.getPermission()) === 'undetermined';

  const loadIsDue = async (): Promise<boolean> =>
    (await isUndetermined()) && (await storage.getItem(DECLINED_STORAGE_KEY)) === null;

  void loadIsDue()
    .catch(() => false)
    .then((isDue) => store.setState({ isDue }));

  return {
    store,
    finish: async () => {
      store.setState({ isDue: false });
      if (await isUndetermined()) await storage.setItem(DECLINED_STORAGE_KEY, 'true');
    },
  };
};
