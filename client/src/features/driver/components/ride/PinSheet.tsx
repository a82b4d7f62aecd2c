import { getFirstName, PICKUP_PIN_LENGTH, type Ride } from '@sameway/contracts';
import { useState, type ReactElement } from 'react';
import { CodeInput } from '../../../../components/CodeInput';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useRuntime } from '../../../../runtime/runtimeContext';
import { getErrorMessage, hasErrorCode } from '../../../connectivity/errorMessages';

type PinFormProps = { ride: Ride; onClose: () => void };

const PinForm = ({ ride, onClose }: PinFormProps): ReactElement => {
  const { transitionQueue, services } = useRuntime();
  const [pin, setPin] = useState('');
  const [isChecking, setIsChecking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const submitPin = async (enteredPin: string): Promise<void> => {
    setIsChecking(true);
    setErrorMessage(undefined);
    await transitionQueue.enqueue({ rideId: ride.id, status: 'in_progress', pin: enteredPin });
    const { refusal } = transitionQueue.store.getState();
    services.device.playHaptic(refusal === null ? 'success' : 'warning');
    if (!hasErrorCode(refusal, 'wrong_pin') || refusal.details.remainingAttemptCount === 0) {
      onClose();
      return;
    }
    setPin('');
    setErrorMessage(getErrorMessage(refusal));
    setIsChecking(false);
  };

  return (
    <>
      <Text tone="muted">
        {isChecking
          ? 'Checking the PIN…'
          : `Ask ${getFirstName(ride.rider.displayName)} for the four digits in their app.`}
      </Text>
      {/* Disabling the input would close the keyboard, so it ignores edits during the check instead. */}
      <CodeInput
        label="Pickup PIN"
        length={PICKUP_PIN_LENGTH}
        value={pin}
        error={errorMessage}
        onChange={(enteredPin) => {
          if (isChecking) return;
          setPin(enteredPin);
          if (enteredPin.length === PICKUP_PIN_LENGTH) void submitPin(enteredPin);
        }}
      />
    </>
  );
};

export const PinSheet = ({ isOpen, ...formProps }: PinFormProps & { isOpen: boolean }): ReactElement => (
  <Sheet title="Enter the pickup PIN" isOpen={isOpen} onClose={formProps.onClose}>
    <PinForm {...formProps} />
  </Sheet>
);
