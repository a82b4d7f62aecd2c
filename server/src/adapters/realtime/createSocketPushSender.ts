import type { EventPublisher } from '../../ports/EventPublisher';
import type { PushSender } from '../../ports/PushSender';

/** Delivers over the user's sockets; the app raises the notification. */
export const createSocketPushSender = (events: EventPublisher): PushSender => ({
  send: (userId, payload) => events.publish([{ userId, event: 'push:message', payload }]),
});
