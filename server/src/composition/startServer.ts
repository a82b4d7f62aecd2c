import type { Server } from 'node:http';
import { createHttpServer, drainConnections, startListening } from '../adapters/http/createHttpServer';
import type { Database } from '../ports/Database';
import { createApplication, type Application } from './createApplication';
import { createInfrastructure } from './createInfrastructure';
import type { ServerOptions } from './serverOptions';

export type RunningServer = Pick<Application, 'runBackgroundTasks' | 'cleanUpSessions'> & {
  /** The address on the loopback interface. */
  url: string;
  port: number;
  metricsPort: number | null;
  httpServer: Server;
  database: Database;
  refreshCities: () => Promise<void>;
  /** Finishes the requests in flight, stores buffered positions and closes every connection. */
  stop: () => Promise<void>;
};

/** The database must be migrated. If this rejects, the caller should exit: connections may remain open. */
export const startServer = async (options: ServerOptions): Promise<RunningServer> => {
  const { config, runsBackgroundTasks = true } = options;
  const infrastructure = await createInfrastructure(options);
  const { io, metrics, database, cityCatalog } = infrastructure;

  const metricsServer = config.metricsPort === undefined ? null : metrics.createMetricsServer();
  const metricsPort =
    metricsServer && (await startListening(metricsServer, config.metricsPort ?? 0, config.metricsHost));

  const httpServer = createHttpServer();
  const port = await startListening(httpServer, config.port, config.host);
  // Nothing is awaited from here on, so the listeners are attached before the first connection is read.
  const url = `http://127.0.0.1:${port}`;
  const application = createApplication(infrastructure, options, config.publicUrl ?? url);
  io.attach(httpServer.on('request', application.requestListener));
  if (runsBackgroundTasks) application.startBackgroundTasks();

  const shutDown = async (): Promise<void> => {
    metricsServer?.close().closeAllConnections();
    await drainConnections(httpServer, io.close());
    await application.stopBackgroundTasks();
    await infrastructure.closePools();
  };
  let shutdown: Promise<void> | undefined;

  return {
    url,
    port,
    metricsPort,
    httpServer,
    database,
    runBackgroundTasks: application.runBackgroundTasks,
    cleanUpSessions: application.cleanUpSessions,
    refreshCities: cityCatalog.refresh,
    stop: () => (shutdown ??= shutDown()),
  };
};
