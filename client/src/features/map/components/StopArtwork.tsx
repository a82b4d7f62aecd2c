import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { StopKind } from '../../../components/StopMarker';
import { useThemeColors } from '../../../theme/colors';
import colorsByScheme from '../../../theme/colors.json';

export const StopArtwork = ({ kind, size }: { kind: StopKind; size: number }): ReactElement => {
  const colors = useThemeColors();

  return (
    <Svg width={size} height={size} viewBox="0 0 22 22">
      {kind === 'pickup' ? (
        <>
          <Circle cx={11} cy={11} r={9.5} fill={colors.pickup} stroke={colors.white} strokeWidth={2.5} />
          <Circle cx={11} cy={11} r={3.2} fill={colors.white} />
        </>
      ) : (
        <>
          <Rect
            transform="translate(2 2)"
            width={18}
            height={18}
            rx={5}
            fill={colorsByScheme.light.foreground}
            stroke={colors.white}
            strokeWidth={2.5}
          />
          <Rect transform="translate(8 8)" width={6} height={6} rx={1} fill={colors.white} />
        </>
      )}
    </Svg>
  );
};
