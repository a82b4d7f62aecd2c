import type { Ride } from '@sameway/contracts';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { VehicleArtwork } from '../../../components/VehicleArtwork';

export const EndingArtwork = ({ ride }: { ride: Ride }): ReactElement => {
  const isCompleted = ride.status === 'completed';
  return (
    <View aria-hidden className="h-36 w-36 items-center justify-center rounded-full bg-fill">
      <VehicleArtwork vehicleClass={ride.class} colour={ride.vehicle?.colour} width={116} />
      <View className="absolute -right-1 -top-1 rounded-full bg-background p-1">
        <IconCircle icon={isCompleted ? Check : X} tone={isCompleted ? 'accent' : 'danger'} />
      </View>
    </View>
  );
};
