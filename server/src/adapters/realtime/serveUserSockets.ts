import { ApiError, CLIENT_EVENT_SCHEMAS, type ClientEventName } from '@sameway/contracts';
import type { Authenticator } from '../../core/auth/authenticator';
import type { SessionRepository } from '../../ports/AuthRepositories';
import type { Logger } from '../../ports/Logger';
import type { Metrics } from '../metrics/createMetrics';
import { parseInput } from '../protocol/parseInput';
import { toErrorBody } from '../protocol/toErrorBody';
import type { RateLimiter } from '../rateLimit/createRateLimiter';
import type { RateLimitName } from '../rateLimit/rateLimits';
import type { SocketData, SocketServer } from './createSocketServer';
import type { EventHandlers } from './eventHandlers';
import { getUserRoom } from './rooms';

const RATE_LIMIT_BY_EVENT: Record<ClientEventName, RateLimitName> = {
  'presence:update': 'positionEventsPerUser',
  'chat:send': 'chatMessagesPerUser',
  'chat:read': 'otherEventsPerUser',
  'offer:respond': 'otherEventsPerUser',
  'ride:join': 'otherEventsPerUser',
};

type UserSocketDependencies = {
  handlers: EventHandlers;
  authenticator: Authenticator;
  rateLimiter: RateLimiter;
  metrics: Metrics;
  logger: Logger;
};

const isClientEventName = (name: unknown): name is ClientEventName =>
  typeof name === 'string' && Object.hasOwn(CLIENT_EVENT_SCHEMAS, name);

export const serveUserSockets = (
  io: SocketServer,
  { handlers, authenticator, rateLimiter, metrics, logger }: UserSocketDependencies,
): void => {
  const authenticateHandshake = async (token: unknown): Promise<SocketData> => {
    const { userId, sessionId } = await authenticator.authenticate(token);
    await rateLimiter.consume('socketConnectionsPerUser', userId);
    return { userId, sessionId };
  };

  const runEvent = async (userId: string, name: unknown, payload: unknown): Promise<object> => {
    if (!isClientEventName(name)) throw new ApiError('not_found', 'No client event has this name');
    await rateLimiter.consume(RATE_LIMIT_BY_EVENT[name], userId);
    const handleEvent = handlers[name] as (userId: string, payload: unknown) => object | Promise<object>;
    return handleEvent(userId, parseInput<unknown>(CLIENT_EVENT_SCHEMAS[name], payload, 'payload'));
  };

  const receiveEvent = async (userId: string, name: unknown, eventArguments: unknown[]): Promise<void> => {
    const startedAtMs = performance.now();
    const operation = isClientEventName(name) ? name : 'unknown';
    const lastArgument = eventArguments.at(-1);
    const acknowledge =
      typeof lastArgument === 'function' ? (lastArgument as (result: object) => void) : undefined;
    try {
      const result = await runEvent(userId, name, eventArguments[0]);
      acknowledge?.({ ok: true, ...result });
      metrics.recordEvent(operation, 'ok', startedAtMs);
    } catch (error) {
      const errorBody = toErrorBody(error, operation, logger);
      acknowledge?.({ ok: false, error: errorBody });
      metrics.recordEvent(operation, errorBody.code, startedAtMs);
    }
  };

  io.use((socket, next) => {
    authenticateHandshake(socket.handshake.auth.token).then(
      (data) => {
        socket.data = data;
        next();
      },
      (error: unknown) => {
        const data = toErrorBody(error, 'handshake', logger);
        next(Object.assign(new Error(data.code), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { userId } = socket.data;
    void socket.join(getUserRoom(userId));
    socket.onAny(
      (name: unknown, ...eventArguments: unknown[]) => void receiveEvent(userId, name, eventArguments),
    );
    // A client can emit 'error', which ends the process if nothing listens for it.
    socket.on('error', () => undefined);
  });
};

/** Covers a revocation that this process missed, and a session that expired or that the operator deleted. */
export const disconnectEndedSessions = async (
  io: SocketServer,
  sessions: SessionRepository,
): Promise<void> => {
  const sockets = [...io.of('/').sockets.values()];
  const missingIds = new Set(await sessions.listMissingIds(sockets.map((socket) => socket.data.sessionId)));
  for (const socket of sockets) if (missingIds.has(socket.data.sessionId)) socket.disconnect(true);
};
