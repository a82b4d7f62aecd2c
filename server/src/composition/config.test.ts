import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig, readVariable } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/sameway',
  PORT: '3000',
  PUBLIC_URL: 'https://sameway.test',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.test',
  SMS_GATEWAY_DOMAIN: 'sms.test',
  SMS_FROM_ADDRESS: 'codes@sameway.test',
  CITY_DATA_DIRECTORY: '/var/lib/sameway',
  MAPBOX_PUBLIC_TOKEN: 'pk.test',
};

test('names every missing variable in one error', () => {
  const namesPattern = new RegExp(
    Object.keys(ENVIRONMENT)
      .map((name) => `${name} is not set`)
      .join('.*'),
    's',
  );

  assert.throws(() => readConfig({}), namesPattern);
});

test('keeps metrics off and trusts only a loopback proxy by default', () => {
  const { metricsPort, metricsHost, trustedProxies } = readConfig(ENVIRONMENT);

  assert.deepEqual([metricsPort, metricsHost, trustedProxies], [undefined, '127.0.0.1', ['loopback']]);
});

test('treats an empty variable as unset', () => {
  assert.equal(readConfig({ ...ENVIRONMENT, METRICS_PORT: '' }).metricsPort, undefined);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  assert.equal(
    readConfig({ ...ENVIRONMENT, PUBLIC_URL: 'http://192.168.1.5:3000/' }).publicUrl,
    'http://192.168.1.5:3000',
  );
});

test('splits TRUST_PROXY at commas', () => {
  assert.deepEqual(readConfig({ ...ENVIRONMENT, TRUST_PROXY: 'loopback, 10.0.0.0/8' }).trustedProxies, [
    'loopback',
    '10.0.0.0/8',
  ]);
});

const INVALID_VALUES = {
  DATABASE_URL: 'mysql://localhost/sameway',
  PORT: '70000',
  PUBLIC_URL: 'sameway.test',
  AUTH_SECRET: 'short-secret',
  SMTP_URL: 'https://mail.test',
  SMS_GATEWAY_DOMAIN: '@sms.test',
  SMS_FROM_ADDRESS: 'codes',
  MAPBOX_PUBLIC_TOKEN: 'sk.secret',
  TRUST_PROXY: 'true',
  TERMS_URL: 'javascript:alert(1)',
};

for (const [name, value] of Object.entries(INVALID_VALUES)) {
  test(`refuses an invalid ${name} without repeating its value`, () => {
    assert.throws(
      () => readConfig({ ...ENVIRONMENT, [name]: value }),
      (error: Error) => error.message.includes(`${name} must be`) && !error.message.includes(value),
    );
  });
}

test('reads one variable without requiring the others', () => {
  assert.equal(
    readVariable('DATABASE_URL', { DATABASE_URL: ENVIRONMENT.DATABASE_URL }),
    ENVIRONMENT.DATABASE_URL,
  );
});
