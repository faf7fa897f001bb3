import {
  getAccount,
  login,
  logout,
  refresh,
  register,
  requestPasswordReset,
  resetPassword,
} from '@sunberth/core/api/accounts';
import { DAY, MINUTE } from '@sunberth/core/clock';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { createApiCaller } from '../../dev/server/apiCaller';
import { codeIn } from '../../dev/server/mailbox';
import { outcome } from '../../dev/server/outcome';
import { createShiftedClock } from '../../dev/server/shiftedClock';
import { startTestServer } from '../../dev/server/testServer';
import { startServer } from '../startServer';

const clock = createShiftedClock();
const server = await startTestServer({ clock });
afterAll(server.stop);

const signIn = ({ email, password }) => server.call(login, { body: { email, password } });
const renew = ({ refreshToken }) => server.call(refresh, { body: { refreshToken } });
const access = (token) => outcome(createApiCaller(server.url, token).call(getAccount, {}));

describe('signing in', () => {
  test('an address’s case and outer spaces make no second account', async () => {
    const password = 'twelve volts';
    const made = await server.call(register, { body: { email: ' Van@Example.COM ', password } });
    const again = await signIn({ email: 'van@example.com\n', password });

    expect(again.account).toEqual(made.account);
    expect(decodeJwt(again.accessToken).sub).toBe(made.account.authSubject);
    const twin = server.call(register, { body: { email: 'VAN@example.com', password } });
    expect(await outcome(twin)).toBe('email_taken');
  });

  test('a password is stored only as Argon2id, however its accents were composed', async () => {
    const [email, password] = ['accents@example.com', 'Kühlschrank läuft'];
    await server.call(register, { body: { email, password: password.normalize('NFD') } });

    expect(await outcome(signIn({ email, password }))).toBe('accepted');
    const { rows } = await server.db.query('SELECT * FROM accounts WHERE email = $1', [email]);
    expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  });

  test('a wrong password and an unknown address cannot be told apart', async () => {
    const { email } = await server.addAccount();
    const answers = [email, 'nobody@example.com'].map(async (address) => {
      const answer = await server.send(login, { body: { email: address, password: 'guess' } });
      return [answer.status, await answer.json()];
    });
    expect(await answers[0]).toEqual(await answers[1]);
    expect(await answers[0]).toMatchObject([401, { code: 'wrong_credentials' }]);
  });

  test('parallel guesses through two servers do not get past the limit', async () => {
    const account = await server.addAccount();
    const second = await startServer(server.settings, { clock });
    const callers = [server, createApiCaller(second.url)];
    const body = { email: account.email, password: 'guess' };
    const outcomes = await Promise.all(
      Array.from({ length: 24 }, (_, n) => outcome(callers[n % 2].call(login, { body }))),
    ).finally(second.stop);

    expect(outcomes.filter((code) => code !== 'rate_limited')).toHaveLength(10);
    const refusal = await signIn(account).catch((error) => error);
    clock.shift(refusal.details.retryAfterS * 1000);
    expect(await outcome(signIn(account))).toBe('accepted');
  });

  test('right passwords do not use up the limit', async () => {
    const account = await server.addAccount();
    for (let n = 0; n < 12; n++) expect(await outcome(signIn(account))).toBe('accepted');
  });
});

describe('tokens', () => {
  test('an access token does not outlive its 15 minutes, and a refresh replaces it', async () => {
    const account = await server.addAccount();
    clock.shift(16 * MINUTE);
    expect(await access(account.accessToken)).toBe('unauthorized');
    expect(await access((await renew(account)).accessToken)).toBe('accepted');
  });

  test('a lost refresh reply signs nobody out', async () => {
    const account = await server.addAccount();
    await renew(account);
    const received = await renew(account);
    // The first request can also turn up after its repeat.
    await renew(account);
    expect(await access((await renew(received)).accessToken)).toBe('accepted');
  });

  test('a replayed old token ends that sign-in, and no other', async () => {
    const account = await server.addAccount();
    const otherPhone = await server.signIn(account);
    const newest = await renew(await renew(account));

    expect(await outcome(renew(account))).toBe('sign_in_ended');
    expect(await outcome(renew(newest))).toBe('sign_in_ended');
    expect(await access(newest.accessToken)).toBe('unauthorized');
    expect(await access(otherPhone.accessToken)).toBe('accepted');
  });

  test('a copied token cannot grow a second chain beside the owner’s', async () => {
    const account = await server.addAccount();
    const [owner, thief] = [await renew(account), await renew(account)];
    await renew(owner);
    expect(await outcome(renew(thief))).toBe('sign_in_ended');
  });

  test('a winter in storage does not end a sign-in, but over a year does', async () => {
    const account = await server.addAccount();
    clock.shift(240 * DAY);
    const spring = await renew(account);
    clock.shift(366 * DAY);
    expect(await outcome(renew(spring))).toBe('sign_in_ended');
  });

  test('no access is left after signing out, and signing out twice is harmless', async () => {
    const account = await server.addAccount();
    await server.call(logout, { body: account });
    await server.call(logout, { body: account });
    expect(await access(account.accessToken)).toBe('unauthorized');
    expect(await outcome(renew(account))).toBe('sign_in_ended');
  });

  test('a token that is unsigned, wrongly signed or of the other kind is refused', async () => {
    const { accessToken, refreshToken } = await server.addAccount();
    const claims = decodeJwt(accessToken);
    const forged = new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32));

    for (const token of [new UnsecuredJWT(claims).encode(), await forged, refreshToken]) {
      expect(await access(token)).toBe('unauthorized');
    }
    expect(await outcome(renew({ refreshToken: accessToken }))).toBe('sign_in_ended');
  });
});

describe('a forgotten password', () => {
  const newPassword = 'a brand new one';
  const reset = ({ email }, code) =>
    server.call(resetPassword, { body: { email, code, newPassword } });
  async function askForCode({ email }) {
    await server.call(requestPasswordReset, { body: { email } });
    return codeIn(await server.mailbox.take(email));
  }

  test('a reset leaves neither the old password, an old sign-in nor its code working', async () => {
    const account = await server.addAccount({ confirmed: false });
    const code = await askForCode(account);
    const signedIn = await reset(account, code);

    expect(signedIn.account.emailConfirmed).toBe(true);
    expect(await access(signedIn.accessToken)).toBe('accepted');
    expect(await outcome(signIn({ ...account, password: newPassword }))).toBe('accepted');
    expect(await outcome(signIn(account))).toBe('wrong_credentials');
    expect(await access(account.accessToken)).toBe('unauthorized');
    expect(await outcome(reset(account, code))).toBe('wrong_code');
  });

  test('neither a slip nor a second mail spoils the first code', async () => {
    const account = await server.addAccount();
    const first = await askForCode(account);
    await askForCode(account);
    expect(await outcome(reset(account, '00000000'))).toBe('wrong_code');
    expect(await outcome(reset(account, first))).toBe('accepted');
  });

  test('a code works for no other account, and not after 30 minutes', async () => {
    const [account, other] = [await server.addAccount(), await server.addAccount()];
    const code = await askForCode(account);
    await askForCode(other);
    expect(await outcome(reset(other, code))).toBe('wrong_code');
    clock.shift(31 * MINUTE);
    expect(await outcome(reset(account, code))).toBe('wrong_code');
  });

  test('a code cannot be found by guessing on', async () => {
    const account = await server.addAccount();
    const code = await askForCode(account);
    for (let n = 0; n < 10; n++) await outcome(reset(account, `0000000${n}`));
    expect(await outcome(reset(account, code))).toBe('rate_limited');
  });

  test('asking tells nothing of an address, and cannot flood it', async () => {
    for (const email of [(await server.addAccount()).email, 'stranger@example.com']) {
      const ask = () => outcome(server.call(requestPasswordReset, { body: { email } }));
      for (let n = 0; n < 5; n++) expect(await ask()).toBe('accepted');
      expect(await ask()).toBe('rate_limited');
    }
    expect(server.mailbox.messages.map(({ to }) => to)).not.toContain('stranger@example.com');
  });
});
