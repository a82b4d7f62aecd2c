import { setAppState } from '@sameway/dev-app/src/testing/appState';
import { createAudioPlayer } from 'expo-audio';
import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Network from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { setImmediate } from 'node:timers/promises';
import { Linking, Platform, Share } from 'react-native';
import { createExpoDeviceService } from './createExpoDeviceService';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<typeof Haptics>('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'SE' }] }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const device = createExpoDeviceService();

test('reports the platform and the region', () => {
  expect(device).toMatchObject({ platform: Platform.OS, regionCode: 'SE' });
});

test('reports the initial network state without an event', async () => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const listener = jest.fn();

  device.watchNetwork(listener);
  await setImmediate();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('drops the initial network state when an event arrives first', async () => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({ isConnected: false });
  const listener = jest.fn();

  device.watchNetwork(listener);
  jest.mocked(Network.addNetworkStateListener).mock.calls[0]![0]({ isConnected: true });
  await setImmediate();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('rejects when no app handles a URL', async () => {
  jest.mocked(Linking).openURL.mockRejectedValueOnce(new Error('No app handles tel:112'));

  await expect(device.openUrl('tel:112')).rejects.toThrow('No app handles tel:112');
});

test('shares text as the message, the only field that Android keeps', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await device.shareText('Follow my ride');

  expect(share).toHaveBeenCalledWith({ message: 'Follow my ride' });
});

test('copies text', async () => {
  await device.copyText('Follow my ride');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Follow my ride');
});

test('shares the latest content when a file name is reused', async () => {
  await device.shareJsonFile('export.json', '{"rides":[1,2]}');
  await device.shareJsonFile('export.json', '{}');

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(await new File(uri).text()).toBe('{}');
});

test('picks no photo when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await device.pickPhoto('square')).toBeNull();
});

test('returns the bytes of the downscaled JPEG instead of the picked file', async () => {
  const jpegFile = new File(Paths.cache, 'photo.jpg');
  jpegFile.write(new Uint8Array([0xff, 0xd8]));
  const saveAsync = jest.fn(async () => ({ uri: jpegFile.uri }));
  const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));
  jest.mocked(ImageManipulator).manipulate.mockReturnValue({ resize } as never);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }] } as ImagePickerResult);

  const photo = await device.pickPhoto('landscape');

  expect(resize).toHaveBeenCalledWith({ width: 1280 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect([...new Uint8Array(photo!.bytes)]).toEqual([0xff, 0xd8]);
});

test('releases only the caller’s keep-awake lock', () => {
  const releaseFirstLock = device.keepScreenAwake();
  device.keepScreenAwake();

  releaseFirstLock();

  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(firstCall).not.toEqual(secondCall);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([firstCall]);
});

test('plays the success haptic', () => {
  device.playHaptic('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

describe('the offer sound', () => {
  const player = { play: jest.fn(), seekTo: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);

  test('plays from the start for each offer', async () => {
    device.playOfferSound();
    await setImmediate();
    device.playOfferSound();
    await setImmediate();

    expect(player.seekTo).toHaveBeenCalledWith(0);
    expect(player.play).toHaveBeenCalledTimes(2);
  });

  test('is left to the notification in the background', async () => {
    setAppState('background');

    device.playOfferSound();
    await setImmediate();

    expect(player.play).not.toHaveBeenCalled();
  });
});
