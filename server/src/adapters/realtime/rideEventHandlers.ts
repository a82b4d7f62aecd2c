import { markMessagesRead, sendMessage } from '../../core/chat/chat';
import { respondToOffer } from '../../core/dispatch/respondToOffer';
import type { FixBatcher } from '../../core/presence/fixBatcher';
import { toFixRecord } from '../../core/presence/recordFixes';
import { createRidePoll } from '../../core/rides/getRide';
import type { RideDependencies } from '../../core/rides/rideDependencies';
import type { EventHandlers } from './eventHandlers';

export const createRideEventHandlers = (
  dependencies: RideDependencies,
  fixBatcher: FixBatcher,
): EventHandlers => {
  const pollRide = createRidePoll(dependencies);
  return {
    'presence:update': async (userId, fix) => {
      await fixBatcher.add(toFixRecord(userId, fix, dependencies.time.getNow()));
      return {};
    },
    'offer:respond': async (userId, response) => ({
      ride: await respondToOffer(dependencies, { ...response, userId }),
    }),
    'chat:send': async (userId, message) => ({
      message: await sendMessage(dependencies, { ...message, userId }),
    }),
    'chat:read': async (userId, receipt) => {
      await markMessagesRead(dependencies, { ...receipt, userId });
      return {};
    },
    // Events go to each participant's own room, so joining only checks access and returns the current state.
    'ride:join': async (userId, request) => ({ ride: await pollRide({ ...request, userId }) }),
  };
};
