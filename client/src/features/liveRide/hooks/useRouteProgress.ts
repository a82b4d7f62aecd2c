import {
  estimateRemainingMin,
  measureRouteProgress,
  OFF_ROUTE_DISTANCE_KM,
  type Coordinates,
  type Ride,
  type RouteProgress,
} from '@sameway/contracts';
import { useStore } from 'zustand';
import { locationStore } from '../../location/state/locationStore';
import type { CarFix } from '../../map/core/carMotion';
import { useRoutePoints } from '../../map/hooks/useRoutePoints';
import { useDriverPosition } from '../../ride/positionHooks';
import { useRerouting } from '../api/liveRideQueries';

type LegProgress = {
  /** The car's position. A driver's comes from their own device, so it also advances without signal. */
  position: CarFix | null;
  /** The points of `ride.navigation`, with a stable identity. Empty without a route. */
  points: Coordinates[];
  /** Null without a route or a position. */
  progress: RouteProgress | null;
  /** Null without a route. Without a position, these are the figures of the whole leg. */
  remainingMin: number | null;
  remainingKm: number | null;
  isOffRoute: boolean;
};

/** Follows the car along the current leg, and reroutes when it leaves. Re-renders with every position. */
export const useRouteProgress = ({ id, status, viewerRole, navigation }: Ride): LegProgress => {
  const reportedPosition = useDriverPosition(id);
  const devicePosition = useStore(locationStore, ({ fix }) => (viewerRole === 'driver' ? fix : null));
  const position = devicePosition ?? reportedPosition;
  const points = useRoutePoints(navigation?.polyline);
  const progress = position && points.length > 0 ? measureRouteProgress(points, position) : null;
  const isOffRoute = progress !== null && progress.offsetKm > OFF_ROUTE_DISTANCE_KM;
  const isDriving = status === 'accepted' || status === 'in_progress';
  useRerouting(id, isDriving && position !== null && (navigation === null || isOffRoute));

  return {
    position,
    points,
    progress,
    isOffRoute,
    remainingMin:
      navigation && (progress ? estimateRemainingMin(navigation, progress) : navigation.durationMin),
    remainingKm: navigation && (progress?.remainingKm ?? navigation.distanceKm),
  };
};
