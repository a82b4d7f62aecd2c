import { coarsenCoordinates, type Coordinates, type NearbyDriver } from '@sameway/contracts';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useCities } from '../../addresses/api/geocodingQueries';
import type { Stop } from '../../addresses/core/addresses';
import { useIsOffline } from '../../connectivity/connectivityHooks';
import { useLocationStatus } from '../../location/hooks/useLocationStatus';
import { locationStore } from '../../location/state/locationStore';
import { useNearbyDrivers } from '../api/requestQueries';
import { useRideDraft } from '../state/rideDraft';

export type HomeArea = {
  pickup: Stop | null;
  /** The pickup, else the device's approximate position, else the centre of a city. */
  center: Coordinates | null;
  isLocating: boolean;
  isUnserved: boolean;
  /** Null while unknown: loading, offline, or without any position. */
  drivers: NearbyDriver[] | null;
};

export const useHomeArea = (): HomeArea => {
  const pickup = useRideDraft((draft) => draft.chosenPickup ?? draft.currentPosition);
  const approximatePosition = useStore(
    locationStore,
    useShallow(({ permission, fix }) =>
      fix && permission === 'approximate' ? coarsenCoordinates(fix) : null,
    ),
  );
  const locationStatus = useLocationStatus();
  const isOffline = useIsOffline();
  const cityCenter = useCities().data?.[0]?.center ?? null;
  const position = pickup ?? approximatePosition;
  const { data: nearby, isError } = useNearbyDrivers(position);
  const isCurrent = position !== null && !isOffline && !isError;

  return {
    pickup,
    center: position ?? cityCenter,
    isLocating: pickup === null && (locationStatus === 'loading' || locationStatus === 'available'),
    isUnserved: pickup !== null && nearby?.city === null,
    drivers: isCurrent ? (nearby?.drivers ?? null) : null,
  };
};
