import { measureDistanceKm, type Coordinates, type Quote, type QuoteOption } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { STOP_NAMES } from '../../../components/StopMarker';
import { formatDuration } from '../../../format/duration';
import { formatTime } from '../../../format/time';
import { useServerNow } from '../../connectivity/useServerNow';
import { useMapScale } from '../../map/hooks/useMapScale';
import { useRoutePoints } from '../../map/hooks/useRoutePoints';
import { MapCamera } from '../../map/layers/MapCamera';
import { MapStop } from '../../map/layers/MapStop';
import { OverviewCars } from '../../map/layers/OverviewCars';
import { RouteLine } from '../../map/layers/RouteLine';
import { useNearbyDrivers } from '../api/requestQueries';

const CLOCK_INTERVAL_MS = 10_000;
const MIN_LABEL_SPACING_POINTS = 72;

type TripLayersProps = {
  pickup: Coordinates;
  dropoff: Coordinates;
  quote: Quote | undefined;
  option: QuoteOption | undefined;
};

export const TripLayers = ({ pickup, dropoff, quote, option }: TripLayersProps): ReactElement => {
  const route = useRoutePoints(quote?.route ?? null);
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);
  const drivers = useNearbyDrivers(pickup).data?.drivers ?? [];
  const etaMin = option?.etaMin ?? null;
  const labels =
    quote && etaMin !== null
      ? {
          pickup: formatDuration(etaMin),
          dropoff: `Arrive ${formatTime(nowMs + (etaMin + quote.durationMin) * 60_000)}`,
        }
      : STOP_NAMES;
  const kmPerPoint = useMapScale() ?? 0;
  const hasRoomForBothLabels = measureDistanceKm(pickup, dropoff) >= MIN_LABEL_SPACING_POINTS * kmPerPoint;

  return (
    <>
      <MapCamera points={[pickup, dropoff, ...route]} />
      {quote && <RouteLine points={route} />}
      <OverviewCars
        drivers={drivers.filter((driver) => driver.class === option?.class)}
        stops={[pickup, dropoff]}
      />
      <MapStop kind="pickup" position={pickup} label={hasRoomForBothLabels ? labels.pickup : undefined} />
      <MapStop kind="dropoff" position={dropoff} label={labels.dropoff} />
    </>
  );
};
