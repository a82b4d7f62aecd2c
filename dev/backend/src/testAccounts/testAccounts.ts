import { createFictionalPhone, type Account } from '../simulation/simulatedAccounts';

export const TEST_RIDER: Account = {
  phone: createFictionalPhone(5),
  profile: { displayName: 'Maya Lindgren', role: 'rider' },
};

export const TEST_DRIVER: Account = {
  phone: createFictionalPhone(6),
  profile: { displayName: 'Daniel Okafor', role: 'driver' },
  vehicle: { make: 'Toyota', model: 'Yaris', colour: 'Green', plate: 'KM 482 TX', class: 'economy' },
};

/** The accounts that the dev entries offer as one-tap logins. */
export const TEST_ACCOUNTS = [TEST_RIDER, TEST_DRIVER].map(({ phone, profile }) => ({ phone, ...profile }));
