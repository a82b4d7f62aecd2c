import { App } from '@sameway/client/src/App';
import { closeDialog } from '@sameway/client/src/components/dialogStore';
import { hideToast } from '@sameway/client/src/components/toastStore';
import type { Services } from '@sameway/client/src/ports/Services';
import type { AppRuntime } from '@sameway/client/src/runtime/AppRuntime';
import { createAppRuntime } from '@sameway/client/src/runtime/createAppRuntime';
import type { User } from '@sameway/contracts';
import { act, cleanup, render } from '@testing-library/react-native';
import { usePathname } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import path from 'node:path';
import { useEffect } from 'react';
import { createSimulatedDevice, type DeviceState, type SimulatedDevice } from '../device/simulatedDevice';
import './appState';
import { createFakeServer, type FakeServer, type FakeServerOptions } from './fakeServer';
import { buildRide, RIDER } from './fixtures';
import { createMemoryTokenStorage, TOKENS } from './memoryStorage';
import { createTestServices } from './testServices';

export const routeContext = requireContext(path.join(__dirname, '../../../../client/app'), true, /\.tsx$/);

type RenderAppOptions = Omit<FakeServerOptions, 'user'> & {
  /** The link that launches the app. */
  path?: string;
  /** Null launches the app signed out. */
  user?: User | null;
  deviceState?: Partial<DeviceState>;
  services?: Partial<Services>;
};

type RenderedApp = {
  runtime: AppRuntime;
  server: FakeServer;
  device: SimulatedDevice;
  getPath: () => string;
};

const runningRuntimes: AppRuntime[] = [];

afterEach(() => {
  cleanup();
  // Both stores are module state, which outlives the rendered app.
  hideToast();
  closeDialog(false);
  for (const runtime of runningRuntimes.splice(0)) runtime.stop();
});

const PathReporter = ({ onChange }: { onChange: (pathname: string) => void }): null => {
  const pathname = usePathname();
  useEffect(() => {
    onChange(pathname);
  }, [onChange, pathname]);
  return null;
};

/** Launches the app with its real routes and runtime, against a fake server and a simulated device. */
export const renderApp = async (options: RenderAppOptions = {}): Promise<RenderedApp> => {
  const { user = RIDER } = options;
  const server = createFakeServer({ ...options, user: user ?? RIDER });
  const device = createSimulatedDevice({
    locationPermission: 'precise',
    pushPermission: 'granted',
    position: buildRide().pickup,
    ...options.deviceState,
  });
  const tokenStorage = createMemoryTokenStorage(user ? TOKENS : null);
  const runtime = createAppRuntime(
    { ...createTestServices(device), tokenStorage, ...options.services },
    server.transport,
  );
  runningRuntimes.push(runtime);
  let currentPath = '';

  render(
    <App runtime={runtime} context={routeContext} location={options.path ?? '/'}>
      <PathReporter onChange={(pathname) => (currentPath = pathname)} />
    </App>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { runtime, server, device, getPath: () => currentPath };
};
