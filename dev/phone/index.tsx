import '@expo/metro-runtime';
import { createNativeServices } from '@sameway/client/src/adapters/createNativeServices';
import { Root } from '@sameway/client/src/Root';
import { createAppRuntime } from '@sameway/client/src/runtime/createAppRuntime';
import { createDevApi } from '@sameway/dev-app/src/devApi';
import { DevOverlay } from '@sameway/dev-app/src/overlay/DevOverlay';
import { registerRootComponent } from 'expo';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start this entry with `npm run dev:phone`.');

const devApi = createDevApi(apiUrl);
const runtime = createAppRuntime(
  createNativeServices({ apiUrl, mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '' }),
);

registerRootComponent(() => (
  <Root runtime={runtime}>
    <DevOverlay devApi={devApi} />
  </Root>
));
