import type { DeviceService } from '@sameway/client/src/ports/DeviceService';
import type { MapView } from '@sameway/client/src/ports/MapView';
import type { Services } from '@sameway/client/src/ports/Services';
import { randomUUID } from 'node:crypto';
import { Pressable, View } from 'react-native';
import { createFakePushService } from '../device/createFakePushService';
import { createSimulatedLocationService } from '../device/createSimulatedLocationService';
import type { SimulatedDevice } from '../device/simulatedDevice';
import { createMemoryStorage, createMemoryTokenStorage } from './memoryStorage';

const TEST_MAP_VIEW: MapView = {
  Surface: ({ children }) => <View testID="map">{children}</View>,
  Marker: ({ accessibilityLabel, onPress, children }) => (
    <Pressable role={onPress ? 'button' : 'img'} aria-label={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  ),
  Line: () => null,
  Circle: () => null,
};

const createMockDeviceService = (): DeviceService => ({
  platform: 'ios',
  appVersion: '1.0.0',
  regionCode: 'US',
  createUuid: randomUUID,
  watchNetwork: () => jest.fn(),
  openUrl: jest.fn(() => Promise.resolve()),
  openSystemSettings: jest.fn(() => Promise.resolve()),
  shareText: jest.fn(() => Promise.resolve()),
  shareJsonFile: jest.fn(() => Promise.resolve()),
  copyText: jest.fn(() => Promise.resolve()),
  pickPhoto: jest.fn(() => Promise.resolve(null)),
  playHaptic: jest.fn(),
  playOfferSound: jest.fn(),
  keepScreenAwake: jest.fn(() => jest.fn()),
});

/** The location service reports one fix for each subscription. The device's methods are Jest mocks. */
export const createTestServices = (device: SimulatedDevice): Services => ({
  apiUrl: 'http://sameway.invalid',
  tokenStorage: createMemoryTokenStorage(),
  storage: createMemoryStorage(),
  location: createSimulatedLocationService(device, () => undefined),
  device: createMockDeviceService(),
  createPushService: (realtime) => createFakePushService(device, realtime),
  MapView: TEST_MAP_VIEW,
});
