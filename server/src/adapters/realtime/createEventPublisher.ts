import { SHARE_NAMESPACE } from '@sameway/contracts';
import type { Delivery, EventPublisher } from '../../ports/EventPublisher';
import type { Logger } from '../../ports/Logger';
import type { SocketServer } from './createSocketServer';
import { getShareRoom, getUserRoom } from './rooms';

type Revocation = { userId: string; sessionId?: string };

type EventPublisherDependencies = {
  io: SocketServer;
  /** Called on every process with the id of the removed session, or of the user if all were removed. */
  onRevocation: (sessionOrUserId: string) => void;
  isClustered: boolean;
  logger: Logger;
};

export const createEventPublisher = ({
  io,
  onRevocation,
  isClustered,
  logger,
}: EventPublisherDependencies): EventPublisher => {
  const userNamespace = io.of('/');
  const shareNamespace = io.of(SHARE_NAMESPACE);
  let outgoingDeliveries: Delivery[] = [];

  const deliverLocally = (delivery: Delivery): void => {
    const isForUser = 'userId' in delivery;
    const namespace = isForUser ? userNamespace : shareNamespace;
    const room = isForUser ? getUserRoom(delivery.userId) : getShareRoom(delivery.shareToken);
    // A broadcast would encode the packet even for an empty room.
    if (!namespace.adapter.rooms.has(room)) return;
    const recipients = namespace.local.to(room);
    recipients.emit(delivery.event, delivery.payload);
    if (delivery.event === 'share:trip' && delivery.payload.status === 'ended')
      recipients.disconnectSockets();
  };

  const revokeLocally = ({ userId, sessionId }: Revocation): void => {
    onRevocation(sessionId ?? userId);
    for (const socketId of [...(userNamespace.adapter.rooms.get(getUserRoom(userId)) ?? [])]) {
      const socket = userNamespace.sockets.get(socketId);
      if (sessionId === undefined || socket?.data.sessionId === sessionId) socket?.disconnect(true);
    }
  };

  const sendOutgoingDeliveries = async (): Promise<void> => {
    const deliveries = outgoingDeliveries;
    outgoingDeliveries = [];
    // As one string, which the adapter neither searches for binary data nor encodes member by member.
    if ((await userNamespace.adapter.serverCount()) > 1)
      io.serverSideEmit('deliveries', JSON.stringify(deliveries));
  };

  const scheduleOutgoingDeliveries = (): void => {
    setImmediate(() => {
      sendOutgoingDeliveries().catch((error: unknown) =>
        logger.error({ err: error }, 'deliveries not published'),
      );
    });
  };

  io.on('deliveries', (json: string) => (JSON.parse(json) as Delivery[]).forEach(deliverLocally));
  io.on('revocation', revokeLocally);

  return {
    publish: (deliveries) => {
      deliveries.forEach(deliverLocally);
      if (!isClustered || deliveries.length === 0) return;
      if (outgoingDeliveries.length === 0) scheduleOutgoingDeliveries();
      for (const delivery of deliveries) outgoingDeliveries.push(delivery);
    },
    disconnectUser: (userId, sessionId) => {
      revokeLocally({ userId, sessionId });
      if (isClustered) io.serverSideEmit('revocation', { userId, sessionId });
    },
  };
};
