import type {
  Acknowledgement,
  ClientEventName,
  ClientEventPayload,
  ClientEventResults,
  ClientToServerEvents,
  ErrorBody,
  ServerToClientEvents,
} from '@sameway/contracts';
import { io, type ManagerOptions, type Socket } from 'socket.io-client';
import { isUnauthenticated, toApiError, type ApiClient } from './apiClient';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const HANDSHAKE_RETRY_MS = 1_000;

export type SocketClient = {
  socket: Socket<ServerToClientEvents, ClientToServerEvents>;
  /** Resolves with the acknowledgement's result, or rejects with its ApiError. */
  emit: <Name extends ClientEventName>(
    name: Name,
    payload: ClientEventPayload<Name>,
  ) => Promise<ClientEventResults[Name]>;
  close: () => void;
};

type HandshakeError = Error & { data?: ErrorBody };

/** Creates a socket that is not connected yet, so that listeners can be added first. */
export const createSocket = (
  url: string,
  getToken: () => unknown,
  options: Partial<ManagerOptions> = {},
): Socket =>
  io(url, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    auth: (callback) => callback({ token: getToken() }),
    ...options,
  });

/** Rejects with an ApiError, and closes the socket, if the server refuses the handshake. */
export const openSocket = (socket: Socket): Promise<void> =>
  new Promise((resolve, reject) => {
    const handleError = (error: HandshakeError): void => {
      socket.close();
      reject(error.data ? toApiError(error.data) : error);
    };
    socket.once('connect_error', handleError);
    socket.once('connect', () => {
      socket.off('connect_error', handleError);
      resolve();
    });
    socket.connect();
  });

/** Opens `socket` for the client's user. It then reconnects, with fresh tokens if needed, until it is closed. */
export const openUserSocket = async (client: ApiClient, socket: Socket): Promise<SocketClient> => {
  let isClosed = false;

  const reconnect = (): void => {
    if (!isClosed) socket.connect();
  };

  await openSocket(socket).catch(async (error: unknown) => {
    if (!isUnauthenticated(error)) throw error;
    await client.refreshTokens();
    await openSocket(socket);
  });

  // Socket.IO reconnects by itself after a transport failure, but not after a refused handshake.
  socket.on('connect_error', (error: HandshakeError) => {
    if (socket.active) return;
    const scheduleReconnection = (): void => void setTimeout(reconnect, HANDSHAKE_RETRY_MS).unref();
    if (error.data?.code === 'unauthenticated') client.refreshTokens().then(reconnect, scheduleReconnection);
    else scheduleReconnection();
  });

  return {
    socket,
    emit: async <Name extends ClientEventName>(name: Name, payload: ClientEventPayload<Name>) => {
      const acknowledgement = (await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(name, payload)) as Acknowledgement<ClientEventName>;
      if (!acknowledgement.ok) throw toApiError(acknowledgement.error);
      return acknowledgement as object as ClientEventResults[Name];
    },
    close: () => {
      isClosed = true;
      socket.close();
    },
  };
};

export const connectSocket = (client: ApiClient, options?: Partial<ManagerOptions>): Promise<SocketClient> =>
  openUserSocket(
    client,
    createSocket(client.baseUrl, () => client.getTokens().accessToken, options),
  );
