import type { RIDE_ROUTES, SHARING_ROUTES } from '@sameway/contracts';
import { listMessages } from '../../core/chat/chat';
import { getSearchProgress, listNearbyDrivers } from '../../core/dispatch/nearbyDrivers';
import { quoteTrip } from '../../core/fares/quoteTrip';
import { listRecentDestinations, listRides } from '../../core/history/listRides';
import { getEarnings } from '../../core/payments/earnings';
import { confirmPayment, listPayments } from '../../core/payments/payments';
import { setAvailability } from '../../core/presence/availability';
import { recordFixes } from '../../core/presence/recordFixes';
import { rateRide, skipRating } from '../../core/ratings/rateRide';
import { cancelRide } from '../../core/rides/cancelRide';
import { completeRide } from '../../core/rides/completeRide';
import { getRide } from '../../core/rides/getRide';
import { getUserState } from '../../core/rides/getUserState';
import { arriveAtPickup, startRide } from '../../core/rides/pickupTransitions';
import { requestRide } from '../../core/rides/requestRide';
import { rerouteRide } from '../../core/rides/rerouteRide';
import type { RideCommand } from '../../core/rides/rideAccess';
import type { RideDependencies } from '../../core/rides/rideDependencies';
import {
  createShareLink,
  listShareLinks,
  revokeAllShareLinks,
  revokeShareLink,
} from '../../core/sharing/shareLinks';
import { toSinglePage, type RouteHandlers } from './routeHandlers';

export type RideHandlers = RouteHandlers<keyof typeof RIDE_ROUTES | keyof typeof SHARING_ROUTES>;

type RideRequest = { userId: string; params: { id: string } };

const toCommand = ({ userId, params }: RideRequest): RideCommand => ({ userId, rideId: params.id });

const toInput = <Body>(request: RideRequest & { body: Body }): RideCommand & Body => ({
  ...request.body,
  ...toCommand(request),
});

export const createRideHandlers = (dependencies: RideDependencies): RideHandlers => ({
  getUserState: ({ userId }) => getUserState(dependencies, userId),
  setAvailability: ({ userId, body }) => setAvailability(dependencies, { ...body, userId }),
  uploadPositions: ({ userId, body }) => recordFixes(dependencies, { ...body, userId }),
  listRecentDestinations: async ({ userId }) =>
    toSinglePage(await listRecentDestinations(dependencies, userId)),
  listPayments: ({ userId, query }) => listPayments(dependencies, { ...query, userId }),
  getEarnings: ({ userId, query }) => getEarnings(dependencies, { ...query, userId }),
  listNearbyDrivers: ({ query }) => listNearbyDrivers(dependencies, query),
  createQuote: ({ body }) => quoteTrip(dependencies, body),
  requestRide: ({ userId, body }) => requestRide(dependencies, { ...body, userId }),
  listRides: ({ userId, query }) => listRides(dependencies, { ...query, userId }),
  getRide: (request) => getRide(dependencies, toCommand(request)),
  getSearchProgress: (request) => getSearchProgress(dependencies, toCommand(request)),
  listMessages: (request) => listMessages(dependencies, { ...request.query, ...toCommand(request) }),
  arriveAtPickup: (request) => arriveAtPickup(dependencies, toInput(request)),
  startRide: (request) => startRide(dependencies, toInput(request)),
  completeRide: (request) => completeRide(dependencies, toInput(request)),
  rerouteRide: (request) => rerouteRide(dependencies, toCommand(request)),
  cancelRide: (request) => cancelRide(dependencies, toInput(request)),
  confirmPayment: (request) => confirmPayment(dependencies, toInput(request)),
  rateRide: (request) => rateRide(dependencies, toInput(request)),
  skipRating: (request) => skipRating(dependencies, toCommand(request)),
  createShareLink: (request) => createShareLink(dependencies, toInput(request)),
  listShareLinks: async (request) => toSinglePage(await listShareLinks(dependencies, toCommand(request))),
  revokeAllShareLinks: (request) => revokeAllShareLinks(dependencies, toCommand(request)),
  revokeShareLink: ({ userId, params }) => revokeShareLink(dependencies, { ...params, userId }),
});
