import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Ride } from '@sameway/contracts';
import { getRideHeadline, getStageProgress } from './rideStage';

const HALFWAY = { travelledKm: 2, remainingKm: 2 };

const createAcceptedRide = (displayName: string) => ({ status: 'accepted', driver: { displayName } }) as Ride;

test('the headline names the driver', () => {
  assert.equal(getRideHeadline(createAcceptedRide('Daniel Okafor')), 'Daniel is on the way');
});

test('the headline omits a long first name', () => {
  assert.equal(getRideHeadline(createAcceptedRide('Maximiliana-Theodora')), 'Your driver is on the way');
});

test('the drive to the pickup fills the first stage', () => {
  assert.equal(getStageProgress('accepted', HALFWAY), 0.5);
});

test('the arrival completes the second stage', () => {
  assert.equal(getStageProgress('arrived', HALFWAY), 2);
});

test('the drive to the drop-off fills the third stage', () => {
  assert.equal(getStageProgress('in_progress', HALFWAY), 2.5);
});

test('a leg of zero length counts as just begun', () => {
  const emptyLeg = { travelledKm: 0, remainingKm: 0 };

  assert.equal(getStageProgress('accepted', emptyLeg), getStageProgress('accepted', null));
});
