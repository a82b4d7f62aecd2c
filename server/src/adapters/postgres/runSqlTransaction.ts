import type { Pool } from 'pg';
import { isDatabaseUnavailable } from './isDatabaseUnavailable';
import { createSqlClient, type SqlClient } from './sqlClient';

export const runSqlTransaction = async <Result>(
  pool: Pool,
  operation: (sql: SqlClient) => Promise<Result>,
): Promise<Result> => {
  const client = await pool.connect();
  let isReusable = true;
  try {
    await client.query('BEGIN');
    const result = await operation(createSqlClient(client));
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // Closing a connection rolls back too, without a second timeout if it no longer answers.
    if (isDatabaseUnavailable(error)) isReusable = false;
    else await client.query('ROLLBACK').catch(() => (isReusable = false));
    throw error;
  } finally {
    client.release(!isReusable);
  }
};
