import type { Address, Coordinates } from '@sameway/contracts';
import { Redirect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useHasDevicePosition } from '../../location/hooks/useDevicePosition';
import { getDevicePosition } from '../../location/state/locationStore';
import { MapCamera } from '../../map/layers/MapCamera';
import { UserMarker } from '../../map/layers/UserMarker';
import { MapScreen } from '../../map/MapScreen';
import { MapTopRow } from '../../map/MapTopRow';
import { goBack } from '../../navigation/navigationActions';
import { useCities } from '../api/geocodingQueries';
import { AddressSummary } from '../components/AddressSummary';
import { useStopAddress } from '../hooks/useStopAddress';
import { mapPicker, usePickerRequest, type MapPickerOptions } from '../state/addressPickers';

type MapPickerProps = MapPickerOptions & { onConfirm: (address: Address) => void };

const MapPicker = ({ kind, title, confirmLabel, start, onConfirm }: MapPickerProps): ReactElement => {
  const cityCenter = useCities().data?.[0]?.center ?? null;
  const hasDevicePosition = useHasDevicePosition();
  const [position, setPosition] = useState<Coordinates | null>(() => start ?? getDevicePosition());
  const [isPanning, setIsPanning] = useState(false);
  const [jumpCount, setJumpCount] = useState(0);
  const pinPosition = position ?? cityCenter;
  const address = useStopAddress(isPanning ? null : pinPosition);

  const movePin = (newPosition: Coordinates | null): void => {
    setPosition(newPosition);
    setIsPanning(false);
  };
  const jumpTo = (newPosition: Coordinates | null): void => {
    movePin(newPosition);
    setJumpCount(jumpCount + 1);
  };

  return (
    <MapScreen
      centerPin={kind}
      cameraKey={String(jumpCount)}
      onPress={jumpTo}
      onPanStart={() => setIsPanning(true)}
      onPanEnd={movePin}
      top={
        <MapTopRow start={<IconButton icon={ArrowLeft} label="Back" variant="floating" onPress={goBack} />} />
      }
      layers={
        <>
          <MapCamera points={[pinPosition]} zoom="street" />
          <UserMarker />
        </>
      }
      floatingButtons={
        hasDevicePosition && (
          <IconButton
            icon={LocateFixed}
            label="Go to my location"
            variant="floating"
            onPress={() => jumpTo(getDevicePosition())}
          />
        )
      }
      footer={
        <Button label={confirmLabel} isDisabled={!address} onPress={() => address && onConfirm(address)} />
      }
    >
      <View className="pb-3">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="muted">Move or tap the map to place the pin</Text>
      </View>
      <AddressSummary kind={kind} address={address} />
    </MapScreen>
  );
};

/** The screen of `pickOnMap`. */
export const PickOnMapScreen = (): ReactElement => {
  const { options, finish } = usePickerRequest(mapPicker);
  return options ? <MapPicker {...options} onConfirm={finish} /> : <Redirect href="/" />;
};
