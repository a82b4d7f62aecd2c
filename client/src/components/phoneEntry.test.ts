import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changePhoneCountry, createPhoneEntry, editPhoneEntry } from './phoneEntry';

test('starts on the region of the device', () => {
  assert.equal(createPhoneEntry('', 'SE').country, 'SE');
});

test('starts on a valid country when the region has no calling code', () => {
  assert.equal(createPhoneEntry('', '419').country, 'US');
});

test('shows a stored number in the national format of its own country', () => {
  assert.deepEqual(createPhoneEntry('+46701234567', 'US'), { country: 'SE', text: '070-123 45 67' });
});

test('formats the number while digits are appended', () => {
  assert.equal(editPhoneEntry({ country: 'US', text: '(604) 555' }, '(604) 5550').text, '(604) 555-0');
});

test('does not restore a deleted separator', () => {
  assert.equal(editPhoneEntry({ country: 'US', text: '(604)' }, '(604').text, '(604');
});

for (const text of ['+46 70-123 45 67', '0046701234567']) {
  test(`takes the country from ${text}`, () => {
    assert.equal(editPhoneEntry({ country: 'US', text: '' }, text).country, 'SE');
  });
}

test('drops a typed calling code when another country is chosen', () => {
  assert.deepEqual(changePhoneCountry({ country: 'SE', text: '+46 70 123 45 67' }, 'NO'), {
    country: 'NO',
    text: '701234567',
  });
});
