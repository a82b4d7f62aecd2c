import type { Coordinates } from '@sameway/contracts';
import { useMemo, type ReactElement } from 'react';
import { useServices } from '../../../runtime/runtimeContext';
import { CarArtwork, type CarAppearance } from '../components/CarArtwork';
import { sliceRouteAhead, type CarFix } from '../core/carMotion';
import { useCarMotion } from '../hooks/useCarMotion';
import { RouteLine } from './RouteLine';
import { Z_INDEXES } from './zIndexes';

const NO_ROUTE: readonly Coordinates[] = [];

type CarMarkerProps = {
  position: CarFix;
  accessibilityLabel: string;
  appearance?: CarAppearance;
  /** The car follows these points and draws those ahead of it. The array must keep its identity. */
  route?: readonly Coordinates[];
  onPress?: () => void;
};

export const CarMarker = ({
  position,
  accessibilityLabel,
  appearance = 'default',
  route = NO_ROUTE,
  onPress,
}: CarMarkerProps): ReactElement => {
  const { Marker } = useServices().MapView;
  const { pose, lineStart } = useCarMotion(position, route);
  // This component renders on every frame of a glide; the artwork and the line must not.
  const artwork = useMemo(() => <CarArtwork appearance={appearance} />, [appearance]);
  const line = useMemo(() => <RouteLine points={sliceRouteAhead(route, lineStart)} />, [route, lineStart]);
  const isHighlighted = route.length > 0 || appearance === 'selected';

  return (
    <>
      {line}
      <Marker
        position={pose}
        heading={pose.heading}
        anchor="center"
        zIndex={isHighlighted ? Z_INDEXES.highlightedCar : Z_INDEXES.nearbyCar}
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
      >
        {artwork}
      </Marker>
    </>
  );
};
