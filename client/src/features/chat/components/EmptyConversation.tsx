import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { getCounterpart, type ChatRide } from '../core/chatRide';

const PROMPTS = {
  rider: 'where to find you',
  driver: 'where you are',
} as const;

type EmptyConversationProps = { ride: ChatRide; isWritable: boolean };

export const EmptyConversation = ({ ride, isWritable }: EmptyConversationProps): ReactElement => {
  const { displayName } = getCounterpart(ride);
  if (!isWritable) {
    return (
      <EmptyState
        icon={MessageCircle}
        title="No messages"
        message={`You and ${displayName} didn’t chat during this ride.`}
      />
    );
  }
  const prompt =
    ride.status === 'in_progress'
      ? `Write to ${displayName} or tap a quick reply.`
      : `Tell ${displayName} ${PROMPTS[ride.viewerRole]}.`;
  return <EmptyState icon={MessageCircle} title="No messages yet" message={prompt} />;
};
