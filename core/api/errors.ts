import { z } from 'zod';

/** Every error code with its HTTP status. Its text is in `locales/<language>/errors.json`. */
export const ERROR_STATUS = {
  invalid_request: 400,
  malformed_body: 400,
  invalid_serial: 400,
  wrong_code: 400,
  invalid_installer_code: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  sign_in_ended: 401,
  account_deleted: 401,
  wrong_password: 403,
  https_required: 403,
  not_found: 404,
  unknown_device: 404,
  unknown_serial: 404,
  unknown_channel: 404,
  email_taken: 409,
  already_bound: 409,
  too_many_devices: 409,
  body_too_large: 413,
  unsupported_body: 415,
  clock_wrong: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  overloaded: 503,
  command_timeout: 504,
  /** The app's own: no answer came. */
  unreachable: 0,
  /** The app's own: the answer was not one that this version understands. */
  bad_response: 0,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.looseObject({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});

interface ErrorDetails {
  /** Sent as the `Retry-After` header. */
  retryAfterS?: number;
  /** Sent in the body, beside `code` and `message`. */
  fields?: Record<string, unknown>;
}

/** Without a message, the server answers with the code's text in the caller's language. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string = code,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export const isApiError = (error: unknown, ...codes: ErrorCode[]): error is ApiError =>
  error instanceof ApiError && (codes.length === 0 || codes.includes(error.code));

/** The error in an answer, or undefined if the answer is not one of ours. */
export function readError(body: unknown, retryAfter: unknown): ApiError | undefined {
  const { data } = errorBodySchema.safeParse(body);
  if (!data) return undefined;
  const { code, message, ...fields } = data;
  return new ApiError(code, message, { fields, retryAfterS: Number(retryAfter) || undefined });
}
