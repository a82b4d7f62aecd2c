import type { ViewStyle } from 'react-native';

// A style, not a class: NativeWind's shadow classes become an Android elevation, which ignores the opacity.
// The first layer is a hairline outline, because the blurred one is invisible on the dark map.
export const FLOATING_SHADOW: ViewStyle = {
  boxShadow: '0 0 0 1px rgba(148, 163, 184, 0.28), 0 4px 16px rgba(2, 6, 23, 0.18)',
};
