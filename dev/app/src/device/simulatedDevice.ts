import type { LocationPermission } from '@sameway/client/src/ports/LocationService';
import type { PushPermission } from '@sameway/client/src/ports/PushService';
import type { Coordinates, PushPayload } from '@sameway/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const DEVICE_STATE_STORAGE_KEY = 'sameway.simulatedDevice';
export const TOKEN_STORAGE_KEY = 'sameway.tokens';

export type DeviceState = {
  platform: 'ios' | 'android';
  regionCode: string;
  locationPermission: LocationPermission;
  /** What the user answers to the system's location prompt. */
  locationPromptAnswer: LocationPermission;
  pushPermission: PushPermission;
  /** What the user answers to the system's notification prompt. */
  pushPromptAnswer: PushPermission;
  /** Null until the city's default position has loaded. */
  position: Coordinates | null;
  heading: number | null;
  hasGpsSignal: boolean;
  /** Whether the position follows the route while the user drives a ride. */
  isRouteDrivingEnabled: boolean;
  isAtDemoSpeed: boolean;
  isDevOverlayVisible: boolean;
};

/** What the app has handed to the operating system, oldest first. */
export type DeviceOutputs = {
  openedUrls: string[];
  sharedTexts: string[];
  copiedTexts: string[];
  exportedFiles: { fileName: string; content: string }[];
  pushes: PushPayload[];
  /** The tray: pushes that arrived in the background with permission granted, until they are dismissed. */
  notifications: PushPayload[];
  haptics: string[];
  offerSoundCount: number;
  systemSettingsOpenCount: number;
  keepAwakeCount: number;
  isTrackingLocation: boolean;
};

export type SimulatedDevice = {
  store: StoreApi<DeviceState>;
  outputs: DeviceOutputs;
  /** Listeners for a tap on a notification. */
  pushOpenListeners: Set<(payload: PushPayload) => void>;
};

const DEFAULT_DEVICE_STATE: DeviceState = {
  platform: 'ios',
  regionCode: 'US',
  locationPermission: 'undetermined',
  locationPromptAnswer: 'precise',
  pushPermission: 'undetermined',
  pushPromptAnswer: 'granted',
  position: null,
  heading: null,
  hasGpsSignal: true,
  isRouteDrivingEnabled: true,
  isAtDemoSpeed: false,
  isDevOverlayVisible: true,
};

export const createSimulatedDevice = (initialState: Partial<DeviceState>): SimulatedDevice => ({
  store: createStore(() => ({ ...DEFAULT_DEVICE_STATE, ...initialState })),
  outputs: {
    openedUrls: [],
    sharedTexts: [],
    copiedTexts: [],
    exportedFiles: [],
    pushes: [],
    notifications: [],
    haptics: [],
    offerSoundCount: 0,
    systemSettingsOpenCount: 0,
    keepAwakeCount: 0,
    isTrackingLocation: false,
  },
  pushOpenListeners: new Set(),
});
