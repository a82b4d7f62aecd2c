import type { Page } from '@playwright/test';
import { DRIVER_UNREACHABLE_MS, FREE_CANCELLATION_MS } from '@sameway/contracts';
import { movePoint } from '@sameway/dev-backend/simulation/routeMotion';
import { pressButton } from '../fixtures/driverPage';
import { expect, test } from '../fixtures/test';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const confirmDialog = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

test('a second driver takes over after the first cancels', async ({ backend, createRideIn, openApp }) => {
  const { rider, driver, ride } = await createRideIn('accepted');
  const secondDriver = await backend.createOnlineDriver({
    displayName: 'Priya Nair',
    vehicle: { plate: 'PN 907 LD' },
  });
  const { page } = await openApp(rider);
  await expect(getHeading(page, 'Daniel is on the way')).toBeVisible();

  await driver.call('cancelRide', { params: { id: ride.id }, body: {} });
  await expect(getHeading(page, 'Finding another driver')).toBeVisible();
  await secondDriver.acceptOffer();

  await expect(getHeading(page, 'Priya is on the way')).toBeVisible();
  await expect(page.getByText('PN 907 LD')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Priya’s car' })).toBeVisible();
});

test('cancelling within two minutes is free', async ({ createRideIn, openApp }) => {
  const { rider, ride } = await createRideIn('accepted');
  const { page } = await openApp(rider);

  await pressButton(page, 'Cancel');
  await expect(page.getByRole('alertdialog')).toContainText('There’s no fee');
  await confirmDialog(page, 'Cancel ride');

  await expect(getHeading(page, 'Ride cancelled')).toBeVisible();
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
  await confirmDialog(page, 'Cancel ride');
  await expect(getHeading(page, 'A cancellation fee now applies')).toBeVisible();
  await confirmDialog(page, 'Cancel for €5.00');

  await expect(getHeading(page, 'Ride cancelled')).toBeVisible();
  await expect(page.getByText('€5.00', { exact: true })).toBeVisible();
  expect(await rider.call('getRide', { params: { id: ride.id } })).toMatchObject({
    status: 'cancelled',
    payment: { kind: 'cancellation_fee', amount: 5, status: 'pending' },
  });
});

test('a rider who was offline catches up with a status change', async ({ createRideIn, openApp }) => {
  const { rider, driver } = await createRideIn('accepted');
  const { page, setOffline } = await openApp(rider);
  await expect(getHeading(page, 'Daniel is on the way')).toBeVisible();

  await setOffline(true);
  await driver.driveRoute();
  await driver.arrive();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(getHeading(page, 'Daniel is on the way')).toBeVisible();
  await setOffline(false);

  await expect(getHeading(page, 'Daniel has arrived')).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a rider’s app reopens on the right screen in every status', async ({ createRideIn, openApp }) => {
  const { rider, driver, ride } = await createRideIn('searching');
  const { page } = await openApp(rider);
  const expectAfterRestart = async (text: string) => {
    await page.goto('/');
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  };
  await expect(getHeading(page, 'Finding your driver')).toBeVisible();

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

  for (const [status, heading] of [
    ['expired', 'No driver found'],
    ['cancelled', 'Ride cancelled'],
  ] as const) {
    const { ride: endedRide } = await createRideIn(status, { rider, class: 'comfort' });
    await page.goto(`/ride/${endedRide.id}`);
    await expect(getHeading(page, heading)).toBeVisible();
  }
});

test('the rider ends a ride whose driver’s phone has died', async ({ backend, createRideIn, openApp }) => {
  const { rider, driver, ride } = await createRideIn('in_progress');
  await driver.driveRoute(0.5);
  const { page, resume } = await openApp(rider);
  await expect(getHeading(page, 'Heading to Central Station')).toBeVisible();

  driver.stopReporting();
  await backend.advanceTime(DRIVER_UNREACHABLE_MS);
  await resume();
  await expect(page.getByText('We can’t reach Daniel')).toBeVisible();
  await pressButton(page, 'End ride');
  await confirmDialog(page, 'End ride');

  await expect(page).toHaveURL(`/ride/${ride.id}/complete`);
  const { fareBreakdown } = await rider.call('getRide', { params: { id: ride.id } });
  expect(fareBreakdown?.distanceKm).toBeCloseTo(ride.distanceKm / 2, 0);
});
