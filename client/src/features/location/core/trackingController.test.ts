import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import type { Role } from '@sameway/contracts';
import { createTrackingController } from './trackingController';

const createFixture = () => {
  const calls: string[] = [];
  const startTracking = mock.fn((role: Role) => Promise.resolve(void calls.push(`start ${role}`)));
  const stopTracking = () => Promise.resolve(void calls.push('stop'));
  return { calls, startTracking, updateTracking: createTrackingController({ startTracking, stopTracking }) };
};

test('starts tracking once for unchanged conditions', async () => {
  const { calls, updateTracking } = createFixture();

  await updateTracking({ role: 'driver', canStart: true });
  await updateTracking({ role: 'driver', canStart: true });

  assert.deepEqual(calls, ['start driver']);
});

test('does not start tracking in the background', async () => {
  const { calls, updateTracking } = createFixture();

  await updateTracking({ role: 'rider', canStart: false });

  assert.deepEqual(calls, []);
});

test('starts tracking again on returning to the foreground', async () => {
  const { calls, updateTracking } = createFixture();

  await updateTracking({ role: 'driver', canStart: true });
  await updateTracking({ role: 'driver', canStart: false });
  await updateTracking({ role: 'driver', canStart: true });

  assert.deepEqual(calls, ['start driver', 'start driver']);
});

test('stops a task from an earlier launch, in the background too', async () => {
  const { calls, updateTracking } = createFixture();

  await updateTracking({ role: null, canStart: false });

  assert.deepEqual(calls, ['stop']);
});

test('stops only after a pending start has finished', async () => {
  const { calls, startTracking, updateTracking } = createFixture();
  startTracking.mock.mockImplementationOnce(async () => {
    await new Promise(setImmediate);
    calls.push('start driver');
  });

  void updateTracking({ role: 'driver', canStart: true });
  await updateTracking({ role: null, canStart: true });

  assert.deepEqual(calls, ['start driver', 'stop']);
});

test('retries a failed start on the next update', async (context) => {
  context.mock.method(console, 'warn', () => undefined);
  const { calls, startTracking, updateTracking } = createFixture();
  startTracking.mock.mockImplementationOnce(() => Promise.reject(new Error('location services are off')));

  await updateTracking({ role: 'driver', canStart: true });
  await updateTracking({ role: 'driver', canStart: true });

  assert.deepEqual(calls, ['start driver']);
});
