import type { Page } from '@playwright/test';
import { FREE_CANCELLATION_MS, type Earnings, type PaymentEntry } from '@sameway/contracts';
import { DEMO_CITY } from '@sameway/dev-backend/demoCity/demoCity';
import type { Backend } from '../fixtures/backend';
import { captureScreen } from '../fixtures/captureScreen';
import { createRideIn } from '../fixtures/createRideIn';
import { captureWithText, findText, pressFirstButton, WITH_SMALL_PHONE } from '../fixtures/screenSteps';
import { expect, test } from '../fixtures/test';

const DAY_MS = 24 * 3_600_000;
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

const buildPayment = (date: string, index: number, overrides: Partial<PaymentEntry> = {}): PaymentEntry => ({
  id: crypto.randomUUID(),
  rideId: crypto.randomUUID(),
  kind: 'fare',
  amount: 9 + ((index * 7) % 13),
  currency: 'EUR',
  method: index % 3 === 0 ? 'card_label' : 'cash',
  status: 'paid',
  createdAt: `${date}T1${index}:20:00.000Z`,
  paidAt: null,
  dropoffLabel: index % 2 === 0 ? 'Central Station' : LONG_DROPOFF.label,
  methodLabel: null,
  ...overrides,
});

const sumPayments = (payments: PaymentEntry[]) =>
  [...new Set(payments.map(({ currency }) => currency))].map((currency) => {
    const entries = payments.filter((payment) => payment.currency === currency);
    const sumAmounts = (status: string) =>
      entries.reduce((sum, payment) => sum + (payment.status === status ? payment.amount : 0), 0);
    const [paid, pending, disputed] = [sumAmounts('paid'), sumAmounts('pending'), sumAmounts('disputed')];
    return { currency, paid, pending, disputed, rideCount: entries.length };
  });

/** A week of driving would take minutes to simulate. */
const buildBusyWeek = (): Earnings => {
  const extraPaymentsByDayIndex: Record<number, Partial<PaymentEntry>> = {
    1: { status: 'disputed' },
    3: { currency: 'JPY', amount: 2400 },
    5: { status: 'pending' },
  };
  const days = [4, 6, 0, 5, 8, 5, 0].map((rideCount, dayIndex) => {
    const date = `2027-03-0${dayIndex + 1}`;
    const payments = Array.from({ length: rideCount }, (_, index) =>
      buildPayment(date, index, index === rideCount - 1 ? extraPaymentsByDayIndex[dayIndex] : {}),
    );
    return { date, payments, totals: sumPayments(payments) };
  });
  const totals = sumPayments(days.flatMap(({ payments }) => payments));
  return { timeZone: DEMO_CITY.timeZone, currency: 'EUR', today: '2027-03-06', totals, days };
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
  await captureWithText(page, 'Pay your driver in cash', 'complete-pending', WITH_SMALL_PHONE);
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
  await captureWithText(page, 'No driver found', 'history', WITH_SMALL_PHONE);
  await pressFirstButton(page, /You gave 4 stars/);
  await captureWithText(page, 'Ride details', 'detail', WITH_SMALL_PHONE);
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
  await captureWithText(page, 'Payment not received', 'complete-disputed', WITH_SMALL_PHONE);
});

test('rider: payment', async ({ backend, openApp }) => {
  const { rider, ride } = await createRiderHistory(backend);
  await rider.call('skipRating', { params: { id: ride.id } });
  const { page, setOffline } = await openApp(rider, { path: '/payment' });
  await captureWithText(page, 'Cancellation fee', 'payment', WITH_SMALL_PHONE);
  await pressFirstButton(page, `Remove ${LONG_CARD_LABEL}`);
  await captureWithText(page, /Past rides keep this label/, 'payment-remove');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
  await pressFirstButton(page, 'Add a card');
  await page.getByRole('textbox', { name: 'Card label' }).fill('4242 4242 4242 4242');
  await pressFirstButton(page, 'Save card');
  await captureWithText(page, /Don’t enter the full card number/, 'payment-card-number', WITH_SMALL_PHONE);
  await page.getByRole('textbox', { name: 'Card label' }).clear();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await openTab(page, 'History');
  await expect(page.getByText('No driver found')).toBeVisible();
  await setOffline(true);
  await captureWithText(page, /You’re offline/, 'history-offline');
});

test('driver: payment confirmation, history and earnings', async ({ backend, openApp }) => {
  const { driver, ride: abandonedRide } = await createRideIn(backend, 'accepted');
  await driver.call('cancelRide', { params: { id: abandonedRide.id }, body: {} });
  await createRideIn(backend, 'cancelled', { driver });
  await createRideIn(backend, 'completed', { driver });

  const { page } = await openApp(driver, {
    prepare: (app) =>
      app.page.route('**/me/earnings?weekOffset=0', (route) => route.fulfill({ json: buildBusyWeek() })),
  });
  await captureWithText(page, 'Did Maya pay you?', 'driver-confirm', WITH_SMALL_PHONE);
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
  await pressFirstButton(page, 'Back');

  await openTab(page, 'Earnings');
  await captureWithText(page, 'This week', 'earnings', WITH_SMALL_PHONE);
  await page.getByRole('radio', { name: /^Tuesday/ }).click();
  await captureWithText(page, /^Tuesday 2 March ·/, 'earnings-day');
  await pressFirstButton(page, 'Previous week');
  await captureWithText(page, 'Last week', 'earnings-empty');
  await page.route('**/me/earnings?weekOffset=2', () => undefined);
  await pressFirstButton(page, 'Previous week');
  await captureLoadingState(page, 'Loading your earnings', 'earnings-loading');
  await captureWithText(page, 'That didn’t load', 'earnings-error');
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
  await captureWithText(page, 'No rides yet', 'history-empty', WITH_SMALL_PHONE);

  await page.goto(`/ride/${crypto.randomUUID()}/detail`);
  await captureWithText(page, 'Ride not found', 'detail-not-found');
});
