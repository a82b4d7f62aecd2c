import type { Availability, DestinationFilter } from '@sameway/contracts';
import { useState } from 'react';
import { showToast } from '../../../components/toastStore';
import { activateTouchGuard } from '../../../components/touchGuardStore';
import { useServices } from '../../../runtime/runtimeContext';
import { getErrorMessage } from '../../connectivity/errorMessages';
import { usePushPermission } from '../../notifications/hooks/usePushPermission';
import { useAvailability } from '../../ride/rideQueries';
import { useSetAvailability } from '../api/availabilityQueries';

export type Shift = {
  isOnline: boolean;
  destination: DestinationFilter | null;
  isSwitching: boolean;
  isSavingDestination: boolean;
  goOnline: () => void;
  goOffline: () => void;
  setDestination: (destination: DestinationFilter | null) => void;
};

export const useShift = (): Shift => {
  const { device } = useServices();
  const { requestPermission } = usePushPermission();
  const availability = useAvailability();
  const { mutate, isPending, variables } = useSetAvailability();
  // The server stores a destination only for an online driver.
  const [draftDestination, setDraftDestination] = useState<DestinationFilter | null>(null);
  const isOnline = availability?.online === true;

  const saveAvailability = (nextAvailability: Availability): void =>
    mutate(nextAvailability, {
      onSuccess: ({ online }) => {
        // Go online and Go offline have the same position.
        activateTouchGuard();
        device.playHaptic(online ? 'success' : 'impact');
        setDraftDestination(null);
      },
      onError: (error) =>
        showToast(getErrorMessage(error), {
          tone: 'danger',
          action: { label: 'Retry', onPress: () => saveAvailability(nextAvailability) },
        }),
    });

  return {
    isOnline,
    destination: isOnline ? (availability.destinationFilter ?? null) : draftDestination,
    isSwitching: isPending && variables.online !== isOnline,
    isSavingDestination: isPending && variables.online === isOnline,
    goOnline: () => {
      void requestPermission();
      saveAvailability({ online: true, destinationFilter: draftDestination });
    },
    goOffline: () => saveAvailability({ online: false }),
    setDestination: (destinationFilter) => {
      if (isOnline) saveAvailability({ online: true, destinationFilter });
      else setDraftDestination(destinationFilter);
    },
  };
};
