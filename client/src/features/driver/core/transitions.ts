import { isRideAssigned, timestampSchema, type Ride, type RideStatus } from '@sameway/contracts';
import { z } from 'zod';

export const queuedTransitionSchema = z.object({
  status: z.enum(['arrived', 'in_progress', 'completed']),
  /** By the device's clock, which measures the age of the tap. */
  tappedAtMs: z.number(),
  /** The same instant by the server's clock, for display. */
  serverTime: timestampSchema,
  pin: z.string().optional(),
  /** True once it has had to wait for a connection. */
  isDelayed: z.boolean(),
  /** The server refused `pin`. This transition and its successors wait for another PIN. */
  isPinRefused: z.boolean(),
});
export type QueuedTransition = z.infer<typeof queuedTransitionSchema>;
export type TransitionStatus = QueuedTransition['status'];

const STATUS_ORDER: RideStatus[] = ['accepted', 'arrived', 'in_progress', 'completed'];

export const listSendableTransitions = (transitions: QueuedTransition[]): QueuedTransition[] => {
  const refusedIndex = transitions.findIndex(({ isPinRefused }) => isPinRefused);
  return refusedIndex === -1 ? transitions : transitions.slice(0, refusedIndex);
};

/** A repeated status keeps the time of its first tap and takes the new PIN. */
export const addTransition = (
  transitions: QueuedTransition[],
  added: QueuedTransition,
): QueuedTransition[] =>
  transitions.some(({ status }) => status === added.status)
    ? transitions.map((transition) =>
        transition.status === added.status
          ? { ...transition, pin: added.pin, isPinRefused: false }
          : transition,
      )
    : [...transitions, added];

/** A delayed start is kept: the car may have driven off since, and the fare counts from that tap. */
export const refusePin = (transitions: QueuedTransition[]): QueuedTransition[] => {
  const [start, ...successors] = transitions;
  return start?.isDelayed ? [{ ...start, isPinRefused: true }, ...successors] : [];
};

const applyTransition = (ride: Ride, { status, serverTime, pin, isDelayed }: QueuedTransition): Ride => {
  const isAwaitingPinCheck = pin !== undefined && !isDelayed;
  if (isAwaitingPinCheck || STATUS_ORDER.indexOf(status) <= STATUS_ORDER.indexOf(ride.status)) return ride;
  if (status === 'in_progress') return { ...ride, status };
  if (status === 'completed') return { ...ride, status, navigation: null };
  // The quoted route has no maneuvers; they come with the server's answer.
  const { route: polyline, distanceKm, durationMin } = ride;
  const navigation = { polyline, distanceKm, durationMin, maneuvers: [] };
  return { ...ride, status, arrivedAt: serverTime, navigation };
};

/** The ride as it will be once the server has accepted the queued transitions. */
export const projectRide = (ride: Ride, transitions: QueuedTransition[]): Ride =>
  isRideAssigned(ride.status) ? listSendableTransitions(transitions).reduce(applyTransition, ride) : ride;

export const isPinLocked = (ride: Ride): boolean =>
  ride.status === 'arrived' && ride.remainingPinAttemptCount === 0;
