import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { after, before, describe, test } from 'node:test';
import { startSmtpSink } from '@sameway/dev-backend/standIns/smtpSink';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import { createUniquePhone } from '@sameway/dev-backend/testing/testUsers';

const MINUTE_MS = 60_000;

let server: TestServer;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const requestCode = async (phone: string) => {
  await server.anonymous.call('requestCode', { body: { phone } });
  return server.smtpSink.getLatestMessage(phone)!.code;
};
const verifyCode = (phone: string, code: string) =>
  server.anonymous.call('verifyCode', { body: { phone, code } });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

const failAttempts = async (phone: string, code: string, attemptCount: number) => {
  const refusals = [];
  for (let index = 0; index < attemptCount; index++) {
    refusals.push(await assertRefusal(verifyCode(phone, getWrongCode(code)), 'wrong_code'));
  }
  return refusals;
};

describe('a code', () => {
  test('is mailed to the digits of the number at the gateway domain, in one SMS', async () => {
    await requestCode('+46701230001');

    const message = server.smtpSink.getLatestMessage('+46701230001')!;
    assert.equal(message.recipient, '46701230001@sms.test');
    assert.match(message.text, /^\d{6} is your Sameway code/);
    assert.ok(message.text.length <= 160);
  });

  test('creates an account that still needs onboarding', async () => {
    const phone = createUniquePhone();

    const { user } = await verifyCode(phone, await requestCode(phone));

    assert.deepEqual([user.phone, user.role, user.displayName], [phone, null, null]);
  });

  test('signs every spelling of a number in to one account', async () => {
    const userIds = new Set();
    for (const spelling of ['+46 70-123 45 67', '0046701234567', ' +46 (0)70 123 45 67 ']) {
      await server.anonymous.call('requestCode', { body: { phone: spelling } });
      const { user } = await verifyCode(spelling, server.smtpSink.getLatestMessage('+46701234567')!.code);
      userIds.add(user.id);
    }

    assert.equal(userIds.size, 1);
  });

  test('is not sent to an impossible number', async () => {
    await assertRefusal(server.anonymous.call('requestCode', { body: { phone: '+4612' } }), 'invalid_phone');
  });

  test('is not stored in plain text', async () => {
    const phone = createUniquePhone();
    const code = await requestCode(phone);

    const record = await server.database.signInCodes.findByPhone(phone);

    assert.equal(record?.codeHash?.includes(code), false);
  });

  test('works once', async () => {
    const phone = createUniquePhone();
    const code = await requestCode(phone);
    await verifyCode(phone, code);

    await assertRefusal(verifyCode(phone, code), 'wrong_code');
  });

  test('works once when it is sent several times in parallel', async () => {
    const phone = createUniquePhone();
    const code = await requestCode(phone);

    const results = await Promise.allSettled([1, 2, 3].map(() => verifyCode(phone, code)));

    assert.equal(results.filter((result) => result.status === 'fulfilled').length, 1);
  });

  test('is replaced by a newer one', async () => {
    const phone = createUniquePhone();
    const firstCode = await requestCode(phone);
    let secondCode = firstCode;
    while (secondCode === firstCode) secondCode = await requestCode(phone);

    await assertRefusal(verifyCode(phone, firstCode), 'wrong_code');
    await verifyCode(phone, secondCode);
  });

  test('works until just before 10 minutes', async () => {
    const phone = createUniquePhone();
    const code = await requestCode(phone);
    server.time.advance(10 * MINUTE_MS - 1);

    assert.equal((await verifyCode(phone, code)).user.phone, phone);
  });

  test('expires at 10 minutes', async () => {
    const phone = createUniquePhone();
    const code = await requestCode(phone);
    server.time.advance(10 * MINUTE_MS);

    await assertRefusal(verifyCode(phone, code), 'wrong_code');
  });

  test('is removed by the cleanup a day after its last use', async () => {
    const phone = createUniquePhone();
    await requestCode(phone);
    server.time.advance(25 * 60 * MINUTE_MS);

    await server.cleanUpSessions();

    assert.equal(await server.database.signInCodes.findByPhone(phone), null);
  });
});

describe('the lockout', () => {
  test('counts the remaining attempts down', async () => {
    const phone = createUniquePhone();

    const refusals = await failAttempts(phone, await requestCode(phone), 5);

    assert.deepEqual(
      refusals.map((refusal) => refusal.details.remainingAttemptCount),
      [4, 3, 2, 1, 0],
    );
  });

  test('refuses the right code for 15 minutes after five failures', async () => {
    const phone = createUniquePhone();
    const code = await requestCode(phone);
    await failAttempts(phone, code, 5);

    const refusal = await assertRefusal(verifyCode(phone, code), 'sign_in_locked');

    assert.equal(refusal.details.retryAfterSeconds, 900);
  });

  test('refuses a new code while it lasts', async () => {
    const phone = createUniquePhone();
    await failAttempts(phone, await requestCode(phone), 5);
    server.time.advance(15 * MINUTE_MS - 1);

    await assertRefusal(requestCode(phone), 'sign_in_locked');
  });

  test('ends after 15 minutes', async () => {
    const phone = createUniquePhone();
    await failAttempts(phone, await requestCode(phone), 5);
    server.time.advance(15 * MINUTE_MS);

    assert.equal((await verifyCode(phone, await requestCode(phone))).user.phone, phone);
  });

  test('keeps the failure count when a new code is requested', async () => {
    const phone = createUniquePhone();
    await failAttempts(phone, await requestCode(phone), 4);

    const [refusal] = await failAttempts(phone, await requestCode(phone), 1);

    assert.equal(refusal?.details.remainingAttemptCount, 0);
  });

  test('counts parallel attempts', async () => {
    const phone = createUniquePhone();
    const wrongCode = getWrongCode(await requestCode(phone));

    const errorCodes = await Promise.all(
      Array.from({ length: 12 }, () =>
        verifyCode(phone, wrongCode).catch((error: unknown) => (error as { code: string }).code),
      ),
    );

    assert.equal(errorCodes.filter((code) => code === 'wrong_code').length, 5);
    assert.equal(errorCodes.filter((code) => code === 'sign_in_locked').length, 7);
  });
});

describe('a failing SMS gateway', () => {
  const requestCodeThrough = async (smtpUrl: string, phone: string) => {
    const env = { SMTP_URL: smtpUrl, LOG_LEVEL: 'silent' };
    const failingServer = await startTestServer({ databaseUrl: server.databaseUrl, time: server.time, env });
    await failingServer.anonymous.call('requestCode', { body: { phone } }).finally(failingServer.stop);
  };

  const createStoppedSinkUrl = async () => {
    const sink = await startSmtpSink();
    await sink.stop();
    return sink.url;
  };

  test('is reported when it is down', async () => {
    await assertRefusal(
      requestCodeThrough(await createStoppedSinkUrl(), createUniquePhone()),
      'code_not_sent',
    );
  });

  test('is reported when it accepts the connection and never answers', async (context) => {
    const silentServer = createServer().listen(0, '127.0.0.1');
    context.after(() => silentServer.close());
    await once(silentServer, 'listening');
    const { port } = silentServer.address() as AddressInfo;

    await assertRefusal(requestCodeThrough(`smtp://127.0.0.1:${port}`, createUniquePhone()), 'code_not_sent');
  });

  test('leaves the previous code valid', async () => {
    const phone = createUniquePhone();
    const code = await requestCode(phone);
    await assertRefusal(requestCodeThrough(await createStoppedSinkUrl(), phone), 'code_not_sent');

    assert.equal((await verifyCode(phone, code)).user.phone, phone);
  });
});
