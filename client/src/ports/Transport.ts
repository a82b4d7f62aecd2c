import type { RouteName, RouteRequest, RouteResponse } from '@sameway/contracts';
import type { RealtimeClient, RealtimeCredentials } from './RealtimeClient';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The server gave no answer, so the request may or may not have taken effect. */
export class ConnectionError extends Error {
  constructor(
    readonly reason: 'timeout' | 'unreachable',
    operationName: string,
  ) {
    super(`${operationName} failed: ${reason}`);
    this.name = 'ConnectionError';
  }
}

/** Rejects with `ApiError` on a refusal and with `ConnectionError` without an answer. */
export type SendRequest = <Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name> & { signal?: AbortSignal },
  accessToken?: string,
) => Promise<RouteResponse<Name>>;

/** The two channels to the server. */
export type Transport = {
  sendRequest: SendRequest;
  createRealtimeClient: (credentials: RealtimeCredentials) => RealtimeClient;
};
