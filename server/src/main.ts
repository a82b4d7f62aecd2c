import closeWithGrace from 'close-with-grace';
import { createLogger } from './adapters/logging/createLogger';
import { describeError } from './cli/describeError';
import { readConfig } from './composition/config';
import { startServer } from './composition/startServer';

const SHUTDOWN_TIMEOUT_MS = 15_000;
const UNDEFINED_TABLE_SQLSTATE = '42P01';

try {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer({ config, logger });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ signal, err }) => {
    if (err) logger.error({ err }, 'server stopping after an uncaught error');
    else logger.info({ signal }, 'server stopping');
    await server.stop();
  });
  logger.info({ port: server.port, metricsPort: server.metricsPort }, 'server listening');
} catch (error) {
  console.error(`The server did not start. ${describeError(error)}`);
  if (error instanceof Error && 'code' in error && error.code === UNDEFINED_TABLE_SQLSTATE) {
    console.error('Run `npm run db:migrate` first.');
  }
  process.exit(1);
}
