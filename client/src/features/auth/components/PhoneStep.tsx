import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@sameway/contracts';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FailureBanner } from '../../../components/FailureBanner';
import { PhoneField } from '../../../components/PhoneField';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../runtime/runtimeContext';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { useRequestCode } from '../api/authMutations';
import { StepHeading } from './StepHeading';

type PhoneStepProps = {
  title: string;
  message: string;
  /** The account's number, which the step refuses. */
  currentPhone?: string;
  onCodeSent: (phone: string) => void;
  children?: ReactNode;
};

export const PhoneStep = ({
  title,
  message,
  currentPhone,
  onCodeSent,
  children,
}: PhoneStepProps): ReactElement => {
  const { device } = useServices();
  const isOffline = useIsOffline();
  const codeRequest = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { phone: '' },
  });

  const submitForm = handleSubmit(({ phone }) => {
    if (phone === currentPhone) {
      setError('phone', { message: 'That’s already your number' });
      return;
    }
    codeRequest.mutate(phone, {
      onSuccess: () => {
        onCodeSent(phone);
      },
    });
  });
  const sendCode = (): void => {
    if (!codeRequest.isPending) void submitForm();
  };

  return (
    <Screen
      contentClassName="gap-5"
      footer={
        <Button
          label="Send code"
          isLoading={codeRequest.isPending}
          isDisabled={isOffline}
          onPress={sendCode}
        />
      }
    >
      <StepHeading title={title}>{message}</StepHeading>
      <PhoneField
        control={control}
        name="phone"
        label="Phone number"
        hint="Riders and drivers never see your number."
        regionCode={device.regionCode}
        autoFocus
        autoComplete="tel"
        onSubmitEditing={sendCode}
      />
      {codeRequest.error && <FailureBanner error={codeRequest.error} onRetry={sendCode} />}
      {children}
    </Screen>
  );
};
