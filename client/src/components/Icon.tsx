import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors, type ColorToken } from '../theme/colors';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorToken; isFilled?: boolean };

/** Decorative: the control that contains the icon carries the accessible label. */
export const Icon = ({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
}: IconProps): ReactElement => {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
};
