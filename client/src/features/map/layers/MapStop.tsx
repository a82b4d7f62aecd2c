import type { Coordinates } from '@sameway/contracts';
import type { ReactElement } from 'react';
import type { StopKind } from '../../../components/StopMarker';
import { useServices } from '../../../runtime/runtimeContext';
import { StopArtwork } from '../components/StopArtwork';
import { MapLabel } from './MapLabel';
import { Z_INDEXES } from './zIndexes';

const ACCESSIBILITY_LABELS = { pickup: 'Pickup point', dropoff: 'Drop-off point' };

type MapStopProps = { kind: StopKind; position: Coordinates; label?: string };

export const MapStop = ({ kind, position, label }: MapStopProps): ReactElement => {
  const { Marker } = useServices().MapView;

  return (
    <>
      <Marker
        position={position}
        anchor="center"
        zIndex={Z_INDEXES.stop}
        accessibilityLabel={ACCESSIBILITY_LABELS[kind]}
      >
        <StopArtwork kind={kind} size={22} />
      </Marker>
      {label ? <MapLabel position={position} text={label} /> : null}
    </>
  );
};
