// SQLSTATE classes: connection exception, insufficient resources, operator intervention (including
// statement_timeout). Then a deadlock, an idle transaction's timeout, and a standby after a failover.
const SQLSTATE_PATTERN = /^(08...|53...|57...|40P01|25P03|25006)$/;
const SYSTEM_ERROR_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own connection errors no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error|Client was closed|Cannot use a pool after)/;

/** Whether `error` reports an unreachable or overloaded database, so that a retry may succeed. */
export const isDatabaseUnavailable = (error: unknown): boolean => {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    SQLSTATE_PATTERN.test(code) ||
    SYSTEM_ERROR_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
};
