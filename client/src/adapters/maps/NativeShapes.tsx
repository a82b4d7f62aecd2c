import type { ReactElement } from 'react';
import { Circle, Polyline } from 'react-native-maps';
import type { MapCircleProps, MapLineProps } from '../../ports/MapView';
import { toLatLng } from './mapGeometry';

const CIRCLE_Z_INDEX = 1;

export const NativeLine = ({ points, color, width, zIndex }: MapLineProps): ReactElement => (
  <Polyline
    coordinates={points.map(toLatLng)}
    strokeColor={color}
    strokeWidth={width}
    lineCap="round"
    lineJoin="round"
    zIndex={zIndex}
  />
);

export const NativeCircle = ({
  center,
  radiusKm,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapCircleProps): ReactElement => (
  <Circle
    center={toLatLng(center)}
    radius={radiusKm * 1000}
    fillColor={fillColor}
    strokeColor={strokeColor}
    strokeWidth={strokeWidth}
    zIndex={CIRCLE_Z_INDEX}
  />
);
