import { SIGN_IN_CODE_LENGTH } from '@sameway/contracts';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FailureBanner } from '../../../components/FailureBanner';
import { CodeInput } from '../../../components/CodeInput';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../format/count';
import { formatElapsedTime } from '../../../format/duration';
import { formatPhone } from '../../../format/phone';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { useCodeEntry, type CodeEntryOptions } from '../hooks/useCodeEntry';
import { StepHeading } from './StepHeading';

export const CodeStep = (options: CodeEntryOptions): ReactElement => {
  const entry = useCodeEntry(options);
  const isOffline = useIsOffline();
  const isLocked = entry.lockoutSeconds > 0;
  const isResendDelayed = entry.resendDelaySeconds > 0;
  const isVerifying = options.verification.isPending;

  return (
    <Screen
      contentClassName="gap-5"
      footer={
        <Button
          label="Verify"
          isLoading={isVerifying}
          isDisabled={isOffline || entry.code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => {
            entry.submitCode(entry.code);
          }}
        />
      }
    >
      <StepHeading title="Enter your code">
        We texted it to <Text weight="bold">{formatPhone(options.phone)}</Text>
      </StepHeading>
      <CodeInput
        label="Six-digit code"
        length={SIGN_IN_CODE_LENGTH}
        hasSmsAutofill
        value={entry.code}
        error={entry.wrongCodeMessage}
        isDisabled={isLocked}
        onChange={entry.changeCode}
        onComplete={isVerifying ? undefined : entry.submitCode}
      />
      {entry.failure && <FailureBanner error={entry.failure.error} onRetry={entry.failure.retry} />}
      {isLocked ? (
        <Banner
          tone="danger"
          icon={LockKeyhole}
          title="Too many wrong codes"
          message={`This number is locked to keep it safe. Try again in ${formatCount(Math.ceil(entry.lockoutSeconds / 60), 'minute')}.`}
        />
      ) : (
        <Button
          label={
            isResendDelayed
              ? `Resend code in ${formatElapsedTime(entry.resendDelaySeconds * 1000)}`
              : 'Resend code'
          }
          variant="text"
          size="compact"
          isLoading={entry.isResending}
          isDisabled={isOffline || isResendDelayed}
          onPress={entry.resendCode}
          className="-ml-4 -mt-2 self-start"
        />
      )}
    </Screen>
  );
};
