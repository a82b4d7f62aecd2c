import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { MapCard } from './components/MapCard';
import { MapSheet } from './components/MapSheet';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';

const MIN_VIEWPORT_HEIGHT = 96;
const MIN_BOTTOM_INSET = 12;
// With large text the top controls can fill the screen; the panel then covers them rather than vanishing.
const MIN_PANEL_FRACTION = 0.5;

type MapScreenProps = Omit<MapCanvasProps, 'children' | 'padding' | 'isInteractive'> & {
  /** Markers, lines and one camera. */
  layers?: ReactNode;
  /** Controls and banners, stacked under the status bar. */
  top?: ReactNode;
  /** The content of the sheet or card. */
  children: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  panel?: 'sheet' | 'card';
  /** The tab bar already clears the home bar. */
  isAboveTabBar?: boolean;
};

/** A full-bleed map with controls floating at the top and one panel at the bottom. */
export const MapScreen = ({
  layers,
  top,
  children,
  footer,
  panel = 'sheet',
  isAboveTabBar = false,
  ...canvasProps
}: MapScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const [topHeight, setTopHeight] = useState(insets.top);
  const [panelHeight, setPanelHeight] = useState<number | null>(null);

  const maxPanelHeight = Math.max(
    screenHeight * MIN_PANEL_FRACTION,
    screenHeight - topHeight - MIN_VIEWPORT_HEIGHT,
  );
  const panelProps = {
    footer: footer && <FontScaleLimit>{footer}</FontScaleLimit>,
    maxHeight: maxPanelHeight,
    bottomInset: isAboveTabBar ? (footer ? MIN_BOTTOM_INSET : 0) : Math.max(insets.bottom, MIN_BOTTOM_INSET),
    onHeightChange: setPanelHeight,
  };
  const maxPaddingTop = Math.max(0, screenHeight - (panelHeight ?? 0) - MIN_VIEWPORT_HEIGHT);

  return (
    <View
      testID="map-screen"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) setScreenHeight(layout.height);
      }}
    >
      <MapCanvas
        {...canvasProps}
        padding={
          panelHeight === null ? null : { top: Math.min(topHeight, maxPaddingTop), bottom: panelHeight }
        }
      >
        {layers}
      </MapCanvas>
      <View
        pointerEvents="box-none"
        className="absolute left-0 right-0 top-0 gap-2 px-4"
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) setTopHeight(layout.height);
        }}
      >
        <View pointerEvents="none" style={{ height: insets.top }} />
        <FontScaleLimit>{top}</FontScaleLimit>
      </View>
      {panel === 'sheet' ? (
        <MapSheet {...panelProps} contentKey={canvasProps.cameraKey}>
          {children}
        </MapSheet>
      ) : (
        <MapCard {...panelProps}>{children}</MapCard>
      )}
    </View>
  );
};
