import type { Reply } from './frames';

export type RequestFailure =
  /** It was sent, and nothing came back. */
  | 'timeout'
  /** It was sent, and what came back was no valid reply to it. */
  | 'garbled'
  /** The reply held values that no working device reports. */
  | 'implausible'
  /** It was not sent, since the unit has stopped answering. */
  | 'silent'
  /** Its deadline passed. It may have been sent before, but never after. */
  | 'expired'
  | 'closed';

/** A request got no usable answer. */
export class RequestError extends Error {
  constructor(readonly failure: RequestFailure) {
    super(`The request failed: ${failure}`);
  }
}

/** The unit answered with an exception. `refusalReason` gives the code's meaning on its model. */
export class RefusalError extends Error {
  constructor(readonly code: number) {
    super(`The unit refused with code ${code}`);
  }
}

export function wordsOf({ words, exception }: Reply): number[] {
  if (exception !== undefined) throw new RefusalError(exception);
  return words;
}

export const failedWith = (error: unknown, ...failures: RequestFailure[]) =>
  error instanceof RequestError && failures.includes(error.failure);

/** Runs a request that is safe to repeat, again while its reply is lost. */
export async function withRetries<T>(attempts: number, attempt: () => Promise<T>): Promise<T> {
  try {
    return await attempt();
  } catch (error) {
    if (attempts <= 1 || !failedWith(error, 'timeout', 'garbled')) throw error;
    return withRetries(attempts - 1, attempt);
  }
}

/** For `catch`: a read that a unit refuses or ignores gives nothing. Other failures stand. */
export function ifUnserved(error: unknown): undefined {
  if (error instanceof RefusalError || failedWith(error, 'timeout', 'garbled')) return undefined;
  throw error;
}
