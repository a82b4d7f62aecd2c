import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { sliceRouteAhead } from '../../map/core/carMotion';
import { useRoutePoints } from '../../map/hooks/useRoutePoints';
import { CarMarker } from '../../map/layers/CarMarker';
import { MapCamera } from '../../map/layers/MapCamera';
import { MapStop } from '../../map/layers/MapStop';
import { RouteLine } from '../../map/layers/RouteLine';
import { UserMarker } from '../../map/layers/UserMarker';
import { useDriverPosition } from '../../ride/positionHooks';
import { getDriverSignal } from '../core/driverSignal';
import { getDriverName } from '../core/rideStage';
import { useRideRule } from '../hooks/useRideRule';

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

  return (
    <>
      <MapCamera points={[nextStop, position, ...routeAhead]} zoom="street" />
      <MapStop
        kind={isInCar ? 'dropoff' : 'pickup'}
        position={nextStop}
        label={isInCar ? 'Drop-off' : 'Pickup'}
      />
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
