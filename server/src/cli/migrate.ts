import { runMigrations } from '../adapters/postgres/runMigrations';
import { readVariable } from '../composition/config';
import { describeError } from './describeError';

try {
  const migrationNames = await runMigrations(readVariable('DATABASE_URL', process.env));
  for (const name of migrationNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
} catch (error) {
  console.error(`Migration failed: ${describeError(error)}`);
  process.exitCode = 1;
}
