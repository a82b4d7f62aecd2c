import type { ReactElement } from 'react';
import { getErrorMessage, hasErrorCode, isTransientError } from '../features/connectivity/errorMessages';
import { Banner } from './Banner';

export const FailureBanner = ({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement => {
  const isRetryable = isTransientError(error) && !hasErrorCode(error, 'rate_limited');
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={isRetryable ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
};
