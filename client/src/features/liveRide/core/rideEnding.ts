import { getFirstName, type Ride } from '@sameway/contracts';

type EndingText = { title: string; message: string };

const describeCancellationToRider = ({ cancelledBy, driver }: Ride): EndingText => {
  if (cancelledBy === 'system') {
    return { title: 'Ride cancelled', message: 'The ride never started, so Sameway cancelled it.' };
  }
  return driver
    ? {
        title: 'Ride cancelled',
        message: `You cancelled this ride. We’ve let ${getFirstName(driver.displayName)} know.`,
      }
    : { title: 'Request cancelled', message: 'You cancelled before a driver accepted.' };
};

const describeCancellationToDriver = ({ cancelledBy, rider }: Ride): EndingText => {
  const riderName = getFirstName(rider.displayName);
  if (cancelledBy === 'rider') {
    return { title: `${riderName} cancelled the ride`, message: 'There’s no need to go to the pickup.' };
  }
  return {
    title: 'Ride cancelled',
    message:
      cancelledBy === 'driver'
        ? `You cancelled this ride. We’re finding ${riderName} another driver.`
        : 'The ride never started, so Sameway cancelled it.',
  };
};

/** For a ride that is `cancelled` or `completed`. */
export const describeEnding = (ride: Ride): EndingText => {
  if (ride.status === 'completed') {
    return { title: 'Ride complete', message: 'Its fare and route are in your history.' };
  }
  return ride.viewerRole === 'rider' ? describeCancellationToRider(ride) : describeCancellationToDriver(ride);
};
