import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchCountries } from './countries';

for (const [query, expectedCode] of [
  ['swed', 'SE'],
  ['+46', 'SE'],
  ['0046', 'SE'],
  ['Réunion', 'RE'],
  ['gb', 'GB'],
] as const) {
  test(`finds ${expectedCode} for "${query}"`, () => {
    assert.deepEqual(
      searchCountries(query).map(({ code }) => code),
      [expectedCode],
    );
  });
}

test('has a name for every country', () => {
  assert.deepEqual(
    searchCountries('').filter(({ code, name }) => name === code),
    [],
  );
});
