import { expect, test } from '../fixtures/test';

test('Acceptance check 9: Rating', async ({ createRideIn, openApp }) => {
  const { rider, driver, ride } = await createRideIn('completed');
  const { page } = await openApp(rider);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox', { name: 'Clean car' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Smooth ride');
  await page.getByRole('button', { name: 'Submit rating' }).click();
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

  await page.getByRole('button', { name: 'Add a card' }).click();
  await page.getByRole('textbox', { name: 'Card label' }).fill('Visa 4242');
  await page.getByRole('button', { name: 'Save card' }).click();
  await expect(page.getByRole('radio', { name: 'Visa 4242' })).toBeVisible();
  expect(await listLabels()).toEqual(['Cash', 'Visa 4242']);

  await page.getByRole('button', { name: 'Remove Visa 4242' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(page.getByRole('radio', { name: 'Visa 4242' })).toBeHidden();
  expect(await listLabels()).toEqual(['Cash']);
});

test('a fare that the driver confirms counts as paid in Earnings', async ({ createRideIn, openApp }) => {
  const { driver, ride } = await createRideIn('completed');
  const { page } = await openApp(driver);

  await page.getByRole('button', { name: 'Cash received' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('tab', { name: 'Earnings' }).click();

  await expect(page.getByRole('radio', { name: /^Today.*1 ride$/ })).toContainText(
    `€${ride.fareFinal?.toFixed(2)}`,
  );
});
