import type { ClientEventName, ClientEventPayload, ClientEventResults } from '@sameway/contracts';

/** A handler receives a validated payload. It refuses by throwing `ApiError`. */
export type EventHandlers = {
  [Name in ClientEventName]: (
    userId: string,
    payload: ClientEventPayload<Name>,
  ) => ClientEventResults[Name] | Promise<ClientEventResults[Name]>;
};
