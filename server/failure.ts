import { isDatabaseUnavailable } from './database/pool';

/** Why the server or a command failed, for the operator's terminal. */
export function describeFailure(error: unknown): string {
  // A host with several addresses fails once for each.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const message = cause instanceof Error ? cause.message : String(cause);
  return isDatabaseUnavailable(cause)
    ? `The database at DATABASE_URL cannot be used: ${message}`
    : message;
}
