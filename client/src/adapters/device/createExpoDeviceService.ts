import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Network from 'expo-network';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { DeviceService } from '../../ports/DeviceService';
import { playHaptic, playOfferSound } from './feedback';
import { pickPhoto } from './pickPhoto';

const watchNetwork: DeviceService['watchNetwork'] = (listener) => {
  let needsInitialState = true;
  const reportState = (state: Network.NetworkState): void => {
    needsInitialState = false;
    listener(state.isConnected === true);
  };
  const subscription = Network.addNetworkStateListener(reportState);
  // Android sends no event on subscription.
  void Network.getNetworkStateAsync().then((state) => {
    if (needsInitialState) reportState(state);
  });

  return () => {
    needsInitialState = false;
    subscription.remove();
  };
};

const shareJsonFile: DeviceService['shareJsonFile'] = async (fileName, content) => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
};

const keepScreenAwake: DeviceService['keepScreenAwake'] = () => {
  // Each caller has its own tag, so that one screen's release does not end another's lock.
  const tag = randomUUID();
  // Both calls reject on Android while there is no activity, and so no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
};

export const createExpoDeviceService = (): DeviceService => ({
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: Constants.expoConfig?.version ?? '',
  regionCode: getLocales()[0].regionCode,
  createUuid: randomUUID,
  watchNetwork,
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  openSystemSettings: Linking.openSettings,
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareJsonFile,
  copyText: async (text) => {
    await Clipboard.setStringAsync(text);
  },
  pickPhoto,
  playHaptic,
  playOfferSound,
  keepScreenAwake,
});
