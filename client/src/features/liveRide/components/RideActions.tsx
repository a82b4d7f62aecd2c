import { canRiderEndRide, isAwaitingPickup, type Ride } from '@sameway/contracts';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Radio from 'lucide-react-native/icons/radio';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../../format/count';
import { useUnreadMessageCount } from '../../chat/hooks/useUnreadMessageCount';
import { useConnectionStatus } from '../../connectivity/connectivityHooks';
import { openRideChat } from '../../navigation/navigationActions';
import { useShareLinks } from '../../sharing/api/shareLinkQueries';
import { useCancellation } from '../hooks/useCancellation';
import { useRideRule } from '../hooks/useRideRule';
import { ActionTile } from './ActionTile';
import { EndRideTile } from './EndRideTile';

const ChatTile = ({ ride }: { ride: Ride }): ReactElement => {
  const unreadCount = useUnreadMessageCount(ride);
  return (
    <ActionTile
      icon={MessageCircle}
      label="Chat"
      detail={unreadCount > 0 ? formatCount(unreadCount, 'unread message') : undefined}
      badgeCount={unreadCount}
      onPress={() => openRideChat(ride.id)}
    />
  );
};

const ShareTile = ({ rideId }: { rideId: string }): ReactElement => {
  const linkCount = useShareLinks(rideId).data?.length ?? 0;
  const openShareScreen = (): void => router.navigate(`/ride/${rideId}/share`);
  return linkCount === 0 ? (
    <ActionTile icon={Share2} label="Share trip" onPress={openShareScreen} />
  ) : (
    <ActionTile
      icon={Radio}
      label="Sharing trip"
      detail={formatCount(linkCount, 'active link')}
      tone="accent"
      onPress={openShareScreen}
    />
  );
};

const CancelTile = ({ ride }: { ride: Ride }): ReactElement => {
  const { requestCancellation, isCancelling } = useCancellation(ride);
  return <ActionTile icon={X} label="Cancel" isLoading={isCancelling} onPress={requestCancellation} />;
};

export const RideActions = ({ ride }: { ride: Ride }): ReactElement => {
  const canEndRide = useRideRule(ride, canRiderEndRide);
  // Without a connection, missing positions say nothing about the driver.
  const isConnected = useConnectionStatus() === 'online';
  return (
    <View className="flex-row gap-2.5">
      <ChatTile ride={ride} />
      <ShareTile rideId={ride.id} />
      {isAwaitingPickup(ride.status) && <CancelTile ride={ride} />}
      {canEndRide && isConnected && <EndRideTile ride={ride} />}
    </View>
  );
};
