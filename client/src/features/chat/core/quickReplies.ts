import type { Ride, RideStatus, Role } from '@sameway/contracts';

const QUICK_REPLIES: Record<Role, Partial<Record<RideStatus, string[]>>> = {
  rider: {
    accepted: ["I'm here", '2 minutes', 'Where are you?', 'Thanks!'],
    arrived: ['Coming now', '2 minutes', "I'm here", "I can't see you"],
    in_progress: ['Thanks!', 'Please slow down', 'Please stop here'],
  },
  driver: {
    accepted: ['On my way', '2 minutes', "I'm here", 'Stuck in traffic', 'OK'],
    arrived: ["I'm here", "OK, I'll wait", 'Where are you?'],
    in_progress: ['OK', '2 minutes', 'Nearly there'],
  },
};

export const listQuickReplies = ({ viewerRole, status }: Pick<Ride, 'viewerRole' | 'status'>): string[] =>
  QUICK_REPLIES[viewerRole][status] ?? [];
