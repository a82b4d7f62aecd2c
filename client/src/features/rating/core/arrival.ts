import type { Ride } from '@sameway/contracts';
import { formatDate } from '../../../format/time';

const RECENT_ARRIVAL_MS = 3_600_000;

type Arrival = Pick<Ride, 'viewerRole' | 'dropoff' | 'endedAt' | 'serverTime'>;

export const describeArrival = ({ viewerRole, dropoff, endedAt, serverTime }: Arrival): string => {
  if (endedAt !== null && Date.parse(serverTime) - Date.parse(endedAt) > RECENT_ARRIVAL_MS) {
    return `${formatDate(endedAt)} · Ride to ${dropoff.label}`;
  }
  return `${viewerRole === 'rider' ? 'You’ve arrived at' : 'Dropped off at'} ${dropoff.label}`;
};
