import type { Route } from '@playwright/test';
import { DRIVER_UNREACHABLE_MS, FREE_CANCELLATION_MS, POSITION_MAX_AGE_MS } from '@sameway/contracts';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { randomUUID } from 'node:crypto';
import { captureScreen } from '../fixtures/captureScreen';
import { pressButton } from '../fixtures/pageSteps';
import { createPortraitPhoto, createVehiclePhoto } from '../fixtures/photos';
import { AT_ALL_SIZES, captureWithText } from '../fixtures/screenSteps';
import { expect, test } from '../fixtures/test';

const LONG_NAME = 'Maximiliana-Theodora Featherstonehaugh-Cholmondeley van Dijk';
const LONG_ADDRESS = '1184 Boulevard of the Heroes of the Second Canal Restoration';
const CONTACT_NAMES = ['Ingrid Lindgren', 'Sam Reyes', LONG_NAME, 'Noor'];

const toArrayBuffer = (bytes: Buffer) => new Uint8Array(bytes).buffer;

test('a ride from acceptance to the drop-off', async ({ backend, createRideIn, openApp }) => {
  const driver = await backend.createDriver();
  await backend.sql.execute('UPDATE users SET rating_avg = 4.9, rating_count = 212 WHERE id = $1', [
    driver.id,
  ]);
  const { rider, ride } = await createRideIn('accepted', { driver, pickupNote: 'Blue door, by the bakery' });
  const { page, resume, setOffline } = await openApp(rider);
  await driver.driveRoute(0.3);
  await resume();
  await captureWithText(page, 'Daniel is on the way', 'accepted', AT_ALL_SIZES);

  await pressButton(page, 'Trip details');
  await captureWithText(page, 'Estimated fare', 'trip-details');
  await pressButton(page, 'Close');

  await pressButton(page, 'Emergency');
  await captureWithText(page, 'You are near', 'emergency', AT_ALL_SIZES);
  await pressButton(page, 'Close');

  await driver.driveRoute();
  await driver.arrive();
  await backend.advanceTime(65_000);
  await resume();
  await driver.socket.emit('chat:send', {
    rideId: ride.id,
    assignmentId: ride.assignmentId!,
    clientId: randomUUID(),
    text: 'I’m outside, across from the bakery.',
  });
  await captureWithText(page, 'Daniel has arrived', 'arrived-with-message');
  await pressButton(page, 'Dismiss message');

  await driver.startRide();
  await driver.driveRoute(0.4);
  await resume();
  await captureWithText(page, 'Heading to Central Station', 'in-progress', AT_ALL_SIZES);

  await backend.advanceTime((2 * ride.durationMin + 15) * 60_000);
  await resume();
  await captureWithText(page, 'This ride is long overdue', 'overdue');

  driver.stopReporting();
  await backend.advanceTime(DRIVER_UNREACHABLE_MS);
  await resume();
  await captureWithText(page, 'We can’t reach Daniel', 'unreachable');

  await pressButton(page, 'End ride');
  await captureWithText(page, 'End this ride?', 'end-ride');
  await pressButton(page, 'Keep riding');

  await setOffline(true);
  await captureWithText(page, 'The map shows where the car was', 'offline');
  await pressButton(page, 'Emergency');
  await captureWithText(page, 'Call 112', 'emergency-offline');
});

test('long content, the PIN and a cancellation', async ({ backend, createRideIn, openApp }) => {
  const rider = await backend.createRider();
  await rider.call('updatePrivacyPrefs', { body: { requirePickupPin: true } });
  const driver = await backend.createDriver({
    displayName: LONG_NAME,
    vehicle: { make: 'Mercedes-Benz', model: 'E 300 de Estate Avantgarde', plate: 'WWM 4821 TXW' },
  });
  await driver.call('updatePrivacyPrefs', { body: { firstNameOnly: false } });
  await driver.call('uploadUserPhoto', { body: toArrayBuffer(await createPortraitPhoto()) });
  await driver.call('uploadVehiclePhoto', { body: toArrayBuffer(await createVehiclePhoto()) });
  const pickup = { ...DEMO_CITY.landmarks.home, label: LONG_ADDRESS };
  await createRideIn('accepted', { rider, driver, pickup });
  const { page, resume, setDevice } = await openApp(rider);
  await captureWithText(page, 'Your PIN', 'long-content-with-pin', AT_ALL_SIZES);

  await pressButton(page, 'Cancel');
  await captureWithText(page, 'Cancel this ride?', 'cancel-free');
  await pressButton(page, 'Keep ride');

  driver.stopReporting();
  await backend.advanceTime(FREE_CANCELLATION_MS + POSITION_MAX_AGE_MS);
  await setDevice({ locationPermission: 'denied' });
  await resume();
  await captureWithText(page, /^Waiting for .*location$/, 'stale-and-location-off');

  await pressButton(page, 'Cancel');
  await captureWithText(page, 'Cancel for a €5.00 fee?', 'cancel-with-fee');
  await pressButton(page, 'Cancel for €5.00');
  await captureWithText(page, 'Ride cancelled', 'cancelled-with-fee', AT_ALL_SIZES);
});

test('the driver’s ending, and a ride that does not load', async ({
  consoleProblems,
  createRideIn,
  openApp,
}) => {
  const { rider, driver, ride } = await createRideIn('accepted');
  const { page } = await openApp(driver);
  await expect(page.getByRole('heading', { name: 'Pick up Maya' })).toBeVisible();
  await rider.call('cancelRide', { params: { id: ride.id }, body: {} });
  await captureWithText(page, 'Maya cancelled the ride', 'cancelled-for-driver');

  const unknownRideId = randomUUID();
  const heldRoutes: Route[] = [];
  await page.route(`**/rides/${unknownRideId}`, (route) => void heldRoutes.push(route));
  await page.goto(`/ride/${unknownRideId}`);
  await expect(page.getByLabel('Loading your ride')).toBeVisible();
  await captureScreen(page, 'loading');

  consoleProblems.allow(/status of 500/);
  const failRequest = (route: Route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error', message: 'the query failed' } } });
  await page.route(`**/rides/${unknownRideId}`, failRequest);
  await Promise.all(heldRoutes.map(failRequest));
  await captureWithText(page, 'Your ride didn’t load', 'load-failure');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Retry');
  await captureWithText(page, 'We can’t find this ride', 'not-found');
});

test('sharing a trip', async ({ createRideIn, openApp }) => {
  const { rider, ride } = await createRideIn('in_progress');
  const { page } = await openApp(rider);
  await pressButton(page, 'Share trip');
  await captureWithText(page, 'Add a contact', 'share-empty', AT_ALL_SIZES);

  await pressButton(page, /^Add a contact/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Elin Lindgren');
  await page.getByRole('textbox', { name: 'Phone number' }).fill('+46701740660');
  await pressButton(page, 'Save contact');
  await pressButton(page, /^Elin Lindgren/);
  await pressButton(page, 'Share link');
  await captureWithText(page, 'Active links · 2 of 5', 'share-active', AT_ALL_SIZES);

  await pressButton(page, 'Back');
  await captureWithText(page, 'Sharing trip', 'ride-being-shared');

  for (const [index, name] of CONTACT_NAMES.entries()) {
    const contact = await rider.call('addTrustedContact', { body: { name, phone: `+4670174067${index}` } });
    if (index > 0)
      await rider.call('createShareLink', { params: { id: ride.id }, body: { contactId: contact.id } });
  }
  await page.goto(`/ride/${ride.id}/share`);
  await captureWithText(page, 'Active links · 5 of 5', 'share-limit');

  await pressButton(page, 'Stop all sharing');
  await captureWithText(page, 'Stop all sharing?', 'share-stop-all');
});
