import type { DevApi } from '@sameway/dev-backend/devServer/devApi';
import {
  createSimulatedDevice,
  DEVICE_STATE_STORAGE_KEY,
  type DeviceState,
  type SimulatedDevice,
} from '@sameway/dev-app/src/device/simulatedDevice';

/** Each tab is one phone: its state survives a reload and is separate from other tabs. */
export const loadSimulatedDevice = (devApi: DevApi): SimulatedDevice => {
  const storedState = sessionStorage.getItem(DEVICE_STATE_STORAGE_KEY) ?? '{}';
  const device = createSimulatedDevice(JSON.parse(storedState) as Partial<DeviceState>);
  const { store } = device;
  store.subscribe((state) => sessionStorage.setItem(DEVICE_STATE_STORAGE_KEY, JSON.stringify(state)));
  if (!store.getState().position) {
    void devApi.getDefaultPosition().then((position) => store.setState({ position }));
  }
  // Tests and the browser's console control the device through this property.
  Object.assign(window, { simulatedDevice: device });
  return device;
};
