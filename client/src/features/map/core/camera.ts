import type { Coordinates } from '@sameway/contracts';
import type { MapBounds } from '../../../ports/MapView';

export const KM_PER_LATITUDE_DEGREE = 111.195;

/** The closest scale of each zoom, in kilometres per screen point. */
const KM_PER_POINT = { street: 0.0012, neighborhood: 0.0036, district: 0.008 };

// Room around the outermost points for a marker, its label and the floating buttons.
const MARKER_MARGIN = { horizontal: 80, vertical: 56 };
const CIRCLE_MARGIN = { horizontal: 16, vertical: 16 };
// Labels are above their markers, so a short viewport keeps more of its top margin than of its bottom one.
const MAX_MARGIN_FRACTION = { side: 0.3, top: 0.5, bottom: 0.2 };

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

const getMargins = (radiusKm: number, { width, height }: ViewportSize): typeof MAX_MARGIN_FRACTION => {
  const { horizontal, vertical } = radiusKm > 0 ? CIRCLE_MARGIN : MARKER_MARGIN;
  return {
    side: Math.min(horizontal, width * MAX_MARGIN_FRACTION.side),
    top: Math.min(vertical, height * MAX_MARGIN_FRACTION.top),
    bottom: Math.min(vertical, height * MAX_MARGIN_FRACTION.bottom),
  };
};

/** The closest camera, no closer than `target.zoom`, that centres the target as far as the margins allow. */
export const frameTarget = ({ bounds, radiusKm, zoom }: CameraTarget, viewport: ViewportSize): Camera => {
  const middleLat = (bounds.south + bounds.north) / 2;
  const kmPerLongitudeDegree = getKmPerLongitudeDegree(middleLat);
  const widthKm = (bounds.east - bounds.west) * kmPerLongitudeDegree + 2 * radiusKm;
  const heightKm = (bounds.north - bounds.south) * KM_PER_LATITUDE_DEGREE + 2 * radiusKm;
  const margins = getMargins(radiusKm, viewport);
  const kmPerPoint = Math.max(
    KM_PER_POINT[zoom],
    widthKm / (viewport.width - 2 * margins.side),
    heightKm / (viewport.height - margins.top - margins.bottom),
  );
  const northwardShiftKm = Math.max(0, heightKm / 2 + (margins.top - viewport.height / 2) * kmPerPoint);
  const center = {
    lat: middleLat + northwardShiftKm / KM_PER_LATITUDE_DEGREE,
    lng: (bounds.west + bounds.east) / 2,
  };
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
