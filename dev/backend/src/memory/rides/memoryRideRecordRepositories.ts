import type { MessageRepository } from '@sameway/server/ports/MessageRepository';
import type {
  PaymentEntryRecord,
  PaymentRecord,
  PaymentRepository,
} from '@sameway/server/ports/PaymentRepository';
import type { RatingRepository } from '@sameway/server/ports/RatingRepository';
import type { ShareLinkRepository } from '@sameway/server/ports/ShareLinkRepository';
import { filterRows, findRow, selectPage, updateRows } from '../tableOperations';
import type { RideTables } from './rideTables';

export const createMemoryMessageRepository = ({ messages }: RideTables): MessageRepository => ({
  append: async (message) => {
    const conversation = filterRows(messages, (row) => row.assignmentId === message.assignmentId);
    const record = { ...message, sequence: conversation.length + 1, readAt: null };
    messages.set(record.id, record);
    return record;
  },
  findByClientId: async (senderId, { assignmentId, clientId }) =>
    findRow(
      messages,
      (row) => row.senderId === senderId && row.assignmentId === assignmentId && row.clientId === clientId,
    ),
  listAfter: async (assignmentId, { sequence, limit }) =>
    filterRows(messages, (row) => row.assignmentId === assignmentId && row.sequence > sequence).slice(
      0,
      limit,
    ),
  markRead: async ({ assignmentId, readerId, sequence, readAt }) =>
    updateRows(
      messages,
      (row) =>
        row.assignmentId === assignmentId &&
        row.senderId !== readerId &&
        row.sequence <= sequence &&
        !row.readAt,
      { readAt },
    ),
});

export const createMemoryShareLinkRepository = ({ shareLinks }: RideTables): ShareLinkRepository => ({
  insert: async (link) => void shareLinks.set(link.token, link),
  findByToken: async (token) => shareLinks.get(token) ?? null,
  listUnrevoked: async (rideId) => filterRows(shareLinks, (link) => link.rideId === rideId && !link.revoked),
  revoke: async (tokens) => updateRows(shareLinks, (link) => tokens.includes(link.token), { revoked: true }),
});

export const createMemoryRatingRepository = ({ ratings }: RideTables): RatingRepository => ({
  insert: async (rating) => void ratings.set(`${rating.raterId} ${rating.rideId}`, rating),
  list: async (raterIds, rideIds) =>
    filterRows(ratings, (rating) => raterIds.includes(rating.raterId) && rideIds.includes(rating.rideId)),
  summarizeByRatee: async (rateeId) => {
    const receivedRatings = filterRows(ratings, (rating) => rating.rateeId === rateeId);
    const starTotal = receivedRatings.reduce((total, rating) => total + rating.stars, 0);
    return {
      ratingAvg: starTotal / Math.max(1, receivedRatings.length),
      ratingCount: receivedRatings.length,
    };
  },
});

export const createMemoryPaymentRepository = ({ payments, rides }: RideTables): PaymentRepository => {
  const listEntries = (predicate: (payment: PaymentRecord) => boolean): PaymentEntryRecord[] =>
    filterRows(payments, predicate).flatMap((payment) => {
      const ride = rides.get(payment.rideId);
      return ride ? [{ ...payment, dropoffLabel: ride.dropoff.label, paymentLabel: ride.paymentLabel }] : [];
    });

  return {
    insert: async (payment) => void payments.set(payment.id, payment),
    update: async (id, changes) => updateRows(payments, (payment) => payment.id === id, changes),
    listByRides: async (rideIds) => filterRows(payments, (payment) => rideIds.includes(payment.rideId)),
    listByRider: async (riderId, page) =>
      selectPage(
        listEntries((payment) => payment.riderId === riderId),
        (entry) => entry.createdAt,
        page,
      ),
    listByDriver: async (driverId, { start, end }) =>
      listEntries(
        (payment) => payment.driverId === driverId && payment.createdAt >= start && payment.createdAt < end,
      ).sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime()),
  };
};
