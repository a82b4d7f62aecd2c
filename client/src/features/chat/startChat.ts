import { messageInputSchema, type CallRoute, type MessageInput } from '@sameway/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RealtimeClient } from '../../ports/RealtimeClient';
import type { KeyValueStorage } from '../../ports/Storage';
import { getServerNowMs } from '../connectivity/serverClock';
import type { Session } from '../session/createSession';
import { createConversationCache, type ConversationCache } from './api/createConversationCache';
import { withoutMessage, withoutRejection, type QueuedMessage } from './core/messageQueue';
import { startQueueDelivery } from './state/startQueueDelivery';

export type Chat = {
  conversations: ConversationCache;
  /** The signed-in user's unsent messages, oldest first. */
  queue: StoreApi<QueuedMessage[]>;
  /** The composer's text by `assignmentId`. */
  drafts: StoreApi<Record<string, string>>;
  /** Throws when `input` violates `messageInputSchema`. */
  enqueueMessage: (input: MessageInput) => void;
  retryMessage: (clientId: string) => void;
  discardMessage: (clientId: string) => void;
  stop: () => void;
};

type Dependencies = {
  api: CallRoute;
  realtime: RealtimeClient;
  queryClient: QueryClient;
  session: Session;
  storage: KeyValueStorage;
};

const getQueueStorageKey = (userId: string): string => `chat.queue.${userId}`;

/** Call this before the session is restored. */
export const startChat = ({ api, realtime, queryClient, session, storage }: Dependencies): Chat => {
  const conversations = createConversationCache({ api, realtime, queryClient, session });
  const queue = createStore<QueuedMessage[]>(() => []);
  const drafts = createStore<Record<string, string>>(() => ({}));
  let stopDelivery: (() => void) | undefined;

  const updateQueue = (update: (messages: QueuedMessage[]) => QueuedMessage[]): void =>
    queue.setState(update, true);

  const switchUser = (userId: string | undefined): void => {
    stopDelivery?.();
    queue.setState([], true);
    drafts.setState({}, true);
    if (userId === undefined) return;
    stopDelivery = startQueueDelivery({
      queue,
      realtime,
      storage,
      storageKey: getQueueStorageKey(userId),
      onMessageStored: conversations.applyMessage,
    });
  };

  const unsubscribers = [
    session.store.subscribe(({ user }, previousState) => {
      if (user?.id !== previousState.user?.id) switchUser(user?.id);
    }),
    session.onSignOut((userId) => storage.removeItem(getQueueStorageKey(userId))),
    realtime.on('chat:message', conversations.applyMessage),
    realtime.on('chat:read', conversations.applyReadReceipt),
    realtime.onStatusChange((status) => {
      if (status === 'connected') conversations.resynchronize();
    }),
  ];

  return {
    conversations,
    queue,
    drafts,
    enqueueMessage: (input) => {
      const queuedAt = new Date(getServerNowMs()).toISOString();
      const message = { ...messageInputSchema.parse(input), queuedAt, rejectionCode: null };
      updateQueue((messages) => [...messages, message]);
    },
    retryMessage: (clientId) => updateQueue((messages) => withoutRejection(messages, clientId)),
    discardMessage: (clientId) => updateQueue((messages) => withoutMessage(messages, clientId)),
    stop: () => {
      stopDelivery?.();
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
};
