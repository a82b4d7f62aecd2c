import { focusManager, onlineManager } from '@tanstack/react-query';
import { startChat } from '../features/chat/startChat';
import { createConnectivity } from '../features/connectivity/createConnectivity';
import { createQueryClient } from '../features/connectivity/createQueryClient';
import { createRideState } from '../features/ride/createRideState';
import { startRidePersistence } from '../features/ride/startRidePersistence';
import { startRideSynchronization } from '../features/ride/startRideSynchronization';
import { createSession } from '../features/session/createSession';
import type { KeyValueStorage, TokenStorage } from '../ports/Storage';
import type { Transport } from '../ports/Transport';
import type { CoreRuntime } from './AppRuntime';

type Dependencies = { transport: Transport; tokenStorage: TokenStorage; storage: KeyValueStorage };

export const createCoreRuntime = ({ transport, tokenStorage, storage }: Dependencies): CoreRuntime => {
  const queryClient = createQueryClient();
  const connectivity = createConnectivity(transport.sendRequest);
  const { session, api, credentials } = createSession({
    sendRequest: connectivity.sendRequest,
    tokenStorage,
    storage,
  });
  const realtime = transport.createRealtimeClient(credentials);
  const rides = createRideState(api, queryClient);
  const chat = startChat({ api, realtime, queryClient, session, storage });
  let stopRideSynchronization: (() => void) | undefined;
  let hadNetwork = true;

  const isSignedIn = (): boolean => session.store.getState().status === 'signedIn';

  const startUserActivity = (): void => {
    stopRideSynchronization = startRideSynchronization({ rides, realtime, queryClient });
    realtime.start();
    void session.refreshUser();
  };

  const stopUserActivity = (): void => {
    stopRideSynchronization?.();
    realtime.stop();
    queryClient.clear();
    rides.reset();
  };

  const resynchronizeWithServer = (): void => {
    if (!isSignedIn()) return;
    realtime.reconnectNow();
    void rides.resynchronize();
    void session.refreshUser();
  };

  onlineManager.setOnline(true);
  const unsubscribers = [
    startRidePersistence({ rides, session, queryClient, storage }),
    session.store.subscribe((state, previousState) => {
      if (state.status === previousState.status) return;
      if (state.status === 'signedIn') startUserActivity();
      if (previousState.status === 'signedIn') stopUserActivity();
    }),
    realtime.onStatusChange((status) =>
      connectivity.report({ isRealtimeInterrupted: status === 'interrupted' }),
    ),
    connectivity.store.subscribe(({ status }, previousState) => {
      onlineManager.setOnline(status !== 'offline');
      if (previousState.status === 'offline') resynchronizeWithServer();
    }),
  ];

  return {
    api,
    realtime,
    queryClient,
    session,
    connectivity,
    rides,
    chat,
    setHasNetwork: (hasNetwork) => {
      if (hasNetwork === hadNetwork) return;
      hadNetwork = hasNetwork;
      // A socket from before the outage can look connected and be dead, so it is replaced.
      if (hasNetwork && isSignedIn()) realtime.start();
      connectivity.report({ hasNetwork, isServerReachable: true });
    },
    setIsForeground: (isForeground) => {
      focusManager.setFocused(isForeground);
      if (isForeground) resynchronizeWithServer();
    },
    stop: () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      chat.stop();
      stopUserActivity();
      connectivity.stop();
    },
  };
};
