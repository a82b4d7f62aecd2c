import type { Address, Coordinates } from '@sameway/contracts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { StopKind } from '../../../components/StopMarker';
import { goBack } from '../../navigation/navigationActions';

type PickerState<Options> = {
  /** Null until the picker is opened. Kept after closing, for the exit animation. */
  options: Options | null;
  resolve: ((address: Address | null) => void) | null;
};

/** A screen that resolves a promise with an address, or with null when the user leaves it without one. */
type Picker<Options> = { path: string; store: StoreApi<PickerState<Options>> };

type AddressPickerOptions = { title: string; placeholder?: string };

export type MapPickerOptions = {
  kind: StopKind;
  title: string;
  confirmLabel: string;
  /** Defaults to the device's position, then to the centre of a city. */
  start?: Coordinates | null;
};

const createPicker = <Options>(path: string): Picker<Options> => ({
  path,
  store: createStore<PickerState<Options>>(() => ({ options: null, resolve: null })),
});

const openPicker = <Options>({ path, store }: Picker<Options>, options: Options): Promise<Address | null> =>
  new Promise((resolve) => {
    store.getState().resolve?.(null);
    store.setState({ options, resolve });
    router.navigate(path);
  });

export const addressPicker = createPicker<AddressPickerOptions>('/choose-address');
export const mapPicker = createPicker<MapPickerOptions>('/pick-on-map');

export const pickAddress = (options: AddressPickerOptions): Promise<Address | null> =>
  openPicker(addressPicker, options);

export const pickOnMap = (options: MapPickerOptions): Promise<Address | null> =>
  openPicker(mapPicker, options);

/** For the picker's own screen. `options` is null when a link opened it. */
export const usePickerRequest = <Options>({
  store,
}: Picker<Options>): { options: Options | null; finish: (address: Address) => void } => {
  useEffect(() => () => store.getState().resolve?.(null), [store]);

  const finish = (address: Address): void => {
    const { resolve } = store.getState();
    // A second tap before the screen has closed must not close the screen below it.
    if (!resolve) return;
    store.setState({ resolve: null });
    goBack();
    resolve(address);
  };

  return { options: useStore(store, (state) => state.options), finish };
};
