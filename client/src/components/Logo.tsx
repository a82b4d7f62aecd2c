import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useThemeColors } from '../theme/colors';
import { Text } from './Text';

type LogoProps = { size?: number; hasName?: boolean };

export const Logo = ({ size = 40, hasName = false }: LogoProps): ReactElement => {
  const colors = useThemeColors();
  return (
    <View accessible role="img" aria-label="Sameway" className="flex-row items-center gap-2.5">
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={14} fill={colors.primary} />
        <G stroke={colors.onPrimary} strokeWidth={2.4} fill={colors.white}>
          <Path d="M34 14H21a5 5 0 0 0 0 10h6a5 5 0 0 1 0 10H14" fill="none" strokeWidth={4.5} />
          <Circle cx={14} cy={34} r={4.2} />
          <Rect transform="translate(30 10)" width={8} height={8} rx={2} />
        </G>
      </Svg>
      {hasName && <Text variant="heading">Sameway</Text>}
    </View>
  );
};
