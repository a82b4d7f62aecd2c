import { measureDistanceKm, type Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { sliceRouteAhead } from '../../map/core/carMotion';
import { useRoutePoints } from '../../map/hooks/useRoutePoints';
import { CarMarker } from '../../map/layers/CarMarker';
import { MapCamera } from '../../map/layers/MapCamera';
import { MapLabel } from '../../map/layers/MapLabel';
import { MapStop } from '../../map/layers/MapStop';
import { RouteLine } from '../../map/layers/RouteLine';
import { UserMarker } from '../../map/layers/UserMarker';
import { useDriverPosition } from '../../ride/positionHooks';
import { getDriverSignal } from '../core/driverSignal';
import { getDriverName } from '../core/rideStage';
import { useRideRule } from '../hooks/useRideRule';

const AT_PICKUP_DISTANCE_KM = 0.06;

/** The car, the road ahead of it and the next stop. It re-renders with every position. */
export const ActiveRideLayers = ({ ride }: { ride: Ride }): ReactElement => {
  const position = useDriverPosition(ride.id);
  const isLive = useRideRule(ride, getDriverSignal) === 'live';
  const isInCar = ride.status === 'in_progress';
  const hasArrived = ride.status === 'arrived';
  // In `arrived` the rider looks for the car, and the route to the drop-off would distract from it.
  const route = useRoutePoints(hasArrived ? null : ride.navigation?.polyline);
  const routeAhead = position ? sliceRouteAhead(route, position) : route;
  const nextStop = isInCar ? ride.dropoff : ride.pickup;
  // The pickup's marker would cover the car.
  const isCarAtPickup =
    hasArrived && position !== null && measureDistanceKm(position, ride.pickup) <= AT_PICKUP_DISTANCE_KM;

  return (
    <>
      <MapCamera points={[nextStop, position, ...routeAhead]} zoom="street" />
      {isCarAtPickup && ride.vehicle ? (
        <MapLabel position={position} text={ride.vehicle.plate} />
      ) : (
        <MapStop
          kind={isInCar ? 'dropoff' : 'pickup'}
          position={nextStop}
          label={isInCar ? 'Drop-off' : 'Pickup'}
        />
      )}
      {!isInCar && <UserMarker />}
      {position ? (
        <CarMarker
          key={ride.assignmentId}
          position={position}
          route={route}
          appearance={isLive ? 'default' : 'stale'}
          accessibilityLabel={`${getDriverName(ride)}’s car${isLive ? '' : ', last known position'}`}
        />
      ) : (
        <RouteLine points={route} />
      )}
    </>
  );
};
