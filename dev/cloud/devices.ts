import {
  bindDevice,
  getTelemetry,
  listDevices,
  type BoundDevice,
  type Telemetry,
} from '@sunberth/core/api/devices';
import { ApiError } from '@sunberth/core/api/errors';
import { postReport } from '@sunberth/core/api/reports';
import { SECOND } from '@sunberth/core/clock';
import { sampleSchema } from '@sunberth/core/device';
import { checkSerial } from '../../server/devices/binding';
import type { Memory, MemoryDevice } from './memory';

export function mountDevices({ serve, clock, units, devices }: Memory): void {
  let lastId = 0;
  const withSerial = <T extends { serial: string }>(all: Map<string, T>, wanted: string) =>
    [...all.values()].find(({ serial }) => serial === wanted);

  function latest({ id, samples }: MemoryDevice): Telemetry | null {
    const newest = samples.at(-1);
    if (!newest) return null;
    const { at, intervalMs, ...readings } = newest;
    return {
      ...readings,
      deviceId: String(id),
      ts: new Date(at).toISOString(),
      ageMs: clock.now() - at,
      intervalS: intervalMs / SECOND,
      source: 'cloud',
    };
  }

  const describe = (device: MemoryDevice): BoundDevice => ({
    ...device.unit,
    id: String(device.id),
    nickname: device.nickname,
    boundAt: device.boundAt.toISOString(),
    lastSeenAt: latest(device)?.ts ?? null,
    telemetry: latest(device),
  });

  serve(listDevices, ({ user }) =>
    [...devices.values()].filter(({ accountId }) => accountId === user.accountId).map(describe),
  );

  serve(bindDevice, ({ user: { accountId }, body }) => {
    const serial = checkSerial(body.serial);
    const unit = withSerial(units, serial);
    if (!unit) throw new ApiError('unknown_serial');
    const bound = withSerial(devices, serial);
    if (bound && bound.accountId !== accountId) throw new ApiError('already_bound');
    const binding = bound ?? { id: ++lastId, boundAt: new Date(clock.now()), samples: [] };
    const device = { ...binding, accountId, unit, serial, nickname: body.nickname };
    devices.set(String(device.id), device);
    return describe(device);
  });

  serve(getTelemetry, ({ params }) => {
    const device = devices.get(params.id);
    return device ? latest(device) : null;
  });

  serve(postReport, ({ unit: { serial }, body }) => {
    Object.assign(withSerial(units, serial) ?? {}, body.description);
    const device = withSerial(devices, serial);
    const kept = body.samples.filter(({ at }) => device && at >= device.boundAt.getTime());
    if (device) {
      const intervalMs = body.intervalS * SECOND;
      const fresh = kept.map((sample) => ({ ...sampleSchema.parse(sample), intervalMs }));
      const byTime = new Map([...fresh, ...device.samples].map((sample) => [sample.at, sample]));
      device.samples = [...byTime.values()].sort((a, b) => a.at - b.at);
    }
    return { serverTime: clock.now(), kept: kept.length };
  });
}
