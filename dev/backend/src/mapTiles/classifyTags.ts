import type { OsmTags } from '@sameway/server/adapters/osm/osmElement';

export type MapLayerName = 'landcover' | 'water' | 'buildings' | 'roads' | 'lines' | 'labels';
export type Classification = { layer: MapLayerName; class: string };

const ROAD_CLASSES: Partial<Record<string, string>> = {
  motorway: 'major',
  trunk: 'major',
  primary: 'major',
  secondary: 'medium',
  tertiary: 'medium',
  motorway_link: 'medium',
  trunk_link: 'medium',
  primary_link: 'minor',
  secondary_link: 'minor',
  tertiary_link: 'minor',
  residential: 'minor',
  unclassified: 'minor',
  living_street: 'minor',
  pedestrian: 'service',
  service: 'service',
};

const GREEN_AREA_VALUES = new Set([
  'park',
  'garden',
  'golf_course',
  'wood',
  'forest',
  'grass',
  'meadow',
  'cemetery',
  'recreation_ground',
  'allotments',
]);
const DISTRICT_VALUES = new Set(['town', 'village', 'suburb', 'quarter', 'neighbourhood']);

export const classifyArea = (tags: OsmTags): Classification | null => {
  if (tags.building) return { layer: 'buildings', class: 'building' };
  if (tags.natural === 'water' || tags.waterway === 'riverbank') return { layer: 'water', class: 'water' };
  if (tags.aeroway === 'apron' || tags.aeroway === 'aerodrome')
    return { layer: 'landcover', class: 'airport' };
  const isGreen = [tags.leisure, tags.natural, tags.landuse].some((value) =>
    GREEN_AREA_VALUES.has(value ?? ''),
  );
  return isGreen ? { layer: 'landcover', class: 'park' } : null;
};

export const classifyLine = (tags: OsmTags): Classification | null => {
  const roadClass = ROAD_CLASSES[tags.highway ?? ''];
  if (roadClass && tags.area !== 'yes') return { layer: 'roads', class: roadClass };
  if (tags.tunnel) return null;
  if (tags.railway === 'rail' && !tags.service) return { layer: 'lines', class: 'rail' };
  if (tags.waterway === 'river' || tags.waterway === 'canal') return { layer: 'lines', class: 'river' };
  if (tags.natural === 'coastline') return { layer: 'lines', class: 'river' };
  if (tags.aeroway === 'runway' || tags.aeroway === 'taxiway') return { layer: 'lines', class: tags.aeroway };
  return null;
};

export const classifyPoint = (tags: OsmTags): Classification | null => {
  if (!tags.name) return null;
  if (DISTRICT_VALUES.has(tags.place ?? '')) return { layer: 'labels', class: 'district' };
  const isLandmark = tags.railway === 'station' || tags.aeroway === 'terminal' || tags.amenity === 'hospital';
  return isLandmark ? { layer: 'labels', class: 'landmark' } : null;
};
