import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '../../../components/toastStore';
import { useServices } from '../../../runtime/runtimeContext';
import { getErrorMessage, hasErrorCode } from '../../connectivity/errorMessages';
import { useRequestCode, type CodeVerification } from '../api/authMutations';
import { getLockoutSeconds } from '../core/lockout';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

export type CodeEntryOptions = {
  phone: string;
  verification: UseMutationResult<void, Error, CodeVerification>;
  onVerified?: () => void;
};

type CodeEntry = {
  code: string;
  wrongCodeMessage: string | undefined;
  /** The last failure other than a wrong code or a lockout, with the request that repeats it. */
  failure: { error: Error; retry: () => void } | null;
  lockoutSeconds: number;
  resendDelaySeconds: number;
  isResending: boolean;
  changeCode: (code: string) => void;
  submitCode: (code: string) => void;
  resendCode: () => void;
};

export const useCodeEntry = ({ phone, verification, onVerified }: CodeEntryOptions): CodeEntry => {
  const { device } = useServices();
  const codeRequest = useRequestCode();
  const lockout = useCountdown();
  const resendDelay = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [wrongCodeMessage, setWrongCodeMessage] = useState<string>();
  const [failure, setFailure] = useState<CodeEntry['failure']>(null);

  const clearErrors = (): void => {
    setWrongCodeMessage(undefined);
    setFailure(null);
  };

  const handleError = (error: Error, retry: () => void): void => {
    device.playHaptic('warning');
    const lockoutSeconds = getLockoutSeconds(error);
    if (lockoutSeconds !== null) {
      setCode('');
      lockout.start(lockoutSeconds);
    } else if (hasErrorCode(error, 'wrong_code')) {
      setCode('');
      setWrongCodeMessage(getErrorMessage(error));
    } else {
      setFailure({ error, retry });
    }
  };

  const changeCode = (nextCode: string): void => {
    clearErrors();
    setCode(nextCode);
  };

  const submitCode = (completeCode: string): void => {
    clearErrors();
    verification.mutate(
      { phone, code: completeCode },
      {
        onSuccess: onVerified,
        onError: (error) => {
          handleError(error, () => {
            submitCode(completeCode);
          });
        },
      },
    );
  };

  const resendCode = (): void => {
    changeCode('');
    codeRequest.mutate(phone, {
      onSuccess: () => {
        resendDelay.start(RESEND_DELAY_SECONDS);
        showToast('We sent you a new code', { tone: 'success' });
      },
      onError: (error) => {
        handleError(error, resendCode);
      },
    });
  };

  return {
    code,
    wrongCodeMessage,
    failure,
    lockoutSeconds: lockout.remainingSeconds,
    resendDelaySeconds: resendDelay.remainingSeconds,
    isResending: codeRequest.isPending,
    changeCode,
    submitCode,
    resendCode,
  };
};
