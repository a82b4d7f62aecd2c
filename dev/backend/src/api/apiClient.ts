import {
  ApiError,
  buildRoutePath,
  ROUTES,
  type CallRoute,
  type ErrorBody,
  type RouteDefinition,
  type RouteName,
  type TokenPair,
} from '@sameway/contracts';

export type ApiClient = {
  baseUrl: string;
  /** Refreshes the tokens and retries once when the access token has expired. */
  call: CallRoute;
  getTokens: () => TokenPair;
  refreshTokens: () => Promise<void>;
};

export type UntypedRequest = {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
};

export const toApiError = ({ code, message, ...details }: ErrorBody): ApiError =>
  new ApiError(code, message, details);

export const isUnauthenticated = (error: unknown): boolean =>
  error instanceof ApiError && error.code === 'unauthenticated';

/** Sends one request without type checks or a retry. */
export const sendRouteRequest = (
  baseUrl: string,
  name: RouteName,
  { params, query = {}, body, headers, signal }: UntypedRequest,
  accessToken?: string,
): Promise<Response> => {
  const route: RouteDefinition = ROUTES[name];
  const url = new URL(baseUrl + buildRoutePath(route.path, params));
  for (const [key, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(key, String(value));
  }
  return fetch(url, {
    method: route.method.toUpperCase(),
    headers: {
      ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && { 'content-type': route.hasImageBody ? 'image/jpeg' : 'application/json' }),
      ...headers,
    },
    body: body instanceof ArrayBuffer ? body : JSON.stringify(body),
    signal,
  });
};

/** Without `initialTokens`, the client can call only public routes. */
export const createApiClient = (baseUrl: string, initialTokens?: TokenPair): ApiClient => {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | null = null;

  const getTokens = (): TokenPair => {
    if (tokens === undefined) throw new Error('the API client was created without initialTokens');
    return tokens;
  };

  const callOnce = async (name: RouteName, request: UntypedRequest): Promise<unknown> => {
    const response = await sendRouteRequest(baseUrl, name, request, tokens?.accessToken);
    if (response.status === 204) return undefined;
    const responseBody: unknown = await response.json();
    if (!response.ok) throw toApiError((responseBody as { error: ErrorBody }).error);
    return responseBody;
  };

  const rotateTokens = async (): Promise<void> => {
    tokens = (await callOnce('refreshTokens', {
      body: { refreshToken: getTokens().refreshToken },
    })) as TokenPair;
  };

  const refreshTokens = (): Promise<void> =>
    (pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null)));

  const call = async (name: RouteName, request: UntypedRequest): Promise<unknown> => {
    try {
      return await callOnce(name, request);
    } catch (error) {
      if (tokens === undefined || !isUnauthenticated(error)) throw error;
      await refreshTokens();
      return callOnce(name, request);
    }
  };

  return { baseUrl, call: call as CallRoute, getTokens, refreshTokens };
};
