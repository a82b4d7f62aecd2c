import type { RealtimeClient, RealtimeStatus } from '@sameway/client/src/ports/RealtimeClient';
import { ConnectionError, type SendRequest, type Transport } from '@sameway/client/src/ports/Transport';
import {
  ApiError,
  isRideActive,
  type ClientEventName,
  type ClientEventPayload,
  type ClientEventResults,
  type Ride,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  type ServerEventName,
  type ServerEventPayloads,
  type User,
  type UserState,
} from '@sameway/contracts';
import { EventEmitter } from 'node:events';
import { createStore } from 'zustand/vanilla';

type Awaitable<Value> = Value | Promise<Value>;

type RouteHandlers = {
  [Name in RouteName]?: (request: RouteRequest<Name>, accessToken?: string) => Awaitable<RouteResponse<Name>>;
};
type EventHandlers = {
  [Name in ClientEventName]?: (payload: ClientEventPayload<Name>) => Awaitable<ClientEventResults[Name]>;
};

export type FakeServerOptions = {
  user: User;
  state?: Partial<UserState>;
  routes?: RouteHandlers;
  events?: EventHandlers;
};

export type FakeServer = {
  transport: Transport;
  /** A test may replace a handler at any time. Without one, the answer is `not_found`. */
  routes: RouteHandlers;
  events: EventHandlers;
  /** The requests of a route, or the payloads of a client event, oldest first. */
  listRequests: (name: RouteName | ClientEventName) => unknown[];
  /** Changes what `getRide` and `getUserState` answer, without an event. */
  setRide: (ride: Ride) => void;
  /** `setRide`, then `ride:status`. */
  sendRide: (ride: Ride) => void;
  sendEvent: <Name extends ServerEventName>(name: Name, payload: ServerEventPayloads[Name]) => void;
  setIsReachable: (isReachable: boolean) => void;
};

/** An in-process server that answers what the test tells it to. It has no ride rules. */
export const createFakeServer = (options: FakeServerOptions): FakeServer => {
  const state: Omit<UserState, 'serverTime'> = {
    availability: { online: false },
    activeRide: null,
    pendingOffer: null,
    completedRide: null,
    ...options.state,
  };
  const ridesById = new Map<string, Ride>();
  for (const ride of [state.activeRide, state.completedRide]) if (ride) ridesById.set(ride.id, ride);
  const requests: { name: string; request: unknown }[] = [];
  const serverEvents = new EventEmitter().setMaxListeners(0);
  const statusStore = createStore<RealtimeStatus>(() => 'stopped');
  let isReachable = true;

  const getRide = (rideId: string): Ride => {
    const ride = ridesById.get(rideId);
    if (!ride) throw new ApiError('not_found', `No ride has id ${rideId}`);
    return ride;
  };

  const routes: RouteHandlers = {
    getOperatorLinks: () => ({ supportUrl: null, privacyPolicyUrl: null, termsUrl: null }),
    getUser: () => options.user,
    getUserState: () => ({ serverTime: new Date().toISOString(), ...state }),
    getRide: ({ params }) => getRide(params.id),
    getPrivacyPrefs: () => ({
      firstNameOnly: true,
      shareLocationOnlyInRide: true,
      requirePickupPin: false,
      pushRideUpdates: true,
      pushChat: true,
    }),
    signOut: () => undefined,
    ...options.routes,
  };
  const events: EventHandlers = {
    'presence:update': () => ({}),
    'ride:join': ({ rideId }) => ({ ride: getRide(rideId) }),
    ...options.events,
  };

  const answer = async (name: string, handler: unknown, request: unknown, token?: string): Promise<never> => {
    if (!isReachable) throw new ConnectionError('unreachable', name);
    requests.push({ name, request });
    if (!handler) throw new ApiError('not_found', `The fake server has no handler for ${name}`);
    return (handler as (request: unknown, token?: string) => Promise<never>)(request, token);
  };

  const sendRequest: SendRequest = (name, request, token) => answer(name, routes[name], request, token);
  const connect = (): void => statusStore.setState(isReachable ? 'connected' : 'interrupted');

  const realtime: RealtimeClient = {
    start: connect,
    stop: () => statusStore.setState('stopped'),
    reconnectNow: () => undefined,
    getStatus: statusStore.getState,
    onStatusChange: (listener) => statusStore.subscribe((status) => listener(status)),
    on: (name, listener) => {
      serverEvents.on(name, listener);
      return () => void serverEvents.off(name, listener);
    },
    emit: (name, payload) => answer(name, events[name], payload),
  };

  const sendEvent: FakeServer['sendEvent'] = (name, payload) => {
    if (statusStore.getState() === 'connected') serverEvents.emit(name, payload);
  };

  const setRide = (ride: Ride): void => {
    ridesById.set(ride.id, ride);
    state.activeRide = isRideActive(ride.status) ? ride : null;
    state.completedRide = ride.status === 'completed' ? ride : null;
  };

  return {
    transport: { sendRequest, createRealtimeClient: () => realtime },
    routes,
    events,
    setRide,
    sendEvent,
    listRequests: (name) => requests.filter((entry) => entry.name === name).map((entry) => entry.request),
    sendRide: (ride) => {
      setRide(ride);
      sendEvent('ride:status', { rideId: ride.id, status: ride.status, version: ride.version, ride });
    },
    setIsReachable: (nextIsReachable) => {
      isReachable = nextIsReachable;
      if (statusStore.getState() !== 'stopped') connect();
    },
  };
};
