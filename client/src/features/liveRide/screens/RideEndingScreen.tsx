import type { Ride } from '@sameway/contracts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatMoney } from '../../../format/money';
import { useLayout } from '../../../theme/useLayout';
import { goHome } from '../../navigation/navigationActions';
import { repeatTrip } from '../../request/planningActions';
import { useAvailability } from '../../ride/rideQueries';
import { EndingArtwork } from '../components/EndingArtwork';
import { TripCard } from '../components/TripCard';
import { TripFact } from '../components/TripFact';
import { describeEnding } from '../core/rideEnding';

const EndingActions = ({ ride }: { ride: Ride }): ReactElement => {
  const isOnline = useAvailability()?.online === true;
  const doneButton = <Button label="Done" variant="secondary" onPress={goHome} />;

  if (ride.status === 'completed') {
    return (
      <>
        <Button label="View ride" onPress={() => router.replace(`/ride/${ride.id}/detail`)} />
        {doneButton}
      </>
    );
  }
  if (ride.viewerRole === 'driver') {
    return (
      <>
        {isOnline && (
          <Text variant="caption" tone="muted" className="text-center">
            You’re still online and can get new requests.
          </Text>
        )}
        <Button label="Back to driving" size="large" onPress={goHome} />
      </>
    );
  }
  return (
    <>
      <Button label="Request again" onPress={() => repeatTrip(ride)} />
      {doneButton}
    </>
  );
};

const Charge = ({ ride: { payment, viewerRole } }: { ride: Ride }): ReactElement => {
  if (payment === null) return <TripFact label="Cancellation fee" value="No fee" />;
  const isFee = payment.kind === 'cancellation_fee';
  return (
    <View className="gap-1">
      <TripFact
        label={isFee ? 'Cancellation fee' : 'Fare'}
        value={formatMoney(payment.amount, payment.currency)}
      />
      {isFee && payment.status === 'pending' && (
        <Text variant="caption" tone="muted">
          {viewerRole === 'rider'
            ? 'Nothing has been charged yet. The fee is listed under Payment until it’s settled.'
            : 'The fee is pending until it’s settled. You don’t need to collect it.'}
        </Text>
      )}
    </View>
  );
};

/** A cancelled ride for either role, or a completed ride that was opened again later. */
export const RideEndingScreen = ({ ride }: { ride: Ride }): ReactElement => {
  const { title, message } = describeEnding(ride);
  const { isCompact } = useLayout();
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen header="none" contentClassName="justify-center gap-6" footer={<EndingActions ride={ride} />}>
      <ScreenIntro
        artwork={!isCompact && <EndingArtwork ride={ride} />}
        title={title}
        titleVariant="title"
        message={message}
      />
      <TripCard ride={ride}>
        <Charge ride={ride} />
      </TripCard>
    </Screen>
  );
};
