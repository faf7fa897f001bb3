import { login, register } from '@sunberth/core/api/accounts';
import { bindDevice, listDevices } from '@sunberth/core/api/devices';
import { isApiError } from '@sunberth/core/api/errors';
import { postReport } from '@sunberth/core/api/reports';
import { DAY, MINUTE, SECOND } from '@sunberth/core/clock';
import { PAST_STEP_MS } from '../rig/past';
import type { RigUnit } from '../rig/rigUnit';
import { createApiCaller } from '../server/apiCaller';
import { TEST_PASSWORD } from '../server/fixtures';
import type { Backend } from './backend';

export const TEST_LOGIN = { email: 'owner@example.com', password: TEST_PASSWORD };
const BATCH_MS = 10 * DAY;

async function signIn({ url }: Backend, body: typeof TEST_LOGIN) {
  const { accessToken } = await createApiCaller(url).call(login, { body });
  return createApiCaller(url, accessToken);
}

async function createOwner(backend: Backend, body: typeof TEST_LOGIN, units: RigUnit[]) {
  const { account, accessToken } = await createApiCaller(backend.url).call(register, { body });
  await backend.confirmAccount(account.id);
  const { call } = createApiCaller(backend.url, accessToken);
  for (const { serial, label } of units) {
    await call(bindDevice, { body: { serial, nickname: label } });
  }
}

/**
 * Makes an account that has owned these units since their past began, and has them report that
 * past. An account that is there already keeps its devices, and gets only the samples it lacks.
 */
export async function seedOwner(backend: Backend, units: RigUnit[], credentials = TEST_LOGIN) {
  const { clock } = backend;
  const now = clock.now();
  const since = Math.min(now, ...units.map(({ past }) => (past[0]?.at ?? Infinity) - MINUTE));
  async function asOf(time: number, work: () => Promise<unknown>) {
    clock.behindMs = Math.max(0, now - time);
    await work().finally(() => (clock.behindMs = 0));
  }

  const owner = await signIn(backend, credentials).catch(async (error: unknown) => {
    if (!isApiError(error, 'wrong_credentials')) throw error;
    await asOf(since, () => createOwner(backend, credentials, units));
    return signIn(backend, credentials);
  });
  const devices = await owner.call(listDevices, {});
  const deviceOf = (unit: RigUnit) => devices.find(({ serial }) => serial === unit.serial);

  async function report(unit: RigUnit, from: number) {
    const device = deviceOf(unit);
    const after = Math.max(from, device?.telemetry ? Date.parse(device.telemetry.ts) : 0);
    const samples = unit.past.filter(({ at }) => at > after && at <= from + BATCH_MS);
    if (!device || samples.length === 0) return;
    const body = { sentAt: clock.now(), intervalS: PAST_STEP_MS / SECOND, samples };
    await createApiCaller(backend.url, unit.secret).call(postReport, { body });
  }
  for (let from = since; from < now; from += BATCH_MS) {
    await asOf(from + BATCH_MS, () => Promise.all(units.map((unit) => report(unit, from))));
  }

  return { ...credentials, ...owner, deviceId: (unit: RigUnit) => deviceOf(unit)?.id };
}
