import type { Ride } from '@sameway/contracts';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { VEHICLE_CLASS_NAMES } from '../../../format/vehicle';
import { useRoutePoints } from '../../map/hooks/useRoutePoints';
import { MapCamera } from '../../map/layers/MapCamera';
import { MapStop } from '../../map/layers/MapStop';
import { OverviewCars } from '../../map/layers/OverviewCars';
import { RouteLine } from '../../map/layers/RouteLine';
import { SearchRing } from '../../map/layers/SearchRing';
import { MapScreen } from '../../map/MapScreen';
import { MapTopRow } from '../../map/MapTopRow';
import { goHome } from '../../navigation/navigationActions';
import { useSearchProgress } from '../api/requestQueries';
import { CancelSearchButton } from '../components/CancelSearchButton';
import { ExpiredActions } from '../components/ExpiredActions';
import { PanelNotice } from '../components/PanelNotice';
import { SearchPanel } from '../components/SearchPanel';
import { TripSummary } from '../components/TripSummary';

const ExpiredLayers = ({ ride }: { ride: Ride }): ReactElement => {
  const route = useRoutePoints(ride.route);
  return (
    <>
      <MapCamera points={[ride.pickup, ride.dropoff, ...route]} />
      <RouteLine points={route} />
      <MapStop kind="dropoff" position={ride.dropoff} />
    </>
  );
};

/** The rider's screen for the statuses `searching` and `expired`. */
export const SearchingScreen = ({ ride }: { ride: Ride }): ReactElement => {
  const { data, isError } = useSearchProgress(ride);
  const progress = isError ? undefined : data;
  const isExpired = ride.status === 'expired';

  return (
    <MapScreen
      cameraKey={ride.status}
      top={
        <MapTopRow start={<IconButton icon={ArrowLeft} label="Back" variant="floating" onPress={goHome} />} />
      }
      layers={
        <>
          {isExpired ? (
            <ExpiredLayers ride={ride} />
          ) : (
            <>
              <SearchRing center={ride.pickup} radiusKm={ride.searchRadiusKm} />
              <OverviewCars drivers={progress?.drivers ?? []} stops={[ride.pickup]} />
            </>
          )}
          <MapStop kind="pickup" position={ride.pickup} />
        </>
      }
      footer={
        isExpired ? <ExpiredActions key={ride.id} ride={ride} /> : <CancelSearchButton rideId={ride.id} />
      }
    >
      {isExpired ? (
        <PanelNotice
          icon={TimerOff}
          title="No driver found"
          message={`No ${VEHICLE_CLASS_NAMES[ride.class]} driver could take your ride just now. You weren’t charged.`}
        >
          <TripSummary ride={ride} />
        </PanelNotice>
      ) : (
        <SearchPanel ride={ride} waitMin={progress?.waitMin ?? null} />
      )}
    </MapScreen>
  );
};
