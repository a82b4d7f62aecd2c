import type {
  ClientEventName,
  ClientEventPayload,
  ClientEventResults,
  ServerEventName,
  ServerEventPayloads,
} from '@sameway/contracts';

/** `interrupted` means that a connection attempt failed and another is scheduled. */
export type RealtimeStatus = 'stopped' | 'connecting' | 'connected' | 'interrupted';

export type RealtimeClient = {
  /** Connects, replacing any open connection, and keeps reconnecting until `stop`. */
  start: () => void;
  stop: () => void;
  /** Skips the remaining backoff. Has no effect while connected or stopped. */
  reconnectNow: () => void;
  getStatus: () => RealtimeStatus;
  /** Each subscription returns its unsubscribe function and outlives reconnections. */
  onStatusChange: (listener: (status: RealtimeStatus) => void) => () => void;
  on: <Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEventPayloads[Name]) => void,
  ) => () => void;
  /**
   * Resolves with the acknowledgement. Rejects with `ApiError` on a refusal, and with `ConnectionError`
   * while disconnected or on timeout. A rejected event is never sent later.
   */
  emit: <Name extends ClientEventName>(
    name: Name,
    payload: ClientEventPayload<Name>,
  ) => Promise<ClientEventResults[Name]>;
};

export type RealtimeCredentials = {
  /** Called before every connection attempt. */
  getAccessToken: () => string | undefined;
  /** Called after the server rejected `accessToken` in the handshake. */
  renewAccessToken: (accessToken: string | undefined) => Promise<unknown>;
};
