import type {
  Address,
  Coordinates,
  ErrorCode,
  PaymentType,
  Quote,
  Ride,
  VehicleClass,
} from '@sameway/contracts';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../api/apiClient';
import { movePoint } from './routeMotion';
import { ignoreRefusals } from './session';

export type Trip = { pickup: Address; dropoff: Address };

const UNROUTABLE_CODES: ErrorCode[] = [
  'no_route',
  'outside_service_area',
  'dropoff_too_close',
  'dropoff_too_far',
];
const HEADING_OFFSETS = [0, 45, -45, 90, -90, 135, -135, 180];

/** Null when the server serves no trip between the points. */
export const findQuote = (
  client: ApiClient,
  pickup: Coordinates,
  dropoff: Coordinates,
): Promise<Quote | null> =>
  ignoreRefusals(client.call('createQuote', { body: { pickup, dropoff } }), UNROUTABLE_CODES);

/** An address about `distanceKm` from `origin`, as near to `heading` as water and the service area allow. */
export const findReachableAddress = async (
  client: ApiClient,
  { origin, distanceKm, heading }: { origin: Coordinates; distanceKm: number; heading: number },
): Promise<Address | null> => {
  for (const headingOffset of HEADING_OFFSETS) {
    const query = movePoint(origin, distanceKm, heading + headingOffset);
    const [address] = (await client.call('reverseGeocode', { query })).items;
    if (address && (await findQuote(client, address, origin))) return address;
  }
  return null;
};

/** Requests `trip` at its current fare. */
export const requestTrip = async (
  client: ApiClient,
  trip: Trip & { class: VehicleClass; paymentType: PaymentType; pickupNote?: string },
): Promise<Ride> => {
  const { paymentType, ...request } = trip;
  const { options } = await client.call('createQuote', { body: trip });
  const option = options.find((candidate) => candidate.class === trip.class);
  if (!option) throw new Error(`the quote has no option for class ${trip.class}`);
  const { items: paymentMethods } = await client.call('listPaymentMethods', {});
  const paymentMethod = paymentMethods.find(({ type }) => type === paymentType);
  if (!paymentMethod) throw new Error(`the rider has no payment method of type ${paymentType}`);

  return client.call('requestRide', {
    body: {
      ...request,
      clientId: randomUUID(),
      paymentMethodId: paymentMethod.id,
      acceptedFareHigh: option.fareHigh,
    },
  });
};
