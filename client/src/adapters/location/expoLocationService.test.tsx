import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { expoLocationService } from './expoLocationService';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual<typeof Location>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const locationModule = jest.mocked(Location);
const [taskName, taskExecutor] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;
const { DENIED, GRANTED, UNDETERMINED } = Location.PermissionStatus;
const isIos = Platform.OS === 'ios';

const createLocation = (heading = 90, timestamp = 1_000): Location.LocationObject => ({
  timestamp,
  coords: {
    latitude: 49.28,
    longitude: -123.12,
    heading,
    accuracy: 5,
    altitude: 0,
    altitudeAccuracy: 0,
    speed: 0,
  },
});

const runTask = (data: unknown, error: TaskManager.TaskManagerError | null = null) =>
  taskExecutor({ data, error, executionInfo: { taskName, eventId: 'event-1' } });

const trackingListener = jest.fn((_fixes: unknown) => Promise.resolve());

beforeEach(() => {
  expoLocationService.setTrackingListener(trackingListener);
});

afterEach(async () => {
  await expoLocationService.stopTracking();
});

test.each([
  ['undetermined', { status: UNDETERMINED, granted: false }],
  ['denied', { status: DENIED, granted: false }],
  ['approximate', { status: GRANTED, granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', { status: GRANTED, granted: true, android: { accuracy: 'coarse' } }],
  ['precise', { status: GRANTED, granted: true, android: { accuracy: 'fine' } }],
])('reads the permission as %s from %j', async (expected, response) => {
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(
    response as Location.LocationPermissionResponse,
  );

  expect(await expoLocationService.getPermission()).toBe(expected);
});

test('starts the defined task with options that keep a parked driver reporting', async () => {
  await expoLocationService.startTracking('driver');

  expect(locationModule.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      timeInterval: 5_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'You’re online' }),
    }),
  );
});

test.each([true, false])('stops the task only if it is registered (%s)', async (isRegistered) => {
  locationModule.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(isRegistered);

  await expoLocationService.stopTracking();

  expect(locationModule.stopLocationUpdatesAsync).toHaveBeenCalledTimes(isRegistered ? 1 : 0);
});

test('passes the task’s locations to the listener', async () => {
  await runTask({ locations: [createLocation()] });

  expect(trackingListener).toHaveBeenCalledWith([
    { lat: 49.28, lng: -123.12, heading: 90, accuracyMeters: 5, timestampMs: 1_000 },
  ]);
});

test('keeps the task pending until the listener settles', async () => {
  trackingListener.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1_000)));
  const onFinished = jest.fn();

  void runTask({ locations: [createLocation()] }).then(onFinished);

  await jest.advanceTimersByTimeAsync(999);
  expect(onFinished).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFinished).toHaveBeenCalled();
});

test('ignores a task error', async () => {
  await runTask(null, { code: 0, message: 'kCLErrorLocationUnknown' });

  expect(trackingListener).not.toHaveBeenCalled();
});

test('reports the platform’s unknown heading as null', async () => {
  await runTask({ locations: [createLocation(isIos ? -1 : 0)] });

  expect(trackingListener).toHaveBeenCalledWith([expect.objectContaining({ heading: null })]);
});

test('requests a fix on iOS when the task stops reporting, and keeps its timestamp', async () => {
  locationModule.getCurrentPositionAsync.mockResolvedValue(createLocation(90, 7_000));
  await expoLocationService.startTracking('driver');

  await jest.advanceTimersByTimeAsync(6_000);

  const expectedCalls = isIos ? [[[expect.objectContaining({ timestampMs: 7_000 })]]] : [];
  expect(trackingListener.mock.calls).toEqual(expectedCalls);
});

test('reports no fix when the GPS signal is lost', async () => {
  locationModule.getCurrentPositionAsync.mockRejectedValue(new Error('Location unavailable'));
  await expoLocationService.startTracking('driver');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(trackingListener).not.toHaveBeenCalled();
});

test('requests no fix while the task is reporting', async () => {
  await expoLocationService.startTracking('driver');

  await jest.advanceTimersByTimeAsync(5_000);
  await runTask({ locations: [createLocation()] });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(locationModule.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests no fix after tracking has stopped', async () => {
  await expoLocationService.startTracking('driver');
  await expoLocationService.stopTracking();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(locationModule.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('removes a watch that is stopped before it has started', async () => {
  const remove = jest.fn();
  locationModule.watchPositionAsync.mockResolvedValue({ remove });

  const stopWatching = expoLocationService.watchPosition(jest.fn());
  stopWatching();
  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalled();
});
