import type { Page, WebSocketRoute } from '@playwright/test';
import { POSITION_MAX_AGE_MS } from '@sameway/contracts';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { movePoint } from '@sameway/dev-backend/simulation/routeMotion';
import { captureScreen } from '../fixtures/captureScreen';
import { expectHeading } from '../fixtures/pageSteps';
import { disableWebGl, openSharePage } from '../fixtures/sharePage';
import { expect, test } from '../fixtures/test';

/** Unlike offline mode, blocked sockets leave the map able to load its other color scheme. */
const controlSockets = async (page: Page) => {
  let isBlocked = false;
  let currentSocket: WebSocketRoute | undefined;
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    currentSocket = socket;
    if (isBlocked) await socket.close();
    else socket.connectToServer();
  });
  return async (value: boolean) => {
    isBlocked = value;
    if (isBlocked) await currentSocket?.close();
  };
};

const DEVICES = {
  phone: { isMobile: true, hasTouch: true },
  desktop: { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 },
};

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use(device);
    const includesSmallPhone = deviceName === 'phone';

    test('a shared trip from the search to its end', async ({ page, backend, createRideIn }) => {
      const { rider, driver, ride } = await createRideIn('searching');
      const setSocketsBlocked = await controlSockets(page);
      await openSharePage(page, { rider, ride });
      await captureScreen(page, `${deviceName}-searching`, { includesSmallPhone });

      await driver.goOnline(movePoint(DEMO_CITY.defaultPosition, 1, 140));
      await driver.acceptOffer();
      await driver.driveRoute(0.5);
      await expect(page.getByRole('img', { name: 'Daniel’s car' })).toBeVisible();
      await captureScreen(page, `${deviceName}-on-the-way`, { includesSmallPhone });

      await driver.driveRoute();
      await driver.arrive();
      await expectHeading(page, 'Daniel is at the pickup');
      await captureScreen(page, `${deviceName}-arrived`);

      await driver.startRide();
      await driver.driveRoute(0.6);
      await expectHeading(page, 'Trip in progress');
      await captureScreen(page, `${deviceName}-in-progress`);

      await setSocketsBlocked(true);
      await expect(page.getByRole('status')).toHaveText('Reconnecting…');
      await captureScreen(page, `${deviceName}-reconnecting`, { includesSmallPhone });

      driver.stopReporting();
      await backend.advanceTime(4 * POSITION_MAX_AGE_MS);
      await setSocketsBlocked(false);
      await expect(page.getByRole('status')).toHaveText('No signal');
      await page.getByRole('region', { name: 'Map' }).press('ArrowLeft');
      await expect(page.getByRole('button', { name: 'Recentre map' })).toBeVisible();
      await page.getByRole('heading').click();
      await captureScreen(page, `${deviceName}-no-signal-panned`);

      await driver.completeRide();
      await expectHeading(page, 'Trip ended');
      await captureScreen(page, `${deviceName}-ended`, { includesSmallPhone });
    });

    test('a trip that the server cannot load', async ({ page, backend, consoleProblems, createRideIn }) => {
      consoleProblems.allow(/status of 503/);
      const scenario = await createRideIn('accepted');
      backend.database.shareLinks.findByToken = () => Promise.reject(new Error('Connection terminated'));
      await openSharePage(page, scenario);
      await expectHeading(page, 'Loading the trip');
      await captureScreen(page, `${deviceName}-unavailable`);
    });

    test('long details without a map', async ({ page, backend, createRideIn }) => {
      const driver = await backend.createDriver({
        displayName: 'Maximiliana-Wilhelmina-Konstantinopoulou-Featherstonehaugh',
        vehicle: {
          class: 'xl',
          colour: 'Metallic midnight blue',
          make: 'Mercedes-Benz',
          model: 'V-Class Avantgarde Extra Long',
          plate: 'WWW-MMM 88888 XYZ-20',
        },
      });
      const scenario = await createRideIn('accepted', { driver, class: 'xl' });
      await disableWebGl(page);
      await openSharePage(page, scenario);
      await expect(page.getByText('The map isn’t available')).toBeVisible();
      await captureScreen(page, `${deviceName}-long-details-no-map`, { includesSmallPhone });
    });
  });
}
