import type { Page } from '@playwright/test';
import { POSITION_INTERVAL_MS } from '@sameway/contracts';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { movePoint } from '@sameway/dev-backend/simulation/routeMotion';
import { expectHeading } from '../fixtures/pageSteps';
import { disableWebGl, openSharePage } from '../fixtures/sharePage';
import { expect, test } from '../fixtures/test';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

const getCar = (page: Page) => page.getByRole('img', { name: 'Daniel’s car' });

test('an open share page stops the moment that its link is revoked', async ({ page, createRideIn }) => {
  const { rider, driver, ride } = await createRideIn('accepted');
  const receivedFrames: string[] = [];
  const openSockets = new Set();
  page.on('websocket', (socket) => {
    openSockets.add(socket);
    socket.on('framereceived', ({ payload }) => receivedFrames.push(String(payload)));
    socket.on('close', () => openSockets.delete(socket));
  });
  const { token } = await openSharePage(page, { rider, ride });
  await expect(getCar(page)).toBeVisible();
  await expect.poll(() => receivedFrames.join()).toContain('share:trip');

  await rider.call('revokeShareLink', { params: { token } });
  await driver.moveTo(DEMO_CITY.defaultPosition);

  await expectHeading(page, 'Trip ended');
  await expect.poll(() => openSockets.size).toBe(0);
  expect(receivedFrames.join()).not.toContain(String(DEMO_CITY.defaultPosition.lat));
  expect(await page.content()).not.toMatch(/Daniel|KM 482 TX|data-position/);
});

test('the car glides to its next position', async ({ page, createRideIn }) => {
  const { rider, driver, ride } = await createRideIn('accepted');
  const getCarX = async () => {
    const { x, width } = (await getCar(page).boundingBox())!;
    return x + width / 2;
  };
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.install();
  driver.stopReporting();
  await openSharePage(page, { rider, ride });
  await expect(getCar(page)).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2 * POSITION_INTERVAL_MS);
  const startX = await getCarX();
  const { lat, lng } = movePoint(driver.getPosition()!, 0.08, 90);

  await driver.moveTo({ lat, lng });
  driver.stopReporting();
  await expect(getCar(page)).toHaveAttribute('data-position', `${lat},${lng}`);
  await page.clock.runFor(POSITION_INTERVAL_MS / 2);
  const halfwayX = await getCarX();
  await page.clock.runFor(POSITION_INTERVAL_MS);

  expect((halfwayX - startX) / ((await getCarX()) - startX)).toBeCloseTo(0.5, 1);
});

test.describe('without WebGL', () => {
  test.beforeEach(({ page }) => disableWebGl(page));

  test('markup in a name or plate appears as text in a live update', async ({
    page,
    backend,
    createRideIn,
  }) => {
    const driver = await backend.createDriver({
      displayName: '<i>Dan</i>',
      vehicle: { plate: '<img src=x>' },
    });
    await openSharePage(page, await createRideIn('searching', { driver }));

    await driver.goOnline(movePoint(DEMO_CITY.defaultPosition, 1, 140));
    await driver.acceptOffer();

    await expect(page.getByRole('heading')).toHaveText('<i>Dan</i> is on the way');
    await expect(page.getByText('<img src=x>')).toBeVisible();
  });

  test('the share page catches up after it reconnects', async ({ page, context, createRideIn }) => {
    const { rider, driver, ride } = await createRideIn('accepted');
    await openSharePage(page, { rider, ride });
    await expect(page.getByText('The map isn’t available')).toBeVisible();

    await context.setOffline(true);
    await expect(page.getByRole('status')).toHaveText('Reconnecting…');
    await driver.arrive();
    await context.setOffline(false);

    await expect(page.getByRole('heading')).toHaveText('Daniel is at the pickup');
    await expect(page.getByRole('status')).toHaveText('Live');
  });

  test('the age of the position ignores a wrong device clock', async ({ page, backend, createRideIn }) => {
    const scenario = await createRideIn('accepted');
    scenario.driver.stopReporting();
    await backend.advanceTime(120_000);
    await page.clock.setFixedTime(new Date('2040-01-01'));

    await openSharePage(page, scenario);

    await expect(page.getByText('The map isn’t available')).toBeVisible();
    await expect(page.getByText('Updated 2 min ago')).toBeVisible();
  });
});

test.describe('with the production map', () => {
  test.use({ serverOptions: { shareMap: undefined } });

  test('Mapbox is credited and never sees the token', async ({ page, createRideIn }) => {
    const tileRequests: string[] = [];
    await page.route('https://api.mapbox.com/**', async (route) => {
      tileRequests.push(JSON.stringify([route.request().url(), await route.request().allHeaders()]));
      await route.fulfill({ contentType: 'image/png', body: ONE_PIXEL_PNG });
    });

    const { token } = await openSharePage(page, await createRideIn('accepted'));

    await expect(getCar(page)).toBeVisible();
    for (const name of ['Mapbox', '© Mapbox', '© OpenStreetMap', 'Improve this map']) {
      await expect(page.getByRole('link', { name, exact: true })).toBeVisible();
    }
    expect(tileRequests[0]).toMatch(/streets-v12\/tiles\/512\/15\/\d+\/\d+\?access_token=pk\.test/);
    expect(tileRequests.join()).not.toContain(token);
  });

  test('the details remain when no tile loads', async ({ page, createRideIn }) => {
    await page.route('https://api.mapbox.com/**', (route) => route.fulfill({ status: 401 }));

    await openSharePage(page, await createRideIn('accepted'));

    await expect(page.getByText('The map isn’t available')).toBeVisible();
    await expect(page.getByText('KM 482 TX')).toBeVisible();
  });
});
