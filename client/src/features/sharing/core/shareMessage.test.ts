import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildSmsUrl } from './shareMessage';

const PHONE = '+46701740660';

test('iOS takes the body after an ampersand', () => {
  assert.equal(buildSmsUrl('ios', PHONE, 'Hi'), `sms:${PHONE}&body=Hi`);
});

test('Android takes the body after a question mark', () => {
  assert.equal(buildSmsUrl('android', PHONE, 'Hi'), `sms:${PHONE}?body=Hi`);
});

test('encodes the characters that would end the body', () => {
  assert.equal(buildSmsUrl('android', PHONE, 'a b&c?d#e'), `sms:${PHONE}?body=a%20b%26c%3Fd%23e`);
});
