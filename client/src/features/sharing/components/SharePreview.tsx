import type { Ride } from '@sameway/contracts';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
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
      {isShared && (
        <Pill label="Sharing live" icon={Radio} className="absolute left-3 top-3 border border-primary" />
      )}
    </View>
    <View className="gap-1 p-4">
      <Text role="heading" variant="subheading">
        Let someone follow your ride
      </Text>
      <Text variant="caption" tone="muted">
        They see the car live on a map, the ride’s status, your driver’s first name, the car and its plate.
        The link stops working when the ride ends.
      </Text>
    </View>
  </View>
);
