import type { Message } from '@sameway/contracts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatCount } from '../../../format/count';
import type { TimelineItem } from '../core/timeline';
import { useReadReceipts } from '../hooks/useReadReceipts';
import { MessageBubble } from './MessageBubble';
import { PrivacyCaption } from './PrivacyCaption';
import { RejectionNotice } from './RejectionNotice';

/** Within this fraction of its height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;
const CONTENT_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: FOLLOW_THRESHOLD };

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean =>
  contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + FOLLOW_THRESHOLD);

type MessageListProps = {
  items: TimelineItem[];
  unreadMessages: Message[];
  counterpartName: string;
  isWritable: boolean;
};

export const MessageList = ({
  items,
  unreadMessages,
  counterpartName,
  isWritable,
}: MessageListProps): ReactElement => {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const newestUnreadMessage = unreadMessages.at(-1);
  const lastItem = items.at(-1);
  const sendingKey = lastItem?.status === 'sending' ? lastItem.key : null;

  useReadReceipts(isAtEnd ? newestUnreadMessage : undefined);
  useAnnouncement(newestUnreadMessage && `${counterpartName}: ${newestUnreadMessage.text}`);
  useAnnouncement(lastItem?.status === 'rejected' ? `Not sent: ${lastItem.text}` : undefined);

  // Sending a message returns to the end from any position.
  useEffect(() => {
    if (sendingKey !== null) listRef.current?.scrollToEnd();
  }, [sendingKey]);

  // The keyboard and a growing composer shrink the list from below.
  const keepEndVisible = (): void => {
    if (isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };

  const renderItem = ({ item }: { item: TimelineItem }): ReactElement => (
    <View className="gap-1.5 px-5 py-1">
      <MessageBubble item={item} counterpartName={counterpartName} />
      {item.rejectionCode !== null && (
        <RejectionNotice clientId={item.clientId} rejectionCode={item.rejectionCode} canRetry={isWritable} />
      )}
    </View>
  );

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.status === 'received' ? 'received' : 'own')}
        maintainVisibleContentPosition={CONTENT_POSITION}
        ListHeaderComponent={PrivacyCaption}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
      />
      {!isAtEnd && (
        <View className="absolute bottom-2 self-center rounded-full border border-border-strong">
          <Chip
            isFloating
            icon={ArrowDown}
            tone={newestUnreadMessage ? 'accent' : 'foreground'}
            label={newestUnreadMessage ? formatCount(unreadMessages.length, 'new message') : 'Latest'}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
};
