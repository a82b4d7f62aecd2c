import type { CallRoute, Message, Page, ReadReceipt } from '@sameway/contracts';
import type { QueryClient, QueryObserverOptions } from '@tanstack/react-query';
import type { RealtimeClient } from '../../../ports/RealtimeClient';
import type { Session } from '../../session/createSession';
import {
  EMPTY_CONVERSATION,
  isMessageRead,
  opensSequenceGap,
  withMessages,
  withReadSequence,
  type Conversation,
} from '../core/conversation';

const CONVERSATIONS_KEY = ['conversation'] as const;

const getConversationKey = (assignmentId: string): readonly string[] => [...CONVERSATIONS_KEY, assignmentId];

type ConversationReference = Pick<Message, 'rideId' | 'assignmentId'>;

export type ConversationCache = {
  /** The query is fetched on mount, on foreground, on reconnection and after a gap. It is never polled. */
  getQueryOptions: (reference: ConversationReference) => QueryObserverOptions<Conversation>;
  applyMessage: (message: Message) => void;
  /** Takes the other party's receipt for the user's messages. */
  applyReadReceipt: (receipt: ReadReceipt) => void;
  /** Marks the other party's messages as read, up to and including `message`. */
  markRead: (message: Message) => void;
  /** Fetches every observed conversation, superseding requests in flight. */
  resynchronize: () => void;
};

type Dependencies = { api: CallRoute; realtime: RealtimeClient; queryClient: QueryClient; session: Session };

export const createConversationCache = ({
  api,
  realtime,
  queryClient,
  session,
}: Dependencies): ConversationCache => {
  // A conversation that was loaded once stays readable without a connection.
  queryClient.setQueryDefaults(CONVERSATIONS_KEY, { gcTime: Infinity });

  const getUserId = (): string | undefined => session.store.getState().user?.id;

  const getConversation = (assignmentId: string): Conversation =>
    queryClient.getQueryData(getConversationKey(assignmentId)) ?? EMPTY_CONVERSATION;

  const setConversation = (assignmentId: string, conversation: Conversation): void =>
    void queryClient.setQueryData(getConversationKey(assignmentId), conversation);

  const sendReadReceipt = ({ rideId, assignmentId, sequence }: Message): void => {
    // `resendLostReceipt` recovers from a failure.
    realtime.emit('chat:read', { rideId, assignmentId, sequence }).catch(() => undefined);
  };

  const resendLostReceipt = (conversation: Conversation, serverMessages: Message[]): void => {
    const lastReadMessage = serverMessages
      .filter((message) => message.senderId !== getUserId() && isMessageRead(conversation, message))
      .at(-1);
    if (lastReadMessage?.readAt === null) sendReadReceipt(lastReadMessage);
  };

  const fetchMessages = async (rideId: string, signal: AbortSignal): Promise<Message[]> => {
    const messages: Message[] = [];
    let cursor: string | undefined;
    do {
      const request = { params: { id: rideId }, query: { cursor }, signal };
      const page: Page<Message> = await api('listMessages', request);
      messages.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return messages;
  };

  const fetchConversation = async (
    { rideId, assignmentId }: ConversationReference,
    signal: AbortSignal,
  ): Promise<Conversation> => {
    // The route lists the ride's current conversation, which may already be a replacement driver's.
    const rideMessages = await fetchMessages(rideId, signal);
    const messages = rideMessages.filter((message) => message.assignmentId === assignmentId);
    const conversation = withMessages(getConversation(assignmentId), messages);
    resendLostReceipt(conversation, messages);
    return { ...conversation, isLoaded: true };
  };

  return {
    getQueryOptions: (reference) => ({
      queryKey: getConversationKey(reference.assignmentId),
      queryFn: ({ signal }) => fetchConversation(reference, signal),
      // Without data, an invalidation would join the first request instead of superseding it.
      initialData: EMPTY_CONVERSATION,
      staleTime: 0,
    }),
    applyMessage: (message) => {
      const queryKey = getConversationKey(message.assignmentId);
      const conversation = getConversation(message.assignmentId);
      const hasFetchFailed = queryClient.getQueryState(queryKey)?.status === 'error';
      setConversation(message.assignmentId, withMessages(conversation, [message]));
      if (hasFetchFailed || opensSequenceGap(conversation, message)) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
    applyReadReceipt: ({ assignmentId, sequence }) => {
      const senderId = getUserId();
      if (senderId === undefined) return;
      setConversation(assignmentId, withReadSequence(getConversation(assignmentId), { senderId, sequence }));
    },
    markRead: (message) => {
      setConversation(message.assignmentId, withReadSequence(getConversation(message.assignmentId), message));
      sendReadReceipt(message);
    },
    resynchronize: () => void queryClient.invalidateQueries({ queryKey: CONVERSATIONS_KEY }),
  };
};
