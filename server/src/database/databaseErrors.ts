import {
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';

const UNIQUE_VIOLATION = '23505';

// SQLSTATE classes and codes that say nothing about the request itself.
const OUTAGE_STATES = [
  '08', // connection failed
  '25006', // read-only, as after a failover
  '25P03', // idle transaction timed out
  '28', // our login was refused
  '3D', // the database is gone
  '40', // deadlock or serialisation failure
  '53', // out of disk, memory or connections
  '55', // not accepting connections, or a lock timed out
  '57', // shutting down, starting up or timed out
  '58', // I/O error
];

// pg gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client .* is not queryable)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseOutage);
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const {code, syscall, message} = error as NodeJS.ErrnoException;
  return (
    // TypeORM releases a runner when its connection breaks between two statements.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    syscall !== undefined ||
    code === 'ECONNRESET' ||
    OUTAGE_STATES.some(state => String(code).startsWith(state)) ||
    LOST_CONNECTION.test(message)
  );
}

export function isUniqueViolation(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === UNIQUE_VIOLATION;
}
