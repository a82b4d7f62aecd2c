import type { Offer, Ride } from '@sameway/contracts';
import { requestTrip } from '@sameway/dev-backend/simulation/trips';
import type { TestUser } from '@sameway/dev-backend/testing/testUsers';
import { getGridPoint } from '../cities/townFixture';
import { waitUntil } from './waitUntil';

export const TRIP = {
  pickup: { ...getGridPoint(1, 1), label: 'Main Street' },
  dropoff: { ...getGridPoint(4, 4), label: 'Oak Drive' },
};

export const requestRide = (rider: TestUser): Promise<Ride> =>
  requestTrip(rider, { ...TRIP, class: 'economy', paymentType: 'cash' });

export const goOnline = async (driver: TestUser): Promise<void> => {
  await driver.call('setAvailability', { body: { online: true } });
  await driver.call('uploadPositions', { body: { positions: [getGridPoint(2, 1)] } });
};

export const waitForOffer = (driver: TestUser): Promise<Offer> =>
  waitUntil('the driver has an offer', async () => (await driver.call('getUserState', {})).pendingOffer);

/** Uses a new socket, so it also works straight after a restart. */
export const acceptOffer = async (driver: TestUser, offer: Offer): Promise<void> => {
  const socket = await driver.connect();
  await socket.emit('offer:respond', { offerId: offer.id, response: 'accepted' }).finally(socket.close);
};

export const createAcceptedRide = async (rider: TestUser, driver: TestUser): Promise<Ride> => {
  await goOnline(driver);
  const { id } = await requestRide(rider);
  await acceptOffer(driver, await waitForOffer(driver));
  return rider.call('getRide', { params: { id } });
};
