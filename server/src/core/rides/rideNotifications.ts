import type { PushPayload, Role } from '@sameway/contracts';
import type { PushSender } from '../../ports/PushSender';
import type { RideContext } from './rideContext';
import { getUserFirstName } from './participantView';

export type NotificationText = Pick<PushPayload, 'title' | 'body'>;

const describeStatusToRider = ({ ride, driver }: RideContext): NotificationText => {
  const driverName = driver ? getUserFirstName(driver) : 'Your driver';
  const { vehicle } = ride;
  const car = vehicle ? `${vehicle.colour} ${vehicle.make} ${vehicle.model} · ${vehicle.plate}` : '';
  switch (ride.status) {
    case 'searching':
      return { title: 'Finding another driver', body: 'Your driver had to cancel. We’re already looking.' };
    case 'accepted':
      return { title: `${driverName} is on the way`, body: car };
    case 'arrived':
      return { title: `${driverName} has arrived`, body: car };
    case 'in_progress':
      return { title: 'Your ride has started', body: `Heading to ${ride.dropoff.label}` };
    case 'completed':
      return { title: 'Ride complete', body: `See your fare and rate ${driverName}.` };
    case 'cancelled':
      return { title: 'Your ride was cancelled', body: 'You won’t be charged.' };
    case 'expired':
      return { title: 'No driver found', body: 'Try again, or choose another class.' };
  }
};

const describeStatusToDriver = ({ ride, rider }: RideContext): NotificationText | null => {
  if (ride.status === 'completed')
    return { title: 'The ride has ended', body: 'See the fare and confirm the payment.' };
  if (ride.status !== 'cancelled') return null;
  const title =
    ride.cancelledBy === 'rider' ? `${getUserFirstName(rider)} cancelled` : 'The ride was cancelled';
  return { title, body: 'You’re free for the next request.' };
};

export const sendRideNotification = (
  push: PushSender,
  context: RideContext,
  role: Role,
  text: NotificationText,
): void => {
  const { ride } = context;
  const recipient = context[role];
  if (!recipient?.privacy.pushRideUpdates) return;
  push.send(recipient.id, {
    ...text,
    id: `${ride.id}:${ride.version}`,
    kind: 'ride_status',
    rideId: ride.id,
  });
};

/** Notifies each participant of a new status, unless they caused it. */
export const notifyStatusChange = (push: PushSender, context: RideContext, actorId: string | null): void => {
  if (context.rider.id !== actorId)
    sendRideNotification(push, context, 'rider', describeStatusToRider(context));
  const driverText = context.driver?.id === actorId ? null : describeStatusToDriver(context);
  if (driverText) sendRideNotification(push, context, 'driver', driverText);
};
