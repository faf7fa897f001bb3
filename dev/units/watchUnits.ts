import type { Sample } from '@sunberth/core/device';
import { bytesToWords } from '@sunberth/core/link/frames';
import { openSession } from '@sunberth/core/link/session';
import type { Unit, UnitIdentity } from '@sunberth/core/link/unit';
import { createVirtualClock, type VirtualClock } from '../virtualClock';
import { createPeripheral } from './peripheral';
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
