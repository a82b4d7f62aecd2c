import { SEARCH_RADII_KM, SEARCH_STEP_MS, SEARCH_TIMEOUT_MS } from '@sameway/contracts';

// Only the server moves the search to its next step, so the current one never reads as finished.
const MAX_STEP_FRACTION = 0.99;

/** The index of the radius step plus the elapsed fraction of that step. The last step lasts until expiry. */
export const getSearchStepProgress = (radiusKm: number, elapsedMs: number): number => {
  const stepIndex = SEARCH_RADII_KM.filter((stepRadiusKm) => stepRadiusKm < radiusKm).length;
  const startMs = stepIndex * SEARCH_STEP_MS;
  const durationMs = stepIndex === SEARCH_RADII_KM.length - 1 ? SEARCH_TIMEOUT_MS - startMs : SEARCH_STEP_MS;
  return stepIndex + Math.min(Math.max((elapsedMs - startMs) / durationMs, 0), MAX_STEP_FRACTION);
};
