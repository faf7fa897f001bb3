export type FirmwareFailure =
  | 'blocked'
  | 'notConnected'
  | 'download'
  /** The file's size or hash is not the release's. */
  | 'damagedDownload'
  | 'dropped'
  /** The link is up, but the image no longer gets through. */
  | 'stalled'
  | 'wrongModel'
  | 'tooLarge'
  /** The unit's own check of the whole image failed. */
  | 'rejected'
  | 'noReturn'
  | 'otherUnit'
  /** The unit came back with another version than the one sent. */
  | 'notInstalled'
  | 'cancelled';

export class FirmwareError extends Error {
  constructor(
    readonly failure: FirmwareFailure,
    options?: ErrorOptions,
  ) {
    super(`The firmware update failed: ${failure}`, options);
  }
}

export const failureOf = (error: unknown): FirmwareFailure =>
  error instanceof FirmwareError ? error.failure : 'stalled';
