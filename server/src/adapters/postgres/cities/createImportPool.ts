import type { Pool } from 'pg';
import type { Logger } from '../../../ports/Logger';
import { createPool } from '../createPool';

/** A pool without statement timeouts, because loading a large extract takes minutes. */
export const createImportPool = (databaseUrl: string, logger: Logger): Pool =>
  createPool(databaseUrl, logger, {
    statement_timeout: 0,
    query_timeout: 0,
    idle_in_transaction_session_timeout: 0,
  });
