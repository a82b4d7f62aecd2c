import type { AccountRepositories } from './AccountRepositories';
import type { CityRepository } from './CityRepository';
import type { RideRepositories } from './RideRepositories';

export type Repositories = AccountRepositories & RideRepositories & { cities: CityRepository };

export type Database = Repositories & {
  /** Commits when `operation` resolves and rolls back when it rejects. Use only the repositories passed in. */
  runTransaction: <Result>(operation: (repositories: Repositories) => Promise<Result>) => Promise<Result>;
};
