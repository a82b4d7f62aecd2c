import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { getDriverName } from '../core/rideStage';

/** Renders nothing for a ride without a PIN. */
export const PickupPin = ({ ride }: { ride: Ride }): ReactElement | null => {
  if (ride.pickupPin === null) return null;
  const driverName = getDriverName(ride);
  if (ride.remainingPinAttemptCount === 0) {
    return (
      <Banner
        tone="danger"
        title="Too many wrong PINs"
        message={`This ride can’t start. When ${driverName} cancels, we’ll find you another driver.`}
      />
    );
  }

  const digits = Array.from(ride.pickupPin);
  return (
    <View
      accessible
      role="group"
      aria-label={`Your PIN is ${digits.join(' ')}. Tell ${driverName} to start the ride.`}
      className="flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-control bg-accent-fill py-2 pl-4 pr-2"
    >
      <View className="grow">
        <Text weight="bold" tone="accent">
          Your PIN
        </Text>
        <Text variant="caption" tone="accent">
          Say it at pickup
        </Text>
      </View>
      <View className="flex-row gap-1">
        {digits.map((digit, index) => (
          <View
            key={index}
            className="min-h-10 min-w-8 items-center justify-center rounded-lg bg-background px-1"
          >
            <Text variant="heading" isTabular>
              {digit}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};
