import type { DestinationFilter } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useCities } from '../../../addresses/api/geocodingQueries';
import { useDevicePosition } from '../../../location/hooks/useDevicePosition';
import { CarMarker } from '../../../map/layers/CarMarker';
import { MapCamera } from '../../../map/layers/MapCamera';
import { MapStop } from '../../../map/layers/MapStop';

type HomeLayersProps = { destination: DestinationFilter | null; isPositionStale: boolean };

export const HomeLayers = ({ destination, isPositionStale }: HomeLayersProps): ReactElement => {
  const position = useDevicePosition();
  const cityCenter = useCities().data?.[0]?.center;

  return (
    <>
      <MapCamera
        points={[position ?? cityCenter, destination]}
        zoom={position ? 'neighborhood' : 'district'}
      />
      {destination && <MapStop kind="dropoff" position={destination} label={destination.label} />}
      {position && (
        <CarMarker
          position={position}
          accessibilityLabel="Your car"
          appearance={isPositionStale ? 'stale' : 'default'}
        />
      )}
    </>
  );
};
