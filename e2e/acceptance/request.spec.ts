import { SEARCH_STEP_MS, SEARCH_TIMEOUT_MS } from '@sameway/contracts';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { pressButton } from '../fixtures/pageSteps';
import { chooseAddress, openVehicleOptions } from '../fixtures/requestSteps';
import { expect, test } from '../fixtures/test';

const NEXT_OFFER_LIMIT_MS = 2_000;

test('Acceptance check 1: Request flow', async ({ backend, openApp }) => {
  await backend.createOnlineDriver({ distanceKm: 2 });
  const { page } = await openApp(await backend.createRider());

  await openVehicleOptions(page);

  const economyOption = page.getByRole('radio', { name: /^Economy/ });
  await expect(economyOption).toContainText(/€\d+–\d+/);
  await expect(economyOption).toContainText(/\d+ min away · 1 driver/);
  await expect(page.getByRole('radio', { name: /^Comfort/ })).toContainText('No drivers nearby');
});

test('Acceptance check 2: Unserved area', async ({ backend, openApp }) => {
  const { page } = await openApp(await backend.createRider(), {
    device: { position: DEMO_CITY.outsideServiceAreaPosition },
  });

  await expect(page.getByText('Service not available in this area')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request a ride' })).toBeDisabled();
});

test('Acceptance check 3: Radius expansion', async ({ backend, openApp }) => {
  const driver = await backend.createOnlineDriver({ distanceKm: 4 });
  const [{ page }, { page: driverPage }] = await Promise.all([
    openApp(await backend.createRider()),
    openApp(driver),
  ]);
  await openVehicleOptions(page);
  await pressButton(page, 'Request Economy');
  await expect(page.getByText('Within 3 km')).toBeVisible();
  expect((await driver.call('getUserState', {})).pendingOffer).toBeNull();

  await backend.advanceTime(SEARCH_STEP_MS);

  await expect(page.getByText('Within 5 km')).toBeVisible();
  await expect(driverPage.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('Acceptance check 4: Expiry', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  const { page } = await openApp(rider);
  await openVehicleOptions(page);
  await pressButton(page, 'Request Economy');
  await expect(page.getByText('Finding drivers…')).toBeVisible();

  await backend.advanceTime(SEARCH_TIMEOUT_MS);

  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect((await rider.call('listRides', { query: {} })).items).toMatchObject([{ status: 'expired' }]);
});

test('Acceptance check 5: Decline', async ({ backend, openApp }) => {
  const firstDriver = await backend.createOnlineDriver({ distanceKm: 1 });
  const secondDriver = await backend.createOnlineDriver({ distanceKm: 2, displayName: 'Amira Haddad' });
  const [{ page: firstPage }, { page: secondPage }] = await Promise.all([
    openApp(firstDriver),
    openApp(secondDriver),
  ]);
  await expect(firstPage.getByText('You’re online')).toBeVisible();
  await expect(secondPage.getByText('You’re online')).toBeVisible();
  await backend.requestRide(await backend.createRider());
  const firstOffer = await firstDriver.waitForOffer();

  await pressButton(firstPage, 'Decline');
  const declinedAtMs = backend.time.getNow().getTime();

  await expect(secondPage.getByRole('button', { name: 'Accept' })).toBeVisible();
  const secondOffer = await secondDriver.waitForOffer();
  expect(secondOffer.rideId).toBe(firstOffer.rideId);
  expect(Date.parse(secondOffer.sentAt) - declinedAtMs).toBeLessThan(NEXT_OFFER_LIMIT_MS);
});

test('Acceptance check 12: Offline request', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  await rider.call('addSavedAddress', {
    body: { kind: 'work', name: 'Work', address: DEMO_CITY.landmarks.centralLibrary },
  });
  const { page, setOffline } = await openApp(rider);
  const workChip = page.getByRole('button', { name: 'Work', exact: true });
  await expect(workChip).toBeEnabled();
  await expect(page.getByText(DEMO_CITY.landmarks.home.label)).toBeVisible();
  await setOffline(true);

  await workChip.click();

  await expect(page.getByText('Fares need a connection')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Request/ })).toBeDisabled();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
});

test('without location, a typed pickup and a pinned drop-off make a ride', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  const { page } = await openApp(rider, { device: { locationPermission: 'denied' } });

  await pressButton(page, 'Pickup: Set your pickup');
  await chooseAddress(page, 'Pickup', 'Central Library');
  await page.getByRole('button', { name: 'Pick on map' }).last().click();
  // A trial click waits until the screen accepts touches, which the mouse calls below do not.
  await page.getByRole('button', { name: 'Confirm drop-off' }).click({ trial: true });
  await expect(page.locator('[data-map-state="busy"]:visible')).toHaveCount(0);
  await page.mouse.move(300, 480);
  await page.mouse.down();
  await page.mouse.move(80, 180, { steps: 4 });
  await page.mouse.up();
  await pressButton(page, 'Confirm drop-off');
  await pressButton(page, 'Request Economy');

  await expect(page.getByText('Finding your driver')).toBeVisible();
  const { activeRide } = await rider.call('getUserState', {});
  expect(activeRide?.pickup.label).toBe('Central Library');
  expect(activeRide?.dropoff.lat).toBeLessThan(activeRide?.pickup.lat ?? -90);
});
