import { ApiError, SHARE_NAMESPACE, shareTokenSchema, type SharedTrip } from '@sameway/contracts';
import type { Socket } from 'socket.io';
import type { Logger } from '../../ports/Logger';
import type { ReadAddressKey } from '../rateLimit/createAddressKeyReader';
import type { RateLimiter } from '../rateLimit/createRateLimiter';
import type { SocketServer } from './createSocketServer';
import { getShareRoom } from './rooms';

type ShareSocketDependencies = {
  getSharedTrip: (token: string) => Promise<SharedTrip>;
  rateLimiter: RateLimiter;
  readAddressKey: ReadAddressKey;
  logger: Logger;
};

/** Serves the read-only room of a share token. No client event has a handler. */
export const serveShareSockets = (
  io: SocketServer,
  { getSharedTrip, rateLimiter, readAddressKey, logger }: ShareSocketDependencies,
): void => {
  const joinSharedTrip = async (socket: Socket): Promise<SharedTrip> => {
    await rateLimiter.consume('publicRequestsPerAddress', readAddressKey(socket.request));
    const token = shareTokenSchema.safeParse(socket.handshake.auth.token);
    if (!token.success) return { status: 'ended' };
    // Joining first leaves no gap: an earlier revocation shows in the trip, and a later one reaches the room.
    await socket.join(getShareRoom(token.data));
    return getSharedTrip(token.data);
  };

  io.of(SHARE_NAMESPACE).on('connection', async (socket) => {
    // A client can emit 'error', which ends the process if nothing listens for it.
    socket.on('error', () => undefined);
    try {
      const trip = await joinSharedTrip(socket);
      if (socket.disconnected) return;
      socket.emit('share:trip', trip);
      if (trip.status === 'ended') socket.disconnect();
    } catch (error) {
      if (!(error instanceof ApiError)) logger.warn({ err: error }, 'share handshake failed');
      // Unlike `disconnect`, a closed transport makes the page reconnect by itself.
      socket.conn.close();
    }
  });
};
