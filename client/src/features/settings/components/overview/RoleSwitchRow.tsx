import type { User } from '@sameway/contracts';
import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { showDialog } from '../../../../components/dialogStore';
import { ListRow } from '../../../../components/ListRow';
import { showFailureToast } from '../../../../components/showFailureToast';
import { showToast } from '../../../../components/toastStore';
import { useActiveRide } from '../../../ride/rideQueries';
import { useSwitchRole } from '../../api/profileQueries';
import { useRideRefusal } from '../../hooks/useRideRefusal';

const WORDING_BY_TARGET_ROLE = {
  driver: {
    label: 'Switch to driving',
    subtitle: 'Earn by taking riders along',
    consequence: 'You’ll take ride requests instead of making them. You can switch back here.',
  },
  rider: {
    label: 'Switch to riding',
    subtitle: 'Get a ride across the city',
    consequence: 'You’ll be offline and get no ride requests. Your vehicle and earnings stay saved.',
  },
};

export const RoleSwitchRow = ({ user }: { user: User }): ReactElement => {
  const router = useRouter();
  const activeRide = useActiveRide();
  const showRideRefusal = useRideRefusal();
  const roleSwitch = useSwitchRole();
  const targetRole = user.role === 'driver' ? 'rider' : 'driver';
  const { label, subtitle, consequence } = WORDING_BY_TARGET_ROLE[targetRole];

  const finishSwitch = (): void => {
    if (targetRole === 'driver' && !user.vehicle) router.navigate('/settings/vehicle');
    else showToast(`You’re now a ${targetRole}`, { tone: 'success' });
  };

  const confirmSwitch = async (): Promise<void> => {
    if (activeRide) return showRideRefusal('You can switch roles once it has ended or been cancelled.');
    const isConfirmed = await showDialog({
      title: `${label}?`,
      message: consequence,
      confirmLabel: label,
      icon: ArrowLeftRight,
    });
    if (!isConfirmed) return;
    roleSwitch.mutate(targetRole, {
      onSuccess: finishSwitch,
      onError: (error) => showFailureToast('We couldn’t switch your role', error),
    });
  };

  return (
    <ListRow
      icon={ArrowLeftRight}
      title={label}
      subtitle={subtitle}
      isLoading={roleSwitch.isPending}
      onPress={() => void confirmSwitch()}
    />
  );
};
