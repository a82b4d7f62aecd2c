import {
  ApiError,
  buildRoutePath,
  errorBodySchema,
  ROUTES,
  type RouteDefinition,
  type RouteName,
  type RouteResponse,
} from '@sameway/contracts';
import axios, { AxiosError, type AxiosResponse } from 'axios';
import { z } from 'zod';
import { ConnectionError, REQUEST_TIMEOUT_MS, type SendRequest } from '../../ports/Transport';
import { createApiError } from './createApiError';

type RequestParts = { params?: Record<string, string>; query?: object; body?: unknown; signal?: AbortSignal };

const GATEWAY_FAILURE_STATUSES = [502, 503, 504];
const errorResponseSchema = z.object({ error: errorBodySchema });

const translateError = (name: RouteName, error: unknown, hasTimeoutElapsed: boolean): unknown => {
  if (!axios.isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) return error;
  if (!error.response) {
    // React Native on Android reports OkHttp's call timeout as a network error.
    const isTimeout = error.code === AxiosError.ETIMEDOUT || hasTimeoutElapsed;
    return new ConnectionError(isTimeout ? 'timeout' : 'unreachable', name);
  }
  const { status } = error.response;
  const refusal = errorResponseSchema.safeParse(error.response.data);
  if (refusal.success) return createApiError(refusal.data.error);
  if (GATEWAY_FAILURE_STATUSES.includes(status)) return new ConnectionError('unreachable', name);
  return new ApiError('internal_error', `${name} failed with status ${status} and no error body`);
};

// A captive portal answers any request with 200 and an HTML page.
const isApiResponse = (route: RouteDefinition, response: AxiosResponse<unknown>): boolean =>
  route.response ? typeof response.data === 'object' : !response.data;

export const createRequestSender = (apiUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): SendRequest => {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: timeoutMs,
    transitional: { clarifyTimeoutError: true },
  });

  return async (name, request, accessToken) => {
    const route: RouteDefinition = ROUTES[name];
    const { params, query, body, signal } = request as RequestParts;
    const sentAtMs = Date.now();
    const response = await httpClient
      .request<unknown>({
        method: route.method,
        url: buildRoutePath(route.path, params),
        params: query,
        data: body,
        signal,
        headers: {
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(route.hasImageBody && { 'Content-Type': 'image/jpeg' }),
        },
      })
      .catch((error: unknown) => {
        throw translateError(name, error, Date.now() - sentAtMs >= timeoutMs);
      });
    if (!isApiResponse(route, response)) throw new ConnectionError('unreachable', name);
    return (route.response && response.data) as RouteResponse<typeof name>;
  };
};
