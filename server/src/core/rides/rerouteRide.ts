import {
  decodePolyline,
  measureRouteProgress,
  OFF_ROUTE_DISTANCE_KM,
  type Coordinates,
  type Ride,
  type RoadRoute,
} from '@sameway/contracts';
import { changeRide } from './publishRide';
import { getRideCity, loadRide, type RideCommand } from './rideAccess';
import type { RideDependencies } from './rideDependencies';
import { updateRide } from './rideUpdates';
import { loadRideView } from './rideView';

const isOnRoute = (route: RoadRoute | null, position: Coordinates): boolean =>
  route !== null &&
  measureRouteProgress(decodePolyline(route.polyline), position).offsetKm <= OFF_ROUTE_DISTANCE_KM;

export const rerouteRide = async (dependencies: RideDependencies, command: RideCommand): Promise<Ride> => {
  const ride = await loadRide(dependencies.database, command);
  const view = await loadRideView(dependencies, ride, command.userId);
  const { driverPosition } = view;
  if (!driverPosition || isOnRoute(ride.navigation, driverPosition)) return view;

  const navigation = await dependencies.routing.findRoute({
    city: getRideCity(dependencies.cityCatalog, ride),
    origin: driverPosition,
    destination: ride.status === 'accepted' ? ride.pickup : ride.dropoff,
    priority: 'ride',
  });
  // A car parked away from any road gets the same route each time.
  if (!navigation || navigation.polyline === ride.navigation?.polyline) return view;
  return changeRide(dependencies, command, async (repositories, lockedRide) =>
    lockedRide.version === ride.version ? updateRide(repositories, lockedRide, { navigation }) : lockedRide,
  );
};
