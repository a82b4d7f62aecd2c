import type { Coordinates } from '@sameway/contracts';
import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useServices } from '../../../runtime/runtimeContext';
import { useThemeColors } from '../../../theme/colors';
import { Z_INDEXES } from './zIndexes';

type PersonMarkerProps = { position: Coordinates; accessibilityLabel: string };

/** The blue dot: the user, or the rider on a driver's map. */
export const PersonMarker = ({ position, accessibilityLabel }: PersonMarkerProps): ReactElement => {
  const { Marker } = useServices().MapView;
  const colors = useThemeColors();

  return (
    <Marker
      position={position}
      anchor="center"
      zIndex={Z_INDEXES.person}
      accessibilityLabel={accessibilityLabel}
    >
      <Svg width={52} height={52} viewBox="-26 -26 52 52">
        <Circle r={26} fill={colors.userLocation} opacity={0.18} />
        <Circle r={8} fill={colors.userLocation} stroke={colors.white} strokeWidth={3} />
      </Svg>
    </Marker>
  );
};
