import type { Address, Coordinates } from '@sameway/contracts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { StopKind } from '../../../components/StopMarker';
import { goBack } from '../../navigation/navigationActions';

type PickerState<Options> = {
  /** Kept after closing, for the exit animation. */
  options: Options | null;
  resolve: ((address: Address | null) => void) | null;
};

type Picker<Options> = {
  /** Opens the picker's screen. Resolves to null when the user leaves it without choosing. */
  open: (options: Options) => Promise<Address | null>;
  /** For the picker's screen. `options` is null when a link opened it. */
  useRequest: () => { options: Options | null; finish: (address: Address) => void };
};

const createPicker = <Options>(path: string): Picker<Options> => {
  const store = createStore<PickerState<Options>>(() => ({ options: null, resolve: null }));
  const cancel = (): void => store.getState().resolve?.(null);

  const finish = (address: Address): void => {
    const { resolve } = store.getState();
    // A second tap before the screen has closed must not close the screen below it.
    if (!resolve) return;
    store.setState({ resolve: null });
    goBack();
    resolve(address);
  };

  const useRequest: Picker<Options>['useRequest'] = () => {
    useEffect(() => cancel, []);
    return { options: useStore(store, (state) => state.options), finish };
  };

  return {
    useRequest,
    open: (options) =>
      new Promise((resolve) => {
        cancel();
        store.setState({ options, resolve });
        router.navigate(path);
      }),
  };
};

export type MapPickerOptions = {
  kind: StopKind;
  title: string;
  confirmLabel: string;
  /** Defaults to the device's position, then to the centre of a city. */
  start?: Coordinates | null;
};

export const { open: pickAddress, useRequest: useAddressPickerRequest } = createPicker<{
  title: string;
  placeholder?: string;
}>('/choose-address');

export const { open: pickOnMap, useRequest: useMapPickerRequest } =
  createPicker<MapPickerOptions>('/pick-on-map');
