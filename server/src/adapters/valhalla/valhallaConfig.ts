import type { ValhallaConfig } from '@valhallajs/valhallajs';

const TILE_CACHE_BYTES = 256_000_000;
// Reserved memory is kept between calls; a longer search grows past it.
const RESERVED_LABEL_COUNT = 100_000;

const COSTING_LIMITS = {
  max_distance: 500_000,
  max_locations: 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

const HIERARCHY_LIMITS = {
  max_up_transitions: { 1: 400, 2: 100 },
  expand_within_distance: { 0: 1e8, 1: 20_000, 2: 5000 },
};

/**
 * The settings that Valhalla requires, because its own `getConfig` needs Python. The tiles hold only roads for cars;
 * the other settings that affect a route have the values of `valhalla_build_config`.
 */
export const createValhallaConfig = (
  tileDirectory: string,
  logType: 'std_err' | '' = '',
): ValhallaConfig => ({
  logging: { type: logType, color: false },
  mjolnir: {
    tile_dir: tileDirectory,
    max_cache_size: TILE_CACHE_BYTES,
    include_pedestrian: false,
    include_bicycle: false,
  },
  loki: {
    actions: ['route', 'locate', 'trace_attributes'],
    use_connectivity: true,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35_000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
      mvt_max_age: '1800',
    },
  },
  thor: {
    source_to_target_algorithm: 'select_optimal',
    max_reserved_labels_count_astar: RESERVED_LABEL_COUNT,
    max_reserved_labels_count_bidir_astar: RESERVED_LABEL_COUNT,
    bidirectional_astar: { hierarchy_limits: HIERARCHY_LIMITS },
  },
  meili: {
    mode: 'auto',
    customizable: ['search_radius', 'gps_accuracy'],
    default: {
      sigma_z: 4.07,
      gps_accuracy: 5,
      beta: 3,
      max_route_distance_factor: 5,
      max_route_time_factor: 5,
      max_search_radius: 100,
      breakage_distance: 2000,
      interpolation_distance: 10,
      search_radius: 50,
      geometry: false,
      route: true,
      turn_penalty_factor: 200,
    },
    grid: { size: 500, cache_size: 100_240 },
  },
  service_limits: {
    auto: COSTING_LIMITS,
    pedestrian: {
      ...COSTING_LIMITS,
      min_multimodal_walking_distance: 1,
      max_multimodal_walking_distance: 10_000,
    },
    centroid: COSTING_LIMITS,
    isochrone: { ...COSTING_LIMITS, max_contours: 1, max_time_contour: 1, max_distance_contour: 1 },
    trace: {
      max_distance: 500_000,
      max_gps_accuracy: 100,
      max_search_radius: 100,
      max_shape: 16_000,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
    skadi: { max_shape: 0, min_resample: 10 },
    max_exclude_locations: 0,
    max_exclude_polygons_length: 0,
    max_reachability: 100,
    max_radius: 200,
    max_timedep_distance: 500_000,
    max_alternates: 0,
  },
});
