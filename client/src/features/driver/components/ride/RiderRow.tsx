import { isAwaitingPickup, type Ride } from '@sameway/contracts';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useUnreadMessageCount } from '../../../chat/hooks/useUnreadMessageCount';
import { openRideChat } from '../../../navigation/navigationActions';
import { RiderSummary } from './RiderSummary';

/** The rider's pickup note while it matters, otherwise the rider, beside Chat and the options. */
export const RiderRow = ({
  ride,
  onOptionsPress,
}: {
  ride: Ride;
  onOptionsPress: () => void;
}): ReactElement => {
  const unreadCount = useUnreadMessageCount(ride);

  return (
    <View className="flex-row items-center gap-2.5">
      {ride.pickupNote && isAwaitingPickup(ride.status) ? (
        <View className="min-h-12 flex-1 justify-center rounded-control border border-border bg-surface px-3.5 py-2">
          <Text>{`“${ride.pickupNote}”`}</Text>
        </View>
      ) : (
        <RiderSummary ride={ride} />
      )}
      <IconButton
        icon={MessageCircle}
        label={unreadCount > 0 ? `Chat, ${unreadCount} unread` : 'Chat'}
        badgeCount={unreadCount}
        variant="filled"
        onPress={() => openRideChat(ride.id)}
      />
      <IconButton icon={Ellipsis} label="More options" variant="filled" onPress={onOptionsPress} />
    </View>
  );
};
