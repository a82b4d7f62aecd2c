import { randomUUID } from 'node:crypto';
import type { Coordinates, Ride, RideRequest } from '@sameway/contracts';
import { offsetFromCenter } from '@sameway/dev-backend/testing/fixtureCity';
import type { TestServer } from '@sameway/dev-backend/testing/startTestServer';
import type { TestSocket, TestUser } from '@sameway/dev-backend/testing/testUsers';

export const PICKUP = offsetFromCenter({});
export const DROPOFF = offsetFromCenter({ eastKm: 2 });
const OUTSIDE_SEARCH_RADIUS = offsetFromCenter({ northKm: 15 });

export type AcceptedRide = {
  ride: Ride;
  rider: TestUser;
  driver: TestUser;
  riderSocket: TestSocket;
  driverSocket: TestSocket;
};

/** By default the driver is too far away to be offered another test's ride. */
export const goOnline = async (
  server: TestServer,
  driver: TestUser,
  position: Coordinates = OUTSIDE_SEARCH_RADIUS,
): Promise<void> => {
  await driver.call('setAvailability', { body: { online: true } });
  await driver.call('uploadPositions', { body: { positions: [position] } });
  await server.runBackgroundTasks();
};

export const requestRide = async (rider: TestUser, overrides: Partial<RideRequest> = {}): Promise<Ride> => {
  const { items: paymentMethods } = await rider.call('listPaymentMethods', {});
  return rider.call('requestRide', {
    body: {
      clientId: randomUUID(),
      class: 'economy',
      pickup: { ...PICKUP, label: 'Market Square 1' },
      dropoff: { ...DROPOFF, label: 'Station Road 2' },
      paymentMethodId: paymentMethods.find((method) => method.isDefault)?.id ?? '',
      acceptedFareHigh: 1_000,
      ...overrides,
    },
  });
};

type AcceptRideOptions = { rider?: TestUser; driver?: TestUser; request?: Partial<RideRequest> };

export const acceptRide = async (
  server: TestServer,
  options: AcceptRideOptions = {},
): Promise<AcceptedRide> => {
  const { rider = await server.createRider(), driver = await server.createDriver() } = options;
  const [riderSocket, driverSocket] = await Promise.all([rider.connect(), driver.connect()]);
  await goOnline(server, driver, PICKUP);
  const { id } = await requestRide(rider, options.request);
  const offer = await driverSocket.waitForEvent('offer:new');
  await driverSocket.emit('offer:respond', { offerId: offer.id, response: 'accepted' });
  return { ride: await rider.call('getRide', { params: { id } }), rider, driver, riderSocket, driverSocket };
};

/** Drives an accepted ride to the drop-off, confirms its payment, and sets the driver offline. */
export const completeRide = async (
  server: TestServer,
  { ride, driver, driverSocket }: AcceptedRide,
): Promise<void> => {
  const params = { id: ride.id };
  await driver.call('arriveAtPickup', { params, body: {} });
  await driver.call('startRide', { params, body: { pin: ride.pickupPin ?? undefined } });
  server.time.advance(240_000);
  await driverSocket.emit('presence:update', DROPOFF);
  await driver.call('completeRide', { params, body: {} });
  await driver.call('confirmPayment', { params, body: { isPaymentReceived: true } });
  await driver.call('setAvailability', { body: { online: false } });
};
