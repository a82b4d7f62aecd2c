import type { Offer } from '@sameway/contracts';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatFareRange } from '../../../format/money';
import { useServices } from '../../../runtime/runtimeContext';

const REPEAT_INTERVAL_MS = 5_000;

/** Draws the driver's attention for as long as the calling component is mounted. */
export const useOfferAlert = ({ fareLow, fareHigh, currency, pickup }: Offer): void => {
  const { device } = useServices();
  useAnnouncement(`New request, ${formatFareRange(fareLow, fareHigh, currency)}, from ${pickup.label}`);

  useEffect(() => {
    const playAlert = (): void => {
      device.playOfferSound();
      device.playHaptic('warning');
    };
    Keyboard.dismiss();
    playAlert();
    const timer = setInterval(playAlert, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [device]);
};
