import type { Ride } from '@sameway/contracts';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Banner } from '../../../../components/Banner';
import { getErrorMessage } from '../../../connectivity/errorMessages';
import { isPinLocked } from '../../core/transitions';

type RideNoticeProps = { ride: Ride; refusal: unknown };

/** The one thing that the driver most needs to know about the next step, if there is any. */
export const RideNotice = ({ ride, refusal }: RideNoticeProps): ReactElement | null => {
  if (isPinLocked(ride)) {
    return (
      <Banner
        tone="danger"
        icon={Lock}
        title="Too many wrong PINs"
        message="This may not be your rider. The ride can only be cancelled."
      />
    );
  }
  if (refusal !== null) return <Banner tone="danger" message={getErrorMessage(refusal)} />;
  if (ride.status === 'in_progress' && ride.hasLeftDropoff) {
    return (
      <Banner
        tone="warning"
        icon={Flag}
        title="Did you finish the ride?"
        message="You’ve left the drop-off, and the fare is still running. Tap Complete to end it."
      />
    );
  }
  if (ride.status === 'arrived' && ride.remainingPinAttemptCount !== null) {
    return <Banner icon={KeyRound} message="You’ll need the rider’s PIN to start." />;
  }
  return null;
};
