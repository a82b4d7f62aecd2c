import type { Message, Ride } from '@sameway/contracts';
import { useCurrentUser } from '../../session/sessionHooks';
import { useConversation } from '../api/conversationQueries';
import { EMPTY_CONVERSATION, listUnreadMessages } from '../core/conversation';

/** The other party's unread messages, oldest first. */
export const useUnreadMessages = (ride: Ride): Message[] => {
  const { data: conversation = EMPTY_CONVERSATION } = useConversation(ride);
  return listUnreadMessages(conversation, useCurrentUser().id);
};
