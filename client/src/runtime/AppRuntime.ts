import type { CallRoute } from '@sameway/contracts';
import type { QueryClient } from '@tanstack/react-query';
import type { Chat } from '../features/chat/startChat';
import type { Connectivity } from '../features/connectivity/createConnectivity';
import type { TransitionQueue } from '../features/driver/state/createTransitionQueue';
import type { RideState } from '../features/ride/createRideState';
import type { LocationPrompt } from '../features/session/createLocationPrompt';
import type { Session } from '../features/session/createSession';
import type { PushService } from '../ports/PushService';
import type { RealtimeClient } from '../ports/RealtimeClient';
import type { Services } from '../ports/Services';

/** The part of the app that needs neither views nor a device. */
export type CoreRuntime = {
  api: CallRoute;
  realtime: RealtimeClient;
  queryClient: QueryClient;
  session: Session;
  connectivity: Connectivity;
  rides: RideState;
  chat: Chat;
  setHasNetwork: (hasNetwork: boolean) => void;
  setIsForeground: (isForeground: boolean) => void;
  /** Closes the connection and cancels every timer. */
  stop: () => void;
};

/** Everything that runs without views. The background location task depends on that. */
export type AppRuntime = CoreRuntime & {
  services: Services;
  push: PushService;
  locationPrompt: LocationPrompt;
  transitionQueue: TransitionQueue;
};
