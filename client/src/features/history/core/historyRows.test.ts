import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRide } from '@sameway/dev-app/src/testing/fixtures';
import { buildHistoryRows } from './historyRows';

test('a new day starts at local midnight', () => {
  const localTimes = ['2027-01-09T18:00', '2027-01-09T00:00', '2027-01-08T23:59'];
  const rides = localTimes.map((time) => buildRide({ requestedAt: new Date(time).toISOString() }));

  const rows = buildHistoryRows(rides);

  assert.deepEqual(
    rows.map(({ isFirstOfDay }) => isFirstOfDay),
    [true, false, true],
  );
});
