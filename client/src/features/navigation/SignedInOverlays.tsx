import type { ReactElement } from 'react';
import { OfferOverlay } from '../driver/components/offer/OfferOverlay';
import { NotificationListener } from '../notifications/components/NotificationListener';
import { useRideNavigation } from './useRideNavigation';

/** Components that stay mounted above every screen once onboarding is complete. */
export const SignedInOverlays = (): ReactElement => {
  useRideNavigation();
  return (
    <>
      <NotificationListener />
      <OfferOverlay />
    </>
  );
};
