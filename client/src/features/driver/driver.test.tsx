import { ApiError, encodePolyline, type Ride } from '@sameway/contracts';
import { createDeferred } from '@sameway/dev-app/src/testing/asyncControl';
import { buildOffer, buildRide, DRIVER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '../../ports/Transport';
import { locationStore } from '../location/state/locationStore';
import * as mapScreenModule from '../map/MapScreen';

const ONLINE = { availability: { online: true } };
const { pickup, dropoff } = buildRide();
const CITY = {
  id: 'city',
  name: 'Leipzig',
  currency: 'EUR',
  timeZone: 'Europe/Berlin',
  emergencyNumber: '112',
  center: pickup,
};

const renderDriverApp = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({
    user: DRIVER,
    ...options,
    routes: {
      listNearbyDrivers: () => ({ city: CITY, drivers: [] }),
      setAvailability: ({ body }) => body,
      ...options.routes,
    },
  });

const renderRide = (overrides: Partial<Ride>, options: Parameters<typeof renderApp>[0] = {}) =>
  renderDriverApp({
    ...options,
    state: { ...ONLINE, activeRide: buildRide({ viewerRole: 'driver', ...overrides }) },
  });

const reportFix = (lat: number, lng: number, ageMs = 0) =>
  act(async () =>
    locationStore.setState({
      fix: { lat, lng, heading: null, accuracyMeters: 5, timestampMs: Date.now() - ageMs },
    }),
  );

describe('Driver Home', () => {
  test('goes online', async () => {
    await renderDriverApp();
    await screen.findByText('You’re offline');

    await pressButton('Go online');

    expect(await screen.findByLabelText('Status: Online')).toBeOnTheScreen();
  });

  test('leads a driver without a vehicle to the vehicle form', async () => {
    const { getPath } = await renderDriverApp({ user: { ...DRIVER, vehicle: null } });

    await pressButton('Add your vehicle');

    expect(getPath()).toBe('/settings/vehicle');
  });

  test('stops reading Online once the position is 30 s old', async () => {
    await renderDriverApp({ state: ONLINE });
    await screen.findByLabelText('Status: Online');

    await reportFix(pickup.lat, pickup.lng, 30_000);

    expect(screen.getByLabelText('Status: No GPS')).toBeOnTheScreen();
  });

  test('warns an online driver whose notifications are denied', async () => {
    await renderDriverApp({ state: ONLINE, deviceState: { pushPermission: 'denied' } });

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('the offer', () => {
  test('appears with sound on another tab', async () => {
    const { runtime, server } = await renderDriverApp({ path: '/settings', state: ONLINE });

    await act(async () => server.sendEvent('offer:new', buildOffer()));

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
    expect(runtime.services.device.playOfferSound).toHaveBeenCalledTimes(1);
  });

  test('closes when it is withdrawn', async () => {
    const offer = buildOffer();
    const { server } = await renderDriverApp({ state: { ...ONLINE, pendingOffer: offer } });
    await screen.findByRole('button', { name: 'Accept' });

    await act(async () =>
      server.sendEvent('offer:closed', { offerId: offer.id, rideId: offer.rideId, response: 'withdrawn' }),
    );

    expect(await screen.findByText('The request was withdrawn.')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull());
  });

  test('explains a late accept', async () => {
    await renderDriverApp({
      state: { ...ONLINE, pendingOffer: buildOffer() },
      events: { 'offer:respond': () => Promise.reject(new ApiError('offer_closed', 'offer has expired')) },
    });

    await pressButton('Accept');

    expect(await screen.findByText('This request is no longer available.')).toBeOnTheScreen();
  });

  test('sends a decline', async () => {
    const offer = buildOffer();
    const { server } = await renderDriverApp({ state: { ...ONLINE, pendingOffer: offer } });

    await pressButton('Decline');

    expect(server.listRequests('offer:respond')).toEqual([{ offerId: offer.id, response: 'declined' }]);
  });
});

describe('Driver Ride', () => {
  test('a position update changes the turn banner without rendering the screen', async () => {
    const corner = { lat: pickup.lat + 0.009, lng: pickup.lng };
    const maneuvers = [{ type: 'right' as const, instruction: 'Turn right.', pointIndex: 1 }];
    const polyline = encodePolyline([pickup, corner, dropoff]);
    const mapScreen = jest.spyOn(mapScreenModule, 'MapScreen');
    await renderRide({
      status: 'in_progress',
      navigation: { polyline, distanceKm: 3, durationMin: 9, maneuvers },
    });
    await screen.findByText('1.0 km');
    const countRideRenders = () => mapScreen.mock.calls.filter(([props]) => !props.isAboveTabBar).length;
    const renderCount = countRideRenders();

    await reportFix(pickup.lat + 0.0045, pickup.lng);

    expect(screen.getByText('500 m')).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(countRideRenders()).toBe(renderCount);
    mapScreen.mockRestore();
  });

  test('asks before reporting an arrival far from the pickup', async () => {
    const { server } = await renderRide({ status: 'accepted' }, { deviceState: { position: dropoff } });

    await pressButton('Arrived');

    expect(screen.getByText('You’re 3.0 km from the pickup')).toBeOnTheScreen();
    expect(server.listRequests('arriveAtPickup')).toEqual([]);
  });

  test('asks before completing far from the drop-off', async () => {
    const { server } = await renderRide({ status: 'in_progress' });

    await pressButton('Complete');

    expect(screen.getByText('You’re 3.0 km from the drop-off')).toBeOnTheScreen();
    expect(server.listRequests('completeRide')).toEqual([]);
  });

  test('a double tap on Arrived does not start the ride', async () => {
    const arriveAtPickup = () => createDeferred<Ride>().promise;
    await renderRide({ status: 'accepted' }, { routes: { arriveAtPickup } });
    const button = await screen.findByRole('button', { name: 'Arrived' });

    fireEvent.press(button);

    expect(screen.getByRole('button', { name: 'Start ride', disabled: true })).toBeOnTheScreen();
  });

  test('hands the drop-off to the navigation app', async () => {
    const { runtime } = await renderRide({ status: 'in_progress' });
    await act(async () => fireEvent(screen.getByTestId('map-sheet'), 'contentSizeChange', 390, 200));

    await pressButton('Open in navigation app');

    expect(runtime.services.device.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('51.360000,12.400000'),
    );
  });

  test('cancels after the confirmation', async () => {
    const { server } = await renderRide({ status: 'arrived', remainingPinAttemptCount: 0 });

    await pressButton('Cancel ride');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Cancel ride' }).at(-1)!));

    expect(server.listRequests('cancelRide')).toHaveLength(1);
  });

  test('shows the ride as cancelled when only the response was lost', async () => {
    const { server } = await renderRide({ status: 'arrived', remainingPinAttemptCount: 0 });
    server.routes.cancelRide = () => {
      server.setRide(buildRide({ status: 'cancelled', cancelledBy: 'driver', viewerRole: 'driver' }));
      throw new ConnectionError('timeout', 'cancelRide');
    };

    await pressButton('Cancel ride');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Cancel ride' }).at(-1)!));

    expect(await screen.findByText('Ride cancelled')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    const { runtime } = await renderRide({ status: 'arrived' });

    await screen.findByText('Waiting for Maya');

    expect(runtime.services.device.keepScreenAwake).toHaveBeenCalled();
  });
});
