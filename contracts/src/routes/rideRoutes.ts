import { z } from 'zod';
import { messageSchema } from '../chat';
import { citySchema } from '../cities';
import { addressSchema, coordinatesQuerySchema } from '../geometry';
import { earningsQuerySchema, earningsSchema, paymentEntrySchema } from '../payments';
import { availabilitySchema, nearbyDriverSchema, positionFixesSchema } from '../presence';
import { amountSchema, createPageSchema, idParamsSchema, pageQuerySchema } from '../primitives';
import { ratingInputSchema } from '../ratings';
import { quoteRequestSchema, quoteSchema, rideRequestSchema, searchProgressSchema } from '../requests';
import { rideSchema, rideSummarySchema, rideTransitionSchema, userStateSchema } from '../rides';
import type { RouteDefinition } from './routeDefinition';

export const RIDE_ROUTES = {
  getUserState: {
    method: 'get',
    path: '/me/state',
    summary: 'Get the active ride, pending offer, availability and server time',
    response: userStateSchema,
  },
  setAvailability: {
    method: 'put',
    path: '/me/availability',
    summary: 'Go online or offline as a driver',
    body: availabilitySchema,
    response: availabilitySchema,
  },
  uploadPositions: {
    method: 'post',
    path: '/me/positions',
    summary: 'Upload buffered or background fixes',
    body: z.object({ positions: positionFixesSchema }),
  },
  listRecentDestinations: {
    method: 'get',
    path: '/me/recent-destinations',
    summary: 'List the distinct drop-offs of recent completed rides',
    response: createPageSchema(addressSchema),
  },
  listPayments: {
    method: 'get',
    path: '/me/payments',
    summary: 'List past charges, newest first',
    query: pageQuerySchema,
    response: createPageSchema(paymentEntrySchema),
  },
  getEarnings: {
    method: 'get',
    path: '/me/earnings',
    summary: 'Get one week of earnings by day',
    query: earningsQuerySchema,
    response: earningsSchema,
  },
  listNearbyDrivers: {
    method: 'get',
    path: '/drivers/nearby',
    summary: 'List the 20 nearest available drivers within 3 km; city is null outside every service area',
    query: coordinatesQuerySchema,
    response: z.object({
      city: citySchema.nullable(),
      drivers: z.array(nearbyDriverSchema),
    }),
  },
  createQuote: {
    method: 'post',
    path: '/quotes',
    summary: 'Get the route and the fare range of each class',
    body: quoteRequestSchema,
    response: quoteSchema,
  },
  requestRide: {
    method: 'post',
    path: '/rides',
    summary: 'Request a ride; idempotent by clientId',
    body: rideRequestSchema,
    response: rideSchema,
  },
  listRides: {
    method: 'get',
    path: '/rides',
    summary: 'List rides in both roles, newest first',
    query: pageQuerySchema,
    response: createPageSchema(rideSummarySchema),
  },
  getRide: {
    method: 'get',
    path: '/rides/:id',
    summary: 'Get a ride',
    params: idParamsSchema,
    response: rideSchema,
  },
  getSearchProgress: {
    method: 'get',
    path: '/rides/:id/search',
    summary: 'Get the radius, wait estimate and drivers of a search',
    params: idParamsSchema,
    response: searchProgressSchema,
  },
  listMessages: {
    method: 'get',
    path: '/rides/:id/messages',
    summary: 'List the current conversation, oldest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(messageSchema),
  },
  arriveAtPickup: {
    method: 'post',
    path: '/rides/:id/arrive',
    summary: 'Report arrival at the pickup',
    params: idParamsSchema,
    body: rideTransitionSchema,
    response: rideSchema,
  },
  startRide: {
    method: 'post',
    path: '/rides/:id/start',
    summary: 'Start the ride',
    params: idParamsSchema,
    body: rideTransitionSchema,
    response: rideSchema,
  },
  completeRide: {
    method: 'post',
    path: '/rides/:id/complete',
    summary: 'Complete the ride; the rider may once the driver is unreachable or the ride is overdue',
    params: idParamsSchema,
    body: rideTransitionSchema,
    response: rideSchema,
  },
  rerouteRide: {
    method: 'post',
    path: '/rides/:id/reroute',
    summary: 'Route the current leg again if the driver has left it; either party may call it',
    params: idParamsSchema,
    response: rideSchema,
  },
  cancelRide: {
    method: 'post',
    path: '/rides/:id/cancel',
    summary: 'Cancel as the rider, or return the ride to searching as the driver',
    params: idParamsSchema,
    body: z.object({ acceptedFee: amountSchema.optional() }),
  },
  confirmPayment: {
    method: 'post',
    path: '/rides/:id/payment-confirmation',
    summary: 'Confirm or dispute the payment as the driver',
    params: idParamsSchema,
    body: z.object({ isPaymentReceived: z.boolean() }),
    response: rideSchema,
  },
  rateRide: {
    method: 'post',
    path: '/rides/:id/rating',
    summary: 'Rate the other party',
    params: idParamsSchema,
    body: ratingInputSchema,
    response: rideSchema,
  },
  skipRating: {
    method: 'post',
    path: '/rides/:id/rating-skip',
    summary: 'Stop prompting for a rating; the ride can still be rated',
    params: idParamsSchema,
  },
} as const satisfies Record<string, RouteDefinition>;
