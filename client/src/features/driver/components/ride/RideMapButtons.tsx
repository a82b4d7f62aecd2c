import type { Ride } from '@sameway/contracts';
import CarFront from 'lucide-react-native/icons/car-front';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { IconButton } from '../../../../components/IconButton';
import { useOpenDirections } from '../../hooks/useOpenDirections';

type RideMapButtonsProps = { ride: Ride; isOverview: boolean; onOverviewChange: (value: boolean) => void };

export const RideMapButtons = ({ ride, isOverview, onOverviewChange }: RideMapButtonsProps): ReactElement => {
  const openDirections = useOpenDirections();
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
      <IconButton
        icon={isOverview ? CarFront : Route}
        label={isOverview ? 'Follow my car' : 'Show the whole trip'}
        variant="floating"
        onPress={() => onOverviewChange(!isOverview)}
      />
      <Chip
        isFloating
        icon={Navigation}
        label="Navigate"
        onPress={() => openDirections(ride.status === 'accepted' ? ride.pickup : ride.dropoff)}
      />
    </View>
  );
};
