import type { ErrorCode } from '@sameway/contracts';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { showDialog } from '../../../components/dialogStore';
import { Text } from '../../../components/Text';
import { useRuntime } from '../../../runtime/runtimeContext';

const EXPLANATIONS: Partial<Record<ErrorCode, string>> = {
  chat_closed: 'The chat had already closed.',
  rate_limited: 'You’re sending messages too quickly. Wait a few seconds, then retry.',
};
const DEFAULT_EXPLANATION = 'We couldn’t send this message.';

type RejectionNoticeProps = { clientId: string; rejectionCode: ErrorCode; canRetry: boolean };

export const RejectionNotice = ({
  clientId,
  rejectionCode,
  canRetry,
}: RejectionNoticeProps): ReactElement => {
  const { chat } = useRuntime();

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Delete this message?',
      message: 'It was never sent, and you can’t get it back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) chat.discardMessage(clientId);
  };

  return (
    <View className="max-w-[82%] items-end gap-2 self-end pb-1">
      <Text variant="caption" tone="danger" className="text-right">
        {EXPLANATIONS[rejectionCode] ?? DEFAULT_EXPLANATION}
      </Text>
      {canRetry && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Chip label="Delete" icon={Trash} tone="muted" onPress={() => void confirmDeletion()} />
          <Chip label="Retry" icon={RotateCw} onPress={() => chat.retryMessage(clientId)} />
        </View>
      )}
    </View>
  );
};
