import { ApiError } from '@sameway/contracts';
import { buildRide, DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

const path = '/settings';

const failRequest = (): never => {
  throw new ApiError('internal_error', 'The test refuses the request');
};

const confirmDialog = async (title: string, buttonName: string) => {
  fireEvent.press(within(await screen.findByLabelText(title)).getByRole('button', { name: buttonName }));
};

const openSettingsDuringRide = async (viewerRole: 'rider' | 'driver') => {
  const app = await renderApp({
    user: viewerRole === 'driver' ? DRIVER : RIDER,
    state: { activeRide: buildRide({ status: 'accepted', viewerRole }) },
  });
  await waitFor(() => expect(app.getPath()).toMatch(/^\/ride\//));
  act(() => router.dismissTo(path));
  return app;
};

test('opens a screen once after a double tap', async () => {
  const { getPath } = await renderApp({ path });
  const aboutRow = await screen.findByRole('button', { name: 'About Sameway' });
  act(() => {
    fireEvent.press(aboutRow);
    fireEvent.press(aboutRow);
  });

  await pressButton('Back');

  await waitFor(() => expect(getPath()).toBe(path));
});

describe('preferences', () => {
  test('saves a toggle', async () => {
    const updatePrivacyPrefs = jest.fn();
    await renderApp({ path, routes: { updatePrivacyPrefs } });

    fireEvent.press(await screen.findByRole('switch', { name: 'Pickup PIN' }));

    await waitFor(() =>
      expect(updatePrivacyPrefs).toHaveBeenCalledWith(
        { body: { requirePickupPin: true } },
        expect.anything(),
      ),
    );
  });

  test('reverts a toggle that was not saved, and says so', async () => {
    await renderApp({ path, routes: { updatePrivacyPrefs: failRequest } });

    fireEvent.press(await screen.findByRole('switch', { name: 'Show my first name only' }));

    expect(await screen.findByText('That setting wasn’t saved')).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: 'Show my first name only', checked: true }),
    ).toBeOnTheScreen();
  });

  test('hides the rider’s options from a driver', async () => {
    await renderApp({ path, user: DRIVER });

    await screen.findByRole('switch', { name: 'Show my first name only' });

    expect(screen.queryByText(/Trusted contacts|Share my location|Pickup PIN/)).toBeNull();
  });

  test('opens the system settings when notifications are denied', async () => {
    const { runtime } = await renderApp({ path, deviceState: { pushPermission: 'denied' } });

    await pressButton('Turn on');

    expect(runtime.services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('role switch', () => {
  test('sets the cached availability offline', async () => {
    const { runtime } = await renderApp({
      path,
      user: DRIVER,
      state: { availability: { online: true } },
      routes: { updateProfile: ({ body }) => ({ ...DRIVER, ...body }) },
    });

    await pressButton(/Switch to riding/);
    await confirmDialog('Switch to riding?', 'Switch to riding');

    await screen.findByText('You’re now a rider');
    expect(runtime.rides.getUserState()?.availability.online).toBe(false);
  });

  test('is refused during a ride', async () => {
    await openSettingsDuringRide('rider');

    await pressButton(/Switch to driving/);

    expect(await screen.findByText(/You can switch roles once/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('returns to Welcome', async () => {
    const { getPath } = await renderApp({ path });

    await pressButton('Sign out');
    await confirmDialog('Sign out?', 'Sign out');

    await waitFor(() => expect(getPath()).toBe('/welcome'));
  });

  test('is refused for a driver during a ride', async () => {
    await openSettingsDuringRide('driver');

    await pressButton('Sign out');

    expect(await screen.findByText(/You can sign out once the ride has ended/)).toBeOnTheScreen();
  });
});

describe('account data', () => {
  test('reports a failed export', async () => {
    await renderApp({ path, routes: { exportData: failRequest } });

    await pressButton(/Export my data/);

    expect(await screen.findByText('Your data wasn’t exported')).toBeOnTheScreen();
  });

  test('stays signed in and shows the cause when deletion fails', async () => {
    const { runtime } = await renderApp({
      path: '/settings/delete-account',
      routes: { deleteAccount: failRequest },
    });

    await pressButton('Delete my account');
    await pressButton('Delete permanently');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(runtime.session.store.getState().status).toBe('signedIn');
  });
});

describe('About', () => {
  const routes = {
    getOperatorLinks: () => ({
      supportUrl: 'mailto:help@sameway.test',
      privacyPolicyUrl: null,
      termsUrl: null,
    }),
  };

  test('opens a configured link', async () => {
    const { runtime } = await renderApp({ path: '/settings/about', routes });

    await pressButton('Support');

    expect(runtime.services.device.openUrl).toHaveBeenCalledWith('mailto:help@sameway.test');
  });

  test('leaves out a link that is not configured', async () => {
    await renderApp({ path: '/settings/about', routes });

    await screen.findByText('Support');

    expect(screen.queryByText('Terms')).toBeNull();
  });
});
