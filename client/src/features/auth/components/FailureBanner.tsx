import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { getErrorMessage, hasErrorCode, isTransientError } from '../../connectivity/errorMessages';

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
