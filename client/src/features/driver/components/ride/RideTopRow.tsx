import CarFront from 'lucide-react-native/icons/car-front';
import Route from 'lucide-react-native/icons/route';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { Chip } from '../../../../components/Chip';
import { IconButton } from '../../../../components/IconButton';
import { MapTopRow } from '../../../map/MapTopRow';

type RideTopRowProps = {
  isOverview: boolean;
  onOverviewChange: (isOverview: boolean) => void;
  onEmergencyPress: () => void;
};

export const RideTopRow = ({
  isOverview,
  onOverviewChange,
  onEmergencyPress,
}: RideTopRowProps): ReactElement => (
  <MapTopRow
    start={
      <IconButton
        icon={isOverview ? CarFront : Route}
        label={isOverview ? 'Follow my car' : 'Show the whole trip'}
        variant="floating"
        onPress={() => onOverviewChange(!isOverview)}
      />
    }
    end={<Chip isFloating tone="danger" icon={Siren} label="Emergency" onPress={onEmergencyPress} />}
  />
);
