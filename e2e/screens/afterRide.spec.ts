import { TZDate } from '@date-fns/tz';
import type { Page } from '@playwright/test';
import { FREE_CANCELLATION_MS, RATING_WINDOW_MS } from '@sameway/contracts';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import type { Backend } from '../fixtures/backend';
import { captureScreen } from '../fixtures/captureScreen';
import { createRideIn } from '../fixtures/createRideIn';
import {
  AT_ALL_SIZES,
  captureWithText,
  findText,
  pressFirstButton,
  refuseRoute,
} from '../fixtures/screenSteps';
import { expect, test } from '../fixtures/test';

const DAY_MS = 24 * 3_600_000;
const HISTORY_PAGE_SIZE = 25;
const LONG_NAME = 'Maximiliana-Wilhelmina Featherstonehaugh-Cholmondeley Garcia';
const LONG_CARD_LABEL = 'Company Mastercard for conferences, 8810';
const LONG_DROPOFF = {
  ...DEMO_CITY.landmarks.hospital,
  label: 'University Hospital, Outpatient Rehabilitation Wing, Door 12',
};
const RECORDS_URL_PATTERN = /\/(rides|rides\/[\w-]+|me\/(payments|payment-methods|earnings))(\?|$)/;

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

const captureLoadingState = async (page: Page, label: string, name: string) => {
  await expect(page.getByRole('progressbar', { name: label })).toBeVisible();
  await captureScreen(page, name);
};

/** Paid rides from next Monday to Saturday. The last ride of Tuesday is disputed, and that of Saturday pending. */
const createBusyWeek = async (backend: Backend) => {
  const { landmarks } = DEMO_CITY;
  const dropoffs = [landmarks.centralStation, LONG_DROPOFF, landmarks.foundryPark];
  const today = TZDate.tz(DEMO_CITY.timeZone);
  await backend.advanceTime((7 - today.getDay()) * DAY_MS);
  const driver = await backend.createDriver();

  for (const [dayIndex, rideCount] of [2, 3, 0, 1, 3, 2].entries()) {
    await backend.advanceTime(DAY_MS);
    for (const [rideIndex, dropoff] of dropoffs.slice(0, rideCount).entries()) {
      const params = { id: (await createRideIn(backend, 'completed', { driver, dropoff })).ride.id };
      const isLastOfDay = rideIndex === rideCount - 1;
      if (isLastOfDay && dayIndex === 5) break;
      await driver.call('confirmPayment', {
        params,
        body: { isPaymentReceived: !(isLastOfDay && dayIndex === 1) },
      });
      await driver.call('skipRating', { params });
    }
  }
  return driver;
};

/** A disputed card fare, a late cancellation and an expired request, then the ride that is returned. */
const createRiderHistory = async (backend: Backend) => {
  const rider = await backend.createRider();
  await rider.call('addCardLabel', { body: { label: LONG_CARD_LABEL } });
  const longNameDriver = await backend.createDriver({
    displayName: LONG_NAME,
    vehicle: { class: 'comfort' },
  });
  await longNameDriver.call('updatePrivacyPrefs', { body: { firstNameOnly: false } });
  const cardTrip = { class: 'comfort', paymentType: 'card_label', dropoff: LONG_DROPOFF } as const;
  const disputed = await createRideIn(backend, 'completed', { rider, driver: longNameDriver, ...cardTrip });
  await longNameDriver.call('confirmPayment', {
    params: { id: disputed.ride.id },
    body: { isPaymentReceived: false },
  });
  const late = await createRideIn(backend, 'accepted', {
    rider,
    class: 'xl',
    dropoff: DEMO_CITY.landmarks.foundryPark,
  });
  await backend.advanceTime(FREE_CANCELLATION_MS + 1000);
  await rider.call('cancelRide', {
    params: { id: late.ride.id },
    body: { acceptedFee: late.ride.lateCancellationFee },
  });
  await backend.advanceTime(2 * DAY_MS);
  await createRideIn(backend, 'expired', { rider });
  return createRideIn(backend, 'completed', { rider });
};

test('rider: rating, history and ride detail', async ({ backend, openApp }) => {
  const { rider, driver, ride } = await createRiderHistory(backend);
  const { page } = await openApp(rider);
  await captureWithText(page, 'Pay your driver in cash', 'complete-pending', AT_ALL_SIZES);
  await driver.call('confirmPayment', { params: { id: ride.id }, body: { isPaymentReceived: true } });
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox', { name: 'Clean car' }).click();
  await page.getByRole('checkbox', { name: 'Safe driving' }).click();
  await captureWithText(page, 'Paid in cash', 'complete-rating');

  await page.getByRole('textbox', { name: 'Comment' }).fill('Helped with my suitcase and knew a quiet way.');
  await page.route('**/rating', (route) => route.abort('internetdisconnected'), { times: 1 });
  await pressFirstButton(page, 'Submit rating');
  await captureWithText(page, 'Rating not sent', 'complete-not-sent');
  await pressFirstButton(page, 'Submit rating');

  await openTab(page, 'History');
  await expect(page.getByText('Thanks for your rating')).toBeHidden();
  await captureWithText(page, 'No driver found', 'history', AT_ALL_SIZES);
  await pressFirstButton(page, /You gave 4 stars/);
  await captureWithText(page, 'Ride details', 'detail', AT_ALL_SIZES);
  await captureWithText(page, /Helped with my suitcase/, 'detail-end');
  await pressFirstButton(page, 'Back');
  await pressFirstButton(page, /Cancelled/);
  await captureWithText(page, /You cancelled this ride/, 'detail-cancelled');
  await pressFirstButton(page, 'Back');
  await pressFirstButton(page, /No driver found/);
  await captureWithText(page, /No driver accepted/, 'detail-expired');
  await pressFirstButton(page, 'Back');
  await findText(page, 'Rate ride').click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await captureWithText(page, 'Payment not received', 'complete-disputed', AT_ALL_SIZES);
});

test('rider: payment', async ({ backend, openApp }) => {
  const { rider, ride } = await createRiderHistory(backend);
  await rider.call('skipRating', { params: { id: ride.id } });
  const { page, setOffline } = await openApp(rider, { path: '/payment' });
  await captureWithText(page, 'Cancellation fee', 'payment', AT_ALL_SIZES);
  await pressFirstButton(page, `Remove ${LONG_CARD_LABEL}`);
  await captureWithText(page, /Past rides keep this label/, 'payment-remove');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
  await pressFirstButton(page, 'Add a card');
  await page.getByRole('textbox', { name: 'Card label' }).fill('4242 4242 4242 4242');
  await pressFirstButton(page, 'Save card');
  await captureWithText(page, /Don’t enter the full card number/, 'payment-card-number', AT_ALL_SIZES);
  await page.getByRole('textbox', { name: 'Card label' }).clear();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await openTab(page, 'History');
  await expect(page.getByText('No driver found')).toBeVisible();
  await setOffline(true);
  await captureWithText(page, /You’re offline/, 'history-offline');
});

test('driver: payment confirmation and history', async ({ backend, openApp }) => {
  const { driver, ride: abandonedRide } = await createRideIn(backend, 'accepted');
  await driver.call('cancelRide', { params: { id: abandonedRide.id }, body: {} });
  await createRideIn(backend, 'cancelled', { driver });
  await createRideIn(backend, 'completed', { driver });

  const { page } = await openApp(driver);
  await captureWithText(page, 'Did Maya pay you?', 'driver-confirm', AT_ALL_SIZES);
  await pressFirstButton(page, 'Not received');
  await captureWithText(page, 'Report as not paid?', 'driver-dispute');
  await pressFirstButton(page, 'Report not paid');
  await page.getByRole('radio', { name: '2 stars' }).click();
  await captureWithText(page, 'Kept me waiting', 'driver-rating');
  await pressFirstButton(page, 'Skip');

  await openTab(page, 'History');
  await captureWithText(page, 'By you', 'driver-history');
  await pressFirstButton(page, /Completed/);
  await captureWithText(page, 'Your rider', 'driver-detail');
});

test('driver: earnings', async ({ backend, openApp }) => {
  const { page } = await openApp(await createBusyWeek(backend));
  await pressFirstButton(page, 'Later');
  await openTab(page, 'Earnings');
  await captureWithText(page, 'This week', 'earnings', AT_ALL_SIZES);
  await page.getByRole('radio', { name: /^Tuesday/ }).click();
  await captureWithText(page, /^Tuesday .* ·/, 'earnings-day');
  await pressFirstButton(page, 'Previous week');
  await captureWithText(page, 'Last week', 'earnings-empty');
  await page.route('**/me/earnings?weekOffset=2', () => undefined);
  await pressFirstButton(page, 'Previous week');
  await captureLoadingState(page, 'Loading your earnings', 'earnings-loading');
  await captureWithText(page, 'That didn’t load', 'earnings-error');
});

test('driver: earnings in two currencies', async ({ backend, openApp }) => {
  const { driver, ride: foreignRide } = await createRideIn(backend, 'completed');
  await backend.sql.execute("UPDATE payments SET currency = 'CHF' WHERE ride_id = $1", [foreignRide.id]);
  await createRideIn(backend, 'completed', { driver });
  const { page } = await openApp(driver);
  await pressFirstButton(page, 'Cash received');
  await pressFirstButton(page, 'Skip');
  await openTab(page, 'Earnings');
  await captureWithText(page, 'CHF', 'earnings-two-currencies');
});

test('loading, error and empty states', async ({ backend, openApp }) => {
  // A route handler that never answers shows the loading state, and then the timeout.
  const { page } = await openApp(await backend.createRider(), {
    path: '/history',
    prepare: (app) => app.page.route(RECORDS_URL_PATTERN, () => undefined),
  });
  await captureLoadingState(page, 'Loading your rides', 'history-loading');
  await captureWithText(page, 'That didn’t load', 'history-error');
  await openTab(page, 'Payment');
  await captureLoadingState(page, 'Loading past charges', 'payment-loading');
  await captureWithText(page, 'Payment methods didn’t load', 'payment-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await captureWithText(page, 'No charges yet', 'payment-empty');
  await openTab(page, 'History');
  await captureWithText(page, 'No rides yet', 'history-empty', AT_ALL_SIZES);

  await page.goto(`/ride/${crypto.randomUUID()}/detail`);
  await captureWithText(page, 'Ride not found', 'detail-not-found');

  await page.route(RECORDS_URL_PATTERN, () => undefined);
  await page.reload();
  await captureLoadingState(page, 'Loading the ride', 'detail-loading');
  await captureWithText(page, 'That didn’t load', 'detail-error');
});

test('a ride that is too old to rate', async ({ backend, openApp }) => {
  const { rider, ride } = await createRideIn(backend, 'completed');
  await backend.advanceTime(RATING_WINDOW_MS + DAY_MS);
  const { page } = await openApp(rider, { path: `/ride/${ride.id}/complete` });
  await captureWithText(page, /Rides can be rated for 7 days/, 'complete-rating-closed');
});

test('a long history with an active ride', async ({ backend, consoleProblems, openApp }) => {
  consoleProblems.allow(/status of 503/);
  const rider = await backend.createRider();
  for (let index = 0; index < HISTORY_PAGE_SIZE; index++) {
    const { id } = await backend.requestRide(rider);
    await rider.call('cancelRide', { params: { id }, body: {} });
  }
  await createRideIn(backend, 'accepted', { rider });
  const { page } = await openApp(rider);
  await refuseRoute(page, /\/rides\?cursor=/, 'service_unavailable');
  await expect(findText(page, 'Daniel is on the way')).toBeVisible();
  await pressFirstButton(page, 'Back');
  await openTab(page, 'History');
  await captureWithText(page, /^In progress$/, 'history-active-ride');

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ timeout: 1_000 });
  }).toPass();
  await captureScreen(page, 'history-next-page-error');
});

test('a crash and an unknown link', async ({ backend, consoleProblems, openApp }) => {
  consoleProblems.allow(/TypeError: Cannot read properties of null/);
  const { rider, ride } = await createRideIn(backend, 'cancelled');
  const { page } = await openApp(rider, { path: '/no-such-page' });
  await captureWithText(page, 'We can’t find that page', 'unknown-link');

  await page.route(`**/rides/${ride.id}`, (route) => route.fulfill({ json: { ...ride, pickup: null } }));
  await page.goto(`/ride/${ride.id}/detail`);
  await captureWithText(page, 'Sameway couldn’t show this screen', 'crash');
});
