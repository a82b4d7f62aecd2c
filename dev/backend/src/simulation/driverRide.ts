import { decodePolyline, getFirstName, measurePathKm, type Ride } from '@sameway/contracts';
import type { Car } from './car';
import { chooseDriverReply } from './chatReplies';
import { readConversation, type Conversation } from './conversation';
import { getDemoSpeedKmPerSecond, type DemoLeg } from './routeMotion';
import { ignoreRefusals, type Session } from './session';

const BOARDING_MS = 5_000;
const PIN_PATTERN = /(?<!\d)\d(?:\s?\d){3}(?!\d)/;

type RideContext = { session: Session; car: Car; ride: Ride };

/** Advances the car along the ride's current leg. Returns true if it already stood at the end. */
const driveLeg = ({ car, ride }: RideContext, leg: DemoLeg): boolean => {
  const routeId = `${ride.id}:${leg}`;
  if (car.getRouteId() !== routeId) {
    const destination = leg === 'pickup' ? ride.pickup : ride.dropoff;
    const points = ride.navigation
      ? decodePolyline(ride.navigation.polyline)
      : [car.getLocation() ?? ride.pickup, destination];
    car.setRoute({
      id: routeId,
      points,
      speedKmPerSecond: getDemoSpeedKmPerSecond(leg, measurePathKm(points)),
    });
  }
  const wasAtEnd = car.getLocation()?.isAtEnd ?? false;
  car.advance();
  return wasAtEnd;
};

const startWithPin = async ({ session, ride }: RideContext, conversation: Conversation): Promise<void> => {
  const params = { id: ride.id };
  if (ride.remainingPinAttemptCount === 0) {
    await session.call('cancelRide', { params, body: {} });
    return;
  }
  const message = conversation.receivedMessages.findLast(({ text }) => PIN_PATTERN.test(text));
  if (!message) {
    await conversation.sendOnce('pin-request', 'I’m outside. Could you send me your four-digit PIN?');
    return;
  }
  const rejectionKey = `wrong-pin:${message.sequence}`;
  if (conversation.hasSent(rejectionKey)) return;
  const pin = PIN_PATTERN.exec(message.text)?.[0].replaceAll(/\s/g, '');
  const startedRide = await ignoreRefusals(session.call('startRide', { params, body: { pin } }), [
    'wrong_pin',
    'pin_locked',
  ]);
  if (!startedRide) await conversation.sendOnce(rejectionKey, 'That PIN didn’t work. Could you check it?');
};

/** One step of a driver who is assigned to `ride`. */
export const serveRide = async (context: RideContext): Promise<void> => {
  const { session, ride } = context;
  const request = { params: { id: ride.id }, body: {} };
  const conversation = await readConversation(session, ride);
  const message = conversation.unansweredMessage;
  if (message && !PIN_PATTERN.test(message.text))
    await conversation.reply(message, chooseDriverReply(ride, message.text));

  if (ride.status === 'accepted') {
    await conversation.sendOnce('greeting', `Hi ${getFirstName(ride.rider.displayName)}, I’m on my way.`);
    if (driveLeg(context, 'pickup')) await session.call('arriveAtPickup', request);
  } else if (ride.status === 'in_progress') {
    if (driveLeg(context, 'trip')) await session.call('completeRide', request);
  } else if (ride.remainingPinAttemptCount !== null) {
    await startWithPin(context, conversation);
  } else if (Date.parse(ride.serverTime) - Date.parse(ride.arrivedAt ?? ride.serverTime) >= BOARDING_MS) {
    await session.call('startRide', request);
  }
};
