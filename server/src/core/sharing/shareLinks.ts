import { randomBytes } from 'node:crypto';
import { ApiError, isRideActive, MAX_SHARE_LINK_COUNT, type ShareLink } from '@sameway/contracts';
import type { ShareLinkRecord } from '../../ports/ShareLinkRepository';
import { createStatusError, loadRide, lockRide, requireRole, type RideCommand } from '../rides/rideAccess';
import type { RideDependencies } from '../rides/rideDependencies';
import { ENDED_TRIP } from './sharedTrip';

const TOKEN_BYTE_COUNT = 18;

const toShareLink = (
  { token, rideId, contactId, createdAt }: ShareLinkRecord,
  publicUrl: string,
): ShareLink => ({
  token,
  url: `${publicUrl}/share/${token}`,
  rideId,
  contactId,
  createdAt: createdAt.toISOString(),
});

export const createShareLink = async (
  { database, time, publicUrl }: RideDependencies,
  input: RideCommand & { contactId?: string },
): Promise<ShareLink> => {
  const { rideId, userId, contactId = null } = input;
  const link = await database.runTransaction(async (repositories) => {
    const ride = await lockRide(repositories, input);
    requireRole(ride, userId, 'rider');
    if (!isRideActive(ride.status)) throw createStatusError(ride, 'share');
    const contacts = await repositories.trustedContacts.listByUser(userId);
    if (contactId !== null && !contacts.some((contact) => contact.id === contactId)) {
      throw new ApiError('not_found', `contact ${contactId} not found`);
    }

    const activeLinks = await repositories.shareLinks.listUnrevoked(rideId);
    const existingLink = activeLinks.find((activeLink) => activeLink.contactId === contactId);
    if (existingLink) return existingLink;
    if (activeLinks.length >= MAX_SHARE_LINK_COUNT) {
      throw new ApiError('limit_reached', `a ride has at most ${MAX_SHARE_LINK_COUNT} active share links`);
    }
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const newLink = { token, rideId, contactId, createdAt: time.getNow(), revoked: false };
    await repositories.shareLinks.insert(newLink);
    return newLink;
  });
  return toShareLink(link, publicUrl);
};

export const listShareLinks = async (
  { database, publicUrl }: RideDependencies,
  command: RideCommand,
): Promise<ShareLink[]> => {
  const ride = await loadRide(database, command);
  requireRole(ride, command.userId, 'rider');
  const links = isRideActive(ride.status) ? await database.shareLinks.listUnrevoked(ride.id) : [];
  return links.map((link) => toShareLink(link, publicUrl));
};

const revokeTokens = async ({ database, events }: RideDependencies, tokens: string[]): Promise<void> => {
  await database.shareLinks.revoke(tokens);
  events.publish(tokens.map((shareToken) => ({ shareToken, event: 'share:trip', payload: ENDED_TRIP })));
};

export const revokeShareLink = async (
  dependencies: RideDependencies,
  { token, userId }: { token: string; userId: string },
): Promise<void> => {
  const link = await dependencies.database.shareLinks.findByToken(token);
  const ride = link && (await dependencies.database.rides.findById(link.rideId));
  if (ride?.riderId !== userId) throw new ApiError('not_found', 'share link not found');
  await revokeTokens(dependencies, [token]);
};

export const revokeAllShareLinks = async (
  dependencies: RideDependencies,
  command: RideCommand,
): Promise<void> => {
  const links = await listShareLinks(dependencies, command);
  await revokeTokens(
    dependencies,
    links.map((link) => link.token),
  );
};
