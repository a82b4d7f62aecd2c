import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { ErrorState } from '../../../components/ErrorState';
import { useRuntime } from '../../../runtime/runtimeContext';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { useCurrentUser } from '../../session/sessionHooks';
import { useConversation } from '../api/conversationQueries';
import { getCounterpart, type ChatRide } from '../core/chatRide';
import { EMPTY_CONVERSATION, listUnreadMessages } from '../core/conversation';
import { buildTimeline } from '../core/timeline';
import { ChatSkeleton } from './ChatSkeleton';
import { EmptyConversation } from './EmptyConversation';
import { MessageList } from './MessageList';
import { PrivacyCaption } from './PrivacyCaption';

type ConversationViewProps = { ride: ChatRide; isWritable: boolean };

export const ConversationView = ({ ride, isWritable }: ConversationViewProps): ReactElement => {
  const userId = useCurrentUser().id;
  const { data: conversation = EMPTY_CONVERSATION, error, isFetching, refetch } = useConversation(ride);
  const queue = useStore(useRuntime().chat.queue);
  const queuedMessages = queue.filter((message) => message.assignmentId === ride.assignmentId);
  const items = buildTimeline(conversation, queuedMessages, userId);
  const hasLoadFailed = !conversation.isLoaded && !isFetching;
  const retryLoad = (): void => void refetch();

  if (items.length > 0) {
    return (
      <>
        {hasLoadFailed && (
          <Banner
            tone="warning"
            message="Earlier messages didn’t load."
            action={{ label: 'Retry', onPress: retryLoad }}
            className="mx-5 mt-3"
          />
        )}
        <MessageList
          items={items}
          unreadMessages={listUnreadMessages(conversation, userId)}
          counterpartName={getCounterpart(ride).displayName}
          isWritable={isWritable}
        />
      </>
    );
  }
  if (!conversation.isLoaded && isFetching) return <ChatSkeleton />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
      <PrivacyCaption />
      {hasLoadFailed ? (
        <ErrorState title="Messages didn’t load" message={getErrorMessage(error)} onRetry={retryLoad} />
      ) : (
        <EmptyConversation ride={ride} isWritable={isWritable} />
      )}
    </ScrollView>
  );
};
