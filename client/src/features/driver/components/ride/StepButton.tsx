import type { Ride } from '@sameway/contracts';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { useRideStep } from '../../hooks/useRideStep';

// Every step has its button in the same position, so a double tap would otherwise take two steps.
const DOUBLE_TAP_GUARD_MS = 700;

type StepButtonProps = { ride: Ride; onPinRequired: () => void };

export const StepButton = ({ ride, onPinRequired }: StepButtonProps): ReactElement => {
  const step = useRideStep(ride, onPinRequired);
  const [enabledStatus, setEnabledStatus] = useState(ride.status);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledStatus(ride.status), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [ride.status]);

  return <Button {...step} size="large" isDisabled={enabledStatus !== ride.status} />;
};
