import { DRIVER, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { createMemoryStorage } from '@sameway/dev-app/src/testing/memoryStorage';
import { renderApp, routeContext } from '@sameway/dev-app/src/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { goBack } from './navigationActions';
import { ACCOUNT_ROUTES, MAIN_ROUTES, MODAL_ROUTES, SIGNED_OUT_ROUTES } from './routeNames';

const NEW_USER = { ...RIDER, role: null, displayName: null };

test('guards every route file', () => {
  const guardedRoutes = [...SIGNED_OUT_ROUTES, ...MAIN_ROUTES, ...MODAL_ROUTES, ...ACCOUNT_ROUTES];

  const otherRoutes = routeContext
    .keys()
    .map((file) => file.replace(/^\.\/|\.tsx$/g, ''))
    .filter((name) => !name.startsWith('(tabs)/') && !guardedRoutes.includes(name));

  expect(otherRoutes.sort()).toEqual(['+not-found', '_layout', 'location-permission', 'onboarding']);
});

test('shows Welcome to a signed-out user who follows a deep link', async () => {
  const app = await renderApp({ user: null, path: '/history' });

  expect(app.getPath()).toBe('/welcome');
});

test('shows onboarding to a user without a role', async () => {
  const app = await renderApp({ user: NEW_USER });

  expect(app.getPath()).toBe('/onboarding');
});

test('shows Home once onboarding is complete', async () => {
  const app = await renderApp({ user: NEW_USER });

  await act(async () => app.runtime.session.setUser(RIDER));

  expect(app.getPath()).toBe('/');
});

test('explains the location permission while it is undetermined', async () => {
  const app = await renderApp({ deviceState: { locationPermission: 'undetermined' } });

  expect(app.getPath()).toBe('/location-permission');
});

test('does not explain the location permission again after it was declined', async () => {
  const options = {
    deviceState: { locationPermission: 'undetermined' as const },
    services: { storage: createMemoryStorage() },
  };
  const firstLaunch = await renderApp(options);
  await act(() => firstLaunch.runtime.locationPrompt.finish());
  screen.unmount();

  const secondLaunch = await renderApp(options);

  expect(secondLaunch.getPath()).toBe('/');
});

test('returns to Welcome after sign-out', async () => {
  const app = await renderApp({ path: '/settings' });

  await act(() => app.runtime.session.signOut());

  expect(app.getPath()).toBe('/welcome');
  expect(router.canGoBack()).toBe(false);
});

test('goes back to Welcome from a deep link to sign-in', async () => {
  const app = await renderApp({ user: null, path: '/phone' });

  await act(async () => goBack());

  expect(app.getPath()).toBe('/welcome');
});

test('gives a rider the Payment tab', async () => {
  await renderApp({ user: RIDER });

  expect(screen.getByText('Payment')).toBeOnTheScreen();
  expect(screen.queryByText('Earnings')).toBeNull();
});

test('gives a driver the Earnings tab', async () => {
  await renderApp({ user: DRIVER });

  expect(screen.getByText('Earnings')).toBeOnTheScreen();
  expect(screen.queryByText('Payment')).toBeNull();
});

test.each([
  ['a signed-in user', RIDER, '/'],
  ['a signed-out user', null, '/welcome'],
])('leads %s from an unknown link back into the app', async (_description, user, expectedPath) => {
  const app = await renderApp({ user, path: '/no-such-page' });

  await act(async () => fireEvent.press(screen.getByText('Back to Sameway')));

  expect(app.getPath()).toBe(expectedPath);
});
