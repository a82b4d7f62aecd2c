import type { Participant, Ride } from '@sameway/contracts';

/** A ride whose viewer has a conversation. */
export type ChatRide = Ride & { assignmentId: string; driver: Participant };

/** False before a driver accepts, and for a driver who has cancelled. */
export const isChatRide = (ride: Ride): ride is ChatRide =>
  ride.assignmentId !== null &&
  ride.driver !== null &&
  !(ride.viewerRole === 'driver' && ride.cancelledBy === 'driver');

export const getCounterpart = (ride: ChatRide): Participant =>
  ride.viewerRole === 'rider' ? ride.driver : ride.rider;
