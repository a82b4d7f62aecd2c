import { isRideActive, isRideAssigned, type Ride, type Role } from '@sameway/contracts';

export type ReportingPlan = {
  /** The role that background tracking runs for, or null when it must not run. */
  trackingRole: Role | null;
  shouldUpload: boolean;
  /** The ride whose fare depends on the fixes, so that unsent ones are buffered. */
  tracedRideId: string | null;
};

type ReportingConditions = {
  isOnline: boolean;
  ride: Pick<Ride, 'id' | 'status' | 'viewerRole'> | null;
  /** Undefined until the privacy settings have loaded, which counts as true. */
  shareLocationOnlyInRide: boolean | undefined;
};

export const IDLE_PLAN: ReportingPlan = { trackingRole: null, shouldUpload: false, tracedRideId: null };

export const getReportingPlan = ({
  isOnline,
  ride,
  shareLocationOnlyInRide = true,
}: ReportingConditions): ReportingPlan => {
  if (ride?.viewerRole === 'rider' && isRideActive(ride.status)) {
    const shouldUpload = isRideAssigned(ride.status) || !shareLocationOnlyInRide;
    return { trackingRole: 'rider', shouldUpload, tracedRideId: null };
  }
  if (ride?.viewerRole === 'driver' && isRideAssigned(ride.status)) {
    return { trackingRole: 'driver', shouldUpload: true, tracedRideId: ride.id };
  }
  return isOnline ? { trackingRole: 'driver', shouldUpload: true, tracedRideId: null } : IDLE_PLAN;
};
