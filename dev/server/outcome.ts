import { isApiError } from '@sunberth/core/api/errors';

/** The code that a call was refused with, or `accepted`. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'accepted',
    (error: unknown) => {
      if (isApiError(error)) return error.code;
      throw error;
    },
  );
