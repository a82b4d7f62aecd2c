import type { Ride } from '@sameway/contracts';
import { router } from 'expo-router';
import type { StopKind } from '../../components/StopMarker';
import type { Stop } from '../addresses/core/addresses';
import { pickOnMap } from '../addresses/state/addressPickers';
import { startTrip, updateDraft, useRideDraft } from './state/rideDraft';

const MAP_PICKER_TEXTS = {
  pickup: { title: 'Set your pickup', confirmLabel: 'Confirm pickup' },
  dropoff: { title: 'Set your drop-off', confirmLabel: 'Confirm drop-off' },
};

export const openRouteSearch = (field: StopKind): void =>
  router.navigate({ pathname: '/address-search', params: { field } });

export const pickStopOnMap = (kind: StopKind, start: Stop | null): Promise<Stop | null> =>
  pickOnMap({ kind, start, ...MAP_PICKER_TEXTS[kind] });

/** Opens Vehicle Options for a trip from Home, or asks for the pickup first when there is none. */
export const planTripTo = (dropoff: Stop): void => {
  startTrip(dropoff);
  if (useRideDraft.getState().pickup) router.navigate('/options');
  else openRouteSearch('pickup');
};

/** Opens the address search for a new trip from Home. */
export const planTrip = (field: StopKind): void => {
  startTrip(null);
  openRouteSearch(field);
};

/** Opens Vehicle Options on the route of an earlier ride. */
export const repeatTrip = ({ pickup, dropoff, class: vehicleClass }: Ride): void => {
  updateDraft({ pickup, dropoff, vehicleClass });
  router.navigate('/options');
};
