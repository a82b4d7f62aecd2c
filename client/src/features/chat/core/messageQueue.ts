import {
  CHAT_RETENTION_MS,
  errorBodySchema,
  messageInputSchema,
  timestampSchema,
  type ErrorCode,
} from '@sameway/contracts';
import { z } from 'zod';

const queuedMessageSchema = messageInputSchema.extend({
  queuedAt: timestampSchema,
  /** Null until the server refuses the message. A refused message is sent again only on request. */
  rejectionCode: errorBodySchema.shape.code.nullable(),
});
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

export const queueSchema = z.array(queuedMessageSchema);

/** Omits refused messages whose conversation has expired. */
export const withoutExpiredMessages = (queue: QueuedMessage[], nowMs: number): QueuedMessage[] =>
  queue.filter(
    ({ rejectionCode, queuedAt }) =>
      rejectionCode === null || nowMs - Date.parse(queuedAt) < CHAT_RETENTION_MS,
  );

export const findNextMessage = (queue: QueuedMessage[]): QueuedMessage | undefined =>
  queue.find((message) => message.rejectionCode === null);

export const withoutMessage = (queue: QueuedMessage[], clientId: string): QueuedMessage[] =>
  queue.filter((message) => message.clientId !== clientId);

/** Refuses every waiting message of the conversation, because a later one would overtake the refused one. */
export const withRejection = (
  queue: QueuedMessage[],
  assignmentId: string,
  rejectionCode: ErrorCode,
): QueuedMessage[] =>
  queue.map((message) =>
    message.assignmentId === assignmentId && message.rejectionCode === null
      ? { ...message, rejectionCode }
      : message,
  );

export const withoutRejection = (queue: QueuedMessage[], clientId: string): QueuedMessage[] =>
  queue.map((message) => (message.clientId === clientId ? { ...message, rejectionCode: null } : message));
