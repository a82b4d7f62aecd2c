import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { Text } from '../../../components/Text';
import { useDevicePosition } from '../../location/hooks/useDevicePosition';
import { useLocationStatus } from '../../location/hooks/useLocationStatus';
import { useDriverPosition } from '../../ride/positionHooks';
import { useNearbyAddress } from '../api/liveRideQueries';
import { findNearbyStop, formatCoordinates, selectUserPosition } from '../core/emergencyLocation';

type LocationLinesProps = { caption: string; title: string; details: (string | null | undefined)[] };

const LocationLines = ({ caption, title, details }: LocationLinesProps): ReactElement => (
  <>
    <Text variant="caption" tone="muted">
      {caption}
    </Text>
    <Text variant="heading" selectable>
      {title}
    </Text>
    <Text tone="muted" isTabular selectable>
      {details.filter(Boolean).join(' · ')}
    </Text>
  </>
);

/** Shows the best location known so far, and never waits for the network. */
export const EmergencyLocation = ({ ride }: { ride: Ride }): ReactElement => {
  const isSignalLost = useLocationStatus() === 'unavailable';
  const devicePosition = useDevicePosition();
  const carPosition = useDriverPosition(ride.id);
  const position = selectUserPosition(ride, { devicePosition, isSignalLost, carPosition });
  const { data: nearbyAddress } = useNearbyAddress(position);

  if (position === null) {
    const { pickup } = ride;
    return (
      <LocationLines
        caption="Your location is unknown. The pickup is at"
        title={pickup.label}
        details={[pickup.secondaryLabel, formatCoordinates(pickup)]}
      />
    );
  }

  const address = nearbyAddress ?? findNearbyStop(ride, position);
  const caption = position === devicePosition && !isSignalLost ? 'You are near' : 'Last known location';
  return address ? (
    <LocationLines
      caption={caption}
      title={address.label}
      details={[address.secondaryLabel, formatCoordinates(position)]}
    />
  ) : (
    <LocationLines
      caption={caption}
      title={formatCoordinates(position)}
      details={[`On a ride from ${ride.pickup.label} to ${ride.dropoff.label}`]}
    />
  );
};
