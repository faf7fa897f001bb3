import type { PushMessage } from '@sunberth/core/api/notifications';
import { systemClock, type Cancel, type Clock } from '@sunberth/core/clock';
import type { Pool } from 'pg';
import { markConfirmed } from '../../server/accounts/accounts';
import { registerUnit, type UnitCredentials } from '../../server/devices/registry';
import { publishRelease } from '../../server/firmware/releases';
import type { MemoryCloud } from '../cloud/memoryCloud';
import type { UnitModel } from '../rig/models';
import type { makeFirmwareRelease } from '../units/firmwareImage';

/** A clock that can be held back, since a server takes no samples from before a binding. */
export interface BackendClock extends Clock {
  behindMs: number;
}

export function createBackendClock(): BackendClock {
  const clock = { ...systemClock, behindMs: 0, now: (): number => Date.now() - clock.behindMs };
  return clock;
}

/** What a world needs of the real server or the in-memory cloud, besides its routes. */
export interface Backend {
  url: string;
  clock: BackendClock;
  addUnit(unit: UnitModel): Promise<UnitCredentials>;
  confirmAccount(id: string): Promise<unknown>;
  publishFirmware(firmware: ReturnType<typeof makeFirmwareRelease>): Promise<unknown>;
  /** Only a backend with no outbox has it. */
  onPush?: (listener: (message: PushMessage) => void) => Cancel;
}

export const serverBackend = (url: string, db: Pool, clock: BackendClock): Backend => ({
  url,
  clock,
  async addUnit(unit) {
    const known = await db.query('SELECT FROM units WHERE serial = $1', [unit.serial]);
    if (!known.rowCount) await registerUnit(db, unit, unit);
    return unit;
  },
  confirmAccount: (id) => markConfirmed(db, id),
  publishFirmware: ({ image, release }) => publishRelease(db, image, release.notes),
});

export const cloudBackend = (cloud: MemoryCloud, clock: BackendClock): Backend => ({
  ...cloud,
  clock,
  addUnit: ({ model, type }) => Promise.resolve(cloud.addUnit(model, type)),
  confirmAccount: () => Promise.resolve(),
  publishFirmware: (firmware) => Promise.resolve(cloud.publishFirmware(firmware)),
});
