import { randomUUID } from 'node:crypto';
import {
  ApiError,
  getChatAccess,
  isRideAssigned,
  type Message,
  type MessageInput,
  type Page,
  type ReadReceipt,
} from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { MessageRecord } from '../../ports/MessageRepository';
import { getCounterpartId, loadRide, requireParticipant, type RideCommand } from '../rides/rideAccess';
import type { RideDependencies } from '../rides/rideDependencies';
import { getVisibleName } from '../rides/participantView';

const MESSAGE_PAGE_SIZE = 200;

type SendMessageInput = MessageInput & { userId: string };

/** `recipientId` is null for a resent message, which was delivered the first time. */
type StoredMessage = { record: MessageRecord; recipientId: string | null };

const toMessage = (record: MessageRecord): Message => ({
  ...record,
  sentAt: record.sentAt.toISOString(),
  readAt: record.readAt?.toISOString() ?? null,
});

const storeMessage = async (
  repositories: Repositories,
  input: SendMessageInput,
  now: Date,
): Promise<StoredMessage> => {
  const { userId, rideId, assignmentId, clientId, text } = input;
  const lockedRide = await repositories.rides.lockById(rideId);
  const duplicate = await repositories.messages.findByClientId(userId, input);
  if (duplicate) return { record: duplicate, recipientId: null };

  const ride = requireParticipant(lockedRide, input);
  if (ride.assignmentId !== assignmentId || !isRideAssigned(ride.status)) {
    throw new ApiError('chat_closed', `the conversation of assignment ${assignmentId} has ended`);
  }
  const message = { id: randomUUID(), rideId, assignmentId, senderId: userId, clientId, text, sentAt: now };
  return { record: await repositories.messages.append(message), recipientId: getCounterpartId(ride, userId) };
};

const notifyRecipient = async (
  { database, push }: RideDependencies,
  message: Message,
  recipientId: string,
): Promise<void> => {
  const users = await database.users.findByIds([message.senderId, recipientId]);
  const sender = users.find((user) => user.id === message.senderId);
  const recipient = users.find((user) => user.id === recipientId);
  if (!sender || !recipient?.privacy.pushChat) return;
  const { id, rideId, text } = message;
  push.send(recipientId, { id, kind: 'chat', rideId, title: getVisibleName(sender), body: text });
};

export const sendMessage = async (
  dependencies: RideDependencies,
  input: SendMessageInput,
): Promise<Message> => {
  const { database, events, time } = dependencies;
  const { record, recipientId } = await database.runTransaction((repositories) =>
    storeMessage(repositories, input, time.getNow()),
  );
  const message = toMessage(record);
  if (recipientId === null) return message;
  events.publish(
    [recipientId, input.userId].map((userId) => ({ userId, event: 'chat:message', payload: message })),
  );
  await notifyRecipient(dependencies, message, recipientId);
  return message;
};

export const markMessagesRead = async (
  { database, events, time }: RideDependencies,
  { userId, ...receipt }: ReadReceipt & { userId: string },
): Promise<void> => {
  const { rideId, assignmentId, sequence } = receipt;
  const ride = await loadRide(database, { rideId, userId });
  const senderId = getCounterpartId(ride, userId);
  if (ride.assignmentId !== assignmentId || senderId === null) {
    throw new ApiError('chat_closed', `the conversation of assignment ${assignmentId} has ended`);
  }
  const readAt = time.getNow();
  await database.messages.markRead({ assignmentId, readerId: userId, sequence, readAt });
  events.publish([
    { userId: senderId, event: 'chat:read', payload: { ...receipt, readAt: readAt.toISOString() } },
  ]);
};

export const listMessages = async (
  { database, time }: RideDependencies,
  { cursor = '0', ...command }: RideCommand & { cursor?: string },
): Promise<Page<Message>> => {
  if (!/^\d{1,9}$/.test(cursor))
    throw new ApiError('invalid_request', 'cursor must be a nextCursor of this route');
  const { status, assignmentId, endedAt } = await loadRide(database, command);
  if (assignmentId === null) return { items: [], nextCursor: null };
  const access = getChatAccess(
    { status, assignmentId, endedAt: endedAt?.toISOString() ?? null },
    time.getNow().getTime(),
  );
  if (access === 'expired')
    throw new ApiError('not_found', `the conversation of ride ${command.rideId} has expired`);

  const records = await database.messages.listAfter(assignmentId, {
    sequence: Number(cursor),
    limit: MESSAGE_PAGE_SIZE,
  });
  const lastOfFullPage = records[MESSAGE_PAGE_SIZE - 1];
  return {
    items: records.map(toMessage),
    nextCursor: lastOfFullPage ? String(lastOfFullPage.sequence) : null,
  };
};
