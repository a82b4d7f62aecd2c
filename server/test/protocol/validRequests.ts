import type { ClientEventName, ClientEventPayload, RouteName, RouteRequest } from '@sameway/contracts';
import {
  createRideFixture,
  DROPOFF,
  PICKUP,
  type FixtureRide,
} from '@sameway/dev-backend/testing/rideFixture';
import type { TestServer } from '@sameway/dev-backend/testing/startTestServer';
import { createUniquePhone, TEST_VEHICLE } from '@sameway/dev-backend/testing/testUsers';
import { createJpegBody } from '../accounts/createImage';

export type ValidRequests = FixtureRide & {
  routes: { [Name in RouteName]: RouteRequest<Name> };
  events: { [Name in ClientEventName]: ClientEventPayload<Name> };
};

/** A request that passes validation for every route and event, naming the resources of one accepted ride. */
export const createValidRequests = async (server: TestServer): Promise<ValidRequests> => {
  const acceptedRide = await createRideFixture(server).createRide('accepted');
  const { params, rider, driver } = acceptedRide;
  const ride = await rider.call('getRide', { params });
  const contact = { name: 'Mum', phone: createUniquePhone() };
  const address = { kind: 'other' as const, name: 'Gym', address: ride.dropoff };
  const codeAttempt = { phone: createUniquePhone(), code: '123456' };
  const fix = { ...PICKUP, heading: 90, accuracyMeters: 5, ageMs: 0 };
  const transition = { params, body: { ageMs: 0, positions: [fix], pin: '1234' } };
  const conversation = { rideId: ride.id, assignmentId: ride.assignmentId ?? '' };
  const image = { body: await createJpegBody() };

  const { id: cardId } = await rider.call('addCardLabel', { body: { label: 'Visa' } });
  const { id: contactId } = await rider.call('addTrustedContact', { body: contact });
  const { id: addressId } = await rider.call('addSavedAddress', { body: address });
  const { token } = await rider.call('createShareLink', { params, body: {} });
  const { id: offerId } = await driver.socket.waitForEvent('offer:new');

  return {
    ...acceptedRide,
    events: {
      'presence:update': fix,
      'offer:respond': { offerId, response: 'accepted' },
      'chat:send': { ...conversation, clientId: 'message-1', text: 'Hello' },
      'chat:read': { ...conversation, sequence: 1 },
      'ride:join': { rideId: ride.id },
    },
    routes: {
      getOperatorLinks: {},
      requestCode: { body: { phone: createUniquePhone() } },
      verifyCode: { body: codeAttempt },
      refreshTokens: { body: { refreshToken: 'unknown' } },
      signOut: { body: { refreshToken: 'unknown' } },
      getUser: {},
      updateProfile: { body: { displayName: 'Name', role: 'rider' } },
      deleteAccount: {},
      changePhone: { body: codeAttempt },
      uploadUserPhoto: image,
      deleteUserPhoto: {},
      saveVehicle: { body: TEST_VEHICLE },
      uploadVehiclePhoto: image,
      deleteVehiclePhoto: {},
      getPrivacyPrefs: {},
      updatePrivacyPrefs: { body: { pushChat: true } },
      listPaymentMethods: {},
      addCardLabel: { body: { label: 'Amex' } },
      setDefaultPaymentMethod: { params: { id: cardId } },
      removeCardLabel: { params: { id: cardId } },
      listTrustedContacts: {},
      addTrustedContact: { body: contact },
      updateTrustedContact: { params: { id: contactId }, body: contact },
      removeTrustedContact: { params: { id: contactId } },
      listSavedAddresses: {},
      addSavedAddress: { body: address },
      updateSavedAddress: { params: { id: addressId }, body: address },
      removeSavedAddress: { params: { id: addressId } },
      exportData: {},
      listCities: {},
      searchAddresses: { query: { query: 'Station Road 2', ...PICKUP } },
      reverseGeocode: { query: PICKUP },
      getUserState: {},
      setAvailability: { body: { online: true, destinationFilter: ride.dropoff } },
      uploadPositions: { body: { positions: [fix] } },
      listRecentDestinations: {},
      listPayments: { query: { cursor: undefined } },
      getEarnings: { query: { weekOffset: 0 } },
      listNearbyDrivers: { query: PICKUP },
      createQuote: { body: { pickup: PICKUP, dropoff: DROPOFF } },
      requestRide: {
        body: {
          clientId: 'ride-1',
          class: 'economy',
          pickup: ride.pickup,
          dropoff: ride.dropoff,
          paymentMethodId: cardId,
          acceptedFareHigh: 1_000,
          pickupNote: 'Side door',
        },
      },
      listRides: { query: { cursor: undefined } },
      getRide: { params },
      getSearchProgress: { params },
      listMessages: { params, query: { cursor: undefined } },
      arriveAtPickup: transition,
      startRide: transition,
      completeRide: transition,
      rerouteRide: { params },
      cancelRide: { params, body: { acceptedFee: 5 } },
      confirmPayment: { params, body: { isPaymentReceived: true } },
      rateRide: { params, body: { stars: 5, tags: ['Clean car'], comment: 'Good' } },
      skipRating: { params },
      createShareLink: { params, body: { contactId } },
      listShareLinks: { params },
      revokeAllShareLinks: { params },
      revokeShareLink: { params: { token } },
    },
  };
};
