import type { Ride } from '@sameway/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../../../runtime/runtimeContext';
import { isChatRide } from '../core/chatRide';
import type { Conversation } from '../core/conversation';

/** The conversation stays empty while `ride` has no chat. */
export const useConversation = (ride: Ride): UseQueryResult<Conversation> => {
  const { conversations } = useRuntime().chat;
  return useQuery({
    ...conversations.getQueryOptions({ rideId: ride.id, assignmentId: ride.assignmentId ?? '' }),
    enabled: isChatRide(ride),
  });
};
