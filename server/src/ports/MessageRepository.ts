import type { Message, MessageInput } from '@sameway/contracts';

export type MessageRecord = Omit<Message, 'sentAt' | 'readAt'> & { sentAt: Date; readAt: Date | null };

export type MessageRepository = {
  /** Assigns the conversation's next sequence number. The caller holds the ride's lock. */
  append: (message: Omit<MessageRecord, 'sequence' | 'readAt'>) => Promise<MessageRecord>;
  findByClientId: (
    senderId: string,
    key: Pick<MessageInput, 'assignmentId' | 'clientId'>,
  ) => Promise<MessageRecord | null>;
  listAfter: (assignmentId: string, page: { sequence: number; limit: number }) => Promise<MessageRecord[]>;
  /** Marks the unread messages of the reader's counterpart, up to and including `sequence`. */
  markRead: (receipt: {
    assignmentId: string;
    readerId: string;
    sequence: number;
    readAt: Date;
  }) => Promise<void>;
};
