import { isAwaitingPickup, type Ride } from '@sameway/contracts';
import CircleX from 'lucide-react-native/icons/circle-x';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Divider } from '../../../../components/Divider';
import { ListGroup } from '../../../../components/ListGroup';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { StopList } from '../../../../components/StopList';
import { goHome } from '../../../navigation/navigationActions';
import { RiderSummary } from './RiderSummary';

type RideOptionsSheetProps = { ride: Ride; isOpen: boolean; onClose: () => void; onCancel: () => void };

export const RideOptionsSheet = ({
  ride,
  isOpen,
  onClose,
  onCancel,
}: RideOptionsSheetProps): ReactElement => {
  const { pickup, dropoff } = ride;
  const closeAndRun = (action: () => void): void => {
    onClose();
    action();
  };

  return (
    <Sheet title="This ride" isOpen={isOpen} onClose={onClose}>
      <Card className="gap-3.5">
        <View className="flex-row">
          <RiderSummary ride={ride} />
        </View>
        <Divider />
        <StopList
          isBold
          numberOfLines={4}
          pickup={{ label: pickup.label, detail: pickup.secondaryLabel ?? undefined }}
          dropoff={{ label: dropoff.label, detail: dropoff.secondaryLabel ?? undefined }}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon={House}
          title="Leave this screen"
          subtitle="The ride keeps going"
          onPress={() => closeAndRun(goHome)}
        />
        {isAwaitingPickup(ride.status) && (
          <ListRow icon={CircleX} title="Cancel ride" isDestructive onPress={() => closeAndRun(onCancel)} />
        )}
      </ListGroup>
    </Sheet>
  );
};
