import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { AppState } from 'react-native';
import offerChime from '../../../assets/sounds/offer_chime.wav';
import type { HapticKind } from '../../ports/DeviceService';

const HAPTIC_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

let offerPlayer: AudioPlayer | undefined;

const playChime = async (): Promise<void> => {
  // An online driver must hear an offer with the ringer off, and without their music stopping.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  if (offerPlayer === undefined) offerPlayer = createAudioPlayer(offerChime);
  else await offerPlayer.seekTo(0);
  offerPlayer.play();
};

export const playOfferSound = (): void => {
  // Outside the foreground, the offer's notification plays the chime.
  if (AppState.currentState !== 'active') return;
  playChime().catch((error: unknown) => console.warn('Failed to play the offer sound', error));
};

export const playHaptic = (kind: HapticKind): void => {
  HAPTIC_BY_KIND[kind]().catch((error: unknown) => console.warn(`Failed to play the ${kind} haptic`, error));
};
