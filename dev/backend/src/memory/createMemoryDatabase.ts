import type { Database, Repositories } from '@sameway/server/ports/Database';
import { createMemoryAccountRepositories } from './accounts/createMemoryAccountRepositories';
import { createMemoryCityRepository } from './memoryCityRepository';
import { createMemoryStore } from './memoryStore';
import { createMemoryRideRepositories } from './rides/createMemoryRideRepositories';

export const createMemoryDatabase = (store = createMemoryStore()): Database => {
  const repositories: Repositories = {
    ...createMemoryAccountRepositories(store),
    ...createMemoryRideRepositories(store),
    cities: createMemoryCityRepository(store),
  };
  return {
    ...repositories,
    runTransaction: (operation) => store.runTransaction(() => operation(repositories)),
  };
};
