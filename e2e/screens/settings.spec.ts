import type { Page } from '@playwright/test';
import { captureScreen } from '../fixtures/captureScreen';
import { dismissDialog, fillField } from '../fixtures/pageSteps';
import { choosePhoto, createPortraitPhoto, createVehiclePhoto } from '../fixtures/photos';
import { AT_ALL_SIZES, captureWithText, pressFirstButton } from '../fixtures/screenSteps';
import { expect, test } from '../fixtures/test';

const LONG_NAME = 'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley III.';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test.use({
  serverOptions: {
    env: {
      SUPPORT_URL: 'https://sameway.test/support',
      PRIVACY_POLICY_URL: 'https://sameway.test/privacy',
      TERMS_URL: 'https://sameway.test/terms',
    },
  },
});

test('a rider’s settings and profile', async ({ backend, openApp }) => {
  const { page } = await openApp(await backend.createRider(), { path: '/settings' });
  await captureWithText(page, 'Drivers see you as Maya', 'rider', AT_ALL_SIZES);
  await captureWithText(page, 'Sign out', 'rider-end');

  await pressFirstButton(page, 'Switch to driving');
  await captureWithText(page, 'Switch to driving?', 'role-switch');
  await dismissDialog(page, 'Cancel');

  await pressFirstButton(page, 'About Sameway');
  await captureWithText(page, 'Privacy policy', 'about');
  await pressFirstButton(page, /^Back$/);

  await pressFirstButton(page, 'Delete account');
  await captureWithText(page, 'This can’t be undone', 'delete-account', AT_ALL_SIZES);
  await pressFirstButton(page, 'Delete my account');
  await captureWithText(page, 'Delete your account?', 'delete-account-confirmation');
  await dismissDialog(page, 'Keep my account');
  await pressFirstButton(page, /^Back$/);

  await pressFirstButton(page, /^Profile/);
  await captureWithText(page, 'Add a photo', 'profile');
  await choosePhoto(getButton(page, 'Add a photo'), await createPortraitPhoto());
  await choosePhoto(getButton(page, 'Change photo'), Buffer.from('not an image'));
  await fillField(page, 'Your name', LONG_NAME);
  await captureWithText(page, /couldn’t read that photo/, 'profile-photo-refused', AT_ALL_SIZES);

  await pressFirstButton(page, 'Save name');
  await captureWithText(page, LONG_NAME, 'rider-long-name', AT_ALL_SIZES);
});

test('loading, failure and trusted contacts', async ({ backend, openApp }) => {
  const rider = await backend.createRider();
  const pendingAborts: (() => Promise<void>)[] = [];
  const { page, setOffline } = await openApp(rider, {
    path: '/settings',
    device: { pushPermission: 'denied', regionCode: 'SE' },
    prepare: (app) =>
      app.page.route(/\/me\/(privacy|trusted-contacts)/, (route) => {
        pendingAborts.push(() => route.abort());
      }),
  });
  await captureWithText(page, 'Notifications are off', 'loading');

  await pressFirstButton(page, 'Trusted contacts');
  await expect(page.getByRole('progressbar', { name: 'Loading contacts' })).toBeVisible();
  await captureScreen(page, 'contacts-loading');

  await setOffline(true);
  await page.unrouteAll();
  await Promise.allSettled(pendingAborts.map((abort) => abort()));
  await captureWithText(page, 'That didn’t load', 'contacts-error');
  await pressFirstButton(page, /^Back$/);
  await captureWithText(page, 'Your settings didn’t load', 'error');

  await setOffline(false);
  await pressFirstButton(page, 'Trusted contacts');
  await captureWithText(page, 'Never ride alone', 'contacts-empty');

  await pressFirstButton(page, 'Add a contact');
  await fillField(page, 'Name', LONG_NAME);
  await pressFirstButton(page, 'Save contact');
  await captureWithText(page, 'Enter a valid phone number', 'contact-invalid', AT_ALL_SIZES);

  for (const [index, name] of ['Mum', 'Elin Berg', 'Jonas', 'Priya Nair'].entries()) {
    await rider.call('addTrustedContact', { body: { name, phone: `+4670174061${index}` } });
  }
  await fillField(page, 'Phone number', '0701740605');
  await pressFirstButton(page, 'Save contact');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithText(page, '5 of 5 contacts', 'contacts-full', AT_ALL_SIZES);

  await pressFirstButton(page, /^Elin Berg/);
  await captureWithText(page, 'Edit contact', 'contact-edit');
});

test('a new driver’s vehicle', async ({ backend, openApp }) => {
  const user = await backend.createRider({ displayName: 'Daniel Okafor' });
  await user.call('updateProfile', { body: { role: 'driver' } });
  const { page } = await openApp(user, { path: '/settings', device: { pushPermission: 'undetermined' } });
  await captureWithText(page, 'Riders see you as Daniel', 'driver-without-vehicle');

  await pressFirstButton(page, /^Vehicle/);
  await captureWithText(page, 'Riders will look for this car', 'vehicle-empty', AT_ALL_SIZES);
  await pressFirstButton(page, 'Save vehicle');
  await captureWithText(page, 'Choose the colour', 'vehicle-invalid');

  await page.getByRole('radio', { name: 'Blue' }).click();
  await fillField(page, 'Make', 'Mercedes-Benz');
  await fillField(page, 'Model', 'E 300 de All-Terrain Estate');
  await fillField(page, 'Number plate', 'KM 482 TX');
  await page.getByRole('radio', { name: 'Comfort' }).click();
  await captureWithText(page, /^Blue Mercedes/, 'vehicle-filled', AT_ALL_SIZES);

  await choosePhoto(getButton(page, 'Add a photo'), await createVehiclePhoto());
  await captureWithText(page, 'Change photo', 'vehicle-photo');

  await pressFirstButton(page, 'Save vehicle');
  await captureWithText(page, 'Comfort · KM 482 TX', 'driver', AT_ALL_SIZES);
});

test('refusals during a ride', async ({ createRideIn, openApp }) => {
  const { driver } = await createRideIn('accepted');
  const { page } = await openApp(driver);
  await pressFirstButton(page, 'More options');
  await pressFirstButton(page, 'Leave this screen');
  await page.getByRole('tab', { name: 'Settings' }).click();

  await pressFirstButton(page, 'Switch to riding');
  await captureWithText(page, 'You have a ride in progress', 'role-switch-refused');
  await dismissDialog(page, 'Close');

  await pressFirstButton(page, /^Vehicle/);
  await captureWithText(page, /can’t change your vehicle/, 'vehicle-refused');
  await pressFirstButton(page, /^Back$/);

  await pressFirstButton(page, 'Delete account');
  await captureWithText(page, /can’t delete your account/, 'delete-account-refused', AT_ALL_SIZES);
});
