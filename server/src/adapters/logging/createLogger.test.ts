import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogger } from './createLogger';

const writeLogLine = (fields: Record<string, unknown>) => {
  let line = '';
  createLogger('info', { write: (text) => (line += text) }).error(fields, 'operation failed');
  return line;
};

const MESSAGES_BY_SENSITIVE_VALUE = {
  '46701234567': 'Recipient command failed: 550 <46701234567@sms.test> unknown',
  '51.3397': 'no edge near 51.3397,12.3731',
  '804213': 'message rejected: 804213 is your Sameway code',
  kQ3vX9mT2bL7wR5nY8cJ1A: 'unknown link kQ3vX9mT2bL7wR5nY8cJ1A',
  'Meet me': 'invalid input syntax for type uuid: "Meet me\nat the gate"',
  hunter2: 'cannot connect to postgres://sameway:hunter2@database.test/sameway',
};

for (const [value, message] of Object.entries(MESSAGES_BY_SENSITIVE_VALUE)) {
  test(`removes ${value} from an error, its stack and its cause`, () => {
    const line = writeLogLine({ err: new Error(message, { cause: new Error(message) }) });

    assert.equal(line.includes(value), false, line);
  });
}

test('drops the members that libraries attach to an error', () => {
  const err = Object.assign(new Error('duplicate key'), { detail: 'Key (plate)=(L-SW) already exists' });

  assert.doesNotMatch(writeLogLine({ err }), /L-SW/);
});

test("keeps an error's code, constraint name and stack frames", () => {
  const message = 'duplicate key value violates unique constraint "rides_one_active_per_rider"';

  const { err } = JSON.parse(writeLogLine({ err: Object.assign(new Error(message), { code: '23505' }) })) as {
    err: Record<string, string>;
  };

  assert.deepEqual([err.message, err.code], [message, '23505']);
  assert.match(err.stack!, /createLogger\.test\.ts/);
});

test('censors sensitive fields, nested ones too', () => {
  assert.doesNotMatch(writeLogLine({ phone: '+46701234567', fix: { lat: 51.3397 } }), /46701234567|51\.3397/);
});
