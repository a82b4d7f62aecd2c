import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { showDialog } from '../../../../components/dialogStore';
import { ListRow } from '../../../../components/ListRow';
import { showFailureToast } from '../../../../components/showFailureToast';
import { useActiveRide, useAvailability } from '../../../ride/rideQueries';
import { useSignOut } from '../../api/accountMutations';
import { useRideRefusal } from '../../hooks/useRideRefusal';

export const SignOutRow = (): ReactElement => {
  const activeRide = useActiveRide();
  const availability = useAvailability();
  const showRideRefusal = useRideRefusal();
  const signOut = useSignOut();

  const describeConsequence = (): string => {
    if (activeRide) return 'Your ride isn’t cancelled, but you won’t see it until you sign in again.';
    if (availability?.online) return 'You’ll go offline and get no ride requests until you’re back.';
    return 'To sign in again, you’ll need a code sent to your phone.';
  };

  const confirmSignOut = async (): Promise<void> => {
    if (activeRide?.viewerRole === 'driver')
      return showRideRefusal('Your rider is counting on you. You can sign out once the ride has ended.');
    const isConfirmed = await showDialog({
      title: 'Sign out?',
      message: describeConsequence(),
      confirmLabel: 'Sign out',
      isDestructive: true,
      icon: LogOut,
    });
    if (!isConfirmed) return;
    signOut.mutate(undefined, { onError: (error) => showFailureToast('You’re still signed in', error) });
  };

  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      hasChevron={false}
      isLoading={signOut.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
};
