import type { MapCircleProps, MapLineProps } from '@sameway/client/src/ports/MapView';
import { KM_PER_LATITUDE_DEGREE } from '@sameway/client/src/features/map/core/camera';
import { useRef, type CSSProperties, type ReactElement } from 'react';
import { useOverlayDrawing } from './mapContext';

const OVERLAY_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export const PreviewLine = ({ points, color, width, zIndex }: MapLineProps): ReactElement => {
  const lineRef = useRef<SVGPolylineElement>(null);

  useOverlayDrawing((project) => {
    const pixels = points.map(project).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
    lineRef.current?.setAttribute('points', pixels.join(' '));
  });

  return (
    <svg data-testid="map-line" aria-hidden style={{ ...OVERLAY_STYLE, zIndex }}>
      <polyline
        ref={lineRef}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
};

export const PreviewCircle = ({
  center,
  radiusKm,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapCircleProps): ReactElement => {
  const circleRef = useRef<SVGCircleElement>(null);

  useOverlayDrawing((project) => {
    const { x, y } = project(center);
    const northEdge = project({ lat: center.lat + radiusKm / KM_PER_LATITUDE_DEGREE, lng: center.lng });
    circleRef.current?.setAttribute('transform', `translate(${x} ${y})`);
    circleRef.current?.setAttribute('r', String(y - northEdge.y));
  });

  return (
    <svg data-testid="map-circle" aria-hidden style={OVERLAY_STYLE}>
      <circle ref={circleRef} fill={fillColor} stroke={strokeColor} strokeWidth={strokeWidth} />
    </svg>
  );
};
