import type { Pool } from 'pg';
import type { Database, Repositories } from '../../ports/Database';
import { createPostgresAccountRepositories } from './accounts/createPostgresAccountRepositories';
import { createPostgresCityRepository } from './cities/createPostgresCityRepository';
import { createPostgresRideRepositories } from './rides/createPostgresRideRepositories';
import { runSqlTransaction } from './runSqlTransaction';
import { createSqlClient, type SqlClient } from './sqlClient';

const createRepositories = (sql: SqlClient): Repositories => ({
  ...createPostgresAccountRepositories(sql),
  ...createPostgresRideRepositories(sql),
  cities: createPostgresCityRepository(sql),
});

export const createPostgresDatabase = (pool: Pool): Database => ({
  ...createRepositories(createSqlClient(pool)),
  runTransaction: (operation) => runSqlTransaction(pool, (sql) => operation(createRepositories(sql))),
});
