import type { Coordinates, NearbyDriver } from '@sameway/contracts';
import CarFront from 'lucide-react-native/icons/car-front';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useBackButton } from '../../../components/useBackButton';
import { LocationBanner } from '../../location/components/LocationBanner';
import { MapCamera } from '../../map/layers/MapCamera';
import { MapStop } from '../../map/layers/MapStop';
import { NearbyCars } from '../../map/layers/NearbyCars';
import { UserMarker } from '../../map/layers/UserMarker';
import { MapScreen } from '../../map/MapScreen';
import { HomePanel } from '../components/HomePanel';
import { MapPointPanel } from '../components/MapPointPanel';
import { NearbyDriverPanel } from '../components/NearbyDriverPanel';
import { PickupBar } from '../components/PickupBar';
import { useHomeArea } from '../hooks/useHomeArea';
import { useRideDraft } from '../state/rideDraft';

type Selection = { driver?: NearbyDriver; point?: Coordinates };

export const RiderHomeScreen = (): ReactElement => {
  const area = useHomeArea();
  const chosenPickup = useRideDraft((draft) => draft.chosenPickup);
  const [{ driver: tappedDriver, point }, setSelection] = useState<Selection>({});
  const drivers = area.drivers ?? [];
  const [nearestDriver] = drivers;
  const currentDriver = drivers.find(({ id }) => id === tappedDriver?.id);
  // The panel keeps the last known details of a driver who has left the list.
  if (currentDriver && currentDriver !== tappedDriver) setSelection({ driver: currentDriver });

  const selectDriver = (driver: NearbyDriver): void => setSelection({ driver });
  const clearSelection = (): void => setSelection({});
  useBackButton(tappedDriver || point ? clearSelection : null);

  return (
    <MapScreen
      isAboveTabBar
      cameraKey={JSON.stringify([tappedDriver?.id, point, chosenPickup])}
      onPress={(position) => setSelection(tappedDriver ? {} : { point: position })}
      top={
        <>
          <PickupBar pickup={area.pickup} isLocating={area.isLocating} />
          <LocationBanner isFloating />
        </>
      }
      layers={
        <>
          <MapCamera points={[tappedDriver ?? point ?? area.center]} />
          <NearbyCars drivers={drivers} selectedId={tappedDriver?.id} onSelect={selectDriver} />
          <UserMarker />
          {chosenPickup && <MapStop kind="pickup" position={chosenPickup} />}
          {point && <MapStop kind="dropoff" position={point} label="Pin" />}
        </>
      }
      floatingButtons={
        nearestDriver &&
        !tappedDriver && (
          <IconButton
            icon={CarFront}
            label="Follow the nearest car"
            variant="floating"
            onPress={() => selectDriver(nearestDriver)}
          />
        )
      }
    >
      {tappedDriver && (
        <NearbyDriverPanel
          driver={tappedDriver}
          drivers={drivers}
          origin={area.center}
          onSelect={selectDriver}
          onClose={clearSelection}
        />
      )}
      {point && <MapPointPanel position={point} onClose={clearSelection} />}
      {!tappedDriver && !point && <HomePanel area={area} />}
    </MapScreen>
  );
};
