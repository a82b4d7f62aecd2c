import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '../../../theme/colors';

const SIZE = 48;
const SMALL_SIZE = 34;

export type CarAppearance = 'default' | 'small' | 'selected' | 'stale';

/** A car seen from above, facing north, in a square that holds it at every rotation. */
export const CarArtwork = ({ appearance }: { appearance: CarAppearance }): ReactElement => {
  const colors = useThemeColors();
  const isStale = appearance === 'stale';
  const size = appearance === 'small' ? SMALL_SIZE : SIZE;

  return (
    <Svg width={size} height={size} viewBox="-20 -9 68 68">
      {appearance === 'selected' && (
        <Circle
          cx={14}
          cy={25}
          r={32}
          fill={colors.primary}
          fillOpacity={0.28}
          stroke={colors.pickup}
          strokeWidth={2.5}
        />
      )}
      <G opacity={isStale ? 0.55 : 1}>
        <Rect transform="translate(2 2)" width={24} height={48} rx={9.5} fill="#0f172a" opacity={0.2} />
        <Rect transform="translate(0.5 15)" width={27} height={3} rx={1.5} fill="#64748b" />
        <Rect
          transform="translate(3 2)"
          width={22}
          height={46}
          rx={8.5}
          fill={isStale ? '#cbd5e1' : '#f8fafc'}
          stroke="#64748b"
          strokeWidth={0.9}
        />
        <Path d="M6 15c5-3 11-3 16 0l-1.6 7c-4-1.4-8.8-1.4-12.8 0z" fill="#0f172a" />
        <Path d="M7.6 37c4 1.1 8.8 1.1 12.8 0l.9 5c-4.6 1.8-10 1.8-14.6 0z" fill="#0f172a" />
        <Path d="M5 19l1.4 5v11L5 38zM23 19l-1.4 5v11l1.4 3z" fill="#334155" />
        <Rect
          transform="translate(10 26.5)"
          width={8}
          height={4.5}
          rx={1.4}
          fill={isStale ? '#64748b' : colors.primary}
        />
        <Path d="M6 46h4M18 46h4" stroke="#ef4444" strokeWidth={1.5} strokeLinecap="round" />
      </G>
    </Svg>
  );
};
