import type { Coordinates } from '@sameway/contracts';
import type { ComponentType, ReactElement, ReactNode } from 'react';

/** The duration of a move to new `bounds`, unless motion is reduced. */
export const CAMERA_ANIMATION_MS = 600;

export type MapBounds = { south: number; west: number; north: number; east: number };

/** Points at the top and bottom of the map that controls cover. The remainder is the viewport. */
export type MapPadding = { top: number; bottom: number };

export type MapSurfaceProps = {
  /** Fills the viewport whenever its identity changes. `null` leaves the camera where it is. */
  bounds: MapBounds | null;
  padding: MapPadding;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  isMotionReduced: boolean;
  onPress?: (position: Coordinates) => void;
  /** The user panned or zoomed. May be called many times during one gesture. */
  onGesture?: () => void;
  /** The camera stopped, with `center` at the centre of the viewport. */
  onIdle?: (center: Coordinates) => void;
  /** Markers, lines and circles only. */
  children?: ReactNode;
};

export type MapMarkerProps = {
  position: Coordinates;
  /** The point of the content that lies on `position`. */
  anchor: 'center' | 'bottom';
  /** Degrees clockwise from north. Rotating content must be square. */
  heading?: number;
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Static content: Android draws it into a bitmap each time that the element's identity changes. */
  children: ReactElement;
};

export type MapLineProps = {
  points: readonly Coordinates[];
  color: string;
  width: number;
  zIndex: number;
};

export type MapCircleProps = {
  center: Coordinates;
  radiusKm: number;
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
};

/** A north-up map that fills its parent and shows its provider's attribution inside the viewport. */
export type MapView = {
  Surface: ComponentType<MapSurfaceProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
  Circle: ComponentType<MapCircleProps>;
};
