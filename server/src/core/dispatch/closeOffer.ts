import type { Repositories } from '../../ports/Database';
import type { EventPublisher } from '../../ports/EventPublisher';
import type { OfferOutcome, OfferSummaryRecord } from '../../ports/OfferRepository';

export type ClosedOffer = OfferSummaryRecord & { response: OfferOutcome };

/** Closes the pending offer among `offers`, if any. The caller holds the lock of their ride. */
export const closePendingOffer = async (
  repositories: Repositories,
  offers: OfferSummaryRecord[],
  outcome: OfferOutcome,
): Promise<ClosedOffer | null> => {
  const pendingOffer = offers.find((offer) => offer.response === 'pending');
  if (!pendingOffer) return null;
  await repositories.offers.close(pendingOffer.id, outcome);
  return { ...pendingOffer, response: outcome };
};

export const publishClosedOffer = (events: EventPublisher, offer: ClosedOffer | null): void => {
  if (!offer) return;
  const { id: offerId, rideId, driverId, response } = offer;
  events.publish([{ userId: driverId, event: 'offer:closed', payload: { offerId, rideId, response } }]);
};
