import type { MapMarkerProps } from '@sameway/client/src/ports/MapView';
import { useRef, type ReactElement } from 'react';
import { useOverlayDrawing } from './mapContext';

const ANCHOR_TRANSLATIONS = { center: '-50%, -50%', bottom: '-50%, -100%' };

export const PreviewMarker = ({
  position,
  anchor,
  heading = 0,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps): ReactElement => {
  const elementRef = useRef<HTMLDivElement>(null);

  useOverlayDrawing((project) => {
    const { x, y } = project(position);
    elementRef.current?.style.setProperty(
      'transform',
      `translate(${x}px, ${y}px) translate(${ANCHOR_TRANSLATIONS[anchor]}) rotate(${heading}deg)`,
    );
  });

  return (
    <div
      ref={elementRef}
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={onPress}
      style={{
        position: 'absolute',
        width: 'max-content',
        zIndex,
        cursor: 'pointer',
        pointerEvents: onPress ? 'auto' : 'none',
      }}
    >
      {children}
    </div>
  );
};
