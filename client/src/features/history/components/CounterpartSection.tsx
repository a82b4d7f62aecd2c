import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { RatingLabel } from '../../../components/RatingLabel';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { DriverCard } from '../../liveRide/components/DriverCard';

export const CounterpartSection = ({ ride }: { ride: Ride }): ReactElement | null => {
  const { rider } = ride;
  if (ride.viewerRole === 'rider') {
    return (
      ride.driver && (
        <>
          <SectionHeader title="Your driver" />
          <DriverCard ride={ride} />
        </>
      )
    );
  }
  return (
    <>
      <SectionHeader title="Your rider" />
      <Card className="flex-row items-center gap-3">
        <Avatar name={rider.displayName} photoUrl={rider.photoUrl} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {rider.displayName}
          </Text>
          <RatingLabel ratingAvg={rider.ratingAvg} ratingCount={rider.ratingCount} hasCount />
        </View>
      </Card>
    </>
  );
};
