import { isDriverUnreachable, type Ride } from '@sameway/contracts';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { showFailureToast } from '../../../components/showFailureToast';
import { useScopedDialog } from '../../../components/useScopedDialog';
import { useEndRide } from '../api/liveRideMutations';
import { getDriverName } from '../core/rideStage';
import { useRideRule } from '../hooks/useRideRule';
import { ActionTile } from './ActionTile';

export const EndRideTile = ({ ride }: { ride: Ride }): ReactElement => {
  const isUnreachable = useRideRule(ride, isDriverUnreachable);
  const showDialog = useScopedDialog(ride.status);
  const { mutate: endRide, isPending } = useEndRide(ride.id);

  const confirmAndEnd = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'End this ride?',
      message: isUnreachable
        ? `The fare covers the trip up to ${getDriverName(ride)}’s last known position. The time since then is free.`
        : 'The fare covers the distance and time up to now.',
      confirmLabel: 'End ride',
      cancelLabel: 'Keep riding',
      isDestructive: true,
      icon: Flag,
    });
    if (!isConfirmed) return;
    endRide(undefined, {
      onError: (error) => showFailureToast('Couldn’t end the ride', error),
    });
  };

  return (
    <ActionTile
      icon={Flag}
      label="End ride"
      tone="danger"
      isLoading={isPending}
      onPress={() => void confirmAndEnd()}
    />
  );
};
