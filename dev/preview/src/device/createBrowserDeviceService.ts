import type { DeviceService } from '@sameway/client/src/ports/DeviceService';
import type { SimulatedDevice } from '@sameway/dev-app/src/device/simulatedDevice';
import { showNotice } from '@sameway/dev-app/src/overlay/noticeStore';
import clientManifest from '@sameway/client/package.json';
import { pickPhotoFile } from './pickPhotoFile';

const openInNewTab = (url: string): void => {
  window.open(url, '_blank', 'noopener');
};

/** Shows the text that a phone would hand to another app, with a button for the link in it. */
const showHandoffNotice = (source: string, text: string): void => {
  const url = /https?:\/\/\S+/.exec(text)?.[0];
  showNotice({ source, text, action: url ? { label: 'Open', onPress: () => openInNewTab(url) } : undefined });
};

const downloadJsonFile = (fileName: string, content: string): void => {
  const href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
};

const watchNetwork: DeviceService['watchNetwork'] = (listener) => {
  const subscription = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportState, subscription);
  window.addEventListener('offline', reportState, subscription);
  reportState();
  return () => subscription.abort();
};

export const createBrowserDeviceService = ({ store, outputs }: SimulatedDevice): DeviceService => ({
  platform: store.getState().platform,
  appVersion: clientManifest.version,
  regionCode: store.getState().regionCode,
  createUuid: () => crypto.randomUUID(),
  watchNetwork,
  // The URL is shown, not opened: a desktop's handler for tel: could place a real emergency call.
  openUrl: async (url) => {
    outputs.openedUrls.push(url);
    showHandoffNotice('A phone would open', decodeURIComponent(url));
  },
  openSystemSettings: async () => {
    outputs.systemSettingsOpenCount += 1;
    showNotice({ source: 'Settings', text: 'A phone would open the system settings.' });
  },
  shareText: async (text) => {
    outputs.sharedTexts.push(text);
    showHandoffNotice('Share sheet', text);
  },
  shareJsonFile: async (fileName, content) => {
    outputs.exportedFiles.push({ fileName, content });
    downloadJsonFile(fileName, content);
  },
  copyText: async (text) => {
    outputs.copiedTexts.push(text);
    await navigator.clipboard.writeText(text);
  },
  pickPhoto: pickPhotoFile,
  playHaptic: (kind) => {
    outputs.haptics.push(kind);
  },
  playOfferSound: () => {
    outputs.offerSoundCount += 1;
  },
  keepScreenAwake: () => {
    outputs.keepAwakeCount += 1;
    return () => {
      outputs.keepAwakeCount -= 1;
    };
  },
});
