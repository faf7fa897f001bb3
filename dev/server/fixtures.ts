import type { AccountPreferences } from '@sunberth/core/api/accounts';
import type { Clock } from '@sunberth/core/clock';
import { typeOfModel } from '@sunberth/core/link/advertName';
import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { insertAccount, markConfirmed } from '../../server/accounts/accounts';
import { hashPassword } from '../../server/accounts/passwords';
import { createSessions } from '../../server/accounts/sessions';
import { transaction } from '../../server/database/pool';
import { bind } from '../../server/devices/binding';
import { registerUnit } from '../../server/devices/registry';
import { createApiCaller } from './apiCaller';

export const TEST_PASSWORD = 'sunny side up';
export const TEST_TOKEN_SECRET = 'for development and tests only, never deployed';

let passwordHash: Promise<string> | undefined;

interface AccountOptions extends Partial<AccountPreferences> {
  email?: string;
  confirmed?: boolean;
}

export type Fixtures = ReturnType<typeof createFixtures>;

/** Makes accounts and units with the server's own code, but past its rate limits and mail. */
export function createFixtures({ url, db, clock }: { url: string; db: Pool; clock: Clock }) {
  const sessions = createSessions({ db, clock, tokenSecret: TEST_TOKEN_SECRET });

  /** A new sign-in, as on another phone. Its access token lasts 15 minutes by `clock`. */
  async function signIn({ id }: { id: string }) {
    const tokens = await sessions.start(db, id);
    return { ...tokens, ...createApiCaller(url, tokens.accessToken) };
  }

  async function addAccount(options: AccountOptions = {}) {
    const { email = `${randomUUID()}@example.com`, confirmed = true, ...preferences } = options;
    const { id } = await insertAccount(db, {
      email,
      passwordHash: await (passwordHash ??= hashPassword(TEST_PASSWORD)),
      createdAt: new Date(clock.now()),
      preferences,
    });
    if (confirmed) await markConfirmed(db, id);
    return { id, email, password: TEST_PASSWORD, ...(await signIn({ id })) };
  }

  /** A registered unit that nobody owns. */
  async function addUnit(model = 'CU4', type = typeOfModel(model) ?? 'other') {
    const credentials = await registerUnit(db, { model, type });
    return { ...credentials, ...createApiCaller(url, credentials.secret) };
  }

  /** A registered unit, bound to the account. `id` is its device id. */
  async function addDevice(
    owner: { id: string },
    { model = 'CU4', nickname = 'Camper', boundAt = clock.now() } = {},
  ) {
    const unit = await addUnit(model);
    const binding = {
      accountId: owner.id,
      serial: unit.serial,
      nickname,
      boundAt: new Date(boundAt),
    };
    return { ...unit, id: String(await transaction(db, (client) => bind(client, binding))) };
  }

  return { signIn, addAccount, addUnit, addDevice };
}
