import { AppState } from 'react-native';
import { createNetworkTransport } from '../adapters/network/createNetworkTransport';
import { createTransitionQueue } from '../features/driver/state/createTransitionQueue';
import { createLocationPrompt } from '../features/session/createLocationPrompt';
import type { Services } from '../ports/Services';
import type { AppRuntime } from './AppRuntime';
import { createCoreRuntime } from './createCoreRuntime';
import { RUNTIME_SERVICES } from './runtimeServices';

/** An entry point calls this once, at module scope, because a headless launch mounts no views. */
export const createAppRuntime = (
  services: Services,
  transport = createNetworkTransport(services.apiUrl),
): AppRuntime => {
  const core = createCoreRuntime({
    transport,
    tokenStorage: services.tokenStorage,
    storage: services.storage,
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    core.setIsForeground(appState === 'active'),
  );
  const stopWatchingNetwork = services.device.watchNetwork(core.setHasNetwork);

  const runtime: AppRuntime = {
    ...core,
    services,
    push: services.createPushService(core.realtime),
    locationPrompt: createLocationPrompt(services),
    transitionQueue: createTransitionQueue(core, services.storage),
    stop: () => {
      runtime.transitionQueue.stop();
      for (const stopService of serviceStoppers) stopService();
      stopWatchingNetwork();
      appStateSubscription.remove();
      core.stop();
    },
  };
  const serviceStoppers = RUNTIME_SERVICES.map((startService) => startService(runtime));
  return runtime;
};
