import { range, type Registers } from '../profiles/fields';
import type { PlannedRead } from '../profiles/readPlan';
import { failedWith, ifUnserved, RefusalError } from './errors';
import type { Read } from './frames';
import type { UnitIdentity } from './unit';

type Lacks = NonNullable<UnitIdentity['lacks']>;

/** Unknown function, bad address and too many registers. Other refusals can pass. */
const LASTING_REFUSALS = [1, 2, 3];
/** A bad signal looks like being ignored, so a suspicion is checked in idle time before it counts. */
const SILENCES_TO_SUSPECT = 2;
const SILENCES_TO_CONFIRM = 3;

interface BlockReaderOptions {
  lacks: () => Lacks;
  remember: (lacks: Lacks) => void;
  /** The unit serves this register whatever its model. */
  marker: () => number;
  readWhenIdle: Read;
}

const keyOf = (register: number, count: number) => `${register}+${count}`;

/** Runs planned reads, and learns which of them a unit does not serve. */
export function createBlockReader({ lacks, remember, marker, readWhenIdle }: BlockReaderOptions) {
  /** A read that was answered once is never written off for a later silence. */
  const served = new Set<string>();
  const suspected = new Set<string>();

  /** The queue drains between tries, so "ignored" means that the unit answered other reads. */
  async function attempt(read: Read, register: number, count: number, tries: number) {
    const key = keyOf(register, count);
    for (let silences = 0; silences < tries; silences++) {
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
    return 'ignored';
  }

  async function checkSuspicion(register: number, count: number): Promise<void> {
    const key = keyOf(register, count);
    suspected.add(key);
    const outcome = await attempt(readWhenIdle, register, count, SILENCES_TO_CONFIRM).catch(
      () => undefined,
    );
    suspected.delete(key);
    if (typeof outcome === 'string') remember({ ...lacks(), [key]: outcome });
  }

  async function readUnlessLacking(read: Read, register: number, count: number) {
    const key = keyOf(register, count);
    if (lacks()[key] || suspected.has(key)) return undefined;
    const outcome = await attempt(read, register, count, SILENCES_TO_SUSPECT);
    if (outcome === 'refused') remember({ ...lacks(), [key]: outcome });
    if (outcome === 'ignored') void checkSuspicion(register, count);
    return Array.isArray(outcome) ? outcome : undefined;
  }

  return {
    /** What is only suspected to be lacking is left unknown. */
    async readInto(registers: Registers, read: Read, { register, counts }: PlannedRead) {
      let words: number[] | undefined;
      for (const count of counts) {
        const essential = count === counts.at(-1) && range(register, count).includes(marker());
        words ??= await (essential
          ? read(register, count)
          : readUnlessLacking(read, register, count));
      }
      const inDoubt = counts.some(
        (count) => count > (words?.length ?? 0) && !lacks()[keyOf(register, count)],
      );
      for (const index of range(0, inDoubt ? (words?.length ?? 0) : Math.max(...counts))) {
        registers.set(register + index, words?.[index] ?? null);
      }
    },

    /** Silence is never proof, so an ignored read gets one more try on each connection. */
    async retryIgnored(): Promise<void> {
      for (const [key, how] of Object.entries(lacks())) {
        const [register = 0, count = 0] = key.split('+').map(Number);
        if (how !== 'ignored' || !(await readWhenIdle(register, count).catch(ifUnserved))) continue;
        const { [key]: _served, ...rest } = lacks();
        remember(rest);
      }
    },
  };
}
