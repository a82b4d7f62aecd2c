import {
  getFirstName,
  isAwaitingPickup,
  measurePathKm,
  type Coordinates,
  type Ride,
} from '@sameway/contracts';
import type { ReactElement } from 'react';
import { useDevicePosition } from '../../../location/hooks/useDevicePosition';
import { useLocationStatus } from '../../../location/hooks/useLocationStatus';
import { sliceRouteAhead } from '../../../map/core/carMotion';
import { useRoutePoints } from '../../../map/hooks/useRoutePoints';
import { CarMarker } from '../../../map/layers/CarMarker';
import { MapCamera } from '../../../map/layers/MapCamera';
import { MapStop } from '../../../map/layers/MapStop';
import { PersonMarker } from '../../../map/layers/PersonMarker';
import { RouteLine } from '../../../map/layers/RouteLine';
import { useDriverPosition, useRiderPosition } from '../../../ride/positionHooks';
import { truncatePath } from '../../core/guidance';

const LOOK_AHEAD_KM = 0.8;

type RideLayersProps = { ride: Ride; isOverview: boolean };

export const RideLayers = ({ ride, isOverview }: RideLayersProps): ReactElement => {
  const { status, pickup, dropoff } = ride;
  const devicePosition = useDevicePosition();
  const reportedPosition = useDriverPosition(ride.id);
  const position = devicePosition ?? reportedPosition;
  const isPositionStale = useLocationStatus() === 'unavailable' || devicePosition === null;
  const riderPosition = useRiderPosition(ride.id);
  const route = useRoutePoints(ride.navigation?.polyline ?? null);
  const riderName = getFirstName(ride.rider.displayName);
  const isBeforePickup = isAwaitingPickup(status);
  const routeAhead = position ? sliceRouteAhead(route, position) : route;
  // The label of a stop that the camera does not frame would slide under the controls.
  const isNextStopFramed = isOverview || status === 'arrived' || measurePathKm(routeAhead) <= LOOK_AHEAD_KM;
  const hasPickupLabel = isBeforePickup && isNextStopFramed;
  const hasDropoffLabel = isBeforePickup ? isOverview : isNextStopFramed;

  const listCameraPoints = (): (Coordinates | null)[] => {
    if (isOverview) return [position, pickup, dropoff, ...routeAhead];
    if (status === 'arrived') return [position, pickup];
    if (routeAhead.length === 0) return [position, isBeforePickup ? pickup : dropoff];
    return [position, ...truncatePath(routeAhead, LOOK_AHEAD_KM)];
  };

  return (
    <>
      <MapCamera points={listCameraPoints()} zoom="street" />
      <MapStop kind="pickup" position={pickup} label={hasPickupLabel ? riderName : undefined} />
      <MapStop kind="dropoff" position={dropoff} label={hasDropoffLabel ? dropoff.label : undefined} />
      {isBeforePickup && riderPosition && (
        <PersonMarker position={riderPosition} accessibilityLabel={`${riderName}’s location`} />
      )}
      {position ? (
        <CarMarker
          position={position}
          route={route}
          accessibilityLabel="Your car"
          appearance={isPositionStale ? 'stale' : 'default'}
        />
      ) : (
        <RouteLine points={route} />
      )}
    </>
  );
};
