import { CAMERA_ANIMATION_MS, type MapSurfaceProps } from '@sameway/client/src/ports/MapView';
import colorsByScheme from '@sameway/client/src/theme/colors.json';
import fontFamilies from '@sameway/client/src/theme/fontFamilies.json';
import { AJAXError, Map as MapLibreMap, type LngLat, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { MapContext } from './mapContext';

const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0, overflow: 'clip' };

const createMap = (container: HTMLElement, isInteractive: boolean): MapLibreMap => {
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
    // Label fades would keep repainting the canvas after every camera move.
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.on('error', ({ error }) => {
    // Status 0 is a tile that was requested while offline.
    if (!(error instanceof AJAXError && error.status === 0)) console.error(error);
  });
  return map;
};

export const PreviewSurface = ({
  mapStyle,
  bounds,
  padding: { top, bottom },
  colorScheme,
  isInteractive,
  isMotionReduced,
  onPress,
  onGesture,
  onIdle,
  children,
}: MapSurfaceProps & { mapStyle: Promise<StyleSpecification> }): ReactElement => {
  const containerRef = useRef<HTMLDivElement>(null);
  const hasFramedRef = useRef(false);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [isIdle, setIsIdle] = useState(false);
  const [isGestureActive, setIsGestureActive] = useState(false);
  const [resizeCount, setResizeCount] = useState(0);
  const colors = colorsByScheme[colorScheme];

  const handlePress = useEffectEvent(({ lat, lng }: LngLat) => onPress?.({ lat, lng }));
  const handleGesture = useEffectEvent(() => onGesture?.());
  const handleMoveEnd = useEffectEvent(({ lat, lng }: LngLat) => onIdle?.({ lat, lng }));

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const createdMap = createMap(containerRef.current, isInteractive);
    createdMap.on('click', (event) => {
      handlePress(event.lngLat.wrap());
    });
    createdMap.on('move', (event) => {
      setIsIdle(false);
      if (!event.originalEvent) return;
      setIsGestureActive(true);
      handleGesture();
    });
    createdMap.on('moveend', () => {
      setIsGestureActive(false);
      handleMoveEnd(createdMap.getCenter().wrap());
    });
    createdMap.once('style.load', () => {
      const { center, zoom } = createdMap.getStyle();
      // Until a screen supplies bounds, the map shows the city instead of an empty world.
      if (!hasFramedRef.current) createdMap.jumpTo({ center, zoom });
    });
    createdMap.on('dataloading', () => {
      setIsIdle(false);
    });
    createdMap.on('idle', () => {
      setIsIdle(true);
    });
    createdMap.on('resize', () => {
      setResizeCount((count) => count + 1);
    });
    setMap(createdMap);
    return () => {
      createdMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    let isCurrent = true;
    void mapStyle.then((style) => {
      if (!isCurrent || !map) return;
      // A style that changes only colours loads no data, so no event would mark the map as busy.
      setIsIdle(false);
      map.setStyle(style).triggerRepaint();
    });
    return () => {
      isCurrent = false;
    };
  }, [map, mapStyle]);

  useEffect(() => {
    // setPadding would abort a drag, so it waits for the end of one.
    if (!map || isGestureActive) return;
    const current = map.getPadding();
    if (current.top !== top || current.bottom !== bottom) map.setPadding({ top, bottom, left: 0, right: 0 });
  }, [map, top, bottom, isGestureActive]);

  useEffect(() => {
    // The container has no size while another screen covers this one.
    if (!map || !bounds || map.getContainer().clientHeight === 0) return;
    // The canvas follows the container's size a frame later, and `resizeCount` then repeats this effect.
    if (map.getCanvas().clientHeight <= top + bottom) return;
    map.fitBounds([bounds.west, bounds.south, bounds.east, bounds.north], {
      linear: true,
      duration: hasFramedRef.current && !isMotionReduced ? CAMERA_ANIMATION_MS : 0,
    });
    hasFramedRef.current = true;
  }, [map, bounds, top, bottom, isMotionReduced, resizeCount]);

  return (
    <div
      data-testid="map"
      data-map-state={isIdle ? 'idle' : 'busy'}
      style={{ ...FILL_STYLE, background: colors.mapLand, zIndex: 0 }}
    >
      <div ref={containerRef} style={FILL_STYLE} />
      <div style={{ ...FILL_STYLE, pointerEvents: 'none', zIndex: 0 }}>
        {map && <MapContext value={map}>{children}</MapContext>}
      </div>
      <a
        href="https://www.openstreetmap.org/copyright"
        target="_blank"
        rel="noreferrer"
        style={{
          position: 'absolute',
          left: 16,
          bottom: bottom + 6,
          font: `10px ${fontFamilies.medium}`,
          color: colors.muted,
          textDecoration: 'none',
        }}
      >
        © OpenStreetMap
      </a>
    </div>
  );
};
