import type { Ride } from '@sameway/contracts';

export const chooseDriverReply = (ride: Ride, text: string): string => {
  if (/thank/i.test(text)) return 'You’re welcome!';
  if (ride.status === 'in_progress') return `We’ll be at ${ride.dropoff.label} shortly.`;
  if (/minute|late|wait/i.test(text)) return 'No problem, I’ll wait.';
  if (ride.status === 'arrived')
    return `I’m right outside. My plate is ${ride.vehicle?.plate ?? 'in the app'}.`;
  return text.includes('?') ? 'Just around the corner, nearly there.' : 'Got it, see you in a moment.';
};

export const chooseRiderReply = (ride: Ride, text: string): string => {
  if (ride.status === 'in_progress') return 'Sounds good, thank you.';
  if (text.includes('?')) return `I’m at ${ride.pickup.label}, by the blue door.`;
  return ride.status === 'arrived' ? 'I can see you. Coming over now!' : 'Great, see you soon.';
};
