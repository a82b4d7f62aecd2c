import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { createTemporaryDatabase } from '../testing/temporaryDatabase';
import { prepareDatabase } from './prepareDatabase';

test('says what to install when the server has no PostGIS', async (context) => {
  const database = await createTemporaryDatabase({ isMigrated: false });
  context.after(database.drop);
  // With pg_catalog last in the search path, this empty table hides the catalogue's list of extensions.
  const url = new URL(database.url);
  url.searchParams.set('options', '-c search_path=public,pg_catalog');
  const client = new pg.Client(url.href);
  await client.connect();
  await client.query('CREATE TABLE pg_available_extensions (name text)');
  await client.end();

  await assert.rejects(prepareDatabase(url.href), /has no PostGIS\. Install the package/);
});

test('says what to set when DATABASE_URL is not a URL', async () => {
  await assert.rejects(prepareDatabase('sameway_dev'), /export DATABASE_URL=/);
});
