import { fillField, pressButton, pressDialogButton } from '../fixtures/pageSteps';
import { expect, test } from '../fixtures/test';

test('Acceptance check 9: Rating', async ({ createRideIn, openApp }) => {
  const { rider, driver, ride } = await createRideIn('completed');
  const { page } = await openApp(rider);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox', { name: 'Clean car' }).click();
  await fillField(page, 'Comment', 'Smooth ride');
  await pressButton(page, 'Submit rating');
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('img', { name: 'You gave 4 stars' })).toBeVisible();
  expect(await driver.call('getUser', {})).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  const { rating } = await rider.call('getRide', { params: { id: ride.id } });
  expect(rating).toEqual({ stars: 4, tags: ['Clean car'], comment: 'Smooth ride' });
});

test('Acceptance check 10: Empty history', async ({ backend, openApp }) => {
  const { page } = await openApp(await backend.createRider());

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByText('No rides yet')).toBeVisible();
});

test('a rider adds and removes a card label', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  const listLabels = async () => (await rider.call('listPaymentMethods', {})).items.map(({ label }) => label);
  const { page } = await openApp(rider, { path: '/payment' });

  await pressButton(page, 'Add a card');
  await fillField(page, 'Card label', 'Visa 4242');
  await pressButton(page, 'Save card');
  await expect(page.getByRole('radio', { name: 'Visa 4242' })).toBeVisible();
  expect(await listLabels()).toEqual(['Cash', 'Visa 4242']);

  await pressButton(page, 'Remove Visa 4242');
  await pressDialogButton(page, 'Remove');
  await expect(page.getByRole('radio', { name: 'Visa 4242' })).toBeHidden();
  expect(await listLabels()).toEqual(['Cash']);
});

test('a fare that the driver confirms counts as paid in Earnings', async ({ createRideIn, openApp }) => {
  const { driver, ride } = await createRideIn('completed');
  const { page } = await openApp(driver);

  await pressButton(page, 'Cash received');
  await pressButton(page, 'Skip');
  await page.getByRole('tab', { name: 'Earnings' }).click();

  await expect(page.getByRole('radio', { name: /^Today.*1 ride$/ })).toContainText(
    `€${ride.fareFinal?.toFixed(2)}`,
  );
});
