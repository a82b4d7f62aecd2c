export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export type PickedPhoto = { uri: string; bytes: ArrayBuffer };

export type DeviceService = {
  platform: 'ios' | 'android';
  appVersion: string;
  /** The ISO 3166 code of the device's region. */
  regionCode: string | null;
  createUuid: () => string;
  /** Reports the current state at once, then every change. Returns the unsubscribe function. */
  watchNetwork: (listener: (isConnected: boolean) => void) => () => void;
  /** Rejects when no app handles the URL. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, content: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  /** Resolves to a downscaled JPEG, or to null when the user cancels. */
  pickPhoto: (shape: 'square' | 'landscape') => Promise<PickedPhoto | null>;
  playHaptic: (kind: HapticKind) => void;
  playOfferSound: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
};
