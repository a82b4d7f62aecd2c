import type { Ride } from '@sameway/contracts';
import { useUnreadMessages } from './useUnreadMessages';

export const useUnreadMessageCount = (ride: Ride): number => useUnreadMessages(ride).length;
