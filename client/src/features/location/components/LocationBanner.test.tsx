import { createSimulatedDevice } from '@sameway/dev-app/src/device/simulatedDevice';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { createMemoryTokenStorage, TOKENS } from '@sameway/dev-app/src/testing/memoryStorage';
import { createTestServices } from '@sameway/dev-app/src/testing/testServices';
import { act, cleanup, render, screen, userEvent } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import type { LocationPermission } from '../../../ports/LocationService';
import type { AppRuntime } from '../../../runtime/AppRuntime';
import { createAppRuntime } from '../../../runtime/createAppRuntime';
import { RuntimeContext } from '../../../runtime/runtimeContext';
import { locationStore } from '../state/locationStore';
import { LocationBanner } from './LocationBanner';

let runtime: AppRuntime;

const renderBanner = async (locationPermission: LocationPermission) => {
  const services = createTestServices(createSimulatedDevice({ locationPermission }));
  runtime = createAppRuntime(
    { ...services, tokenStorage: createMemoryTokenStorage(TOKENS) },
    createFakeServer({ user: RIDER }).transport,
  );
  await setImmediate();
  render(
    <RuntimeContext value={runtime}>
      <LocationBanner />
    </RuntimeContext>,
  );
};

afterEach(() => {
  cleanup();
  runtime.stop();
});

test.each(['denied', 'approximate'] as const)('links to the system settings when %s', async (permission) => {
  await renderBanner(permission);

  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(runtime.services.device.openSystemSettings).toHaveBeenCalled();
});

test('disappears once the user allows location', async () => {
  await renderBanner('undetermined');

  await userEvent.press(screen.getByRole('button', { name: 'Allow' }));

  expect(screen.toJSON()).toBeNull();
});

test('shows "Location unavailable" when the signal is lost', async () => {
  await renderBanner('precise');

  act(() => locationStore.setState({ isSignalLost: true }));

  expect(screen.getByText('Location unavailable')).toBeOnTheScreen();
});
