import { DELETED_USER_NAME, getFirstName, type Ride } from '@sameway/contracts';

/** The other party's first name, or their role once they have deleted their account. */
export const getCounterpartName = ({
  viewerRole,
  rider,
  driver,
}: Pick<Ride, 'viewerRole' | 'rider' | 'driver'>): string => {
  const counterpart = viewerRole === 'rider' ? driver : rider;
  if (counterpart && counterpart.displayName !== DELETED_USER_NAME)
    return getFirstName(counterpart.displayName);
  return viewerRole === 'rider' ? 'your driver' : 'your rider';
};
