import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTemporaryDatabase } from '@sameway/dev-backend/testing/temporaryDatabase';
import { createLogger } from '../../src/adapters/logging/createLogger';
import { createAdapterPool } from '../../src/adapters/postgres/createAdapterPool';

test('a process can still publish after the adapter has reconnected twice', async (context) => {
  const database = await createTemporaryDatabase();
  const pool = createAdapterPool(database.url, createLogger('silent'));
  context.after(() => pool.close().then(database.drop));

  await pool.connect();
  await pool.connect();

  await assert.doesNotReject(pool.query("SELECT pg_notify('channel', 'payload')"));
});
