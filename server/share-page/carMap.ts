import type { Position } from '@sameway/contracts';
import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { createCarMarker } from './carMarker';
import { getElement } from './dom';
import type { PageData } from './pageData';
import type { MapStatus } from './tripView';

const STREET_ZOOM = 15;
const MIN_ZOOM = 9;
const MAX_ZOOM = 18;
// The camera rests while the car is within this fraction of the map's shorter side from the centre.
const FOLLOW_RADIUS_FRACTION = 0.22;

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

export type CarMap = { showCar: (position: Position, label: string) => void; remove: () => void };
type CarMapOptions = { pageData: PageData; position: Position; onStatus: (status: MapStatus) => void };

/** The map is `ready` from its first tile on. An error before that makes it `unavailable`. */
const watchMapStatus = (map: MapLibreMap, onStatus: CarMapOptions['onStatus']): void => {
  const { dataset } = map.getContainer();
  let hasTiles = false;
  map.on('sourcedata', (event) => {
    if (hasTiles || !event.tile) return;
    hasTiles = true;
    onStatus('ready');
  });
  map.on('error', () => {
    if (!hasTiles) onStatus('unavailable');
  });
  map.on('dataloading', () => (dataset.mapState = 'busy'));
  map.on('idle', () => (dataset.mapState = 'idle'));
};

/** The style sheet pads the stage by the area that the panel covers. */
const padForPanel = (map: MapLibreMap): void => {
  const { paddingTop, paddingLeft, paddingBottom } = getComputedStyle(getElement('stage'));
  map.setPadding({
    top: parseFloat(paddingTop),
    left: parseFloat(paddingLeft),
    bottom: parseFloat(paddingBottom),
    right: 0,
  });
};

const isNearCenter = (map: MapLibreMap, position: Position): boolean => {
  const { clientWidth, clientHeight } = map.getContainer();
  const offsetPixels = map.project(position).dist(map.project(map.getCenter()));
  return offsetPixels < FOLLOW_RADIUS_FRACTION * Math.min(clientWidth, clientHeight);
};

/** Throws when the browser has no WebGL. */
export const createCarMap = ({ pageData, position, onStatus }: CarMapOptions): CarMap => {
  const getStyle = (): PageData['mapStyles']['light'] =>
    pageData.mapStyles[darkSchemeQuery.matches ? 'dark' : 'light'];
  setWorkerUrl(pageData.mapWorkerUrl);
  const map = new MapLibreMap({
    container: getElement('map'),
    style: getStyle(),
    center: position,
    zoom: STREET_ZOOM,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  watchMapStatus(map, onStatus);
  padForPanel(map);
  map.on('resize', () => padForPanel(map));

  const carElement = getElement('car');
  const recenterButton = getElement('recenter');
  const marker = createCarMarker(map, carElement, position);
  let carPosition = position;
  let isFollowing = true;

  const setFollowing = (value: boolean): void => {
    isFollowing = value;
    recenterButton.hidden = value;
  };
  map.on('move', (event) => {
    if (event.originalEvent) setFollowing(false);
  });
  recenterButton.onclick = () => {
    setFollowing(true);
    map.easeTo({ center: carPosition, zoom: STREET_ZOOM });
  };
  getElement('zoom-in').onclick = () => map.zoomIn();
  getElement('zoom-out').onclick = () => map.zoomOut();
  darkSchemeQuery.onchange = () => map.setStyle(getStyle());

  return {
    showCar: (nextPosition, label) => {
      carElement.setAttribute('aria-label', label);
      carElement.dataset.position = `${nextPosition.lat},${nextPosition.lng}`;
      if (nextPosition.recordedAt === carPosition.recordedAt) return;
      carPosition = nextPosition;
      const duration = marker.moveTo(nextPosition);
      if (isFollowing && !isNearCenter(map, nextPosition)) {
        map.easeTo({ center: nextPosition, duration, easing: (fraction) => fraction });
      }
    },
    remove: () => {
      darkSchemeQuery.onchange = null;
      carElement.removeAttribute('aria-label');
      carElement.removeAttribute('data-position');
      map.remove();
    },
  };
};
