import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';
import RNMapView, { UrlTile, type MapPressEvent, type Region } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CAMERA_ANIMATION_MS, type MapSurfaceProps } from '../../ports/MapView';
import { toCoordinates, toRegion } from './mapGeometry';
import { useGestureDetection } from './useGestureDetection';

const TILE_SIZE_PIXELS = 512;
const MAX_TILE_ZOOM = 22;

type NativeSurfaceProps = MapSurfaceProps & {
  /** Must not change while mounted. */
  tileUrlTemplate: string;
  /** The first region when `bounds` is null. */
  fallbackRegion: Region | undefined;
  onRegionSettle: (region: Region) => void;
};

export const NativeSurface = ({
  bounds,
  padding,
  colorScheme,
  isInteractive,
  isMotionReduced,
  onPress,
  onGesture,
  onIdle,
  children,
  tileUrlTemplate,
  fallbackRegion,
  onRegionSettle,
}: NativeSurfaceProps): ReactElement => {
  const mapRef = useRef<RNMapView>(null);
  const hasFramedRef = useRef(false);
  const [initialRegion] = useState(bounds ? toRegion(bounds) : fallbackRegion);
  const [isReady, setIsReady] = useState(false);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const gesture = useGestureDetection(onGesture);
  const safeArea = useSafeAreaInsets();
  // On iOS mapPadding sets layoutMargins, to which UIKit adds the safe area.
  const implicitPadding = Platform.OS === 'ios' ? safeArea : { top: 0, bottom: 0 };
  const top = Math.max(0, padding.top - implicitPadding.top);
  const bottom = Math.max(0, padding.bottom - implicitPadding.bottom);

  const reportCenter = (): void => {
    if (!onIdle || !layout) return;
    const point = { x: layout.width / 2, y: (padding.top + layout.height - padding.bottom) / 2 };
    mapRef.current?.coordinateForPoint(point).then(
      (center) => {
        onIdle(toCoordinates(center));
      },
      // The call rejects only when the map was unmounted meanwhile.
      () => undefined,
    );
  };

  const updateCamera = useEffectEvent(() => {
    if (!bounds) {
      // New padding moves the viewport's centre without a region event.
      if (!gesture.isActive()) reportCenter();
      return;
    }
    const isAnimated = hasFramedRef.current && !isMotionReduced;
    gesture.reset();
    mapRef.current?.animateToRegion(toRegion(bounds), isAnimated ? CAMERA_ANIMATION_MS : 0);
    hasFramedRef.current = true;
  });

  useEffect(() => {
    if (!isReady) return undefined;
    // Android runs view commands before the prop updates of the same frame, so mapPadding needs a frame's lead.
    const frameId = requestAnimationFrame(() => {
      updateCamera();
    });
    return () => {
      cancelAnimationFrame(frameId);
    };
  }, [isReady, bounds, top, bottom]);

  const handlePress = ({ nativeEvent }: MapPressEvent): void => {
    if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinates(nativeEvent.coordinate));
  };

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={(event) => {
        setLayout(event.nativeEvent.layout);
      }}
      onTouchStart={gesture.handleTouchStart}
    >
      <RNMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle={colorScheme}
        initialRegion={initialRegion}
        mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsCompass={false}
        moveOnMarkerPress={false}
        onMapReady={() => {
          setIsReady(true);
        }}
        onPress={handlePress}
        onPanDrag={gesture.begin}
        onDoublePress={gesture.begin}
        onRegionChange={gesture.handleRegionChange}
        onRegionChangeComplete={(region) => {
          gesture.reset();
          onRegionSettle(region);
          reportCenter();
        }}
      >
        {/* iOS stacks overlays in insertion order and Android by zIndex. */}
        <UrlTile
          urlTemplate={tileUrlTemplate}
          tileSize={TILE_SIZE_PIXELS}
          maximumZ={MAX_TILE_ZOOM}
          zIndex={-1}
          shouldReplaceMapContent
        />
        {children}
      </RNMapView>
    </View>
  );
};
