import colorsByScheme from '@sameway/client/src/theme/colors.json' with { type: 'json' };
import fontFamilies from '@sameway/client/src/theme/fontFamilies.json' with { type: 'json' };
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { MapLayerName } from './classifyTags';
import { MAX_TILE_ZOOM } from './createTileEncoder';

const CITY_OVERVIEW_ZOOM = 12.5;

const DETAIL_COLORS = {
  light: {
    majorRoad: '#ffffff',
    rail: '#c9d3df',
    airport: '#e5eaf1',
    label: '#64748b',
    parkLabel: '#15803d',
    waterLabel: '#3577ad',
  },
  dark: {
    majorRoad: '#364763',
    rail: '#33425c',
    airport: '#1a2538',
    label: '#8fa0b8',
    parkLabel: '#5fbf86',
    waterLabel: '#6fa3d1',
  },
};

type MapStyleOptions = { scheme: 'light' | 'dark'; tileUrl: string; center: [number, number] };
type LayerSelection = {
  id: string;
  source: string;
  'source-layer': string;
  filter: ExpressionSpecification;
  minzoom: number;
};

const selectFeatures = (layer: MapLayerName, featureClass: string, minzoom = 0): LayerSelection => ({
  id: `${layer}-${featureClass}`,
  source: 'city',
  'source-layer': layer,
  filter: ['==', ['get', 'class'], featureClass],
  minzoom,
});

const createFill = (selection: LayerSelection, color: string): LayerSpecification => ({
  ...selection,
  type: 'fill',
  paint: { 'fill-color': color },
});

/** `widths` are in pixels, at zooms 10, 14 and 18. */
const createLine = (
  selection: LayerSelection,
  color: string,
  widths: [number, number, number],
): LayerSpecification => ({
  ...selection,
  type: 'line',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': color,
    'line-width': [
      'interpolate',
      ['exponential', 1.5],
      ['zoom'],
      10,
      widths[0],
      14,
      widths[1],
      18,
      widths[2],
    ],
  },
});

type LabelOptions = {
  color: string;
  haloColor: string;
  size: number;
  isAlongLine?: boolean;
  isUppercase?: boolean;
};

const createLabel = (selection: LayerSelection, options: LabelOptions): LayerSpecification => ({
  ...selection,
  id: `${selection.id}-name`,
  type: 'symbol',
  layout: {
    'symbol-placement': options.isAlongLine ? 'line' : 'point',
    'symbol-spacing': 420,
    'text-field': ['get', 'name'],
    // With no glyph server, MapLibre draws text with the page's fonts: the preview's, or the share page's.
    'text-font': [
      options.isUppercase ? fontFamilies.bold : fontFamilies.medium,
      'Plus Jakarta Sans Variable',
      'sans-serif',
    ],
    'text-size': options.size,
    'text-max-width': 7,
    'text-padding': 14,
    'text-transform': options.isUppercase ? 'uppercase' : 'none',
    'text-letter-spacing': options.isUppercase ? 0.1 : 0.01,
  },
  paint: { 'text-color': options.color, 'text-halo-color': options.haloColor, 'text-halo-width': 1 },
});

export const createMapStyle = ({ scheme, tileUrl, center }: MapStyleOptions): StyleSpecification => {
  const colors = { ...colorsByScheme[scheme], ...DETAIL_COLORS[scheme] };
  const streetLabel = { color: colors.label, haloColor: colors.mapRoad, size: 10, isAlongLine: true };
  const pointLabel = { color: colors.label, haloColor: colors.mapLand, size: 10 };

  return {
    version: 8,
    center,
    zoom: CITY_OVERVIEW_ZOOM,
    transition: { duration: 0 },
    sources: {
      city: { type: 'vector', tiles: [tileUrl], maxzoom: MAX_TILE_ZOOM, attribution: '© OpenStreetMap' },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } },
      createFill(selectFeatures('landcover', 'airport'), colors.airport),
      createFill(selectFeatures('landcover', 'park'), colors.mapPark),
      createFill(selectFeatures('water', 'water'), colors.mapWater),
      createLine(selectFeatures('lines', 'river'), colors.mapWater, [1, 4, 24]),
      createFill(selectFeatures('buildings', 'building', 13), colors.mapBuilding),
      createLine(selectFeatures('lines', 'taxiway'), colors.rail, [0.3, 3, 30]),
      createLine(selectFeatures('lines', 'runway'), colors.rail, [1.5, 12, 120]),
      createLine(selectFeatures('lines', 'rail'), colors.rail, [0.6, 1.6, 4]),
      createLine(selectFeatures('roads', 'service', 14), colors.mapRoad, [0, 1, 10]),
      createLine(selectFeatures('roads', 'minor', 10.5), colors.mapRoad, [0.2, 3.2, 24]),
      createLine(selectFeatures('roads', 'medium'), colors.mapRoad, [0.8, 5.5, 32]),
      createLine(selectFeatures('roads', 'major'), colors.majorRoad, [1.6, 9, 44]),
      createLabel(selectFeatures('roads', 'minor', 14.5), streetLabel),
      createLabel(selectFeatures('roads', 'medium', 13.2), streetLabel),
      createLabel(selectFeatures('roads', 'major', 12.5), { ...streetLabel, haloColor: colors.majorRoad }),
      createLabel(selectFeatures('lines', 'river', 12), {
        ...streetLabel,
        color: colors.waterLabel,
        haloColor: colors.mapWater,
      }),
      createLabel(selectFeatures('labels', 'park', 12.5), {
        ...pointLabel,
        color: colors.parkLabel,
        haloColor: colors.mapPark,
      }),
      createLabel(selectFeatures('labels', 'landmark', 13), pointLabel),
      {
        ...createLabel(selectFeatures('labels', 'district', 10), {
          ...pointLabel,
          size: 9.5,
          isUppercase: true,
        }),
        maxzoom: 13.5,
      },
    ],
  };
};
