import pg from 'pg';

const UNREACHABLE = 'The database cannot be reached.';

/**
 * The database cannot serve this node, and the message says why. Whatever was under way has an
 * unknown outcome: a commit may have gone through although its reply did not.
 */
export class DatabaseUnavailable extends Error {
  /** `publicCause` names no host and no user, so anyone may read it. */
  constructor(
    message: string,
    readonly publicCause = message,
  ) {
    super(message);
  }
}

/** Connection, resources, a timeout or shutdown, the disk, read-only, an abandoned transaction. */
const OUTAGE_CODES = /^(08|53|57|58|25006|25P03)/;

export const isOutage = (error: unknown): boolean =>
  error instanceof DatabaseUnavailable ||
  (error instanceof pg.DatabaseError && OUTAGE_CODES.test(error.code ?? ''));

export function asUnavailable(error: unknown): DatabaseUnavailable {
  if (error instanceof DatabaseUnavailable) return error;
  // A name with several addresses fails with a code and no message.
  const { message, code = '' } = error as NodeJS.ErrnoException;
  return new DatabaseUnavailable(message || code, UNREACHABLE);
}

export const publicCauseOf = (error: unknown): string => asUnavailable(error).publicCause;

export const readOnly = (): DatabaseUnavailable =>
  new DatabaseUnavailable('The database is read-only, as a standby is.');
