import {
  deleteAccount,
  getAccount,
  login,
  logout,
  refresh,
  register,
  updateAccount,
  type Account,
} from '@sunberth/core/api/accounts';
import { ApiError } from '@sunberth/core/api/errors';
import { randomUUID } from 'node:crypto';
import type { Memory } from './memory';

const tokensOf = (sessionId: string) => ({
  accessToken: sessionId,
  refreshToken: `${sessionId}.${randomUUID()}`,
});
const sessionOf = (refreshToken: string) => refreshToken.slice(0, refreshToken.indexOf('.'));

export function mountAccounts({ serve, clock, accounts, sessions, devices }: Memory): void {
  const withEmail = (email: string) =>
    [...accounts.values()].find(({ account }) => account.email === email);

  function withId(id: string) {
    const entry = accounts.get(id);
    if (!entry) throw new ApiError('unauthorized');
    return entry;
  }

  function signIn(account: Account) {
    const sessionId = randomUUID();
    sessions.set(sessionId, account.id);
    return { ...tokensOf(sessionId), account };
  }

  serve(register, ({ body: { email, password, preferences } }) => {
    if (withEmail(email)) throw new ApiError('email_taken');
    const id = randomUUID();
    const account: Account = {
      id,
      authSubject: id,
      displayName: null,
      email,
      emailConfirmed: true,
      createdAt: new Date(clock.now()).toISOString(),
      locale: 'en',
      followsSystemLanguage: true,
      theme: 'system',
      timeZone: 'UTC',
      ...preferences,
    };
    accounts.set(account.id, { account, password });
    return signIn(account);
  });

  serve(login, ({ body }) => {
    const entry = withEmail(body.email);
    if (entry?.password !== body.password) throw new ApiError('wrong_credentials');
    return signIn(entry.account);
  });

  serve(refresh, ({ body }) => {
    const sessionId = sessionOf(body.refreshToken);
    const accountId = sessions.get(sessionId);
    if (!accountId) throw new ApiError('sign_in_ended');
    if (!accounts.has(accountId)) throw new ApiError('account_deleted');
    return tokensOf(sessionId);
  });

  serve(logout, ({ body }) => void sessions.delete(sessionOf(body.refreshToken)));
  serve(getAccount, ({ user }) => withId(user.accountId).account);
  serve(updateAccount, ({ user, body }) => Object.assign(withId(user.accountId).account, body));

  serve(deleteAccount, ({ user: { accountId }, body }) => {
    if (withId(accountId).password !== body.password) throw new ApiError('wrong_password');
    accounts.delete(accountId);
    for (const [id, device] of devices) if (device.accountId === accountId) devices.delete(id);
  });
}
