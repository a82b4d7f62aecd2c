import type { ErrorCode, Message } from '@sameway/contracts';
import { isMessageRead, type Conversation } from './conversation';
import type { QueuedMessage } from './messageQueue';

export type DeliveryStatus = 'received' | 'sending' | 'sent' | 'read' | 'rejected';

export type TimelineItem = {
  /** Stays the same when a queued message becomes a stored one. */
  key: string;
  clientId: string;
  text: string;
  timestamp: string;
  status: DeliveryStatus;
  rejectionCode: ErrorCode | null;
};

// A `clientId` is unique per sender only.
const createKey = (senderId: string, clientId: string): string => `${senderId}:${clientId}`;

/** The stored messages in the server's order, followed by the user's unsent ones. */
export const buildTimeline = (
  conversation: Conversation,
  queuedMessages: QueuedMessage[],
  userId: string,
): TimelineItem[] => {
  const getStoredStatus = (message: Message): DeliveryStatus => {
    if (message.senderId !== userId) return 'received';
    return isMessageRead(conversation, message) ? 'read' : 'sent';
  };
  const storedItems = conversation.messages.map((message): TimelineItem => ({
    key: createKey(message.senderId, message.clientId),
    clientId: message.clientId,
    text: message.text,
    timestamp: message.sentAt,
    status: getStoredStatus(message),
    rejectionCode: null,
  }));
  const queuedItems = queuedMessages.map(({ clientId, text, queuedAt, rejectionCode }): TimelineItem => ({
    key: createKey(userId, clientId),
    clientId,
    text,
    timestamp: queuedAt,
    status: rejectionCode === null ? 'sending' : 'rejected',
    rejectionCode,
  }));
  // A stored message remains queued until its acknowledgement arrives.
  const storedKeys = new Set(storedItems.map((item) => item.key));
  return [...storedItems, ...queuedItems.filter((item) => !storedKeys.has(item.key))];
};
