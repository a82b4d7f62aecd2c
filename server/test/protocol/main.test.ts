import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from '@sameway/dev-backend/testing/startTestServer';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '@sameway/dev-backend/testing/temporaryDatabase';

let emptyDatabase: TemporaryDatabase;
let database: TemporaryDatabase;
before(async () => {
  emptyDatabase = await createTemporaryDatabase({ isMigrated: false });
  database = await createTemporaryDatabase();
});
after(() => Promise.all([emptyDatabase.drop(), database.drop()]));

const spawnEntry = (path: string, databaseUrl: string) => {
  const entryPath = fileURLToPath(new URL(`../../src/${path}`, import.meta.url));
  const env = {
    ...process.env,
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://sms.test',
    LOG_LEVEL: 'info',
  };
  return spawn(process.execPath, ['--import', 'tsx', entryPath], { env });
};

const runEntry = async (path: string, databaseUrl: string) => {
  const child = spawnEntry(path, databaseUrl);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { exitCode: child.exitCode, stdout, stderr };
};

test('the server names the migration command when the database is empty', async () => {
  const { exitCode, stderr } = await runEntry('main.ts', emptyDatabase.url);

  assert.equal(exitCode, 1);
  assert.match(stderr, /npm run db:migrate/);
});

test('the migration command changes nothing in a migrated database', async () => {
  const { exitCode, stdout } = await runEntry('cli/migrate.ts', database.url);

  assert.deepEqual([exitCode, stdout], [0, 'The database is up to date.\n']);
});

test('SIGTERM lets a request in flight finish, then exits with 0', async (context) => {
  const child = spawnEntry('main.ts', database.url);
  context.after(() => child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const logLines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const readLogEntry = async () =>
    JSON.parse(String((await logLines.next()).value)) as { msg: string; port: number };
  const { port } = await readLogEntry();
  const pendingRequest = request(`http://127.0.0.1:${port}/auth/sign-out`, {
    method: 'POST',
    headers: { expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  child.kill('SIGTERM');
  assert.equal((await readLogEntry()).msg, 'server stopping');
  const [response] = (await once(pendingRequest.end('{"refreshToken":"unknown"}'), 'response')) as [
    IncomingMessage,
  ];

  assert.equal(response.resume().statusCode, 204);
  assert.deepEqual(await exit, [0, null]);
});
