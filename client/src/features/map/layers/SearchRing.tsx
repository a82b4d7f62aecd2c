import type { Coordinates } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useServices } from '../../../runtime/runtimeContext';
import { useThemeColors } from '../../../theme/colors';
import { encloseCoordinates } from '../core/camera';
import { useCameraRequest } from '../hooks/useCameraRequest';

const INNER_RADIUS_FRACTIONS = [0.64, 0.32];
const FILL_ALPHA_HEX = '1a';

type SearchRingProps = { center: Coordinates; radiusKm: number };

/** The search area at true scale. It also directs the camera, in place of a MapCamera. */
export const SearchRing = ({ center, radiusKm }: SearchRingProps): ReactElement => {
  const { Circle } = useServices().MapView;
  const colors = useThemeColors();
  const fillColor = `${colors.primary}${FILL_ALPHA_HEX}`;
  useCameraRequest({ bounds: encloseCoordinates([center]), radiusKm, zoom: 'street', hasPulse: true });

  return (
    <>
      <Circle
        center={center}
        radiusKm={radiusKm}
        fillColor={fillColor}
        strokeColor={colors.pickup}
        strokeWidth={1.5}
      />
      {INNER_RADIUS_FRACTIONS.map((fraction) => (
        <Circle
          key={fraction}
          center={center}
          radiusKm={radiusKm * fraction}
          fillColor={fillColor}
          strokeColor="transparent"
          strokeWidth={0}
        />
      ))}
    </>
  );
};
