import { z } from 'zod';
import { clientIdSchema, createTextSchema, idSchema, timestampSchema } from './primitives';
import { isRideAssigned } from './rideRules';
import type { Ride } from './rides';

export const MAX_MESSAGE_LENGTH = 500;
export const CHAT_RETENTION_MS = 24 * 3_600_000;

export const messageInputSchema = z.object({
  rideId: idSchema,
  assignmentId: idSchema,
  clientId: clientIdSchema,
  text: createTextSchema(MAX_MESSAGE_LENGTH, 'Write a message'),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = messageInputSchema.extend({
  id: idSchema,
  senderId: idSchema,
  /** The message's order in its conversation. */
  sequence: z.number(),
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

/** The reader has seen the other party's messages up to and including `sequence`. */
export const readReceiptSchema = z.object({
  rideId: idSchema,
  assignmentId: idSchema,
  sequence: z.int().min(0),
});
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

export type ChatAccess = 'none' | 'writable' | 'read_only' | 'expired';

export const getChatAccess = (
  ride: Pick<Ride, 'status' | 'assignmentId' | 'endedAt'>,
  nowMs: number,
): ChatAccess => {
  if (ride.assignmentId === null) return 'none';
  if (isRideAssigned(ride.status) || ride.endedAt === null) return 'writable';
  return nowMs - Date.parse(ride.endedAt) < CHAT_RETENTION_MS ? 'read_only' : 'expired';
};
