import { errorBodySchema, type Acknowledgement, type ServerEventName } from '@sameway/contracts';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import type { RealtimeClient, RealtimeCredentials, RealtimeStatus } from '../../ports/RealtimeClient';
import { ConnectionError, REQUEST_TIMEOUT_MS } from '../../ports/Transport';
import { createApiError } from './createApiError';
import { getReconnectDelayMs } from './reconnectDelay';

type SocketClientOptions = {
  apiUrl: string;
  credentials: RealtimeCredentials;
  acknowledgementTimeoutMs?: number;
  getDelayMs?: (failureCount: number, jitter: number) => number;
};

type Subscription = { name: ServerEventName; listener: (payload: never) => void };

const isTokenRejection = (error: Error): boolean =>
  'data' in error &&
  errorBodySchema.pick({ code: true }).safeParse(error.data).data?.code === 'unauthenticated';

/**
 * Socket.IO's own reconnection stops after a rejected handshake or a server disconnect, and replays buffered
 * events. Every attempt therefore opens a new socket, and one backoff covers every cause.
 */
export const createSocketClient = ({
  apiUrl,
  credentials,
  acknowledgementTimeoutMs = REQUEST_TIMEOUT_MS,
  getDelayMs = getReconnectDelayMs,
}: SocketClientOptions): RealtimeClient => {
  const statusStore = createStore<RealtimeStatus>(() => 'stopped');
  const subscriptions = new Set<Subscription>();
  let socket: Socket | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  const closeSocket = (): void => {
    clearTimeout(retryTimer);
    socket?.off().offAny().disconnect();
    socket = undefined;
  };

  const scheduleRetry = (status: RealtimeStatus): void => {
    closeSocket();
    retryTimer = setTimeout(openSocket, getDelayMs(failureCount, Math.random()));
    failureCount += 1;
    statusStore.setState(status);
  };

  const handleConnectError = async (error: Error, accessToken: string | undefined): Promise<void> => {
    if (!isTokenRejection(error)) {
      scheduleRetry('interrupted');
      return;
    }
    // An access token that expired between connections is routine, so only a repeated failure is reported.
    scheduleRetry(failureCount <= 1 ? statusStore.getState() : 'interrupted');
    // If the renewal fails, the next handshake is rejected too and renews again.
    await credentials.renewAccessToken(accessToken).catch(() => undefined);
  };

  const openSocket = (): void => {
    closeSocket();
    const accessToken = credentials.getAccessToken();
    socket = io(apiUrl, {
      transports: ['websocket'],
      auth: { token: accessToken },
      forceNew: true,
      reconnection: false,
      timeout: REQUEST_TIMEOUT_MS,
    });
    socket.on('connect', () => {
      failureCount = 0;
      statusStore.setState('connected');
    });
    socket.on('connect_error', (error) => void handleConnectError(error, accessToken));
    socket.on('disconnect', () => scheduleRetry(failureCount === 0 ? 'connecting' : 'interrupted'));
    socket.onAny((name: string, payload: unknown) => {
      for (const subscription of subscriptions)
        if (subscription.name === name) subscription.listener(payload as never);
    });
  };

  return {
    start: () => {
      failureCount = 0;
      openSocket();
      statusStore.setState('connecting');
    },
    stop: () => {
      closeSocket();
      statusStore.setState('stopped');
    },
    reconnectNow: () => {
      if (!socket && statusStore.getState() !== 'stopped') openSocket();
    },
    getStatus: statusStore.getState,
    onStatusChange: (listener) => statusStore.subscribe((status) => listener(status)),
    on: (name, listener) => {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit: async (name, payload) => {
      const sendingSocket = socket;
      if (!sendingSocket?.connected) throw new ConnectionError('unreachable', name);
      const acknowledgement = (await sendingSocket
        .timeout(acknowledgementTimeoutMs)
        .emitWithAck(name, payload)
        .catch(() => {
          if (!sendingSocket.connected) throw new ConnectionError('unreachable', name);
          // The connection is probably half-open, which the heartbeat would take up to 45 s to detect.
          scheduleRetry('connecting');
          throw new ConnectionError('timeout', name);
        })) as Acknowledgement<typeof name>;
      if (!acknowledgement.ok) throw createApiError(acknowledgement.error);
      return acknowledgement;
    },
  };
};
