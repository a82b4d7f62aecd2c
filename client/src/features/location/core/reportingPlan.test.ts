import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { RideStatus, Role } from '@sameway/contracts';
import { getReportingPlan, IDLE_PLAN } from './reportingPlan';

const getPlanForRide = (viewerRole: Role, status: RideStatus, shareLocationOnlyInRide?: boolean) =>
  getReportingPlan({ isOnline: false, ride: { id: 'ride-1', status, viewerRole }, shareLocationOnlyInRide });

test('is idle without a ride or a shift, whatever the privacy toggle', () => {
  assert.deepEqual(
    getReportingPlan({ isOnline: false, ride: null, shareLocationOnlyInRide: false }),
    IDLE_PLAN,
  );
});

test('tracks and uploads for an online driver, without a trace', () => {
  const plan = getReportingPlan({ isOnline: true, ride: null, shareLocationOnlyInRide: true });

  assert.deepEqual(plan, { trackingRole: 'driver', shouldUpload: true, tracedRideId: null });
});

test('tracks a searching rider without uploading while the privacy toggle is on', () => {
  const plan = getPlanForRide('rider', 'searching', true);

  assert.deepEqual(plan, { trackingRole: 'rider', shouldUpload: false, tracedRideId: null });
});

test('uploads for a searching rider while the privacy toggle is off', () => {
  assert.equal(getPlanForRide('rider', 'searching', false).shouldUpload, true);
});

test('does not upload for a searching rider whose privacy settings have not loaded', () => {
  assert.equal(getPlanForRide('rider', 'searching', undefined).shouldUpload, false);
});

for (const status of ['accepted', 'arrived', 'in_progress'] as const) {
  test(`traces the ride for a driver in ${status}`, () => {
    const plan = getPlanForRide('driver', status);

    assert.deepEqual(plan, { trackingRole: 'driver', shouldUpload: true, tracedRideId: 'ride-1' });
  });

  test(`uploads without a trace for a rider in ${status}`, () => {
    const plan = getPlanForRide('rider', status, true);

    assert.deepEqual(plan, { trackingRole: 'rider', shouldUpload: true, tracedRideId: null });
  });
}

for (const status of ['completed', 'cancelled', 'expired'] as const) {
  test(`is idle for a rider whose ride is ${status}`, () => {
    assert.deepEqual(getPlanForRide('rider', status, false), IDLE_PLAN);
  });
}
