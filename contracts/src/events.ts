import { z } from 'zod';
import { messageInputSchema, readReceiptSchema, type Message, type ReadReceipt } from './chat';
import type { ErrorBody } from './errors';
import { positionFixSchema, type Position } from './presence';
import { idSchema } from './primitives';
import { offerResponseSchema, type Offer } from './requests';
import type { Ride, RideStatus } from './rides';

export const CLIENT_EVENT_SCHEMAS = {
  'presence:update': positionFixSchema,
  'offer:respond': offerResponseSchema,
  'chat:send': messageInputSchema,
  'chat:read': readReceiptSchema,
  'ride:join': z.object({ rideId: idSchema, knownVersion: z.int().optional() }),
};

export type ClientEventName = keyof typeof CLIENT_EVENT_SCHEMAS;
export type ClientEventPayload<Name extends ClientEventName> = z.infer<(typeof CLIENT_EVENT_SCHEMAS)[Name]>;

export type ClientEventResults = {
  'presence:update': object;
  /** `ride` is null after a decline. */
  'offer:respond': { ride: Ride | null };
  'chat:send': { message: Message };
  'chat:read': object;
  /** `ride` is null when `knownVersion` is the ride's current version. */
  'ride:join': { ride: Ride | null };
};

export type Acknowledgement<Name extends ClientEventName> =
  ({ ok: true } & ClientEventResults[Name]) | { ok: false; error: ErrorBody };

export type PushPayload = {
  id: string;
  kind: 'offer' | 'ride_status' | 'chat';
  rideId: string;
  title: string;
  body: string;
};

export type ServerEventPayloads = {
  /** Sent on every change of `version`, including those that keep the status. */
  'ride:status': { rideId: string; status: RideStatus; version: number; ride: Ride };
  'ride:driver_position': { rideId: string } & Position;
  'ride:rider_position': { rideId: string } & Position;
  'search:radius': { rideId: string; radiusKm: number; version: number };
  'offer:new': Offer;
  'offer:closed': {
    offerId: string;
    rideId: string;
    response: 'accepted' | 'declined' | 'timeout' | 'withdrawn';
  };
  'chat:message': Message;
  'chat:read': ReadReceipt & { readAt: string };
  'push:message': PushPayload;
};
export type ServerEventName = keyof ServerEventPayloads;

/** Event maps in the form that Socket.IO's type parameters take. */
export type ListenerMap<Payloads> = { [Name in keyof Payloads]: (payload: Payloads[Name]) => void };
export type ServerToClientEvents = ListenerMap<ServerEventPayloads>;
export type ClientToServerEvents = {
  [Name in ClientEventName]: (
    payload: ClientEventPayload<Name>,
    acknowledge: (acknowledgement: Acknowledgement<Name>) => void,
  ) => void;
};
