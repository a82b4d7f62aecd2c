import { RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const NEW_USER = { ...RIDER, role: null, displayName: null, phone: '+16045550142' };

test('saves the chosen role and the trimmed name', async () => {
  const { server, getPath } = await renderApp({
    user: NEW_USER,
    routes: { updateProfile: ({ body }) => ({ ...RIDER, ...body }) },
  });
  fireEvent.press(await screen.findByRole('radio', { name: /Driver/ }));
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Daniel Okafor ');

  await pressButton('Continue');

  await waitFor(() => {
    expect(getPath()).toBe('/');
  });
  expect(server.listRequests('updateProfile')).toEqual([
    { body: { displayName: 'Daniel Okafor', role: 'driver' } },
  ]);
});

test('asks for a missing name', async () => {
  await renderApp({ user: NEW_USER });

  await pressButton('Continue');

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
});

test('returns from a change of number with the typed name intact', async () => {
  const { getPath } = await renderApp({
    user: NEW_USER,
    routes: { requestCode: jest.fn(), changePhone: ({ body }) => ({ ...NEW_USER, phone: body.phone }) },
  });
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Maya');

  await pressButton('Change');
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '+46701234567');
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

  await waitFor(() => {
    expect(getPath()).toBe('/onboarding');
  });
  expect(screen.getByText('+46 70 123 45 67')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya');
});

test('refuses a change to the current number', async () => {
  await renderApp({ user: NEW_USER });
  await pressButton('Change');

  fireEvent.changeText(await screen.findByLabelText('Phone number'), '604 555 0142');
  await pressButton('Send code');

  expect(await screen.findByText('That’s already your number')).toBeOnTheScreen();
});

for (const [buttonName, expectedPermission] of [
  ['Allow location', 'precise'],
  ['Not now', 'undetermined'],
] as const) {
  test(`opens Home with ${expectedPermission} location permission after "${buttonName}"`, async () => {
    const { device, getPath } = await renderApp({ deviceState: { locationPermission: 'undetermined' } });

    await pressButton(buttonName);

    await waitFor(() => {
      expect(getPath()).toBe('/');
    });
    expect(device.store.getState().locationPermission).toBe(expectedPermission);
  });
}
