import type { Position } from '@sameway/contracts';
import { LngLat, Marker, type Map as MapLibreMap } from 'maplibre-gl';

const MIN_GLIDE_MS = 500;
const MAX_GLIDE_MS = 5_000;
const MAX_GLIDE_METERS = 1_000;
const TURN_MS = 500;
// A shorter move is GPS noise and says nothing about the direction of travel.
const MIN_TRAVEL_METERS = 5;

const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

export type CarMarker = {
  /** Glides over the time that passed since the previous position, and returns that duration in milliseconds. */
  moveTo: (position: Position) => number;
};

export const createCarMarker = (map: MapLibreMap, element: HTMLElement, position: Position): CarMarker => {
  const marker = new Marker({ element, rotation: position.heading ?? 0, subpixelPositioning: true })
    .setLngLat(position)
    .addTo(map);
  let previousMoveAtMs = performance.now();
  let frameId = 0;

  const measureTravelHeading = (start: LngLat, end: LngLat): number => {
    if (start.distanceTo(end) < MIN_TRAVEL_METERS) return marker.getRotation();
    const { x, y } = map.project(end).sub(map.project(start));
    return (Math.atan2(x, -y) * 180) / Math.PI;
  };

  const moveTo = ({ lat, lng, heading }: Position): number => {
    const start = marker.getLngLat();
    const end = new LngLat(lng, lat);
    const startHeading = marker.getRotation();
    const headingChange = (heading ?? measureTravelHeading(start, end)) - startHeading;
    const turnDegrees = headingChange - 360 * Math.round(headingChange / 360);

    const startedAtMs = performance.now();
    const isInstant = reducedMotionQuery.matches || start.distanceTo(end) > MAX_GLIDE_METERS;
    const glideMs = Math.min(MAX_GLIDE_MS, Math.max(MIN_GLIDE_MS, startedAtMs - previousMoveAtMs));
    previousMoveAtMs = startedAtMs;

    const drawFrame = (): void => {
      const elapsedMs = isInstant ? glideMs : performance.now() - startedAtMs;
      const fraction = Math.min(1, elapsedMs / glideMs);
      marker
        .setLngLat([start.lng + (lng - start.lng) * fraction, start.lat + (lat - start.lat) * fraction])
        .setRotation(startHeading + turnDegrees * Math.min(1, elapsedMs / TURN_MS));
      if (fraction < 1) frameId = requestAnimationFrame(drawFrame);
    };
    cancelAnimationFrame(frameId);
    drawFrame();
    return isInstant ? 0 : glideMs;
  };

  return { moveTo };
};
