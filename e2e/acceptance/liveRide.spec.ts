import { DRIVER_UNREACHABLE_MS, FREE_CANCELLATION_MS } from '@sameway/contracts';
import { movePoint } from '@sameway/dev-backend/simulation/routeMotion';
import { expectHeading, pressButton, pressDialogButton } from '../fixtures/pageSteps';
import { expect, test } from '../fixtures/test';

test('a second driver takes over after the first cancels', async ({ backend, createRideIn, openApp }) => {
  const { rider, driver, ride } = await createRideIn('accepted');
  const secondDriver = await backend.createOnlineDriver({
    displayName: 'Priya Nair',
    vehicle: { plate: 'PN 907 LD' },
  });
  const { page } = await openApp(rider);
  await expectHeading(page, 'Daniel is on the way');

  await driver.call('cancelRide', { params: { id: ride.id }, body: {} });
  await expectHeading(page, 'Finding another driver');
  await secondDriver.acceptOffer();

  await expectHeading(page, 'Priya is on the way');
  await expect(page.getByText('PN 907 LD')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Priya’s car' })).toBeVisible();
});

test('cancelling within two minutes is free', async ({ createRideIn, openApp }) => {
  const { rider, ride } = await createRideIn('accepted');
  const { page } = await openApp(rider);

  await pressButton(page, 'Cancel');
  await expect(page.getByRole('alertdialog')).toContainText('There’s no fee');
  await pressDialogButton(page, 'Cancel ride');

  await expectHeading(page, 'Ride cancelled');
  await expect(page.getByText('No fee', { exact: true })).toBeVisible();
  expect(await rider.call('getRide', { params: { id: ride.id } })).toMatchObject({
    status: 'cancelled',
    payment: null,
  });
});

test('cancelling after two minutes costs the fee, after a warning', async ({
  backend,
  createRideIn,
  openApp,
}) => {
  const { rider, ride } = await createRideIn('accepted');
  const { page } = await openApp(rider);
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('alertdialog')).toContainText('There’s no fee');

  await backend.advanceTime(FREE_CANCELLATION_MS + 1);
  await pressDialogButton(page, 'Cancel ride');
  await expectHeading(page, 'A cancellation fee now applies');
  await pressDialogButton(page, 'Cancel for €5.00');

  await expectHeading(page, 'Ride cancelled');
  await expect(page.getByText('€5.00', { exact: true })).toBeVisible();
  expect(await rider.call('getRide', { params: { id: ride.id } })).toMatchObject({
    status: 'cancelled',
    payment: { kind: 'cancellation_fee', amount: 5, status: 'pending' },
  });
});

test('a rider who was offline catches up with a status change', async ({ createRideIn, openApp }) => {
  const { rider, driver } = await createRideIn('accepted');
  const { page, setOffline } = await openApp(rider);
  await expectHeading(page, 'Daniel is on the way');

  await setOffline(true);
  await driver.driveRoute();
  await driver.arrive();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expectHeading(page, 'Daniel is on the way');
  await setOffline(false);

  await expectHeading(page, 'Daniel has arrived');
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a rider’s app reopens on the right screen in every status', async ({ createRideIn, openApp }) => {
  const { rider, driver, ride } = await createRideIn('searching');
  const { page } = await openApp(rider);
  const expectAfterRestart = async (text: string) => {
    await page.goto('/');
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  };
  await expectHeading(page, 'Finding your driver');

  await driver.goOnline(movePoint(ride.pickup, 1, 140));
  await driver.acceptOffer();
  await expectAfterRestart('Daniel is on the way');

  await driver.driveRoute();
  await driver.arrive();
  await expectAfterRestart('Daniel has arrived');

  await driver.startRide();
  await expectAfterRestart('Heading to Central Station');

  await driver.driveRoute();
  await driver.completeRide();
  await expectAfterRestart('How was your ride with Daniel?');
});

test('a link to a ride without a trip opens its ending', async ({ createRideIn, openApp }) => {
  const { rider, ride: expiredRide } = await createRideIn('expired');
  const { ride: cancelledRide } = await createRideIn('cancelled', { rider });

  const { page } = await openApp(rider, { path: `/ride/${expiredRide.id}` });
  await expectHeading(page, 'No driver found');

  await page.goto(`/ride/${cancelledRide.id}`);
  await expectHeading(page, 'Ride cancelled');
});

test('the rider ends a ride whose driver’s phone has died', async ({ backend, createRideIn, openApp }) => {
  const { rider, driver, ride } = await createRideIn('in_progress');
  await driver.driveRoute(0.5);
  const { page, resume } = await openApp(rider);
  await expectHeading(page, 'Heading to Central Station');

  driver.stopReporting();
  await backend.advanceTime(DRIVER_UNREACHABLE_MS);
  await resume();
  await expect(page.getByText('We can’t reach Daniel')).toBeVisible();
  await pressButton(page, 'End ride');
  await pressDialogButton(page, 'End ride');

  await expect(page).toHaveURL(`/ride/${ride.id}/complete`);
  const { fareBreakdown } = await rider.call('getRide', { params: { id: ride.id } });
  expect(fareBreakdown?.distanceKm).toBeCloseTo(ride.distanceKm / 2, 0);
});
