import {
  measureDistanceKm,
  POSITION_MAX_AGE_MS,
  SEARCH_RADII_KM,
  type Coordinates,
  type Offer,
} from '@sameway/contracts';
import type { Logger } from '@sameway/server/ports/Logger';
import type { AvailabilityRepository, AvailableDriver } from '@sameway/server/ports/PresenceRepositories';
import type { TimeProvider } from '@sameway/server/ports/TimeProvider';
import { openSession, type Connection } from './session';
import { SIMULATED_DRIVERS, SIMULATED_RIDER } from './simulatedAccounts';
import { createSimulatedDriver } from './simulatedDriver';
import { createSimulatedRider } from './simulatedRider';

const MAX_SEARCH_RADIUS_KM = Math.max(...SEARCH_RADII_KM);

export type SimulationOptions = {
  connection: Connection;
  /** Where most drivers cruise: the device's default position. */
  center: Coordinates;
  /** Tells which people are online as drivers, which the API hides from its clients. */
  availability: Pick<AvailabilityRepository, 'listAvailableDrivers'>;
  time: TimeProvider;
  logger: Logger;
};

type Simulation = {
  users: { name: string; runStep: () => Promise<void> }[];
  /** Sets the drivers offline, except those on a ride, and closes every socket. */
  close: () => Promise<void>;
};

/** Signs in the simulated drivers and rider. They act when their `runStep` is called. */
export const createSimulation = async ({
  connection,
  center,
  availability,
  time,
  logger,
}: SimulationOptions): Promise<Simulation> => {
  const riderSession = await openSession(connection, SIMULATED_RIDER);
  const fleet = await Promise.all(
    SIMULATED_DRIVERS.map(async (account) => ({ account, session: await openSession(connection, account) })),
  );
  const simulatedDriverIds = new Set(fleet.map(({ session }) => session.user.id));

  const listHumanDrivers = async (): Promise<AvailableDriver[]> => {
    const drivers = await availability.listAvailableDrivers(
      new Date(time.getNow().getTime() - POSITION_MAX_AGE_MS),
    );
    return drivers.filter(({ driverId }) => !simulatedDriverIds.has(driverId));
  };
  const rider = createSimulatedRider({ session: riderSession, listHumanDrivers });

  // A person who is online as a driver gets every request of their class, another person's first.
  const shouldDecline = async (offer: Offer): Promise<boolean> => {
    if (rider.isOwnOffer(offer)) return true;
    const hasHumanDriver = (await listHumanDrivers()).some(
      (driver) =>
        driver.class === offer.class && measureDistanceKm(driver, offer.pickup) <= MAX_SEARCH_RADIUS_KM,
    );
    if (hasHumanDriver) rider.deferRequests();
    return hasHumanDriver;
  };

  const drivers = fleet.map(({ account, session }) => {
    const driver = createSimulatedDriver({ session, center, area: account.cruisingArea, shouldDecline });
    session.socket.on('offer:new', (offer) => {
      driver
        .respondToOffer(offer)
        .catch((error: unknown) => logger.warn({ err: error }, 'simulated offer response failed'));
    });
    return { name: `simulated driver ${account.profile.displayName}`, runStep: driver.runStep };
  });

  return {
    users: [...drivers, { name: 'simulated rider', runStep: rider.runStep }],
    close: async () => {
      await Promise.allSettled(
        fleet.map(({ session }) => session.call('setAvailability', { body: { online: false } })),
      );
      for (const { session } of fleet) session.close();
      riderSession.close();
    },
  };
};
