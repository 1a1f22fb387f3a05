import pg from 'pg';
import {
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // Connection exception.
  '25006', // Read-only transaction: the server became a standby.
  '25P03', // Idle-in-transaction timeout.
  '28', // Invalid authorization.
  '3D000', // The database does not exist, as during a restore.
  '53', // Insufficient resources.
  '55000', // The database does not accept connections.
  '57', // Shutdown, start-up, terminated session or statement timeout.
];

const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

/** These errors of `pg` and `pg-pool` have no class or code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client .* is not queryable|timeout (expired|exceeded when trying to connect))/;

/** A socket error is attributed to the database, because the other adapters wrap theirs. */
export function isDatabaseUnavailableError(error: unknown): error is NodeJS.ErrnoException {
  if (error instanceof QueryFailedError) {
    return isDatabaseUnavailableError(error.driverError);
  }
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some(prefix => error.code?.startsWith(prefix));
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', syscall, message } = error as NodeJS.ErrnoException;
  return (
    SOCKET_ERROR_CODES.has(code) ||
    syscall === 'connect' ||
    CONNECTION_ERROR_MESSAGE.test(message) ||
    // TypeORM releases the query runner of a transaction whose connection fails.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}
