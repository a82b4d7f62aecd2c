import '@expo/metro-runtime';
import { Root } from '@sameway/client/src/Root';
import { createAppRuntime } from '@sameway/client/src/runtime/createAppRuntime';
import { createDevApi, MAP_PATH } from '@sameway/dev-app/src/devApi';
import { createFakePushService } from '@sameway/dev-app/src/device/createFakePushService';
import { createSimulatedLocationService } from '@sameway/dev-app/src/device/createSimulatedLocationService';
import { DevOverlay } from '@sameway/dev-app/src/overlay/DevOverlay';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { createBrowserDeviceService } from './src/device/createBrowserDeviceService';
import { loadSimulatedDevice } from './src/device/loadSimulatedDevice';
import { startWorkerTicker } from './src/device/startWorkerTicker';
import { tabStorage, tabTokenStorage } from './src/device/tabStorage';
import { createPreviewMapView } from './src/map/createPreviewMapView';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has only under its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: Reflect.get(TextInput.State, 'currentlyFocusedField'),
});

const apiUrl = window.location.origin;
const devApi = createDevApi(apiUrl);
const device = loadSimulatedDevice(devApi);

const runtime = createAppRuntime({
  apiUrl,
  tokenStorage: tabTokenStorage,
  storage: tabStorage,
  location: createSimulatedLocationService(device, startWorkerTicker),
  device: createBrowserDeviceService(device),
  createPushService: (realtime) => createFakePushService(device, realtime),
  MapView: createPreviewMapView({ mapUrl: `${apiUrl}${MAP_PATH}` }),
});

registerRootComponent(() => (
  <Root runtime={runtime}>
    {device.store.getState().isDevOverlayVisible && <DevOverlay devApi={devApi} />}
  </Root>
));
