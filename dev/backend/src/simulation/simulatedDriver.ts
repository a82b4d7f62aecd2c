import type { Coordinates, Offer, OfferResponse, Ride } from '@sameway/contracts';
import { createCar } from './car';
import { createCruising } from './cruising';
import { serveRide } from './driverRide';
import { DEMO_FIX_ACCURACY_METERS } from './routeMotion';
import { ignoreRefusals, type Session } from './session';
import type { CruisingArea } from './simulatedAccounts';

const ACCEPTANCE_DELAY_MS = 4_000;

type DriverOptions = {
  session: Session;
  center: Coordinates;
  area: CruisingArea;
  shouldDecline: (offer: Offer) => Promise<boolean>;
};

type SimulatedDriver = {
  /** Reads the driver's state from the server and acts on it, so a failed step is simply repeated. */
  runStep: () => Promise<void>;
  respondToOffer: (offer: Offer) => Promise<void>;
};

export const createSimulatedDriver = ({
  session,
  center,
  area,
  shouldDecline,
}: DriverOptions): SimulatedDriver => {
  const car = createCar();
  const cruise = createCruising({ session, car, center, area });

  const chooseResponse = async (offer: Offer): Promise<OfferResponse['response'] | null> => {
    if (await shouldDecline(offer)) return 'declined';
    return Date.parse(offer.serverTime) - Date.parse(offer.sentAt) >= ACCEPTANCE_DELAY_MS ? 'accepted' : null;
  };

  const respondToOffer = async (offer: Offer): Promise<void> => {
    const response = await chooseResponse(offer);
    if (response === null) return;
    await ignoreRefusals(session.emit('offer:respond', { offerId: offer.id, response }), ['offer_closed']);
  };

  const settleRide = async (ride: Ride): Promise<void> => {
    const params = { id: ride.id };
    if (ride.payment?.status === 'pending')
      await session.call('confirmPayment', { params, body: { isPaymentReceived: true } });
    if (ride.canRate) await session.call('rateRide', { params, body: { stars: 5 } });
  };

  const runStep = async (): Promise<void> => {
    const { availability, activeRide, pendingOffer, completedRide } = await session.call('getUserState', {});
    if (!availability.online) await session.call('setAvailability', { body: { online: true } });

    if (activeRide) {
      // The rider may cancel between the state request and the action.
      await ignoreRefusals(serveRide({ session, car, ride: activeRide }), [
        'invalid_ride_status',
        'chat_closed',
        'not_found',
      ]);
    } else if (pendingOffer) await respondToOffer(pendingOffer);
    else if (completedRide) await settleRide(completedRide);
    else await cruise();

    const location = car.getLocation();
    if (!location) return;
    const { lat, lng, heading } = location;
    await session.emit('presence:update', { lat, lng, heading, accuracyMeters: DEMO_FIX_ACCURACY_METERS });
  };

  return { runStep, respondToOffer };
};
