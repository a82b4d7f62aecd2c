import { measureDistanceKm, MAX_TRIP_DISTANCE_KM, type Address, type Coordinates } from '@sameway/contracts';
import { memoize } from 'es-toolkit';
import { openSession, type Connection, type Session } from '../simulation/session';
import { createFictionalPhone, SIMULATED_RIDER, type Account } from '../simulation/simulatedAccounts';
import type { ControllableTime } from '../standIns/controllableTime';
import { findLandmarkAddress } from './landmarkAddresses';
import { PAST_RIDES, type LandmarkName, type PastTime } from './pastRides';
import { replayRide } from './replayRide';
import { TEST_DRIVER, TEST_RIDER } from './testAccounts';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 24 * 60;

const TRUSTED_CONTACTS = [
  { name: 'Mum', phone: createFictionalPhone(7) },
  { name: 'Oskar Lindgren', phone: createFictionalPhone(8) },
];

type SeedOptions = {
  connection: Connection;
  /** The device's default position. */
  center: Coordinates;
  /** The server's clock. It is set back two weeks, and restored before the seeding resolves. */
  time: ControllableTime;
  runBackgroundTasks: () => Promise<void>;
};

type SeedContext = SeedOptions & {
  timeZone: string;
  getSession: (account: Account) => Promise<Session>;
  getAddress: (name: LandmarkName) => Promise<Address>;
};

const toMinutesAgo = (pastTime: PastTime, now: Date, timeZone: string): number => {
  if ('minutesAgo' in pastTime) return pastTime.minutesAgo;
  const [hour = 0, minute = 0] = now.toLocaleTimeString('en-GB', { timeZone }).split(':').map(Number);
  return pastTime.daysAgo * MINUTES_PER_DAY + (hour - pastTime.hour) * 60 + (minute - pastTime.minute);
};

/** Fills a new account. An account that was seeded in another city gets this city's addresses. */
const seedRiderProfile = async ({ center, getSession, getAddress }: SeedContext): Promise<void> => {
  const rider = await getSession(TEST_RIDER);
  const { items: savedAddresses } = await rider.call('listSavedAddresses', {});
  if (savedAddresses.some(({ address }) => measureDistanceKm(address, center) < MAX_TRIP_DISTANCE_KM)) return;
  await rider.call('addSavedAddress', {
    body: { kind: 'home', name: 'Home', address: await getAddress('home') },
  });
  await rider.call('addSavedAddress', {
    body: { kind: 'work', name: 'Work', address: await getAddress('university') },
  });

  const { items: paymentMethods } = await rider.call('listPaymentMethods', {});
  if (paymentMethods.every(({ type }) => type === 'cash'))
    await rider.call('addCardLabel', { body: { label: 'Visa •••• 4821' } });
  const { items: contacts } = await rider.call('listTrustedContacts', {});
  if (contacts.length > 0) return;
  for (const contact of TRUSTED_CONTACTS) await rider.call('addTrustedContact', { body: contact });
};

const seedPastRides = async (context: SeedContext): Promise<void> => {
  const { time, timeZone, getSession, getAddress } = context;
  await Promise.all(
    PAST_RIDES.flatMap((pastRide) => (pastRide.outcome === 'expired' ? [] : getSession(pastRide.driver))),
  );
  const now = time.getNow();
  const schedule = PAST_RIDES.map((pastRide) => ({
    pastRide,
    offsetMs: -toMinutesAgo(pastRide.requestedAt, now, timeZone) * MINUTE_MS,
  })).toSorted((first, second) => first.offsetMs - second.offsetMs);

  let clockOffsetMs = 0;
  const advanceTime = (durationMs: number): void => {
    clockOffsetMs += durationMs;
    time.advance(durationMs);
  };

  try {
    for (const { pastRide, offsetMs } of schedule) {
      const trip = { pickup: await getAddress(pastRide.pickup), dropoff: await getAddress(pastRide.dropoff) };
      advanceTime(offsetMs - clockOffsetMs);
      await replayRide({ ...context, advanceTime }, pastRide, trip);
    }
  } finally {
    advanceTime(-clockOffsetMs);
  }
};

/** Creates the test accounts and, in a database without rides, their history. Run it before the simulation. */
export const seedTestAccounts = async (options: SeedOptions): Promise<void> => {
  const { connection, center } = options;
  const sessions: Session[] = [];
  const getSession = memoize(async (account: Account) => {
    const session = await openSession(connection, account);
    sessions.push(session);
    return session;
  });

  try {
    await getSession(TEST_DRIVER);
    const simulatedRider = await getSession(SIMULATED_RIDER);
    const { city } = await simulatedRider.call('listNearbyDrivers', { query: center });
    if (!city) throw new Error(`center must be in an active city, received ${center.lat}, ${center.lng}`);
    const getAddress = memoize((name: LandmarkName) =>
      findLandmarkAddress(simulatedRider, { city, center }, name),
    );
    const context = { ...options, timeZone: city.timeZone, getSession, getAddress };

    await seedRiderProfile(context);
    // The simulated rider takes the first past ride. Unlike a test account, it is never deleted.
    const { items: rides } = await simulatedRider.call('listRides', { query: {} });
    if (rides.length === 0) await seedPastRides(context);
  } finally {
    for (const session of sessions) session.close();
  }
};
