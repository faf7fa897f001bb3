export type RequestFailure =
  /** It was sent, and nothing came back. */
  | 'timeout'
  /** It was sent, and what came back was no valid reply to it. */
  | 'garbled'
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

export const failedWith = (error: unknown, ...failures: RequestFailure[]) =>
  error instanceof RequestError && failures.includes(error.failure);
