import { buildRide, DRIVER } from '@sameway/dev-app/src/testing/fixtures';
import { createMemoryStorage } from '@sameway/dev-app/src/testing/memoryStorage';
import { pressButton } from '@sameway/dev-app/src/testing/pressButton';
import { renderApp } from '@sameway/dev-app/src/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ConnectionError } from '../../ports/Transport';
import { goBack, goHome, openRide } from './navigationActions';

const activeRide = buildRide({ status: 'accepted' });
const RIDE_PATH = `/ride/${activeRide.id}`;

test('opens the active ride after a restart', async () => {
  const app = await renderApp({ state: { activeRide } });

  expect(app.getPath()).toBe(RIDE_PATH);
});

test('lets a driver complete the ride after a restart without an answer from the server', async () => {
  const ride = buildRide({ status: 'in_progress', viewerRole: 'driver' });
  const storage = createMemoryStorage();
  await storage.setItem(`ride.active.${DRIVER.id}`, JSON.stringify(ride));
  const rejectWithTimeout = () => Promise.reject(new ConnectionError('timeout', 'request'));
  await renderApp({
    user: DRIVER,
    services: { storage },
    deviceState: { position: ride.dropoff },
    routes: { getUserState: rejectWithTimeout, getRide: rejectWithTimeout, completeRide: rejectWithTimeout },
  });
  await pressButton('Complete');

  expect(await screen.findByText('Waiting for signal')).toBeOnTheScreen();
});

test('opens a ride that becomes active on another tab', async () => {
  const app = await renderApp({ user: DRIVER, path: '/history' });

  await act(async () => app.server.sendRide({ ...activeRide, viewerRole: 'driver' }));

  expect(app.getPath()).toBe(RIDE_PATH);
});

test('goes back from a new ride to Home, not to the screen that requested it', async () => {
  const app = await renderApp({ path: '/settings/phone' });
  await act(async () => app.server.sendRide(activeRide));

  await act(async () => goBack());

  expect(app.getPath()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

test('opens a deep link to the active ride once, above Home', async () => {
  const app = await renderApp({ state: { activeRide }, path: RIDE_PATH });

  await act(async () => goBack());

  expect(app.getPath()).toBe('/');
});

test('stays on the tabs when the status changes after the user left the ride', async () => {
  const app = await renderApp({ state: { activeRide } });
  await act(async () => goBack());

  await act(async () => app.server.sendRide(buildRide({ status: 'arrived' })));

  expect(app.getPath()).toBe('/');
  expect(await screen.findByLabelText('Ride in progress: Daniel has arrived')).toBeOnTheScreen();
});

test('leads back to the ride from the bar above the tabs', async () => {
  const app = await renderApp({ state: { activeRide } });
  await act(async () => goBack());

  fireEvent.press(await screen.findByLabelText(/^Ride in progress/));

  expect(app.getPath()).toBe(RIDE_PATH);
});

test('returns to a ride that is already in the stack', async () => {
  const app = await renderApp({ state: { activeRide } });
  await act(async () => router.push('/settings/phone'));

  await act(async () => openRide(activeRide.id));

  expect(app.getPath()).toBe(RIDE_PATH);
});

test('opens the completion screen when the ride completes', async () => {
  const app = await renderApp({ state: { activeRide } });

  await act(async () => app.server.sendRide(buildRide({ status: 'completed' })));

  expect(app.getPath()).toBe(`${RIDE_PATH}/complete`);
});

test('opens an unrated ride after a restart', async () => {
  const app = await renderApp({ state: { completedRide: buildRide({ status: 'completed' }) } });

  expect(app.getPath()).toBe(`${RIDE_PATH}/complete`);
});

test('does not reopen a completion screen that the user has left', async () => {
  const app = await renderApp({ state: { completedRide: buildRide({ status: 'completed' }) } });
  await act(async () => goHome());

  await act(() => app.runtime.rides.resynchronize());

  expect(app.getPath()).toBe('/');
});

test('reminds a driver on the tabs of a payment to confirm', async () => {
  const completedRide = buildRide({ status: 'completed', viewerRole: 'driver' });
  await renderApp({ user: DRIVER, state: { completedRide } });

  await act(async () => goHome());

  expect(await screen.findByLabelText('Confirm payment: Maya')).toBeOnTheScreen();
});

test('shows a driver on the tabs that the rider has cancelled', async () => {
  const app = await renderApp({
    user: DRIVER,
    state: { activeRide: { ...activeRide, viewerRole: 'driver' } },
  });
  await act(async () => goBack());

  await act(async () => app.server.sendRide(buildRide({ status: 'cancelled', viewerRole: 'driver' })));

  expect(app.getPath()).toBe(RIDE_PATH);
});

test('does not reopen a ride that the user cancelled', async () => {
  const app = await renderApp({ state: { activeRide } });
  await act(async () => goBack());

  await act(async () => app.server.sendRide(buildRide({ status: 'cancelled', cancelledBy: 'rider' })));

  expect(app.getPath()).toBe('/');
});
