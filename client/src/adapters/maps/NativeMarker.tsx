import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import type { MapMarkerProps } from '../../ports/MapView';
import { toLatLng } from './mapGeometry';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

/**
 * Google Maps draws a marker as a bitmap and positions it with `anchor` and `rotation`. Apple Maps shows
 * the live view and ignores both, so it needs `centerOffset` and a transform.
 */
export const NativeMarker = ({
  position,
  anchor,
  heading = 0,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement => {
  const markerRef = useRef<MapMarker>(null);
  const [height, setHeight] = useState(0);
  // TalkBack reads only a marker's title. A tap shows the title in a callout, so it is set only for TalkBack.
  const hasTitle = useIsScreenReaderEnabled() && Platform.OS === 'android';

  // With tracksViewChanges on, Android would redraw the bitmap on every frame of a moving marker.
  useEffect(() => {
    markerRef.current?.redraw();
  }, [children, height]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(position)}
      title={hasTitle ? accessibilityLabel : undefined}
      anchor={ANCHOR_POINTS[anchor]}
      centerOffset={{ x: 0, y: anchor === 'bottom' ? -height / 2 : 0 }}
      rotation={heading}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        onAccessibilityTap={onPress}
        onLayout={(event) => {
          setHeight(event.nativeEvent.layout.height);
        }}
      >
        <View style={Platform.OS === 'ios' ? { transform: [{ rotate: `${heading}deg` }] } : undefined}>
          {children}
        </View>
      </View>
    </Marker>
  );
};
