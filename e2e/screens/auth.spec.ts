import { fillField } from '../fixtures/pageSteps';
import { AT_ALL_SIZES, captureWithText, pressFirstButton, refuseRoute } from '../fixtures/screenSteps';
import { expect, test } from '../fixtures/test';

const PHONE = '+46701740650';
const NEW_PHONE = '+46701740651';
const CODE_PATH = `/code?phone=${encodeURIComponent(PHONE)}`;

test('welcome and phone entry', async ({ consoleProblems, openApp }) => {
  consoleProblems.allow(/status of 503/);
  const { page, setOffline } = await openApp(null, { device: { regionCode: 'SE' } });
  await captureWithText(page, 'Sign in with phone', 'welcome', AT_ALL_SIZES);

  await pressFirstButton(page, 'Sign in with phone');
  await captureWithText(page, 'What’s your number?', 'phone', AT_ALL_SIZES);

  await pressFirstButton(page, /^Country/);
  await captureWithText(page, 'Afghanistan', 'country-picker');
  await page.getByRole('radio', { name: 'Sweden' }).click();

  await fillField(page, 'Phone number', '070');
  await pressFirstButton(page, 'Send code');
  await captureWithText(page, 'Enter a valid phone number', 'phone-invalid');

  await refuseRoute(page, '**/auth/request-code', 'code_not_sent');
  await fillField(page, 'Phone number', '0701740650');
  await pressFirstButton(page, 'Send code');
  await captureWithText(page, /couldn’t send your code/, 'phone-code-not-sent');

  await setOffline(true);
  await captureWithText(page, /You’re offline/, 'phone-offline');
});

test('code entry', async ({ backend, openApp }) => {
  await backend.anonymous.call('requestCode', { body: { phone: PHONE } });
  const wrongCode = backend.smtpSink.getLatestMessage(PHONE)!.code === '482913' ? '482914' : '482913';
  const { page } = await openApp(null, { path: CODE_PATH });
  await fillField(page, 'Six-digit code', '482');
  await captureWithText(page, 'Enter your code', 'code', AT_ALL_SIZES);

  await fillField(page, 'Six-digit code', wrongCode);
  await captureWithText(page, /4 tries left/, 'code-wrong');

  // The request gets no response, so the client's timeout ends it.
  await page.route('**/auth/verify', () => undefined, { times: 1 });
  await fillField(page, 'Six-digit code', wrongCode);
  await captureWithText(page, /taking too long/, 'code-timeout');

  const verifyCode = () => backend.anonymous.call('verifyCode', { body: { phone: PHONE, code: wrongCode } });
  await Promise.allSettled([verifyCode(), verifyCode(), verifyCode()]);
  await pressFirstButton(page, 'Retry');
  await captureWithText(page, 'Too many wrong codes', 'code-locked', AT_ALL_SIZES);
});

test('onboarding with a change of number', async ({ backend, openApp }) => {
  await backend.anonymous.call('requestCode', { body: { phone: PHONE } });
  const { page } = await openApp(null, { path: CODE_PATH, device: { locationPermission: 'undetermined' } });
  await fillField(page, 'Six-digit code', backend.smtpSink.getLatestMessage(PHONE)!.code);
  await captureWithText(page, 'Verified number', 'onboarding', AT_ALL_SIZES);

  await pressFirstButton(page, 'Continue');
  await captureWithText(page, 'Enter your name', 'onboarding-invalid');

  await fillField(page, 'Your name', 'Maya Lindgren');
  await pressFirstButton(page, 'Change');
  await fillField(page, 'Phone number', NEW_PHONE);
  await captureWithText(page, 'Change your number', 'change-phone');

  await pressFirstButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await fillField(page, 'Six-digit code', backend.smtpSink.getLatestMessage(NEW_PHONE)!.code);
  await captureWithText(page, 'Your number has been changed', 'onboarding-phone-changed');

  await pressFirstButton(page, 'Continue');
  await captureWithText(page, 'Allow location', 'location-rider', AT_ALL_SIZES);
});

test('location permission for a driver', async ({ backend, openApp }) => {
  const { page } = await openApp(await backend.createDriver(), {
    device: { locationPermission: 'undetermined' },
  });
  await captureWithText(page, 'Allow location', 'location-driver');
});
