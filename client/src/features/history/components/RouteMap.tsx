import type { Ride } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { useRoutePoints } from '../../map/hooks/useRoutePoints';
import { MapCamera } from '../../map/layers/MapCamera';
import { MapStop } from '../../map/layers/MapStop';
import { RouteLine } from '../../map/layers/RouteLine';
import { MapCanvas } from '../../map/MapCanvas';

/** The route driven, or the quoted one for a ride without a trace. */
export const RouteMap = ({ ride }: { ride: Ride }): ReactElement => {
  const points = useRoutePoints(ride.drivenRoute ?? ride.route);
  return (
    <View className="h-52 overflow-hidden rounded-card border border-border">
      <MapCanvas isInteractive={false}>
        <MapCamera points={[ride.pickup, ride.dropoff, ...points]} />
        <RouteLine points={points} />
        <MapStop kind="pickup" position={ride.pickup} />
        <MapStop kind="dropoff" position={ride.dropoff} />
      </MapCanvas>
      {ride.drivenRoute === null && (
        <Pill
          label="Planned route"
          tone="neutral"
          className="absolute left-3 top-3 border border-border-strong"
        />
      )}
    </View>
  );
};
