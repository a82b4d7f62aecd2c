import { z } from 'zod';
import type { Position } from './presence';
import { idSchema, timestampSchema } from './primitives';
import type { RideVehicle } from './rides';

export const MAX_SHARE_LINK_COUNT = 5;
export const SHARE_NAMESPACE = '/share';

export const shareTokenSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Sharing again with the same contact, or again without one, reuses the active link. */
export const shareLinkInputSchema = z.object({
  contactId: idSchema.optional(),
});

export const shareLinkSchema = z.object({
  token: z.string(),
  url: z.string(),
  rideId: idSchema,
  contactId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** Everything that the holder of a share link may see. */
export type SharedTrip =
  | { status: 'ended' }
  | {
      status: 'searching' | 'accepted' | 'arrived' | 'in_progress';
      version: number;
      serverTime: string;
      driverFirstName: string | null;
      vehicle: Omit<RideVehicle, 'photoUrl'> | null;
      position: Position | null;
    };

/** Events of `SHARE_NAMESPACE`, whose handshake carries `auth: { token }` with a share token. */
export type ShareEventPayloads = {
  'share:trip': SharedTrip;
  'share:position': Position;
};
