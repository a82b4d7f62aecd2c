import type { RequestListener } from 'node:http';
import { createAccountHandlers } from '../adapters/http/accountHandlers';
import { createCityHandlers } from '../adapters/http/cityHandlers';
import { createRequestListener } from '../adapters/http/createRequestListener';
import { createSharePageRouter } from '../adapters/http/sharePage/createSharePageRouter';
import { createMapboxShareMap } from '../adapters/http/sharePage/shareMap';
import { createSharpPhotoEncoder } from '../adapters/images/createSharpPhotoEncoder';
import { serveShareSockets } from '../adapters/realtime/serveShareSockets';
import { disconnectEndedSessions, serveUserSockets } from '../adapters/realtime/serveUserSockets';
import { createSmtpSmsSender } from '../adapters/smtp/createSmtpSmsSender';
import { startPeriodicTask } from '../adapters/system/startPeriodicTask';
import type { AccountDependencies } from '../core/accounts/accountDependencies';
import { removeExpiredCredentials } from '../core/auth/sessions';
import type { Infrastructure } from './createInfrastructure';
import { createRideModule } from './createRideModule';
import type { ServerOptions } from './serverOptions';

const CITY_REFRESH_INTERVAL_MS = 2_000;
const SESSION_CLEANUP_INTERVAL_MS = 60_000;

export type Application = {
  requestListener: RequestListener;
  startBackgroundTasks: () => void;
  stopBackgroundTasks: () => Promise<unknown>;
  /** One pass of the position, driver snapshot and dispatch loops. */
  runBackgroundTasks: () => Promise<void>;
  /** One pass of the removal of expired codes and sessions. */
  cleanUpSessions: () => Promise<void>;
};

/** Connects the account, city and ride modules to HTTP and to `infrastructure.io`. */
export const createApplication = (
  infrastructure: Infrastructure,
  { config, middleware = [], shareMap = createMapboxShareMap(config.mapboxPublicToken) }: ServerOptions,
  publicUrl: string,
): Application => {
  const { io, database, cityCatalog, routing, rateLimiter, logger } = infrastructure;

  const rideModule = createRideModule({ ...infrastructure, publicUrl });
  const accountDependencies: AccountDependencies = {
    ...infrastructure,
    publicUrl,
    sms: createSmtpSmsSender(config),
    photoEncoder: createSharpPhotoEncoder(),
    takeDriverOffline: rideModule.takeDriverOffline,
  };

  serveUserSockets(io, { ...infrastructure, handlers: rideModule.eventHandlers });
  serveShareSockets(io, { ...infrastructure, getSharedTrip: rideModule.getSharedTrip });
  const requestListener = createRequestListener({
    ...infrastructure,
    publicUrl,
    middleware,
    sharePageRouter: createSharePageRouter({
      getSharedTrip: rideModule.getSharedTrip,
      map: shareMap,
      logger,
    }),
    photos: database.photos,
    handlers: {
      ...createAccountHandlers(accountDependencies, rateLimiter, config.operatorLinks),
      ...createCityHandlers({ cityCatalog, cities: database.cities, routing }),
      ...rideModule.routeHandlers,
    },
  });

  const cleanUpSessions = async (): Promise<void> => {
    await removeExpiredCredentials(accountDependencies);
    await disconnectEndedSessions(io, database.sessions);
  };

  const stopFunctions = [rideModule.stop];
  return {
    requestListener,
    runBackgroundTasks: rideModule.runBackgroundTasks,
    cleanUpSessions,
    startBackgroundTasks: () => {
      rideModule.start();
      stopFunctions.push(
        startPeriodicTask({
          name: 'city refresh',
          intervalMs: CITY_REFRESH_INTERVAL_MS,
          run: cityCatalog.refresh,
          logger,
        }),
        startPeriodicTask({
          name: 'session cleanup',
          intervalMs: SESSION_CLEANUP_INTERVAL_MS,
          run: cleanUpSessions,
          logger,
        }),
      );
    },
    stopBackgroundTasks: () => Promise.all(stopFunctions.map((stop) => stop())),
  };
};
