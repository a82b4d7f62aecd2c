import type { Coordinates } from '@sameway/contracts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import type { StopKind } from '../../components/StopMarker';
import type { MapPadding } from '../../ports/MapView';
import { useServices } from '../../runtime/runtimeContext';
import { useThemeScheme } from '../../theme/colors';
import { CenterPin } from './components/CenterPin';
import { SearchPulse } from './components/SearchPulse';
import { frameTarget, type ViewportSize } from './core/camera';
import { CameraRequestContext, type CameraRequest } from './hooks/useCameraRequest';
import { MapScaleContext } from './hooks/useMapScale';

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

export type MapCanvasProps = {
  /** Layers: markers, lines and one camera. */
  children?: ReactNode;
  /** `null` while the covering controls are being measured; the camera waits. */
  padding?: MapPadding | null;
  isInteractive?: boolean;
  /** A change of this value resumes following after the user has panned. */
  cameraKey?: string;
  /** Shows a fixed pin at the centre of the viewport. */
  centerPin?: StopKind;
  /** Stacked at the viewport's bottom right, below the recentre button. */
  floatingButtons?: ReactNode;
  onPress?: (position: Coordinates) => void;
  /** The user began to pan or zoom. */
  onPanStart?: () => void;
  /** The map came to rest after the user moved it, with `center` at the centre of the viewport. */
  onPanEnd?: (center: Coordinates) => void;
};

/** A map that fills its parent. Its camera follows the layers' request until the user pans. */
export const MapCanvas = ({
  children,
  padding = NO_PADDING,
  isInteractive = true,
  cameraKey = '',
  centerPin,
  floatingButtons,
  onPress,
  onPanStart,
  onPanEnd,
}: MapCanvasProps): ReactElement => {
  const { Surface } = useServices().MapView;
  const colorScheme = useThemeScheme();
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState<ViewportSize | null>(null);
  const [request, setRequest] = useState<CameraRequest | null>(null);
  const [mode, setMode] = useState<'following' | 'panning' | 'panned'>('following');
  const [followedKey, setFollowedKey] = useState(cameraKey);
  if (followedKey !== cameraKey) {
    setFollowedKey(cameraKey);
    setMode('following');
  }

  const width = size?.width ?? 0;
  const height = size && padding ? size.height - padding.top - padding.bottom : 0;
  const isFollowing = mode === 'following';
  const camera = useMemo(
    () => (request && isFollowing && height > 0 ? frameTarget(request, { width, height }) : null),
    [request, isFollowing, width, height],
  );

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > 0) setSize(layout);
  };

  const handleGesture = (): void => {
    if (mode !== 'panning') onPanStart?.();
    setMode('panning');
  };

  const handleIdle = (center: Coordinates): void => {
    if (isFollowing) return;
    setMode('panned');
    onPanEnd?.(center);
  };

  return (
    <View testID="map-canvas" className="flex-1 overflow-hidden bg-map-land" onLayout={handleLayout}>
      <CameraRequestContext value={setRequest}>
        <MapScaleContext value={camera?.kmPerPoint ?? null}>
          <Surface
            bounds={camera?.bounds ?? null}
            padding={padding ?? NO_PADDING}
            colorScheme={colorScheme}
            isInteractive={isInteractive}
            isMotionReduced={isMotionReduced}
            onPress={onPress}
            onGesture={handleGesture}
            onIdle={handleIdle}
          >
            {children}
          </Surface>
        </MapScaleContext>
      </CameraRequestContext>
      {padding && (
        <>
          <View
            pointerEvents="none"
            className="absolute left-0 right-0 items-center justify-center"
            style={padding}
          >
            {camera && request?.hasPulse && !isMotionReduced && (
              <SearchPulse radius={request.radiusKm / camera.kmPerPoint} />
            )}
            {centerPin && <CenterPin kind={centerPin} isLifted={mode === 'panning'} />}
          </View>
          <View
            pointerEvents="box-none"
            className="absolute right-4 items-end gap-3 pb-5"
            style={{ bottom: padding.bottom }}
          >
            {request && !isFollowing && !centerPin && (
              <IconButton
                icon={LocateFixed}
                label="Recentre map"
                variant="floating"
                onPress={() => {
                  setMode('following');
                }}
              />
            )}
            {floatingButtons}
          </View>
        </>
      )}
    </View>
  );
};
