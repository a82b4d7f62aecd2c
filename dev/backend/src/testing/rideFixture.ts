import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe } from 'node:test';
import type {
  Availability,
  Coordinates,
  Offer,
  OfferResponse,
  PositionFix,
  Ride,
  RideRequest,
  RideStatus,
  VehicleInput,
} from '@sameway/contracts';
import { offsetFromCenter } from './fixtureCity';
import { startTestServer, type TestServer } from './startTestServer';
import { STORAGE_KINDS, type StorageKind } from './testStorage';
import type { TestSocket, TestUser } from './testUsers';

export const PICKUP = { ...offsetFromCenter({}), label: '18 Linden Avenue' };
/** 6 km and 12 min from PICKUP on the straight-line router: an Economy estimate of €11. */
export const DROPOFF = { ...offsetFromCenter({ northKm: 6 }), label: 'Central Station' };

// Longer than any ride may last, so that nothing from an earlier test is still active or eligible.
const ISOLATION_INTERVAL_MS = 7 * 3_600_000;

export type ConnectedUser = TestUser & { socket: TestSocket };
export type FixtureRide = { id: string; params: { id: string }; rider: ConnectedUser; driver: ConnectedUser };

type DriverOptions = {
  distanceKm?: number;
  displayName?: string;
  vehicle?: Partial<VehicleInput>;
  destinationFilter?: Availability['destinationFilter'];
};

export type RideFixture = {
  server: TestServer;
  addRider: (displayName?: string) => Promise<ConnectedUser>;
  /** The driver is parked `distanceKm` east of PICKUP. */
  addOnlineDriver: (options?: DriverOptions) => Promise<ConnectedUser>;
  moveDriver: (driver: TestUser, fix: PositionFix) => Promise<void>;
  silenceDriver: (driver: TestUser) => void;
  /** Advances the clock, repeats the position of every driver that is not silenced, and runs the background tasks. */
  advanceTime: (durationMs: number) => Promise<void>;
  buildRequest: (rider: TestUser, overrides?: Partial<RideRequest>) => Promise<RideRequest>;
  requestRide: (rider: TestUser, overrides?: Partial<RideRequest>) => Promise<Ride>;
  findOffer: (driver: TestUser) => Promise<Offer | null>;
  respondToOffer: (driver: ConnectedUser, response: OfferResponse['response']) => Promise<void>;
  createRide: (
    status: Exclude<RideStatus, 'searching' | 'cancelled' | 'expired'>,
    options?: Partial<Pick<FixtureRide, 'rider' | 'driver'>> & { request?: Partial<RideRequest> },
  ) => Promise<FixtureRide>;
};

export const createRideFixture = (server: TestServer): RideFixture => {
  const parkedDrivers = new Map<string, { driver: TestUser; position: Coordinates }>();
  const connectUser = async (user: TestUser): Promise<ConnectedUser> => ({
    ...user,
    socket: await user.connect(),
  });

  const fixture: RideFixture = {
    server,
    addRider: async (displayName = 'Maya Lindgren') => connectUser(await server.createRider({ displayName })),
    addOnlineDriver: async ({
      distanceKm = 1,
      displayName = 'Daniel Okafor',
      vehicle,
      destinationFilter,
    } = {}) => {
      const driver = await connectUser(await server.createDriver({ displayName, vehicle }));
      await driver.call('setAvailability', { body: { online: true, destinationFilter } });
      await fixture.moveDriver(driver, offsetFromCenter({ eastKm: distanceKm }));
      await server.runBackgroundTasks();
      return driver;
    },
    moveDriver: async (driver, fix) => {
      parkedDrivers.set(driver.id, { driver, position: { lat: fix.lat, lng: fix.lng } });
      await driver.call('uploadPositions', { body: { positions: [fix] } });
    },
    silenceDriver: (driver) => void parkedDrivers.delete(driver.id),
    advanceTime: async (durationMs) => {
      server.time.advance(durationMs);
      for (const { driver, position } of parkedDrivers.values()) await fixture.moveDriver(driver, position);
      await server.runBackgroundTasks();
    },
    buildRequest: async (rider, overrides) => {
      const { items } = await rider.call('listPaymentMethods', {});
      const paymentMethodId = items[0]?.id ?? '';
      const trip = { pickup: PICKUP, dropoff: DROPOFF };
      return {
        clientId: randomUUID(),
        class: 'economy',
        ...trip,
        paymentMethodId,
        acceptedFareHigh: 1_000,
        ...overrides,
      };
    },
    requestRide: async (rider, overrides) =>
      rider.call('requestRide', { body: await fixture.buildRequest(rider, overrides) }),
    findOffer: async (driver) => (await driver.call('getUserState', {})).pendingOffer,
    respondToOffer: async (driver, response) => {
      const offer = await fixture.findOffer(driver);
      if (!offer) throw new Error(`driver ${driver.id} has no pending offer`);
      await driver.socket.emit('offer:respond', { offerId: offer.id, response });
    },
    createRide: async (status, options = {}) => {
      const rider = options.rider ?? (await fixture.addRider());
      const driver = options.driver ?? (await fixture.addOnlineDriver());
      await server.runBackgroundTasks();
      const { id } = await fixture.requestRide(rider, options.request);
      await fixture.respondToOffer(driver, 'accepted');
      const transitionCount = ['accepted', 'arrived', 'in_progress', 'completed'].indexOf(status);
      for (const route of (['arriveAtPickup', 'startRide', 'completeRide'] as const).slice(
        0,
        transitionCount,
      )) {
        // Time passes between transitions, so that no earlier fix falls inside the trace.
        server.time.advance(1);
        await driver.call(route, { params: { id }, body: {} });
      }
      return { id, params: { id }, rider, driver };
    },
  };
  return fixture;
};

/** Declares the suite once per storage kind, on one server each. Every test gets a fresh fixture. */
export const describeRides = (
  title: string,
  declareTests: (fixture: RideFixture) => void,
  storageKinds: readonly StorageKind[] = STORAGE_KINDS,
): void => {
  for (const storage of storageKinds) {
    void describe(`${title} (${storage})`, () => {
      // Filled in before each test, after `declareTests` has captured it.
      const fixture = {} as RideFixture;
      let server: TestServer;
      before(async () => {
        server = await startTestServer({ storage });
      });
      beforeEach(async () => {
        await server.advanceTime(ISOLATION_INTERVAL_MS);
        Object.assign(fixture, createRideFixture(server));
      });
      after(() => server.stop());
      declareTests(fixture);
    });
  }
};
