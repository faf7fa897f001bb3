import { z } from 'zod';
import { languageSchema } from '../languages';
import { defineRoute } from './route';

export const PASSWORD_MIN = 8;
export const PASSWORD_MAX = 200;
export const MAILED_CODE_DIGITS = 8;
export const DISPLAY_NAME_MAX = 60;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254, { abort: true })
  .regex(
    /^[^\s@"<>(),;:\\[\]]+@[^\s@"<>(),;:\\[\].]+(\.[^\s@"<>(),;:\\[\].]+)+$/,
    'Not an email address',
  );
const passwordSchema = z.string().min(1).max(PASSWORD_MAX);
const newPasswordSchema = z.string().min(PASSWORD_MIN).max(PASSWORD_MAX);
const mailedCodeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${MAILED_CODE_DIGITS}}$`), `Not a code of ${MAILED_CODE_DIGITS} digits`);

export const preferencesSchema = z.object({
  /** The language in use, which is also that of the account's mail. */
  locale: languageSchema,
  followsSystemLanguage: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  /** For the times in mail. */
  timeZone: z.string().max(64),
});
export type AccountPreferences = z.infer<typeof preferencesSchema>;

export const accountSchema = preferencesSchema.extend({
  id: z.string(),
  /** The subject of the account's tokens. */
  authSubject: z.string(),
  displayName: z.string().nullable(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

const signedInSchema = tokensSchema.extend({ account: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const register = defineRoute({
  method: 'post',
  path: '/auth/register',
  summary: 'Create an account, sign in, and mail a code that confirms the address',
  access: 'public',
  body: z.object({
    email: emailSchema,
    password: newPasswordSchema,
    preferences: preferencesSchema.optional(),
  }),
  response: signedInSchema,
});

export const login = defineRoute({
  method: 'post',
  path: '/auth/login',
  summary: 'Sign in',
  access: 'public',
  body: z.object({ email: emailSchema, password: passwordSchema }),
  response: signedInSchema,
});

export const refresh = defineRoute({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Get new tokens. A refresh token stays good until its successor is first used.',
  access: 'public',
  body: tokensSchema.pick({ refreshToken: true }),
  response: tokensSchema,
});

export const logout = defineRoute({
  method: 'post',
  path: '/auth/logout',
  summary: 'End the sign-in that a refresh token belongs to',
  access: 'public',
  body: refresh.body,
});

export const requestPasswordReset = defineRoute({
  method: 'post',
  path: '/auth/reset-code',
  summary: 'Mail a code that resets the password, if the address has an account',
  access: 'public',
  body: z.object({ email: emailSchema }),
});

export const resetPassword = defineRoute({
  method: 'post',
  path: '/auth/reset',
  summary: 'Set a new password with a mailed code, end every sign-in and start a new one',
  access: 'public',
  body: z.object({ email: emailSchema, code: mailedCodeSchema, newPassword: newPasswordSchema }),
  response: signedInSchema,
});

export const getAccount = defineRoute({
  method: 'get',
  path: '/account',
  summary: 'The account and its preferences',
  access: 'user',
  response: accountSchema,
});

export const updateAccount = defineRoute({
  method: 'patch',
  path: '/account',
  summary: 'Change the language, appearance, time zone or display name. An empty name removes it.',
  access: 'user',
  body: preferencesSchema
    .extend({ displayName: z.string().trim().max(DISPLAY_NAME_MAX) })
    .partial(),
  response: accountSchema,
});
export type AccountChanges = z.infer<typeof updateAccount.body>;

export const requestConfirmation = defineRoute({
  method: 'post',
  path: '/account/confirmation-code',
  summary: 'Mail another code that confirms the address',
  access: 'user',
});

export const confirmEmail = defineRoute({
  method: 'post',
  path: '/account/confirmation',
  summary: 'Confirm the address with a mailed code',
  access: 'user',
  body: z.object({ code: mailedCodeSchema }),
  response: accountSchema,
});

export const changePassword = defineRoute({
  method: 'put',
  path: '/account/password',
  summary: 'Change the password and end every other sign-in',
  access: 'user',
  body: z.object({ password: passwordSchema, newPassword: newPasswordSchema }),
});

export const deleteAccount = defineRoute({
  method: 'delete',
  path: '/account',
  summary: 'Unbind every device and erase the account with all its data',
  access: 'user',
  body: z.object({ password: passwordSchema }),
});
