import type { Page } from '@playwright/test';
import { signIn } from '@sameway/dev-backend/api/signIn';
import { TEST_DRIVER } from '@sameway/dev-backend/testAccounts/testAccounts';
import type { Backend } from '../fixtures/backend';
import { expectHeading, fillField, pressButton } from '../fixtures/pageSteps';
import { expect, test } from '../fixtures/test';

const PHONE = '+46701740650';

const requestCode = async (page: Page, backend: Backend, typedPhone = PHONE) => {
  await pressButton(page, 'Sign in with phone');
  await fillField(page, 'Phone number', typedPhone);
  await pressButton(page, 'Send code');
  await expectHeading(page, 'Enter your code');
  return backend.smtpSink.getLatestMessage(PHONE)!.code;
};

const enterCode = (page: Page, code: string) => fillField(page, 'Six-digit code', code);

const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');

test('a new user signs in, chooses a role, allows location and reaches Home', async ({
  backend,
  openApp,
}) => {
  const { page } = await openApp(null, { device: { locationPermission: 'undetermined' } });

  await enterCode(page, await requestCode(page, backend));
  await fillField(page, 'Your name', 'Nora Berg');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow location');

  await expect(page.getByRole('tab', { name: 'Ride' })).toBeVisible();
});

test('a number in national format signs in to the existing account', async ({ backend, openApp }) => {
  await backend.createDriver({ phone: PHONE });
  const { page } = await openApp(null, { device: { regionCode: 'SE' } });

  await enterCode(page, await requestCode(page, backend, '070-174 06 50'));

  await expect(page.getByRole('tab', { name: 'Drive' })).toBeVisible();
});

test('a wrong code is refused with the remaining attempts', async ({ backend, openApp }) => {
  const { page } = await openApp(null);

  await enterCode(page, getWrongCode(await requestCode(page, backend)));

  await expect(page.getByText(/4 (attempts|tries)/)).toBeVisible();
});

test('the fifth wrong code locks the number', async ({ backend, openApp }) => {
  const { page } = await openApp(null);
  const code = getWrongCode(await requestCode(page, backend));
  const verifyCode = () => backend.anonymous.call('verifyCode', { body: { phone: PHONE, code } });
  await Promise.allSettled([verifyCode(), verifyCode(), verifyCode(), verifyCode()]);

  await enterCode(page, code);

  await expect(page.getByText('Too many wrong codes')).toBeVisible();
});

test('the session survives a restart after the access token has expired', async ({ backend, openApp }) => {
  const { page } = await openApp(await backend.createRider());
  await expect(page.getByRole('tab', { name: 'Ride' })).toBeVisible();
  await backend.advanceTime(3_600_000);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Ride' })).toBeVisible();
});

test('the dev entry shows the code as an SMS', async ({ backend, openApp }) => {
  const { page } = await openApp(null, { device: { isDevOverlayVisible: true } });

  const code = await requestCode(page, backend);

  await expect(page.getByRole('status', { name: 'Messages' })).toContainText(code);
});

test('the dev entry signs the test driver in with one tap', async ({ backend, openApp }) => {
  await signIn({ baseUrl: backend.url, smtpSink: backend.smtpSink, ...TEST_DRIVER });
  const { page } = await openApp(null, { device: { isDevOverlayVisible: true } });

  await pressButton(page, 'Test driver');

  await expect(page.getByRole('tab', { name: 'Drive' })).toBeVisible();
});
