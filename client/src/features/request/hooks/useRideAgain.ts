import type { Ride } from '@sameway/contracts';
import { router } from 'expo-router';
import { updateDraft } from '../state/rideDraft';

type Trip = Pick<Ride, 'pickup' | 'dropoff' | 'class'>;

const openTrip = ({ pickup, dropoff, class: vehicleClass }: Trip): void => {
  updateDraft({ pickup, dropoff, vehicleClass });
  router.navigate('/options');
};

/** Returns a function that opens Vehicle Options on the route of an earlier ride. */
export const useRideAgain = (): ((trip: Trip) => void) => openTrip;
