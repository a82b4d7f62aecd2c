import {
  ApiError,
  DRIVER_UNREACHABLE_MS,
  FREE_CANCELLATION_MS,
  POSITION_MAX_AGE_MS,
  type Coordinates,
  type Ride,
} from '@sameway/contracts';
import { buildMessage, buildPayment, buildRide, DRIVER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import * as screenAwake from './hooks/useScreenAwake';

const { pickup, dropoff } = buildRide();
const MIDPOINT = { lat: (pickup.lat + dropoff.lat) / 2, lng: (pickup.lng + dropoff.lng) / 2 };

const getTimeAgo = (ageMs: number) => new Date(Date.now() - ageMs).toISOString();
const buildPosition = (ageMs = 0, { lat, lng } = MIDPOINT) => ({
  lat,
  lng,
  heading: 0,
  recordedAt: getTimeAgo(ageMs),
});

const renderRide = async (overrides: Partial<Ride>, options: Parameters<typeof renderApp>[0] = {}) => {
  const ride = buildRide({ status: 'accepted', driverPosition: buildPosition(1_000, pickup), ...overrides });
  const app = await renderApp({ state: { activeRide: ride }, ...options });
  await screen.findByRole('button', { name: 'Emergency' });
  return { ...app, ride, deviceService: app.runtime.services.device };
};

describe('positions', () => {
  test('a position update renders the marker, the route and the ETA, but not the screen', async () => {
    // The screen calls this hook on every render.
    const screenRender = jest.spyOn(screenAwake, 'useScreenAwake');
    const Line = jest.fn((_props: { points: readonly Coordinates[] }) => null);
    const Marker = jest.fn((_props: { position: Coordinates }) => null);
    const MapView = {
      Surface: ({ children }: PropsWithChildren) => children,
      Circle: () => null,
      Line,
      Marker,
    };
    const { server, ride } = await renderRide({ status: 'in_progress' }, { services: { MapView } });
    expect(screen.getByLabelText('9 minutes away')).toBeOnTheScreen();
    expect(screenRender).toHaveBeenCalled();
    screenRender.mockClear();

    await act(async () => server.sendEvent('ride:driver_position', { rideId: ride.id, ...buildPosition() }));

    const nearMidpoint = expect.objectContaining({ lat: expect.closeTo(MIDPOINT.lat, 4) });
    await waitFor(() => expect(Line.mock.lastCall?.[0].points[0]).toEqual(nearMidpoint));
    expect(Marker.mock.calls.map(([{ position }]) => position)).toContainEqual(nearMidpoint);
    expect(screen.getByLabelText(/^[45] minutes away$/)).toBeOnTheScreen();
    expect(screenRender).not.toHaveBeenCalled();
  });

  test('asks for a new route when the car leaves the current one', async () => {
    const { server, ride } = await renderRide({});
    const navigation = { ...ride.navigation!, durationMin: 20 };
    server.routes.rerouteRide = () => ({ ...ride, version: ride.version + 1, navigation });
    const position = buildPosition(0, { lat: pickup.lat - 0.01, lng: pickup.lng });

    await act(async () => server.sendEvent('ride:driver_position', { rideId: ride.id, ...position }));

    expect(await screen.findByLabelText('20 minutes away')).toBeOnTheScreen();
  });

  test('marks a position older than 30 seconds as stale', async () => {
    await renderRide({ driverPosition: buildPosition(POSITION_MAX_AGE_MS + 1_000) });

    expect(screen.getByText('Waiting for Daniel’s location')).toBeOnTheScreen();
    expect(screen.getByLabelText('Daniel’s car, last known position')).toBeOnTheScreen();
  });

  test('does not report the driver as unreachable while the rider is offline', async () => {
    const driverPosition = buildPosition(DRIVER_UNREACHABLE_MS);
    const { runtime } = await renderRide({ status: 'in_progress', driverPosition });
    expect(screen.getByText('We can’t reach Daniel')).toBeOnTheScreen();

    await act(async () => runtime.setHasNetwork(false));

    expect(screen.queryByText('We can’t reach Daniel')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'End ride' })).not.toBeOnTheScreen();
  });
});

describe('statuses', () => {
  test('announces the arrival to screen readers', async () => {
    const { server } = await renderRide({});

    await act(async () => server.sendRide(buildRide({ status: 'arrived' })));

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Daniel has arrived'),
    );
  });

  test.each([
    ['searching', 'accepted'],
    ['accepted', 'arrived'],
  ] as const)('plays a haptic when %s becomes %s', async (previousStatus, status) => {
    const { server, runtime } = await renderApp({
      state: { activeRide: buildRide({ status: previousStatus }) },
    });
    const { playHaptic } = runtime.services.device;
    expect(playHaptic).not.toHaveBeenCalled();

    await act(async () => server.sendRide(buildRide({ status })));

    await waitFor(() => expect(jest.mocked(playHaptic).mock.calls).toEqual([['success']]));
  });

  test('shows how long the driver has waited', async () => {
    await renderRide({ status: 'arrived', arrivedAt: getTimeAgo(180_000) });

    expect(screen.getByLabelText(/^Waiting for 3:\d\d$/)).toBeOnTheScreen();
  });

  test('shows the PIN until the ride starts', async () => {
    const { server } = await renderRide({ status: 'arrived', pickupPin: '4821' });
    expect(screen.getByLabelText(/^Your PIN is 4 8 2 1/)).toBeOnTheScreen();

    await act(async () => server.sendRide(buildRide({ status: 'in_progress', pickupPin: '4821' })));

    await waitFor(() => expect(screen.queryByLabelText(/^Your PIN/)).not.toBeOnTheScreen());
  });

  test('counts unread messages on the Chat button', async () => {
    const { server } = await renderRide(
      {},
      { routes: { listMessages: () => ({ items: [], nextCursor: null }) } },
    );

    await act(async () => server.sendEvent('chat:message', buildMessage()));

    expect(await screen.findByRole('button', { name: 'Chat, 1 unread message' })).toBeOnTheScreen();
  });

  test('keeps the screen awake until the rider leaves it', async () => {
    const { deviceService } = await renderRide({});
    const release = jest.mocked(deviceService.keepScreenAwake).mock.results[0]?.value;
    expect(release).not.toHaveBeenCalled();

    await pressButton('Back');

    expect(release).toHaveBeenCalled();
  });
});

describe('cancelling and ending', () => {
  const LATE_ACCEPTANCE = { acceptedAt: getTimeAgo(FREE_CANCELLATION_MS + 1_000) };

  test('sends the fee that the rider was shown', async () => {
    const { server } = await renderRide(LATE_ACCEPTANCE, { routes: { cancelRide: () => undefined } });

    await pressButton('Cancel');
    await pressButton('Cancel for €5.00');

    expect(server.listRequests('cancelRide')).toMatchObject([{ body: { acceptedFee: 5 } }]);
  });

  test('offers a free cancellation when the driver is unreachable', async () => {
    await renderRide({ ...LATE_ACCEPTANCE, driverPosition: buildPosition(DRIVER_UNREACHABLE_MS) });

    await pressButton('Cancel');

    expect(screen.getByText(/^There’s no fee/)).toBeOnTheScreen();
  });

  test('reports a cancellation that failed', async () => {
    const cancelRide = () => Promise.reject(new ApiError('service_unavailable', 'the server is overloaded'));
    await renderRide({}, { routes: { cancelRide } });

    await pressButton('Cancel');
    await pressButton('Cancel ride');

    expect(await screen.findByText('Couldn’t cancel the ride')).toBeOnTheScreen();
  });

  test('withdraws the question when the ride starts', async () => {
    const { server } = await renderRide({ status: 'arrived' });
    await pressButton('Cancel');

    await act(async () => server.sendRide(buildRide({ status: 'in_progress' })));

    await waitFor(() => expect(screen.queryByText('Cancel this ride?')).not.toBeOnTheScreen());
  });

  test('offers neither Cancel nor End ride during a ride that is on time', async () => {
    await renderRide({ status: 'in_progress' });

    expect(screen.queryByRole('button', { name: /^(Cancel|End ride)$/ })).not.toBeOnTheScreen();
  });

  test('offers End ride once the ride is overdue', async () => {
    await renderRide({ status: 'in_progress', durationMin: 10, startedAt: getTimeAgo(36 * 60_000) });

    expect(screen.getByRole('button', { name: 'End ride' })).toBeOnTheScreen();
  });
});

describe('emergency', () => {
  test('shows the current address', async () => {
    const address = { ...pickup, label: '7 Quay Street', secondaryLabel: null, category: 'address' } as const;
    await renderRide({}, { routes: { reverseGeocode: () => ({ items: [address], nextCursor: null }) } });

    await pressButton('Emergency');

    expect(await screen.findByText('7 Quay Street')).toBeOnTheScreen();
  });

  test('shows the coordinates and dials the city’s number without a connection', async () => {
    const { server, deviceService } = await renderRide(
      { status: 'in_progress', emergencyNumber: '999' },
      { deviceState: { position: MIDPOINT } },
    );
    await act(async () => server.setIsReachable(false));

    await pressButton('Emergency');
    await pressButton('Call 999');

    expect(screen.getByText('51.35000, 12.38500')).toBeOnTheScreen();
    expect(deviceService.openUrl).toHaveBeenCalledWith('tel:999');
  });

  test('gives the number when the device cannot call', async () => {
    const { deviceService } = await renderRide({});
    jest.mocked(deviceService.openUrl).mockRejectedValue(new Error('no app handles tel:'));

    await pressButton('Emergency');
    await pressButton('Call 112');

    expect(screen.getByText('The call didn’t start. Dial 112 from any phone.')).toBeOnTheScreen();
  });
});

describe('endings', () => {
  test('tells the rider of the cancellation fee', async () => {
    const { server, ride } = await renderRide({});
    const payment = buildPayment({ kind: 'cancellation_fee', amount: 5 });

    await act(async () =>
      server.sendRide({ ...ride, version: 9, status: 'cancelled', cancelledBy: 'rider', payment }),
    );

    expect(await screen.findByText('€5.00')).toBeOnTheScreen();
  });

  test('tells the driver that the rider cancelled', async () => {
    const { server } = await renderRide({ viewerRole: 'driver' }, { user: DRIVER });

    await act(async () => server.sendRide(buildRide({ status: 'cancelled', viewerRole: 'driver' })));

    expect(await screen.findByText('Maya cancelled the ride')).toBeOnTheScreen();
  });

  test('explains a ride that does not exist', async () => {
    await renderApp({ path: `/ride/${buildRide().id}` });

    expect(await screen.findByText('We can’t find this ride')).toBeOnTheScreen();
  });
});
