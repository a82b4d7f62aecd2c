import type { ServerEventPayloads, ShareEventPayloads } from '@sameway/contracts';

type EventOf<Payloads> = {
  [Name in keyof Payloads]: { event: Name; payload: Payloads[Name] };
}[keyof Payloads];

export type Delivery =
  | ({ userId: string } & EventOf<ServerEventPayloads>)
  | ({ shareToken: string } & EventOf<ShareEventPayloads>);

export type EventPublisher = {
  /**
   * Delivers to this process's sockets at once and to other processes in one batch. Never throws.
   * A share viewer is disconnected after it receives a trip whose status is `ended`.
   */
  publish: (deliveries: Delivery[]) => void;
  /** Call after removing all of the user's sessions, or one: every process drops their tokens and sockets. */
  disconnectUser: (userId: string, sessionId?: string) => void;
};
