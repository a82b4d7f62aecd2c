import type { Coordinates } from '@sameway/contracts';
import type { MapBounds } from '../../../ports/MapView';

export const KM_PER_LATITUDE_DEGREE = 111.195;

/** The closest scale of each zoom, in kilometres per screen point. */
const KM_PER_POINT = { street: 0.0012, neighborhood: 0.0036, district: 0.008 };

// Room for a marker and its label around the outermost points.
const MARKER_MARGIN = { horizontal: 64, vertical: 56 };
const CIRCLE_MARGIN = { horizontal: 16, vertical: 16 };
const MAX_MARGIN_FRACTION = 0.3;

export type MapZoom = keyof typeof KM_PER_POINT;
export type ViewportSize = { width: number; height: number };

export type CameraTarget = {
  /** The box around everything that must be visible. */
  bounds: MapBounds;
  /** Extra distance that must be visible on every side of `bounds`. */
  radiusKm: number;
  zoom: MapZoom;
};

export type Camera = { center: Coordinates; kmPerPoint: number; bounds: MapBounds };

const getKmPerLongitudeDegree = (lat: number): number =>
  KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);

export const encloseCoordinates = (points: readonly Coordinates[]): MapBounds => {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
};

const subtractMargins = (length: number, margin: number): number =>
  length - 2 * Math.min(margin, length * MAX_MARGIN_FRACTION);

/** The closest camera, no closer than `target.zoom`, that centres the target in the viewport. */
export const frameTarget = ({ bounds, radiusKm, zoom }: CameraTarget, viewport: ViewportSize): Camera => {
  const center = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  const kmPerLongitudeDegree = getKmPerLongitudeDegree(center.lat);
  const widthKm = (bounds.east - bounds.west) * kmPerLongitudeDegree + 2 * radiusKm;
  const heightKm = (bounds.north - bounds.south) * KM_PER_LATITUDE_DEGREE + 2 * radiusKm;
  const margin = radiusKm > 0 ? CIRCLE_MARGIN : MARKER_MARGIN;
  const kmPerPoint = Math.max(
    KM_PER_POINT[zoom],
    widthKm / subtractMargins(viewport.width, margin.horizontal),
    heightKm / subtractMargins(viewport.height, margin.vertical),
  );
  const latitudeRadius = (viewport.height * kmPerPoint) / KM_PER_LATITUDE_DEGREE / 2;
  const longitudeRadius = (viewport.width * kmPerPoint) / kmPerLongitudeDegree / 2;
  return {
    center,
    kmPerPoint,
    bounds: {
      south: Math.max(-90, center.lat - latitudeRadius),
      west: center.lng - longitudeRadius,
      north: Math.min(90, center.lat + latitudeRadius),
      east: center.lng + longitudeRadius,
    },
  };
};
