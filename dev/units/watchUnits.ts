import type { Sample } from '@sunberth/core/device';
import { bytesToWords } from '@sunberth/core/link/frames';
import { openSession } from '@sunberth/core/link/session';
import { unitIdentitySchema, type Unit, type UnitIdentity } from '@sunberth/core/link/unit';
import { createVirtualClock, type VirtualClock } from '../virtualClock';
import { createOwnUnit, type OwnUnitOptions } from './ownUnit';
import { createPeripheral } from './peripheral';
import { sampleUnit } from './sampleDumps';
import type { SimulatedUnit } from './simulatedUnit';

interface WatchOptions {
  clock?: VirtualClock;
  known?: UnitIdentity[];
  radioName?: string;
  packetBytes?: number;
}

/** Runs the app's real session against simulated units, and notes all that happens. */
export function watchUnits(units: SimulatedUnit[], options: WatchOptions = {}) {
  const { clock = createVirtualClock(), known = [], radioName, packetBytes } = options;
  const found: Unit[] = [];
  const samples: (Sample & { address: number })[] = [];
  const requests: {
    at: number;
    address?: number;
    fn?: number;
    register?: number;
    operand?: number;
  }[] = [];
  const silences: number[] = [];

  const listener: SimulatedUnit = {
    answer(frame) {
      const [register, operand] = bytesToWords(frame.subarray(2));
      requests.push({ at: clock.now(), address: frame[0], fn: frame[1], register, operand });
      return undefined;
    },
  };
  const peripheral = createPeripheral({ clock, units: [listener, ...units], packetBytes });
  const session = openSession({
    link: peripheral.connect(),
    clock,
    radioName,
    known,
    onUnit: (unit) => found.includes(unit) || found.push(unit),
    onSample: (unit, sample) => samples.push({ ...sample, address: unit.identity.address }),
    onSilent: () => silences.push(clock.now()),
  });

  const latest = (address: number) => samples.filter((sample) => sample.address === address).at(-1);
  return { clock, peripheral, session, found, samples, latest, requests, silences };
}

export async function watchFor(ms: number, units: SimulatedUnit[], options?: WatchOptions) {
  const watch = watchUnits(units, options);
  await watch.clock.advance(ms);
  return watch;
}

/** The identities as the phone stores and loads them. */
export const stored = ({ found }: { found: Unit[] }) =>
  found.map(({ identity }) => unitIdentitySchema.parse(JSON.parse(JSON.stringify(identity))));

/** Loses the replies to reads that start at these registers, while the set holds them. */
export const losing = (unit: SimulatedUnit, lost: Set<unknown>): SimulatedUnit => ({
  answer: (frame) => (lost.has(bytesToWords(frame)[1]) ? undefined : unit.answer(frame)),
});

/** A session with one unit of our protocol, by default a CU4, that has given its first sample. */
export function watchOwnUnit(options: Partial<OwnUnitOptions> & WatchOptions = {}) {
  const clock = options.clock ?? createVirtualClock();
  const device = createOwnUnit({
    type: 'cu4',
    model: 'CU4',
    serial: 'CU4-SDS1-Q55K-PG1Q-MB4H',
    ...options,
    clock,
  });
  device.state.values = { socPct: 78, batteryV: 13.4 };
  return watchOne(device, { ...options, clock });
}

/** The same for one of the sample stock units. */
export const watchStockUnit = (...sample: Parameters<typeof sampleUnit>) =>
  watchOne(sampleUnit(...sample));

export async function watchOne<Device extends SimulatedUnit>(
  device: Device,
  options?: WatchOptions,
) {
  const watch = watchUnits([device], options);
  for (let step = 0; step < 300 && watch.samples.length === 0; step++)
    await watch.clock.advance(100);
  const [unit] = watch.found;
  if (!unit) throw new Error('The unit was not found');
  return { ...watch, device, unit };
}
