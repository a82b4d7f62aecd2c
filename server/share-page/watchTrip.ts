import type { ListenerMap, ShareEventPayloads, SharedTrip } from '@sameway/contracts';
import { io, type Socket } from 'socket.io-client';
import type { PageData } from './pageData';
import { applyPosition, applyTrip } from './tripUpdates';

const CLOCK_INTERVAL_MS = 1_000;
const RESYNC_INTERVAL_MS = 30_000;
// A shorter interruption, such as a resynchronisation, is not shown.
const RECONNECT_GRACE_MS = 2_000;

export type TripSnapshot = { trip: SharedTrip | null; serverNowMs: number; isReconnecting: boolean };

const measureClockOffsetMs = (trip: SharedTrip | null): number =>
  trip && 'serverTime' in trip ? Date.parse(trip.serverTime) - Date.now() : 0;

/** Calls `onChange` at once, after each event and once a second, until the trip has ended. */
export const watchTrip = (pageData: PageData, onChange: (snapshot: TripSnapshot) => void): void => {
  let { trip } = pageData;
  let clockOffsetMs = measureClockOffsetMs(trip);
  let disconnectedAtMs: number | null = Date.now();

  const notifyChange = (): void => {
    const isInterrupted = disconnectedAtMs !== null && Date.now() - disconnectedAtMs > RECONNECT_GRACE_MS;
    onChange({
      trip,
      serverNowMs: Date.now() + clockOffsetMs,
      isReconnecting: trip === null || isInterrupted,
    });
  };

  const socket: Socket<ListenerMap<ShareEventPayloads>> = io(pageData.socketNamespace, {
    transports: ['websocket'],
    auth: { token: pageData.token },
  });

  // An event can be lost between server processes, and each connection starts with the current trip.
  const resynchronize = (): void => {
    if (!document.hidden) socket.disconnect().connect();
  };
  const timers = [
    setInterval(notifyChange, CLOCK_INTERVAL_MS),
    setInterval(resynchronize, RESYNC_INTERVAL_MS),
  ];
  document.addEventListener('visibilitychange', resynchronize);

  const stopWatching = (): void => {
    timers.forEach(clearInterval);
    document.removeEventListener('visibilitychange', resynchronize);
    socket.disconnect();
  };

  socket.on('share:trip', (receivedTrip) => {
    trip = applyTrip(trip, receivedTrip);
    clockOffsetMs = measureClockOffsetMs(receivedTrip);
    disconnectedAtMs = null;
    if (receivedTrip.status === 'ended') stopWatching();
    notifyChange();
  });
  socket.on('share:position', (position) => {
    trip = applyPosition(trip, position);
    notifyChange();
  });
  socket.on('disconnect', () => {
    disconnectedAtMs ??= Date.now();
  });
  notifyChange();
};
