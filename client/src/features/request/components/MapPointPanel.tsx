import type { Coordinates } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { AddressSummary } from '../../addresses/components/AddressSummary';
import { useStopAddress } from '../../addresses/hooks/useStopAddress';
import { planTripTo } from '../planningActions';
import { choosePickup } from '../state/rideDraft';
import { PanelHeading } from './PanelHeading';

type MapPointPanelProps = { position: Coordinates; onClose: () => void };

export const MapPointPanel = ({ position, onClose }: MapPointPanelProps): ReactElement => {
  const address = useStopAddress(position);

  const applyPoint = (apply: (point: Coordinates) => void): void => {
    apply(position);
    onClose();
  };

  return (
    <View className="gap-2">
      <PanelHeading title="Dropped pin" onClose={onClose} />
      <AddressSummary kind="dropoff" address={address} />
      <View className="mt-1 flex-row gap-2">
        <Button
          label="Set pickup"
          variant="secondary"
          onPress={() => applyPoint(choosePickup)}
          className="flex-1"
        />
        <Button label="Go here" onPress={() => applyPoint(planTripTo)} className="flex-1" />
      </View>
    </View>
  );
};
