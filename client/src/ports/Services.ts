import type { DeviceService } from './DeviceService';
import type { LocationService } from './LocationService';
import type { MapView } from './MapView';
import type { PushService } from './PushService';
import type { RealtimeClient } from './RealtimeClient';
import type { KeyValueStorage, TokenStorage } from './Storage';

/** The adapters that an entry point hands to the app. */
export type Services = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  location: LocationService;
  device: DeviceService;
  createPushService: (realtime: RealtimeClient) => PushService;
  MapView: MapView;
};
