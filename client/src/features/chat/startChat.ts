import { messageInputSchema, type CallRoute, type MessageInput } from '@sameway/contracts';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RealtimeClient } from '../../ports/RealtimeClient';
import type { KeyValueStorage } from '../../ports/Storage';
import { getServerNowMs } from '../connectivity/serverClock';
import type { Session } from '../session/createSession';
import { createConversationCache, type ConversationCache } from './api/createConversationCache';
import { withoutMessage, withoutRejection, type QueuedMessage } from './core/messageQueue';
import { startDraftPersistence, type Draft } from './state/startDraftPersistence';
import { startQueueDelivery } from './state/startQueueDelivery';

export type Chat = {
  conversations: ConversationCache;
  /** The signed-in user's unsent messages, oldest first. */
  queue: StoreApi<QueuedMessage[]>;
  draft: StoreApi<Draft | null>;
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
const getDraftStorageKey = (userId: string): string => `chat.draft.${userId}`;

/** Call this before the session is restored. */
export const startChat = ({ api, realtime, queryClient, session, storage }: Dependencies): Chat => {
  const conversations = createConversationCache({ api, realtime, queryClient, session });
  const queue = createStore<QueuedMessage[]>(() => []);
  const draft = createStore<Draft | null>(() => null);
  let stopDelivery: (() => void) | undefined;
  let stopDraftPersistence: (() => void) | undefined;

  const updateQueue = (update: (messages: QueuedMessage[]) => QueuedMessage[]): void =>
    queue.setState(update, true);

  const switchUser = (userId: string | undefined): void => {
    stopDelivery?.();
    stopDraftPersistence?.();
    queue.setState([], true);
    draft.setState(null);
    if (userId === undefined) return;
    stopDraftPersistence = startDraftPersistence({ draft, storage, storageKey: getDraftStorageKey(userId) });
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
    session.onSignOut((userId) => storage.removeItem(getDraftStorageKey(userId))),
    realtime.on('chat:message', conversations.applyMessage),
    realtime.on('chat:read', conversations.applyReadReceipt),
    realtime.onStatusChange((status) => {
      if (status === 'connected') conversations.resynchronize();
    }),
  ];

  return {
    conversations,
    queue,
    draft,
    enqueueMessage: (input) => {
      const queuedAt = new Date(getServerNowMs()).toISOString();
      const message = { ...messageInputSchema.parse(input), queuedAt, rejectionCode: null };
      updateQueue((messages) => [...messages, message]);
    },
    retryMessage: (clientId) => updateQueue((messages) => withoutRejection(messages, clientId)),
    discardMessage: (clientId) => updateQueue((messages) => withoutMessage(messages, clientId)),
    stop: () => {
      stopDelivery?.();
      stopDraftPersistence?.();
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
};
