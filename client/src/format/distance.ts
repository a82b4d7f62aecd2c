const METER_STEP = 10;

/** "250 m" below one kilometre, "6.2 km" below a hundred, and whole kilometres above. */
export const formatDistance = (distanceKm: number): string => {
  const distanceMeters = Math.round((distanceKm * 1000) / METER_STEP) * METER_STEP;
  if (distanceMeters < 1000) return `${distanceMeters} m`;
  return `${distanceKm.toFixed(distanceKm < 100 ? 1 : 0)} km`;
};
