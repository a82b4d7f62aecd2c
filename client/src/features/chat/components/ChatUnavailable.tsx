import { CHAT_RETENTION_MS } from '@sameway/contracts';
import MessageCircleDashed from 'lucide-react-native/icons/message-circle-dashed';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { goBack } from '../../navigation/navigationActions';

export const CHAT_RETENTION_HOURS = CHAT_RETENTION_MS / 3_600_000;

const CONTENT_BY_REASON = {
  searching: {
    icon: MessageCircleDashed,
    title: 'No driver yet',
    message: 'You can chat as soon as a driver accepts your ride.',
  },
  replacementSearch: {
    icon: MessageCircleDashed,
    title: 'Your driver cancelled',
    message: 'We’re finding you another one. A new chat opens when they accept.',
  },
  expired: {
    icon: TimerOff,
    title: 'This chat has expired',
    message: `Messages can be read for ${CHAT_RETENTION_HOURS} hours after a ride ends.`,
  },
  closed: {
    icon: MessageCircleOff,
    title: 'Chat not available',
    message: 'This ride has no chat that you can open.',
  },
} as const;

export const ChatUnavailable = ({ reason }: { reason: keyof typeof CONTENT_BY_REASON }): ReactElement => (
  <Screen title="Chat">
    <EmptyState {...CONTENT_BY_REASON[reason]} action={{ label: 'Go back', onPress: goBack }} />
  </Screen>
);
