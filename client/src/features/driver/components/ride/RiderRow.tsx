import { isAwaitingPickup, type Ride } from '@sameway/contracts';
import { clsx } from 'clsx';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { useUnreadMessageCount } from '../../../chat/hooks/useUnreadMessageCount';
import { openRideChat } from '../../../navigation/navigationActions';
import { RiderSummary } from './RiderSummary';

const MAX_INLINE_NOTE_LENGTH = 40;

const PickupNote = ({ note, className }: { note: string; className?: string }): ReactElement => (
  <View
    className={clsx(
      'min-h-12 justify-center rounded-control border border-border bg-surface px-3.5 py-2',
      className,
    )}
  >
    <Text>{`“${note}”`}</Text>
  </View>
);

type RiderRowProps = { ride: Ride; onOptionsPress: () => void };

/** The rider beside Chat and the options. Until pickup, a short note replaces them and a long one follows. */
export const RiderRow = ({ ride, onOptionsPress }: RiderRowProps): ReactElement => {
  const unreadCount = useUnreadMessageCount(ride);
  const note = isAwaitingPickup(ride.status) ? (ride.pickupNote ?? '') : '';
  const isNoteLong = note.length > MAX_INLINE_NOTE_LENGTH;

  return (
    <>
      <View className="flex-row items-center gap-2.5">
        {note === '' || isNoteLong ? (
          <RiderSummary ride={ride} />
        ) : (
          <PickupNote note={note} className="flex-1" />
        )}
        <IconButton
          icon={MessageCircle}
          label={unreadCount > 0 ? `Chat, ${unreadCount} unread` : 'Chat'}
          variant="filled"
          badgeCount={unreadCount}
          onPress={() => openRideChat(ride.id)}
        />
        <IconButton icon={Ellipsis} label="More options" variant="filled" onPress={onOptionsPress} />
      </View>
      {isNoteLong && <PickupNote note={note} />}
    </>
  );
};
