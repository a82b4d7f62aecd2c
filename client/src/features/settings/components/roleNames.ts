import type { User } from '@sameway/contracts';

export const getRoleName = ({ role }: User): string => (role === 'driver' ? 'Driver' : 'Rider');

/** The other party to the user's rides, in the plural. */
export const getCounterpartRoleName = ({ role }: User): string => (role === 'driver' ? 'Riders' : 'Drivers');
