import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { movePoint } from '@sameway/dev-backend/simulation/routeMotion';
import { chooseDestination, enterPin, FROZEN_SERVER_CLOCK, getWrongPin } from '../fixtures/driverPage';
import { expectHeading, pressButton } from '../fixtures/pageSteps';
import { openVehicleOptions } from '../fixtures/requestSteps';
import { expect, test } from '../fixtures/test';

const OUTAGE_MS = 240_000;

test('Acceptance check 6: Full ride', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  const driver = await backend.createDriver();
  const position = movePoint(DEMO_CITY.defaultPosition, 1, 140);
  const { page: driverPage } = await openApp(driver, { device: { position } });
  const { page: riderPage } = await openApp(rider);
  await pressButton(driverPage, 'Go online');
  await expectHeading(driverPage, 'You’re online');

  await openVehicleOptions(riderPage);
  await pressButton(riderPage, 'Request Economy');

  await pressButton(driverPage, 'Accept');
  await expectHeading(riderPage, 'Daniel is on the way');
  await driver.driveRoute();
  await pressButton(driverPage, 'Arrived');
  await expectHeading(riderPage, 'Daniel has arrived');
  await pressButton(driverPage, 'Start ride');
  await expectHeading(riderPage, 'Heading to Central Station');
  await driver.driveRoute();
  await expect(driverPage.getByText('You’re here')).toBeVisible();
  await pressButton(driverPage, 'Complete');

  await expectHeading(riderPage, 'How was your ride with Daniel?');
  const { completedRide } = await rider.call('getUserState', {});
  const fare = `€${completedRide!.fareFinal!.toFixed(2)}`;
  await expect(riderPage.getByText(fare).first()).toBeVisible();
  await expectHeading(driverPage, 'Did Maya pay you?');
  await pressButton(driverPage, 'Cash received');
  await expectHeading(driverPage, 'How was your ride with Maya?');
  const { payment } = await rider.call('getRide', { params: { id: completedRide!.id } });
  expect(payment).toMatchObject({ status: 'paid', amount: completedRide!.fareFinal });
});

test('a driver who was offline learns that the rider cancelled', async ({ createRideIn, openApp }) => {
  const { ride, rider, driver } = await createRideIn('accepted');
  const { page, setOffline } = await openApp(driver);
  await expectHeading(page, 'Pick up Maya');
  await setOffline(true);
  await rider.call('cancelRide', { params: { id: ride.id }, body: {} });
  await expect(page.getByText('You’re offline. Reconnecting…')).toBeVisible();
  await expectHeading(page, 'Pick up Maya');

  await setOffline(false);

  await expectHeading(page, 'Maya cancelled the ride');
});

test('Complete tapped without signal ends the ride as of the tap', async ({
  backend,
  createRideIn,
  openApp,
}) => {
  const { ride, rider, driver } = await createRideIn('in_progress');
  await driver.driveRoute();
  const { page, setOffline } = await openApp(driver, { prepare: (app) => app.page.clock.install() });
  await expectHeading(page, 'Drop off Maya');
  await setOffline(true);

  await pressButton(page, 'Complete');
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  await backend.advanceTime(OUTAGE_MS);
  await page.clock.fastForward(OUTAGE_MS);
  await setOffline(false);

  await expectHeading(page, 'Did Maya pay you?');
  const { endedAt, serverTime } = await rider.call('getRide', { params: { id: ride.id } });
  expect(Date.parse(serverTime) - Date.parse(endedAt!)).toBeGreaterThanOrEqual(OUTAGE_MS);
});

test('a ride with a pickup PIN starts only with that PIN', async ({ backend, createRideIn, openApp }) => {
  const rider = await backend.createRider();
  await rider.call('updatePrivacyPrefs', { body: { requirePickupPin: true } });
  const { ride, driver } = await createRideIn('arrived', { rider });
  const getStatus = async () => (await rider.call('getRide', { params: { id: ride.id } })).status;
  const { page } = await openApp(driver);

  await pressButton(page, 'Start ride');
  await enterPin(page, getWrongPin(ride.pickupPin));
  await expect(page.getByRole('dialog').getByText('That PIN is wrong. 4 tries left.')).toBeVisible();
  expect(await getStatus()).toBe('arrived');

  await enterPin(page, ride.pickupPin!);
  await expectHeading(page, 'Drop off Maya');
  expect(await getStatus()).toBe('in_progress');
});

test('a driver with a destination is offered only rides toward it', async ({ backend, openApp }) => {
  const { home, centralStation } = DEMO_CITY.landmarks;
  const driver = await backend.createDriver();
  const { page } = await openApp(driver);
  await chooseDestination(page, 'Central Station');
  await pressButton(page, 'Go online');
  await expectHeading(page, 'You’re online');
  await driver.moveTo(home);

  await backend.requestRide(await backend.createRider(), { pickup: centralStation, dropoff: home });
  expect((await driver.call('getUserState', {})).pendingOffer).toBeNull();

  await backend.requestRide(await backend.createRider({ displayName: 'Noor Haddad' }));
  await expect(page.getByRole('dialog').getByText('Noor')).toBeVisible();
});

test.describe(() => {
  test.use(FROZEN_SERVER_CLOCK);

  test('a reload restores a driver’s pending offer with its remaining time', async ({ backend, openApp }) => {
    const driver = await backend.createOnlineDriver();
    await backend.requestRide(await backend.createRider());
    const { page } = await openApp(driver, { prepare: (app) => app.page.clock.setFixedTime(Date.now()) });
    await expect(page.getByRole('timer', { name: '20 seconds left' })).toBeVisible();

    await backend.advanceTime(8_000);
    await page.reload();

    await expect(page.getByRole('timer', { name: '12 seconds left' })).toBeVisible();
  });
});

test('a reload restores a driver’s ride in every status', async ({ createRideIn, openApp }) => {
  const { driver } = await createRideIn('accepted');
  const { page } = await openApp(driver);
  await expectHeading(page, 'Pick up Maya');

  for (const [advanceRide, expectedHeading] of [
    [driver.arrive, 'Waiting for Maya'],
    [driver.startRide, 'Drop off Maya'],
    [driver.completeRide, 'Did Maya pay you?'],
  ] as const) {
    await advanceRide();
    await page.goto('/');
    await expectHeading(page, expectedHeading);
  }
});
