import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useThemeColors } from '../../../theme/colors';
import { CITY_SIZE } from './CityDrawing';

// The container height at which the scene has its natural scale.
const REFERENCE_HEIGHT_POINTS = 500;
const MIN_SCALE = 0.6;

/** Fills the free height with `children`, a square of `CITY_SIZE`, tilted and fading into the background. */
export const CityScene = ({ children }: { children: ReactNode }): ReactElement => {
  const colors = useThemeColors();
  const [height, setHeight] = useState(REFERENCE_HEIGHT_POINTS);
  const scale = Math.max(height / REFERENCE_HEIGHT_POINTS, MIN_SCALE);
  return (
    <View
      aria-hidden
      className="min-h-32 grow items-center justify-center overflow-hidden bg-map-land"
      onLayout={(event) => {
        setHeight(event.nativeEvent.layout.height);
      }}
    >
      <View
        style={{
          position: 'absolute',
          width: CITY_SIZE,
          height: CITY_SIZE,
          transform: [{ rotate: '-14deg' }, { scale }],
        }}
      >
        {children}
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0.72} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.98} stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#fade)" />
        </Svg>
      </View>
    </View>
  );
};
