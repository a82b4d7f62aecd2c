import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../../ports/Storage';
import type { CoreRuntime } from '../../../runtime/AppRuntime';
import { readJson, writeJson } from '../../../storage/jsonStorage';
import { hasErrorCode, isTransientError } from '../../connectivity/errorMessages';
import { getServerNowMs } from '../../connectivity/serverClock';
import { sendWithUnsentFixes } from '../../location/state/unsentFixes';
import {
  addTransition,
  listSendableTransitions,
  queuedTransitionSchema,
  refusePin,
  type QueuedTransition,
  type TransitionStatus,
} from '../core/transitions';

const RETRY_DELAY_MS = 5_000;
const ROUTE_BY_STATUS = {
  arrived: 'arriveAtPickup',
  in_progress: 'startRide',
  completed: 'completeRide',
} as const;

const storedQueueSchema = z.object({ rideId: z.string(), transitions: z.array(queuedTransitionSchema) });

/** A driver has one ride at a time, so the queue holds the transitions of one ride, oldest first. */
type QueueState = {
  rideId: string | null;
  transitions: QueuedTransition[];
  /** The error with which the server refused the latest transition, or null. */
  refusal: unknown;
};

type TransitionRequest = { rideId: string; status: TransitionStatus; pin?: string };

export type TransitionQueue = {
  store: StoreApi<QueueState>;
  /** Resolves after the first attempt to send the transition. Never rejects. */
  enqueue: (request: TransitionRequest) => Promise<void>;
  stop: () => void;
};

const EMPTY_STATE: QueueState = { rideId: null, transitions: [], refusal: null };

const getStorageKey = (userId: string): string => `driver.transitions.${userId}`;

const markDelayed = (transitions: QueuedTransition[]): QueuedTransition[] =>
  transitions.map((transition) => ({ ...transition, isDelayed: true }));

/** Sends the driver's Arrived, Start ride and Complete in order, across outages and restarts. */
export const createTransitionQueue = (
  { api, connectivity, rides, session }: CoreRuntime,
  storage: KeyValueStorage,
): TransitionQueue => {
  const store = createStore<QueueState>(() => EMPTY_STATE);
  let pendingFlush = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const getUserId = (): string | undefined => session.store.getState().user?.id;

  const updateState = (changes: Partial<QueueState>): void => {
    const userId = getUserId();
    if (userId === undefined) return;
    store.setState(changes);
    const { rideId, transitions } = store.getState();
    writeJson(storage, getStorageKey(userId), transitions.length === 0 ? null : { rideId, transitions });
  };

  const handleFailure = (error: unknown): void => {
    const { transitions } = store.getState();
    if (isTransientError(error)) {
      updateState({ transitions: markDelayed(transitions) });
      if (!isStopped) retryTimer = setTimeout(() => void flushQueue(), RETRY_DELAY_MS);
      return;
    }
    const remainingTransitions = hasErrorCode(error, 'wrong_pin') ? refusePin(transitions) : [];
    updateState({ transitions: remainingTransitions, refusal: error });
    void rides.resynchronize();
  };

  const sendTransitions = async (): Promise<void> => {
    clearTimeout(retryTimer);
    const { rideId, transitions } = store.getState();
    const [transition] = listSendableTransitions(transitions);
    if (rideId === null || transition === undefined) return;
    const { status, tappedAtMs, pin } = transition;
    // A sign-out or another ride can replace the queue during the request.
    const isCurrentRide = (): boolean => store.getState().rideId === rideId;
    try {
      const ageMs = Math.max(0, Date.now() - tappedAtMs);
      const ride = await sendWithUnsentFixes((positions) =>
        api(ROUTE_BY_STATUS[status], { params: { id: rideId }, body: { ageMs, positions, pin } }),
      );
      if (!isCurrentRide()) return;
      rides.applyRide(ride);
      updateState({ transitions: store.getState().transitions.slice(1) });
      await sendTransitions();
    } catch (error) {
      if (isCurrentRide()) handleFailure(error);
    }
  };

  const flushQueue = (): Promise<void> => (pendingFlush = pendingFlush.then(sendTransitions));

  const enqueue = ({ rideId, status, pin }: TransitionRequest): Promise<void> => {
    const state = store.getState();
    const transitions = addTransition(state.rideId === rideId ? state.transitions : [], {
      status,
      pin,
      tappedAtMs: Date.now(),
      serverTime: new Date(getServerNowMs()).toISOString(),
      isDelayed: connectivity.store.getState().status === 'offline',
      isPinRefused: false,
    });
    updateState({ rideId, transitions, refusal: null });
    return flushQueue();
  };

  const restoreState = async (): Promise<void> => {
    await session.whenRestored;
    const userId = getUserId();
    if (userId === undefined) return;
    const storedQueue = await readJson(storage, getStorageKey(userId), storedQueueSchema);
    if (!storedQueue || getUserId() !== userId || store.getState().rideId !== null) return;
    store.setState({ rideId: storedQueue.rideId, transitions: markDelayed(storedQueue.transitions) });
    await flushQueue();
  };

  const unsubscribers = [
    connectivity.store.subscribe(({ status }) => {
      if (status !== 'offline') void flushQueue();
    }),
    session.onSignOut((userId) => {
      store.setState(EMPTY_STATE);
      return storage.removeItem(getStorageKey(userId));
    }),
  ];
  void restoreState();

  return {
    store,
    enqueue,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
};
