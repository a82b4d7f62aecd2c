import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../ports/Services';
import { createExpoDeviceService } from './device/createExpoDeviceService';
import { expoLocationService } from './location/expoLocationService';
import { createNativeMapView } from './maps/createNativeMapView';
import { createExpoPushService } from './notifications/createExpoPushService';
import { secureTokenStorage } from './storage/secureTokenStorage';

type NativeSettings = { apiUrl: string; mapboxToken: string };

/** Importing this module defines the location task, so an entry must import it at module scope. */
export const createNativeServices = ({ apiUrl, mapboxToken }: NativeSettings): Services => ({
  apiUrl,
  tokenStorage: secureTokenStorage,
  storage: AsyncStorage,
  location: expoLocationService,
  device: createExpoDeviceService(),
  createPushService: createExpoPushService,
  MapView: createNativeMapView({ mapboxToken }),
});
