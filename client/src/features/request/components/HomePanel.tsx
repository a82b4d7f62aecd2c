import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { openRide } from '../../navigation/navigationActions';
import { useActiveRide } from '../../ride/rideQueries';
import { useCurrentUser } from '../../session/sessionHooks';
import type { HomeArea } from '../hooks/useHomeArea';
import { planTrip } from '../planningActions';
import { DestinationPanel } from './DestinationPanel';
import { PanelNotice } from './PanelNotice';
import { UnservedNotice } from './UnservedNotice';

/** Asks for a destination, or explains why no ride can be requested. */
export const HomePanel = ({ area }: { area: HomeArea }): ReactElement => {
  const { isSuspended } = useCurrentUser();
  const activeRide = useActiveRide();

  if (activeRide) {
    return (
      <PanelNotice
        icon={CarFront}
        tone="accent"
        title="You have a ride"
        message={`It goes to ${activeRide.dropoff.label}. You can request another once it ends.`}
      >
        <Button label="View ride" variant="secondary" onPress={() => openRide(activeRide.id)} />
      </PanelNotice>
    );
  }
  if (isSuspended) {
    return (
      <PanelNotice
        icon={Ban}
        tone="danger"
        title="Your account is suspended"
        message="You can’t request rides for now. Support can tell you why and what to do next."
      >
        <Button label="Get support" variant="secondary" onPress={() => router.navigate('/settings/about')} />
      </PanelNotice>
    );
  }
  if (area.isUnserved) {
    return (
      <View className="gap-2">
        <UnservedNotice onChangePickup={() => planTrip('pickup')} />
        <Button label="Request a ride" isDisabled onPress={() => planTrip('dropoff')} />
      </View>
    );
  }
  return <DestinationPanel pickup={area.pickup} drivers={area.drivers} />;
};
