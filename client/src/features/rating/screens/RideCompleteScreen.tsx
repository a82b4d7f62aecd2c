import { Redirect } from 'expo-router';
import StarOff from 'lucide-react-native/icons/star-off';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { EndedRideLoader } from '../../history/components/EndedRideLoader';
import { goBack } from '../../navigation/navigationActions';
import { FareSummary, type CompletedRideProps } from '../components/FareSummary';
import { GivenRating } from '../components/GivenRating';
import { PaymentStep } from '../components/PaymentStep';
import { RatingStep } from '../components/RatingStep';

const CompletedRide = ({ ride, payment }: CompletedRideProps): ReactElement => {
  // Read once: the form must outlive the response that sets `canRate` to false.
  const [hasRatingStep] = useState(ride.canRate);

  if (ride.viewerRole === 'driver' && payment.status === 'pending') {
    return <PaymentStep ride={ride} payment={payment} />;
  }
  if (hasRatingStep) return <RatingStep ride={ride} payment={payment} />;
  return (
    <Screen header="none" footer={<Button label="Done" onPress={goBack} />}>
      <FareSummary ride={ride} payment={payment} />
      {ride.rating ? (
        <>
          <SectionHeader title="Your rating" />
          <GivenRating rating={ride.rating} />
        </>
      ) : (
        <Banner
          icon={StarOff}
          title="Rating is closed"
          message="Rides can be rated for 7 days."
          className="mt-4"
        />
      )}
    </Screen>
  );
};

export const RideCompleteScreen = (): ReactElement => (
  <EndedRideLoader
    title="Ride complete"
    renderRide={(ride) =>
      ride.payment?.kind === 'fare' ? (
        <CompletedRide key={ride.id} ride={ride} payment={ride.payment} />
      ) : (
        <Redirect href={`/ride/${ride.id}/detail`} />
      )
    }
  />
);
