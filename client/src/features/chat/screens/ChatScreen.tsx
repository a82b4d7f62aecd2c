import { getChatAccess, type Ride } from '@sameway/contracts';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Divider } from '../../../components/Divider';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { getErrorMessage, hasErrorCode } from '../../connectivity/errorMessages';
import { useServerNow } from '../../connectivity/useServerNow';
import { useRide } from '../../ride/rideQueries';
import { ChatHeader } from '../components/ChatHeader';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { CHAT_RETENTION_HOURS, ChatUnavailable } from '../components/ChatUnavailable';
import { Composer } from '../components/Composer';
import { ConversationView } from '../components/ConversationView';
import { isChatRide } from '../core/chatRide';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

const ReadOnlyBanner = (): ReactElement => (
  <Banner
    icon={Lock}
    title="This ride has ended"
    message={`The chat is read-only, and closes ${CHAT_RETENTION_HOURS} hours after the ride.`}
  />
);

const RideChat = ({ ride }: { ride: Ride }): ReactElement => {
  const access = getChatAccess(ride, useServerNow(EXPIRY_CHECK_INTERVAL_MS));

  if (ride.status === 'searching') {
    return <ChatUnavailable reason={ride.isReplacementSearch ? 'replacementSearch' : 'searching'} />;
  }
  if (!isChatRide(ride)) return <ChatUnavailable reason="closed" />;
  if (access === 'expired') return <ChatUnavailable reason="expired" />;

  const isWritable = access === 'writable';
  return (
    <Screen
      isScrollable={false}
      headerRight={<ChatHeader ride={ride} />}
      footer={isWritable ? <Composer ride={ride} /> : <ReadOnlyBanner />}
    >
      <Divider />
      <ConversationView key={ride.assignmentId} ride={ride} isWritable={isWritable} />
    </Screen>
  );
};

export const ChatScreen = (): ReactElement => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: ride, error, isFetching, refetch } = useRide(id);

  if (ride) return <RideChat ride={ride} />;
  if (!error) {
    return (
      <Screen title="Chat" isScrollable={false}>
        <ChatSkeleton />
      </Screen>
    );
  }
  if (hasErrorCode(error, 'not_found')) return <ChatUnavailable reason="closed" />;
  return (
    <Screen title="Chat">
      <ErrorState
        title="The chat didn’t load"
        message={getErrorMessage(error)}
        isRetrying={isFetching}
        onRetry={() => void refetch()}
      />
    </Screen>
  );
};
