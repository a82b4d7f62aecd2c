import { EventEmitter, once } from 'node:events';
import type { Socket } from 'socket.io-client';

const WAIT_TIMEOUT_MS = 10_000;

export type EventRecorder<Payloads> = {
  /** Every event so far, in order of arrival. */
  events: { name: keyof Payloads; payload: unknown }[];
  listEvents: <Name extends keyof Payloads>(name: Name) => Payloads[Name][];
  /** Resolves with the first matching event, including one that has already arrived. */
  waitForEvent: <Name extends keyof Payloads>(
    name: Name,
    isMatch?: (payload: Payloads[Name]) => boolean,
  ) => Promise<Payloads[Name]>;
  /** Resolves with the reason of the first disconnection, including one that has already happened. */
  waitForDisconnect: () => Promise<string>;
};

/** Call before `socket` connects. */
export const recordEvents = <Payloads>(socket: Socket): EventRecorder<Payloads> => {
  const events: EventRecorder<Payloads>['events'] = [];
  const changes = new EventEmitter().setMaxListeners(0);
  let disconnectReason: string | undefined;

  socket.onAny((name: keyof Payloads, payload: unknown) => {
    events.push({ name, payload });
    changes.emit('change');
  });
  socket.once('disconnect', (reason) => {
    disconnectReason = reason;
    changes.emit('change');
  });

  const waitForValue = async <Value>(
    description: string,
    findValue: () => Value | undefined,
  ): Promise<Value> => {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    let value = findValue();
    while (value === undefined) {
      await once(changes, 'change', { signal }).catch(() => {
        const receivedNames = events.map(({ name }) => String(name)).join(', ');
        throw new Error(`no ${description} within ${WAIT_TIMEOUT_MS} ms; received [${receivedNames}]`);
      });
      value = findValue();
    }
    return value;
  };

  const listEvents = <Name extends keyof Payloads>(name: Name): Payloads[Name][] =>
    events.filter((event) => event.name === name).map((event) => event.payload as Payloads[Name]);

  return {
    events,
    listEvents,
    waitForEvent: (name, isMatch = () => true) =>
      waitForValue(`matching ${String(name)} event`, () => listEvents(name).find(isMatch)),
    waitForDisconnect: () => waitForValue('disconnection', () => disconnectReason),
  };
};
