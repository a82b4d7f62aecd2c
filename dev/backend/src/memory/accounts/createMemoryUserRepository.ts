import type { UserRecord, UserRepository } from '@sameway/server/ports/UserRepository';
import type { MemoryStore } from '../memoryStore';

export const createMemoryUserRepository = (store: MemoryStore): UserRepository => {
  const users = store.getTable<UserRecord>('users');

  const findById = async (id: string): Promise<UserRecord | null> => users.get(id) ?? null;

  const update = async (id: string, changes: Partial<UserRecord>): Promise<void> => {
    const user = users.get(id);
    const definedChanges = Object.entries<unknown>(changes).filter(([, value]) => value !== undefined);
    if (user) users.set(id, { ...user, ...Object.fromEntries(definedChanges) });
  };

  return {
    findById,
    lockById: findById,
    findByIds: async (ids) => [...new Set(ids)].flatMap((id) => users.get(id) ?? []),
    findByPhone: async (phone) => [...users.values()].find((user) => user.phone === phone) ?? null,
    insert: async (user) => void users.set(user.id, { ...user, vehicle: null }),
    update,
    setRating: (id, { ratingAvg, ratingCount }) => update(id, { ratingAvg, ratingCount }),
    savePrivacy: (id, privacy) => update(id, { privacy }),
    saveVehicle: (vehicle) => update(vehicle.driverId, { vehicle }),
    removeVehicle: (driverId) => update(driverId, { vehicle: null }),
  };
};
