import type { Message, Ride } from '@sameway/contracts';
import type { Session } from './session';

export type Conversation = {
  /** The other party's latest message, until it has a reply. */
  unansweredMessage: Message | null;
  /** The other party's messages, oldest first. */
  receivedMessages: Message[];
  hasSent: (key: string) => boolean;
  /** Sends nothing if the conversation already has the message that `key` identifies. */
  sendOnce: (key: string, text: string) => Promise<void>;
  reply: (message: Message, text: string) => Promise<void>;
};

const getReplyKey = (message: Message): string => `reply:${message.sequence}`;

const listAllMessages = async (session: Session, rideId: string, cursor?: string): Promise<Message[]> => {
  const { items, nextCursor } = await session.call('listMessages', {
    params: { id: rideId },
    query: { cursor },
  });
  return nextCursor === null ? items : [...items, ...(await listAllMessages(session, rideId, nextCursor))];
};

/** Loads the ride's chat and marks it read. A message counts as unanswered only from the next call. */
export const readConversation = async (session: Session, ride: Ride): Promise<Conversation> => {
  const { id: rideId, assignmentId } = ride;
  if (assignmentId === null) throw new Error(`ride.assignmentId is null in status ${ride.status}`);
  const messages = await listAllMessages(session, rideId);
  const receivedMessages = messages.filter(({ senderId }) => senderId !== session.user.id);
  const latestMessage = receivedMessages.at(-1);
  if (latestMessage?.readAt === null) {
    await session.emit('chat:read', { rideId, assignmentId, sequence: latestMessage.sequence });
  }

  const toClientId = (key: string): string => `${assignmentId}:${key}`;
  const hasSent = (key: string): boolean => messages.some((message) => message.clientId === toClientId(key));
  const sendOnce = async (key: string, text: string): Promise<void> => {
    if (!hasSent(key))
      await session.emit('chat:send', { rideId, assignmentId, clientId: toClientId(key), text });
  };

  const needsReply = latestMessage?.readAt && !hasSent(getReplyKey(latestMessage));
  return {
    unansweredMessage: needsReply ? latestMessage : null,
    receivedMessages,
    hasSent,
    sendOnce,
    reply: (message, text) => sendOnce(getReplyKey(message), text),
  };
};
