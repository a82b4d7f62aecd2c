import { expectHeading, fillField, pressButton, pressDialogButton } from '../fixtures/pageSteps';
import { choosePhoto, createVehiclePhoto } from '../fixtures/photos';
import { expect, test } from '../fixtures/test';

test('Acceptance check 11: Deletion blocked', async ({ createRideIn, openApp }) => {
  const { rider } = await createRideIn('accepted');
  const { page } = await openApp(rider);
  await expectHeading(page, 'Daniel is on the way');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();

  await pressButton(page, 'Delete account');

  await expect(page.getByText('You can’t delete your account during a ride')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeHidden();
  await expect(rider.call('deleteAccount', {})).rejects.toMatchObject({ code: 'ride_active' });
});

test('deleting the account returns to Welcome', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  const { page } = await openApp(rider, { path: '/settings' });

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete permanently');

  await expect(page.getByRole('button', { name: 'Sign in with phone' })).toBeVisible();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(rider.call('getUser', {})).rejects.toMatchObject({ name: 'ApiError' });
});

test('a rider becomes a driver and registers a vehicle with a photo', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  const { page } = await openApp(rider, { path: '/settings' });
  await pressButton(page, /^Switch to driving/);
  await pressDialogButton(page, 'Switch to driving');

  await page.getByRole('radio', { name: 'Blue' }).click();
  await fillField(page, 'Make', 'Volvo');
  await fillField(page, 'Model', 'V60');
  await fillField(page, 'Number plate', 'MLB 204');
  await page.getByRole('radio', { name: 'Comfort' }).click();
  await choosePhoto(page.getByRole('button', { name: 'Add a photo' }), await createVehiclePhoto());
  await expect(page.getByRole('img', { name: 'Your vehicle' })).toBeVisible();
  await pressButton(page, 'Save vehicle');

  await expect(page.getByRole('button', { name: 'Blue Volvo V60, Comfort · MLB 204' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Drive' })).toBeVisible();
  expect(await rider.call('getUser', {})).toMatchObject({
    role: 'driver',
    vehicle: { plate: 'MLB 204', photoUrl: expect.stringContaining('/photos/') },
  });
});

test('the export hands the user’s data to the share sheet as a file', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  await rider.call('addTrustedContact', { body: { name: 'Elin', phone: '+46701740605' } });
  const { page, getOutputs } = await openApp(rider, { path: '/settings' });

  await pressButton(page, /^Export my data/);

  await expect.poll(async () => (await getOutputs()).exportedFiles).toHaveLength(1);
  const { fileName, content } = (await getOutputs()).exportedFiles[0]!;
  expect(fileName).toMatch(/^sameway-data-\d{4}-\d{2}-\d{2}\.json$/);
  expect(JSON.parse(content)).toMatchObject({
    user: { displayName: 'Maya Lindgren', phone: rider.phone },
    trustedContacts: [{ name: 'Elin' }],
  });
});

test('changing the vehicle sets an online driver offline', async ({ backend, openApp }) => {
  const driver = await backend.createOnlineDriver();
  const { page } = await openApp(driver, { path: '/settings/vehicle' });
  await expect(page.getByText('Saving new details sets you offline.')).toBeVisible();

  await page.getByRole('radio', { name: 'Silver' }).click();
  await pressButton(page, 'Save vehicle');

  await expect(page.getByText('Vehicle saved. You’re now offline.')).toBeVisible();
});
