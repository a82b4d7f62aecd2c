import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Overlay } from '../../../../components/Overlay';
import { showToast } from '../../../../components/toastStore';
import { useOverlayTransition } from '../../../../components/useOverlayTransition';
import { useRealtime } from '../../../../runtime/runtimeContext';
import { usePendingOffer } from '../../../ride/rideQueries';
import { OfferScreen } from '../../screens/OfferScreen';

// A back gesture meant for the covered screen must not decline the offer.
const ignoreDismissal = (): void => undefined;

/** Covers every screen and sheet while an offer is pending, and says why an unanswered offer closed. */
export const OfferOverlay = (): ReactElement | null => {
  const realtime = useRealtime();
  const offer = usePendingOffer();
  const { progress } = useOverlayTransition(offer !== null);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(
    () =>
      realtime.on('offer:closed', ({ response }) => {
        if (response === 'withdrawn') showToast('The request was withdrawn.');
        if (response === 'timeout') showToast('You missed a request.');
      }),
    [realtime],
  );

  if (!offer) return null;
  return (
    <Overlay progress={progress} onDismiss={ignoreDismissal}>
      <Animated.View style={[{ flex: 1 }, fadeStyle]}>
        <View aria-label="Ride request" className="flex-1">
          <OfferScreen key={offer.id} offer={offer} />
        </View>
      </Animated.View>
    </Overlay>
  );
};
