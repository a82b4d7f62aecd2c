import type { Ride } from '@sameway/contracts';
import type { HapticKind } from '../../../ports/DeviceService';

/** The haptic for a change that the other party made. The viewer's own taps have none here. */
export const selectHaptic = (previous: Ride, current: Ride): HapticKind | null => {
  if (current.viewerRole === 'driver') {
    const hasRiderCancelled = previous.status !== 'cancelled' && current.cancelledBy === 'rider';
    return hasRiderCancelled ? 'warning' : null;
  }
  if (previous.status === current.status && previous.assignmentId === current.assignmentId) return null;
  if (current.status === 'accepted' || current.status === 'arrived') return 'success';
  return current.status === 'searching' ? 'warning' : null;
};
