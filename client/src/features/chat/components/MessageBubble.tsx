import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../format/time';
import type { TimelineItem } from '../core/timeline';

const APPEARANCES = {
  received: { fillClass: 'bg-fill', textTone: 'foreground', captionTone: 'muted', label: null, icon: null },
  sending: {
    fillClass: 'bg-accent-fill',
    textTone: 'foreground',
    captionTone: 'accent',
    label: 'Sending',
    icon: Clock,
  },
  sent: {
    fillClass: 'bg-primary',
    textTone: 'onPrimary',
    captionTone: 'onPrimary',
    label: 'Sent',
    icon: Check,
  },
  read: {
    fillClass: 'bg-primary',
    textTone: 'onPrimary',
    captionTone: 'onPrimary',
    label: 'Read',
    icon: CheckCheck,
  },
  rejected: {
    fillClass: 'bg-danger-fill',
    textTone: 'foreground',
    captionTone: 'danger',
    label: 'Not sent',
    icon: CircleAlert,
  },
} as const;

type MessageBubbleProps = { item: TimelineItem; counterpartName: string };

export const MessageBubble = ({ item, counterpartName }: MessageBubbleProps): ReactElement => {
  const { fillClass, textTone, captionTone, label, icon } = APPEARANCES[item.status];
  const isReceived = item.status === 'received';
  const time = item.status === 'sending' || item.status === 'rejected' ? null : formatTime(item.timestamp);
  const caption = [time, label].filter((part) => part !== null).join(' · ');

  return (
    <View
      accessible
      role="article"
      aria-label={`${isReceived ? counterpartName : 'You'}: ${item.text}, ${caption}`}
      className={clsx(
        'max-w-[82%] gap-0.5 rounded-[20px] px-3.5 pb-2 pt-2.5',
        isReceived ? 'self-start rounded-bl-md' : 'self-end rounded-br-md',
        fillClass,
      )}
    >
      <Text selectable tone={textTone}>
        {item.text}
      </Text>
      <View className="flex-row items-center gap-1 self-end">
        <Text variant="micro" weight="medium" tone={captionTone}>
          {caption}
        </Text>
        {icon && <Icon icon={icon} size={14} color={captionTone} />}
      </View>
    </View>
  );
};
