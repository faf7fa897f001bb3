import { range, type Registers } from '../profiles/fields';
import type { PlannedRead } from '../profiles/readPlan';
import type { Read } from '../protocol/description';
import { failedWith, ifUnserved, RefusalError } from './errors';
import type { UnitIdentity } from './unit';

type Lacks = NonNullable<UnitIdentity['lacks']>;

/** Unknown function, bad address and too many registers. Other refusals can pass. */
const LASTING_REFUSALS = [1, 2, 3];

interface Memory {
  lacks(): Lacks;
  remember(lacks: Lacks): void;
  /** The unit serves this register whatever its model. */
  marker(): number;
}

/** Runs planned reads, and learns which of them a unit does not serve. */
export function createBlockReader(memory: Memory) {
  /** A read that was answered once is never written off for a later silence. */
  const served = new Set<string>();

  /** The words, or how the unit showed that it lacks them. */
  async function attempt(read: Read, register: number, count: number) {
    const key = `${register}+${count}`;
    for (let silences = 0; silences < 2; silences++) {
      try {
        const words = await read(register, count);
        served.add(key);
        return words;
      } catch (error) {
        if (served.has(key)) throw error;
        if (error instanceof RefusalError && LASTING_REFUSALS.includes(error.code))
          return 'refused';
        if (!failedWith(error, 'timeout', 'garbled')) throw error;
      }
    }
    // The queue drained between the two, so the unit was there and answering other reads.
    return 'ignored';
  }

  async function longestServed(read: Read, { register, counts }: PlannedRead): Promise<number[]> {
    const learnt: Lacks = {};
    let words: number[] = [];
    for (const count of counts) {
      const key = `${register}+${count}`;
      const essential = count === counts.at(-1) && range(register, count).includes(memory.marker());
      if (memory.lacks()[key] && !essential) continue;
      const outcome = await (essential ? read(register, count) : attempt(read, register, count));
      if (Array.isArray(outcome)) {
        words = outcome;
        break;
      }
      learnt[key] = outcome;
    }
    if (Object.keys(learnt).length > 0) memory.remember({ ...memory.lacks(), ...learnt });
    return words;
  }

  return {
    async readInto(registers: Registers, read: Read, planned: PlannedRead): Promise<void> {
      const words = await longestServed(read, planned);
      for (const index of range(0, Math.max(...planned.counts))) {
        registers.set(planned.register + index, words[index] ?? null);
      }
    },

    /** A bad signal looks like being ignored, so such a read gets one more try a connection. */
    async retryIgnored(read: Read): Promise<void> {
      for (const [key, how] of Object.entries(memory.lacks())) {
        const [register = 0, count = 0] = key.split('+').map(Number);
        if (how !== 'ignored' || !(await read(register, count).catch(ifUnserved))) continue;
        const { [key]: _served, ...rest } = memory.lacks();
        memory.remember(rest);
      }
    },
  };
}
