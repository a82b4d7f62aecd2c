import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatVehicle } from './vehicle';

test('starts a vehicle description with its capitalised colour', () => {
  assert.equal(formatVehicle({ colour: 'green', make: 'Toyota', model: 'Yaris' }), 'Green Toyota Yaris');
});
