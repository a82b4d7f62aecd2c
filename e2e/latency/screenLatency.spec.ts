import type { Page } from '@playwright/test';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import { movePoint } from '@sameway/dev-backend/simulation/routeMotion';
import { getComposer } from '../fixtures/chat';
import { fillField, pressButton } from '../fixtures/pageSteps';
import { test } from '../fixtures/test';
import { createTapTimer } from './createTapTimer';

const RIDE_COUNT = 5;

const timer = createTapTimer();
test.describe.configure({ mode: 'serial' });
test.afterAll(timer.printDurations);

const timeButton = (page: Page, name: string | RegExp, results: Record<string, [Page, string]>) =>
  timer.timeTap({ page, tap: () => pressButton(page, name), results });

for (let rideNumber = 1; rideNumber <= RIDE_COUNT; rideNumber += 1) {
  test(`ride ${rideNumber}`, async ({ backend, openApp }) => {
    const driver = await backend.createDriver();
    const position = movePoint(DEMO_CITY.defaultPosition, 1, 140);
    const { page: driverPage } = await openApp(driver, { device: { position } });
    const { page: riderPage } = await openApp(await backend.createRider());
    await riderPage.getByRole('button', { name: /^Pickup: (?!Finding)/ }).waitFor();

    await timeButton(driverPage, 'Go online', { 'Go online': [driverPage, 'You’re online'] });
    await timeButton(riderPage, /^Where to/, { 'Open search': [riderPage, 'Your route'] });
    await fillField(riderPage, 'Drop-off', 'Central Station');
    await timer.timeTap({
      page: riderPage,
      tap: () =>
        riderPage
          .getByRole('button', { name: /^Central Station/ })
          .first()
          .click(),
      results: { 'Destination to fares': [riderPage, '1 driver'] },
    });
    await timeButton(riderPage, 'Request Economy', {
      'Request to Searching': [riderPage, 'Within 3 km'],
      'Request to the driver’s offer': [driverPage, 'Decline'],
    });
    await timeButton(driverPage, 'Accept', {
      'Accept, driver': [driverPage, 'Pick up Maya'],
      'Accept, rider': [riderPage, 'Daniel is on the way'],
    });

    await timeButton(riderPage, 'Chat', { 'Open chat': [riderPage, '2 minutes'] });
    await getComposer(riderPage).fill('By the fountain');
    await timeButton(riderPage, 'Send', {
      'Send, sender': [riderPage, 'By the fountain'],
      'Send, recipient': [driverPage, 'By the fountain'],
    });
    await riderPage.goBack();

    await driver.driveRoute();
    await timeButton(driverPage, 'Arrived', {
      'Arrived, driver': [driverPage, 'Start ride'],
      'Arrived, rider': [riderPage, 'Daniel has arrived'],
    });
    await timeButton(driverPage, 'Start ride', { 'Start, rider': [riderPage, 'Heading to Central Station'] });
    await driver.driveRoute();
    await timeButton(driverPage, 'Complete', {
      'Complete, driver': [driverPage, 'Did Maya pay you?'],
      'Complete, rider': [riderPage, 'How was your ride with Daniel?'],
    });
  });
}
