/** The prefix of every query that lists rides or money. It is invalidated when a ride's outcome changes. */
export const RIDE_RECORDS_KEY = ['rideRecords'] as const;

export const RIDE_STATE_KEY = ['rideState'] as const;
export const USER_STATE_KEY = [...RIDE_STATE_KEY, 'user'] as const;
export const RIDES_KEY = [...RIDE_STATE_KEY, 'ride'] as const;

export const getRideKey = (rideId: string): readonly string[] => [...RIDES_KEY, rideId];
