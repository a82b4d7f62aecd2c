import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDriverStatus, type DriverConditions } from './driverStatus';

const ELIGIBLE: DriverConditions = {
  isOnline: true,
  hasActiveRide: false,
  isSuspended: false,
  hasVehicle: true,
  locationPermission: 'precise',
  hasFreshPosition: true,
  isConnected: true,
  isInServiceArea: true,
};

const CASES = [
  [{}, 'online'],
  [{ isOnline: false }, 'offline'],
  [{ isOnline: undefined }, 'loading'],
  [{ hasActiveRide: true }, 'onRide'],
  [{ isSuspended: true }, 'suspended'],
  [{ hasVehicle: false }, 'vehicleMissing'],
  [{ locationPermission: 'undetermined' }, 'locationUndetermined'],
  [{ locationPermission: 'denied' }, 'locationDenied'],
  [{ locationPermission: 'approximate' }, 'locationApproximate'],
  [{ isConnected: false }, 'noConnection'],
  [{ hasFreshPosition: false }, 'noGps'],
  [{ isInServiceArea: false }, 'outsideServiceArea'],
] as const;

for (const [changes, expectedStatus] of CASES) {
  test(`the status is ${expectedStatus} with ${JSON.stringify(changes)}`, () => {
    assert.equal(getDriverStatus({ ...ELIGIBLE, ...changes }), expectedStatus);
  });
}

test('reports a denied permission rather than the missing position that it causes', () => {
  const status = getDriverStatus({ ...ELIGIBLE, locationPermission: 'denied', hasFreshPosition: false });

  assert.equal(status, 'locationDenied');
});
