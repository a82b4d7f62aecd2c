import { ApiError } from '@sameway/contracts';
import { RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { TOKENS } from '@sameway/dev-app/src/testing/memoryStorage';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConnectionError } from '../../ports/Transport';

const PHONE = '+16045550142';

const renderPhoneScreen = (requestCode = jest.fn()) =>
  renderApp({ user: null, path: '/phone', routes: { requestCode } });

const renderCodeScreen = (verifyCode = jest.fn()) =>
  renderApp({
    user: null,
    path: `/code?phone=${encodeURIComponent(PHONE)}`,
    routes: { verifyCode, requestCode: jest.fn() },
  });

const submitPhone = async (text: string) => {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
};

const enterCode = async (text: string) => {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), text);
};

afterEach(() => {
  jest.restoreAllMocks();
});

test('requests a code for a national number in the region of the device', async () => {
  const { server } = await renderPhoneScreen();

  await submitPhone('604 555 0142');

  expect(await screen.findByText('+1 604 555 0142')).toBeOnTheScreen();
  expect(server.listRequests('requestCode')).toEqual([{ body: { phone: PHONE } }]);
});

test('requests a code with the calling code of the chosen country', async () => {
  const { server } = await renderPhoneScreen();
  fireEvent.press(await screen.findByRole('button', { name: /^Country/ }));
  fireEvent.changeText(screen.getByLabelText('Search countries'), 'swe');
  fireEvent.press(screen.getByRole('radio', { name: /Sweden/ }));

  await submitPhone('070-123 45 67');

  await screen.findByText('Enter your code');
  expect(server.listRequests('requestCode')).toEqual([{ body: { phone: '+46701234567' } }]);
});

test('refuses an incomplete number without a request', async () => {
  const { server } = await renderPhoneScreen();

  await submitPhone('604');

  expect(await screen.findByText('Enter a valid phone number')).toBeOnTheScreen();
  expect(server.listRequests('requestCode')).toEqual([]);
});

test('stays on the phone screen when the code was not sent', async () => {
  const { getPath } = await renderPhoneScreen(
    jest.fn().mockRejectedValue(new ApiError('code_not_sent', 'SMTP failed')),
  );

  await submitPhone(PHONE);

  expect(await screen.findByText(/couldn’t send your code/)).toBeOnTheScreen();
  expect(getPath()).toBe('/phone');
});

test('signs in once a pasted code is complete', async () => {
  const { runtime, server } = await renderCodeScreen(jest.fn().mockResolvedValue({ ...TOKENS, user: RIDER }));

  await enterCode('123 456');

  await waitFor(() => {
    expect(runtime.session.store.getState().status).toBe('signedIn');
  });
  expect(server.listRequests('verifyCode')).toEqual([{ body: { phone: PHONE, code: '123456' } }]);
});

test('clears a wrong code and shows the remaining attempts', async () => {
  await renderCodeScreen(
    jest.fn().mockRejectedValue(new ApiError('wrong_code', 'Wrong code', { remainingAttemptCount: 4 })),
  );

  await enterCode('000000');

  expect(await screen.findByText(/4 tries left/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('disables the input after the wrong code that causes a lockout', async () => {
  const error = new ApiError('wrong_code', 'Wrong code', {
    remainingAttemptCount: 0,
    retryAfterSeconds: 900,
  });
  await renderCodeScreen(jest.fn().mockRejectedValue(error));

  await enterCode('000000');

  expect(await screen.findByText(/Try again in 15 minutes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toBeDisabled();
});

test('retries the same code after a timeout', async () => {
  const { server } = await renderCodeScreen(
    jest.fn().mockRejectedValue(new ConnectionError('timeout', 'verifyCode')),
  );
  await enterCode('123456');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByRole('button', { name: 'Retry' });
  const expectedRequest = { body: { phone: PHONE, code: '123456' } };
  expect(server.listRequests('verifyCode')).toEqual([expectedRequest, expectedRequest]);
});

test('enables resending once the delay has passed on the clock', async () => {
  await renderCodeScreen();
  expect(await screen.findByRole('button', { name: /^Resend code in/ })).toBeDisabled();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  expect(await screen.findByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('opens the phone screen for a code link without a number', async () => {
  await renderApp({ user: null, path: '/code' });

  expect(await screen.findByText('What’s your number?')).toBeOnTheScreen();
});
