import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';
import { useAnnouncement } from './useAnnouncement';

type ErrorStateProps = { title?: string; message: string; onRetry: () => void; isRetrying?: boolean };

export const ErrorState = ({
  title = 'That didn’t load',
  message,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement => {
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      title={title}
      message={message}
      artwork={<IconCircle icon={CloudAlert} tone="danger" size="large" />}
    >
      <Button
        label="Retry"
        variant="secondary"
        icon={RotateCw}
        isLoading={isRetrying}
        onPress={onRetry}
        className="min-w-44"
      />
    </EmptyState>
  );
};
