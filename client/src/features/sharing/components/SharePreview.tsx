import type { Ride } from '@sameway/contracts';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { VehicleIdentity } from '../../liveRide/components/VehicleIdentity';
import { CarMarker } from '../../map/layers/CarMarker';
import { MapCamera } from '../../map/layers/MapCamera';
import { MapCanvas } from '../../map/MapCanvas';
import { useDriverPosition } from '../../ride/positionHooks';

const PreviewLayers = ({ ride }: { ride: Ride }): ReactElement => {
  const position = useDriverPosition(ride.id);
  return (
    <>
      <MapCamera points={[position ?? ride.pickup]} />
      {position && <CarMarker position={position} accessibilityLabel="The car" />}
    </>
  );
};

/** What the holder of a link sees. */
export const SharePreview = ({ ride, isShared }: { ride: Ride; isShared: boolean }): ReactElement => (
  <View className="overflow-hidden rounded-card border border-border bg-surface">
    <View className="h-36">
      <MapCanvas isInteractive={false}>
        <PreviewLayers ride={ride} />
      </MapCanvas>
      <View className="absolute left-3 top-3">
        {isShared ? <Pill label="Sharing live" icon={Radio} /> : <Pill label="Preview" tone="neutral" />}
      </View>
    </View>
    <View className="gap-2 p-4 pt-3">
      {ride.vehicle && <VehicleIdentity vehicle={ride.vehicle} />}
      <Text variant="caption" tone="muted">
        A link shows the car’s live position, the ride’s status, your driver’s first name, the car and its
        plate. It opens in any browser and stops working when the ride ends.
      </Text>
    </View>
  </View>
);
