import type { Message } from '@sameway/contracts';

/** The messages between the rider and one driver. */
export type Conversation = {
  /** Ordered by `sequence`, without duplicates. */
  messages: Message[];
  /** The sequence up to which each sender's messages are read. A receipt can precede its message. */
  readSequenceBySenderId: Record<string, number>;
  /** False while `messages` holds only what events have delivered. */
  isLoaded: boolean;
};

export const EMPTY_CONVERSATION: Conversation = { messages: [], readSequenceBySenderId: {}, isLoaded: false };

const getReadSequence = (conversation: Conversation, senderId: string): number =>
  conversation.readSequenceBySenderId[senderId] ?? 0;

export const isMessageRead = (conversation: Conversation, message: Message): boolean =>
  message.sequence <= getReadSequence(conversation, message.senderId);

export const withReadSequence = (
  conversation: Conversation,
  { senderId, sequence }: Pick<Message, 'senderId' | 'sequence'>,
): Conversation => {
  if (sequence <= getReadSequence(conversation, senderId)) return conversation;
  const readSequenceBySenderId = { ...conversation.readSequenceBySenderId, [senderId]: sequence };
  return { ...conversation, readSequenceBySenderId };
};

/** Events, acknowledgements and responses can be applied in any order, any number of times. */
export const withMessages = (conversation: Conversation, newMessages: Message[]): Conversation => {
  const messagesBySequence = new Map(
    [...newMessages, ...conversation.messages].map((message) => [message.sequence, message]),
  );
  const messages = [...messagesBySequence.values()].sort((left, right) => left.sequence - right.sequence);
  return newMessages
    .filter((message) => message.readAt !== null)
    .reduce(withReadSequence, { ...conversation, messages });
};

/** Whether a message between the newest known one and `message` is missing. */
export const opensSequenceGap = (conversation: Conversation, message: Message): boolean =>
  message.sequence > (conversation.messages.at(-1)?.sequence ?? 0) + 1;

export const listUnreadMessages = (conversation: Conversation, userId: string): Message[] =>
  conversation.messages.filter(
    (message) => message.senderId !== userId && !isMessageRead(conversation, message),
  );
