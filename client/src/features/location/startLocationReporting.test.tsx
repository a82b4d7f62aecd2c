import type { Ride, User, UserState } from '@sameway/contracts';
import { createSimulatedDevice } from '@sameway/dev-app/src/device/simulatedDevice';
import { setAppState } from '@sameway/dev-app/src/testing/appState';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { buildRide, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { createMemoryTokenStorage, TOKENS } from '@sameway/dev-app/src/testing/memoryStorage';
import { createTestServices } from '@sameway/dev-app/src/testing/testServices';
import type { DeviceFix } from '../../ports/LocationService';
import type { AppRuntime } from '../../runtime/AppRuntime';
import { createAppRuntime } from '../../runtime/createAppRuntime';
import { locationStore } from './state/locationStore';

const POSITION = { lat: 51.34, lng: 12.37 };
const ONLINE_STATE = { availability: { online: true } };

let runtime: AppRuntime;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const launchRuntime = (user: User, state: Partial<UserState> = {}) => {
  const server = createFakeServer({ user, state, routes: { uploadPositions: () => undefined } });
  const device = createSimulatedDevice({ locationPermission: 'precise', position: POSITION });
  const services = { ...createTestServices(device), tokenStorage: createMemoryTokenStorage(TOKENS) };
  const setTrackingListener = jest.spyOn(services.location, 'setTrackingListener');
  runtime = createAppRuntime(services, server.transport);

  const runTask = (overrides: Partial<DeviceFix> = {}) =>
    setTrackingListener.mock.lastCall![0]([
      { ...POSITION, heading: null, accuracyMeters: 5, timestampMs: Date.now(), ...overrides },
    ]);
  const sendRide = async (ride: Partial<Ride>) => {
    server.sendRide(buildRide(ride));
    await flushPromises();
  };
  return { server, device, runTask, sendRide };
};

const startRuntime = async (user: User, state: Partial<UserState> = {}) => {
  const fixture = launchRuntime(user, state);
  await flushPromises();
  return fixture;
};

afterEach(async () => {
  runtime.stop();
  await flushPromises();
});

test('publishes a driver’s position at once on going online', async () => {
  const { server } = await startRuntime(DRIVER);

  runtime.rides.applyAvailability({ online: true });

  expect(server.listRequests('presence:update')).toMatchObject([{ ...POSITION, ageMs: 0 }]);
});

test('stops tracking when the driver goes offline', async () => {
  const { device } = await startRuntime(DRIVER, ONLINE_STATE);
  expect(device.outputs.isTrackingLocation).toBe(true);

  runtime.rides.applyAvailability({ online: false });
  await flushPromises();

  expect(device.outputs.isTrackingLocation).toBe(false);
});

test('stops tracking on sign-out', async () => {
  const { device } = await startRuntime(DRIVER, ONLINE_STATE);

  await runtime.session.signOut();
  await flushPromises();

  expect(device.outputs.isTrackingLocation).toBe(false);
});

test('uploads over HTTP inside the task while the socket is disconnected', async () => {
  const { server, runTask } = await startRuntime(DRIVER, ONLINE_STATE);
  setAppState('background');
  runtime.realtime.stop();
  await jest.advanceTimersByTimeAsync(5_000);

  await runTask();

  expect(server.listRequests('uploadPositions')).toMatchObject([{ body: { positions: [POSITION] } }]);
});

test('publishes the fix that launched the app headless', async () => {
  setAppState('background');
  const { server, runTask } = launchRuntime(DRIVER, ONLINE_STATE);

  await runTask();

  expect(server.listRequests('presence:update')).toMatchObject([POSITION]);
});

test('uploads the fixes that a ride recorded without signal in one request', async () => {
  const activeRide = buildRide({ status: 'in_progress', viewerRole: 'driver' });
  const { server, runTask } = await startRuntime(DRIVER, { activeRide });
  server.setIsReachable(false);
  await jest.advanceTimersByTimeAsync(5_000);
  await runTask();

  server.setIsReachable(true);
  await jest.advanceTimersByTimeAsync(5_000);
  await runTask();

  expect(server.listRequests('uploadPositions')).toMatchObject([
    { body: { positions: [{ ageMs: 5_000 }, { ageMs: 0 }] } },
  ]);
});

test('drops an invalid fix without delaying the next one', async () => {
  setAppState('background');
  const { server, runTask } = await startRuntime(DRIVER, ONLINE_STATE);

  await runTask({ lat: NaN });
  await runTask();

  expect(server.listRequests('presence:update')).toMatchObject([POSITION]);
});

test('tracks a rider from the request until the ride ends', async () => {
  const { device, sendRide } = await startRuntime(RIDER);

  await sendRide({ status: 'searching' });
  expect(device.outputs.isTrackingLocation).toBe(true);
  await sendRide({ status: 'completed' });
  expect(device.outputs.isTrackingLocation).toBe(false);
});

test('uploads a rider’s position only once a driver has accepted, by default', async () => {
  const { server, sendRide } = await startRuntime(RIDER);

  await sendRide({ status: 'searching' });
  expect(server.listRequests('presence:update')).toHaveLength(0);
  await sendRide({ status: 'accepted' });
  expect(server.listRequests('presence:update')).toHaveLength(1);
});

test('uploads a searching rider’s position when the privacy toggle is off', async () => {
  const { server, sendRide } = await startRuntime(RIDER);
  const prefs = await runtime.api('getPrivacyPrefs', {});
  server.routes.getPrivacyPrefs = () => ({ ...prefs, shareLocationOnlyInRide: false });

  await sendRide({ status: 'searching' });

  expect(server.listRequests('presence:update')).toHaveLength(1);
});

test('reads the permission again on returning to the foreground', async () => {
  const { device } = await startRuntime(RIDER);
  setAppState('background');
  device.store.setState({ locationPermission: 'denied' });

  setAppState('active');
  await flushPromises();

  expect(locationStore.getState().permission).toBe('denied');
});
