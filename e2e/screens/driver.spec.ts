import { OFFER_TIMEOUT_MS } from '@sameway/contracts';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { movePoint } from '@sameway/dev-backend/simulation/routeMotion';
import { TEST_DRIVER } from '@sameway/dev-backend/testAccounts/testAccounts';
import { captureScreen } from '../fixtures/captureScreen';
import { chooseDestination, enterPin, FROZEN_SERVER_CLOCK, getWrongPin } from '../fixtures/driverPage';
import { moveOntoRoad } from '../fixtures/moveOntoRoad';
import { dismissDialog, expectHeading, pressButton } from '../fixtures/pageSteps';
import { AT_ALL_SIZES, captureWithText } from '../fixtures/screenSteps';
import { expect, test } from '../fixtures/test';

const { home, centralStation } = DEMO_CITY.landmarks;
const LONG_NAME = 'Maximiliana-Wilhelmina Featherstonehaugh-Cholmondeley Smythe';
const LONG_TRIP = {
  pickup: { ...home, label: '1184 Saint Bartholomew-the-Great Memorial Boulevard, Block C' },
  dropoff: { ...centralStation, label: 'Aldermere International Exhibition and Conference Centre East' },
  pickupNote:
    'I’m behind the building, past the blue gate next to the bakery. I have two suitcases and a folded pram, so please open the boot. Thanks!',
};

test.describe(() => {
  test.use({ serverOptions: { env: { SUPPORT_URL: 'https://support.example.com' } } });

  test('driver home', async ({ backend, openApp }) => {
    const driver = await backend.createRider({ displayName: TEST_DRIVER.profile.displayName });
    await driver.call('updateProfile', { body: { role: 'driver' } });
    const app = await openApp(driver, {
      device: { pushPermission: 'denied' },
      prepare: ({ page }) => page.clock.install(),
    });
    const { page } = app;
    await captureWithText(page, 'What do you drive?', 'home-no-vehicle');

    await driver.call('saveVehicle', { body: TEST_DRIVER.vehicle! });
    await app.setDevice({ locationPermission: 'denied' });
    await app.resume();
    await captureWithText(page, 'Location is off', 'home-location-denied');

    await app.setDevice({ locationPermission: 'precise' });
    await app.resume();
    await captureWithText(page, 'Go online to get ride requests', 'home-offline', AT_ALL_SIZES);

    await pressButton(page, 'Go online');
    await captureWithText(page, 'Notifications are off', 'home-notifications-off', AT_ALL_SIZES);

    await app.setDevice({ pushPermission: 'granted' });
    await app.resume();
    await chooseDestination(page, 'Central Station');
    await captureScreen(page, 'home-heading-my-way');

    await app.setOffline(true);
    await captureWithText(page, /Requests can’t reach you/, 'home-no-connection');
    await app.setOffline(false);

    await pressButton(page, 'Remove destination');
    await app.setDevice({ position: DEMO_CITY.outsideServiceAreaPosition });
    // A resume checks the service area with the latest fix, and the simulated GPS delivers one each second.
    await expect(async () => {
      await app.resume();
      await expect(page.getByText('Service not available in this area').last()).toBeVisible({
        timeout: 2_000,
      });
    }).toPass({ timeout: 30_000 });
    await captureScreen(page, 'home-outside-area');

    await app.setDevice({ hasGpsSignal: false });
    await page.clock.fastForward(60_000);
    await captureWithText(page, 'Location unavailable', 'home-no-gps');

    await backend.sql.execute('UPDATE users SET suspended_at = now() WHERE id = $1', [driver.id]);
    await app.resume();
    await captureWithText(page, 'Account suspended', 'home-suspended');
  });
});

test.describe(() => {
  test.use(FROZEN_SERVER_CLOCK);

  test('driver offer', async ({ backend, openApp }) => {
    const driver = await backend.createOnlineDriver({ heading: 200 });
    await moveOntoRoad(driver);
    const app = await openApp(driver, { prepare: ({ page }) => page.clock.setFixedTime(Date.now()) });
    const { page } = app;
    await captureWithText(page, 'You’re online', 'home-online');

    const rider = await backend.createRider();
    await backend.sql.execute('UPDATE users SET rating_avg = 4.8, rating_count = 36 WHERE id = $1', [
      rider.id,
    ]);
    const ride = await backend.requestRide(rider);
    await backend.advanceTime(6_000);
    await app.resume();
    await expect(page.getByRole('timer', { name: '14 seconds left' })).toBeVisible();
    await captureScreen(page, 'offer', AT_ALL_SIZES);

    await rider.call('cancelRide', { params: { id: ride.id }, body: {} });
    await backend.requestRide(await backend.createRider({ displayName: LONG_NAME }), LONG_TRIP);
    await backend.advanceTime(OFFER_TIMEOUT_MS - 4_000);
    await app.resume();
    await expect(page.getByRole('timer', { name: '4 seconds left', exact: true })).toBeVisible();
    await captureScreen(page, 'offer-long', AT_ALL_SIZES);

    await app.setOffline(true);
    await pressButton(page, 'Accept');
    await captureWithText(page, /Can’t reach Sameway/, 'offer-no-connection');
  });
});

test('driver ride', async ({ createRideIn, openApp }) => {
  const { ride, rider, driver } = await createRideIn('accepted', { pickupNote: 'Blue door, by the bakery' });
  await driver.driveRoute(0.5);
  await rider.call('uploadPositions', { body: { positions: [movePoint(home, 0.04, 90)] } });
  const { page, setOffline } = await openApp(driver);
  await captureWithText(page, 'Pick up Maya', 'ride-accepted', AT_ALL_SIZES);

  await pressButton(page, 'More options');
  await captureWithText(page, 'This ride', 'ride-options');
  await pressButton(page, 'Cancel ride');
  await captureWithText(page, 'Cancel this ride?', 'ride-cancel');
  await dismissDialog(page, 'Keep the ride');

  await pressButton(page, 'Arrived');
  await captureWithText(page, /from the pickup/, 'ride-arrival-far');
  await dismissDialog(page, 'Not yet');

  await driver.driveRoute();
  await driver.arrive();
  const riderSocket = await rider.connect();
  const { assignmentId } = ride;
  await expectHeading(page, 'Waiting for Maya');
  await riderSocket.emit('chat:send', {
    rideId: ride.id,
    assignmentId: assignmentId!,
    clientId: 'a',
    text: 'Coming down now',
  });
  await expect(page.getByRole('button', { name: 'Chat, 1 unread' })).toBeVisible();
  await captureScreen(page, 'ride-arrived', AT_ALL_SIZES);
  await pressButton(page, 'Dismiss message');

  await pressButton(page, 'Start ride');
  await expectHeading(page, 'Drop off Maya');
  await driver.driveRoute(0.3);
  await pressButton(page, 'Show the whole trip');
  await captureScreen(page, 'ride-overview');
  await pressButton(page, 'Follow my car');

  await driver.driveRoute();
  await driver.moveTo(movePoint(centralStation, 0.6, 90));
  await captureWithText(page, 'Did you finish the ride?', 'ride-left-dropoff');

  await setOffline(true);
  await pressButton(page, 'Complete');
  await captureWithText(page, 'Waiting for signal', 'ride-complete-no-signal', AT_ALL_SIZES);
});

test('driver ride with a PIN and long text', async ({ backend, createRideIn, openApp }) => {
  const rider = await backend.createRider({ displayName: LONG_NAME });
  await rider.call('updatePrivacyPrefs', { body: { requirePickupPin: true, firstNameOnly: false } });
  const { ride, driver } = await createRideIn('accepted', { rider, ...LONG_TRIP });
  const { page } = await openApp(driver);
  await captureWithText(page, /^Pick up Max/, 'ride-long', AT_ALL_SIZES);

  await driver.driveRoute();
  await driver.arrive();
  await pressButton(page, 'Start ride');
  const wrongPin = getWrongPin(ride.pickupPin);
  await enterPin(page, wrongPin);
  await captureWithText(page, /4 tries left/, 'ride-wrong-pin');

  for (const remainingText of ['3 tries left', '2 tries left', '1 try left']) {
    await enterPin(page, wrongPin);
    await expect(page.getByRole('dialog').getByText(remainingText)).toBeVisible();
  }
  await enterPin(page, wrongPin);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithText(page, 'Too many wrong PINs', 'ride-pin-locked');
});
