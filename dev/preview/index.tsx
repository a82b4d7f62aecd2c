import '@expo/metro-runtime';
import type { Services } from '@sameway/client/src/ports/Services';
import { Root } from '@sameway/client/src/Root';
import { createAppRuntime } from '@sameway/client/src/runtime/createAppRuntime';
import { createDevApi, MAP_PATH } from '@sameway/dev-backend/devServer/devApi';
import { createFakePushService } from '@sameway/dev-app/src/device/createFakePushService';
import { createSimulatedLocationService } from '@sameway/dev-app/src/device/createSimulatedLocationService';
import { startRouteDriving } from '@sameway/dev-app/src/device/startRouteDriving';
import { createSmsNoticeTransport } from '@sameway/dev-app/src/overlay/createSmsNoticeTransport';
import { DevOverlay } from '@sameway/dev-app/src/overlay/DevOverlay';
import { registerRootComponent } from 'expo';
import { adaptBrowser } from './src/device/adaptBrowser';
import { createBrowserDeviceService } from './src/device/createBrowserDeviceService';
import { loadSimulatedDevice } from './src/device/loadSimulatedDevice';
import { simulateFontScale } from './src/device/simulateFontScale';
import { startWorkerTicker } from './src/device/startWorkerTicker';
import { tabStorage, tabTokenStorage } from './src/device/tabStorage';
import { createPreviewMapView } from './src/map/createPreviewMapView';

adaptBrowser();
simulateFontScale();

const apiUrl = window.location.origin;
const device = loadSimulatedDevice(createDevApi(apiUrl));

const services: Services = {
  apiUrl,
  tokenStorage: tabTokenStorage,
  storage: tabStorage,
  location: createSimulatedLocationService(device, startWorkerTicker),
  device: createBrowserDeviceService(device),
  createPushService: (realtime) => createFakePushService(device, realtime),
  MapView: createPreviewMapView({ mapUrl: `${apiUrl}${MAP_PATH}` }),
};
const runtime = createAppRuntime(services, createSmsNoticeTransport(apiUrl));
startRouteDriving(device, runtime.rides.getActiveRide, startWorkerTicker);

registerRootComponent(() => (
  <Root runtime={runtime}>{device.store.getState().isDevOverlayVisible && <DevOverlay />}</Root>
));
