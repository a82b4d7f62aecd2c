import '@expo/metro-runtime';
import { createNativeServices } from '@sameway/client/src/adapters/createNativeServices';
import { Root } from '@sameway/client/src/Root';
import { createAppRuntime } from '@sameway/client/src/runtime/createAppRuntime';
import { createSmsNoticeTransport } from '@sameway/dev-app/src/overlay/createSmsNoticeTransport';
import { DevOverlay } from '@sameway/dev-app/src/overlay/DevOverlay';
import { registerRootComponent } from 'expo';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start this entry with `npm run dev:phone`.');

const runtime = createAppRuntime(
  createNativeServices({ apiUrl, mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '' }),
  createSmsNoticeTransport(apiUrl),
);

registerRootComponent(() => (
  <Root runtime={runtime}>
    <DevOverlay />
  </Root>
));
