import { canRiderEndRide, type Ride } from '@sameway/contracts';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { formatTime } from '../../../format/time';
import { useConnectionStatus } from '../../connectivity/connectivityHooks';
import { getDriverSignal, getLastContactTime } from '../core/driverSignal';
import { getDriverName } from '../core/rideStage';
import { useRideRule } from '../hooks/useRideRule';

const SignalNotice = ({ ride, isUnreachable }: { ride: Ride; isUnreachable: boolean }): ReactElement => {
  const isConnected = useConnectionStatus() === 'online';
  const lastContactText = formatTime(useRideRule(ride, getLastContactTime));
  const driverName = getDriverName(ride);

  // Without a connection, missing positions say nothing about the driver.
  if (!isConnected) {
    return <Banner icon={SatelliteDish} message={`The map shows where the car was at ${lastContactText}.`} />;
  }
  if (isUnreachable) {
    const optionText = ride.status === 'in_progress' ? 'You can end the ride.' : 'You can cancel for free.';
    return (
      <Banner
        tone="danger"
        icon={SatelliteDish}
        title={`We can’t reach ${driverName}`}
        message={`Last seen at ${lastContactText}. ${optionText}`}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon={SatelliteDish}
      title={`Waiting for ${driverName}’s location`}
      message={`The map shows where the car was at ${lastContactText}.`}
    />
  );
};

/** Renders nothing while the driver reports their position and the ride is on time. */
export const RideNotice = ({ ride }: { ride: Ride }): ReactElement | null => {
  const signal = useRideRule(ride, getDriverSignal);
  const canEndRide = useRideRule(ride, canRiderEndRide);

  if (canEndRide && signal !== 'unreachable') {
    return (
      <Banner
        tone="warning"
        icon={ClockAlert}
        title="This ride is long overdue"
        message="Already left the car? You can end the ride."
      />
    );
  }
  return signal === 'live' ? null : <SignalNotice ride={ride} isUnreachable={signal === 'unreachable'} />;
};
