import type { Coordinates, VehicleClass } from '@sameway/contracts';
import { create } from 'zustand';
import type { Stop } from '../../addresses/core/addresses';

type RideDraft = {
  /** The device's position without GPS jitter. Null while it is unknown or too imprecise for a pickup. */
  currentPosition: Coordinates | null;
  /** The pickup that the rider chose instead of `currentPosition`. */
  chosenPickup: Stop | null;
  /** The ends of the trip that is being planned. `pickup` does not follow the device. */
  pickup: Stop | null;
  dropoff: Stop | null;
  vehicleClass: VehicleClass;
  /** Null selects the default method. */
  paymentMethodId: string | null;
  pickupNote: string;
};

export const useRideDraft = create<RideDraft>(() => ({
  currentPosition: null,
  chosenPickup: null,
  pickup: null,
  dropoff: null,
  vehicleClass: 'economy',
  paymentMethodId: null,
  pickupNote: '',
}));

export const updateDraft = (changes: Partial<RideDraft>): void => useRideDraft.setState(changes);

export const clearDraft = (): void => updateDraft(useRideDraft.getInitialState());

/** Null selects the current position. */
export const choosePickup = (stop: Stop | null): void =>
  updateDraft({ chosenPickup: stop, pickup: stop ?? useRideDraft.getState().currentPosition });

/** Begins a trip from the pickup that Home shows. */
export const startTrip = (dropoff: Stop | null): void => {
  const { chosenPickup, currentPosition } = useRideDraft.getState();
  updateDraft({ pickup: chosenPickup ?? currentPosition, dropoff });
};
