import type { Message, Ride } from '@sameway/contracts';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toastStore';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useRuntime } from '../../../runtime/runtimeContext';
import { FLOATING_SHADOW } from '../../../theme/shadows';
import { useLayout } from '../../../theme/useLayout';
import { useConnectionStatus } from '../../connectivity/connectivityHooks';
import { openRideChat } from '../../navigation/navigationActions';
import { getCounterpart, isChatRide, type ChatRide } from '../core/chatRide';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { useSendMessage } from '../hooks/useSendMessage';
import { useUnreadMessages } from '../hooks/useUnreadMessages';
import { QuickReplies } from './QuickReplies';

const CARD_PADDING_POINTS = 12;

type PreviewCardProps = { ride: ChatRide; message: Message; onDismiss: () => void };

const PreviewCard = ({ ride, message, onDismiss }: PreviewCardProps): ReactElement => {
  const { conversations } = useRuntime().chat;
  const sendMessage = useSendMessage(ride);
  const isOnline = useConnectionStatus() === 'online';
  const { displayName, photoUrl } = getCounterpart(ride);
  const { isCompact } = useLayout();
  const description = `Message from ${displayName}: ${message.text}`;
  useAnnouncement(description);

  const sendReply = (text: string): void => {
    sendMessage(text);
    conversations.markRead(message);
    if (isOnline) showToast(`You replied “${text}”`, { tone: 'success' });
    else showToast('Your reply will send when you’re back online');
  };

  return (
    <View
      className="gap-2.5 rounded-card border border-border bg-background"
      style={{
        ...FLOATING_SHADOW,
        paddingHorizontal: CARD_PADDING_POINTS,
        paddingVertical: isCompact ? 0 : CARD_PADDING_POINTS,
      }}
    >
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={description}
          onPress={() => openRideChat(ride.id)}
          className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <Avatar name={displayName} photoUrl={photoUrl} size={isCompact ? 28 : 44} />
          <View className="flex-1">
            {!isCompact && (
              <Text variant="caption" weight="bold" tone="accent" numberOfLines={1}>
                {displayName}
              </Text>
            )}
            <Text weight="semibold" numberOfLines={isCompact ? 1 : 2}>
              {message.text}
            </Text>
          </View>
        </Pressable>
        <IconButton icon={X} label="Dismiss message" color="muted" onPress={onDismiss} />
      </View>
      {ride.viewerRole === 'driver' && !isCompact && (
        <QuickReplies ride={ride} onSelect={sendReply} parentPadding={CARD_PADDING_POINTS} />
      )}
    </View>
  );
};

/** A card for the newest unread message, to float over the map. It is one line in a compact layout. */
export const MessagePreview = ({ ride }: { ride: Ride }): ReactElement | null => {
  const message = useUnreadMessages(ride).at(-1);
  const isScreenVisible = useIsScreenVisible();
  const [dismissedMessageId, setDismissedMessageId] = useState<string | null>(null);

  if (!isChatRide(ride) || !isScreenVisible || !message || message.id === dismissedMessageId) return null;
  return <PreviewCard ride={ride} message={message} onDismiss={() => setDismissedMessageId(message.id)} />;
};
