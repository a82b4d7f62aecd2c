import type { Ride } from '@sameway/contracts';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { GivenRating } from '../../rating/components/GivenRating';
import { repeatTrip } from '../../request/planningActions';
import { useActiveRide, useRide } from '../../ride/rideQueries';
import { useCurrentUser } from '../../session/sessionHooks';
import { CounterpartSection } from '../components/CounterpartSection';
import { EndedRideLoader } from '../components/EndedRideLoader';
import { PaymentSection } from '../components/PaymentSection';
import { RideActions } from '../components/RideActions';
import { RideOverview } from '../components/RideOverview';

const TITLE = 'Ride details';

const RideDetail = ({ ride }: { ride: Ride }): ReactElement => {
  const refreshControl = useRefreshControl(useRide(ride.id).refetch);
  const activeRide = useActiveRide();
  const { role } = useCurrentUser();
  const canRideAgain = role === 'rider' && ride.viewerRole === 'rider' && activeRide === null;

  return (
    <Screen
      title={TITLE}
      refreshControl={refreshControl}
      footer={canRideAgain && <Button label="Ride again" icon={Repeat} onPress={() => repeatTrip(ride)} />}
    >
      <RideOverview ride={ride} />
      <RideActions ride={ride} />
      {ride.payment && <PaymentSection ride={ride} payment={ride.payment} />}
      <CounterpartSection ride={ride} />
      {ride.rating && (
        <>
          <SectionHeader title="Your rating" />
          <GivenRating rating={ride.rating} />
        </>
      )}
    </Screen>
  );
};

export const RideDetailScreen = (): ReactElement => (
  <EndedRideLoader title={TITLE} renderRide={(ride) => <RideDetail ride={ride} />} />
);
