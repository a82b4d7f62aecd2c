import { decodePolyline, measureRouteProgress, type Ride } from '@sameway/contracts';
import { getDemoSpeedKmPerSecond, locateAlongRoute } from '@sameway/dev-backend/simulation/routeMotion';
import type { StartTicker } from './createSimulatedLocationService';
import type { SimulatedDevice } from './simulatedDevice';

/** Moves the device along the current leg, at demo speed, while its user drives a ride. */
export const startRouteDriving = (
  { store }: SimulatedDevice,
  getActiveRide: () => Ride | null,
  startTicker: StartTicker,
): void => {
  let leg: { polyline: string; travelledKm: number } | undefined;

  startTicker(() => {
    const ride = getActiveRide();
    const { position, isRouteDrivingEnabled } = store.getState();
    if (!isRouteDrivingEnabled || !position) return;

    const navigation = ride?.viewerRole === 'driver' ? ride.navigation : null;
    store.setState({ isAtDemoSpeed: navigation !== null });
    if (!navigation || ride?.status === 'arrived') return;

    const { polyline, distanceKm } = navigation;
    const points = decodePolyline(polyline);
    // After a reload, the drive resumes where the device was.
    if (leg?.polyline !== polyline)
      leg = { polyline, travelledKm: measureRouteProgress(points, position).travelledKm };
    leg.travelledKm += getDemoSpeedKmPerSecond(ride?.status === 'accepted' ? 'pickup' : 'trip', distanceKm);
    const { lat, lng, heading } = locateAlongRoute(points, leg.travelledKm);
    store.setState({ position: { lat, lng }, heading });
  });
};
