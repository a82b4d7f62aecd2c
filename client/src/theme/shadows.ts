import type { ViewStyle } from 'react-native';

// A style, not a class: NativeWind's shadow classes become an Android elevation, which ignores the opacity.
export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 4px 16px rgba(2, 6, 23, 0.18)' };
