import { range, type Registers, type Span } from '../profiles/fields';
import { failedWith, ifUnserved, RefusalError } from './errors';
import type { Read } from './frames';
import type { UnitIdentity } from './unit';

type Lacks = NonNullable<UnitIdentity['lacks']>;

/** Unknown function, bad address, too long (twice) and not permitted. Other refusals can pass. */
const LASTING_REFUSALS = [1, 2, 3, 10, 11];
/** A bad signal looks like being ignored, so a suspicion is checked in idle time before it counts. */
const SILENCES_TO_CONFIRM = 4;

interface BlockReaderOptions {
  lacks: () => Lacks;
  remember: (lacks: Lacks) => void;
  /** The unit serves this register whatever its model. */
  marker: () => number;
  readWhenIdle: Read;
}

const keyOf = (span: Span) => span.join('+');

/** Runs planned reads, and learns which of them a unit does not serve. */
export function createBlockReader({ lacks, remember, marker, readWhenIdle }: BlockReaderOptions) {
  /** A read that was answered once is never written off for a later silence. */
  const served = new Set<string>();
  const suspected = new Set<string>();
  /** A unit that has answered nothing is absent, which says nothing of what it lacks. */
  let hasAnswered = false;

  /** The queue drains between tries, so "ignored" means that the unit answered other reads. */
  async function attempt(read: Read, span: Span, tries: number) {
    for (let silences = 0; silences < tries; silences++) {
      try {
        const words = await read(...span);
        served.add(keyOf(span));
        hasAnswered = true;
        return words;
      } catch (error) {
        if (served.has(keyOf(span))) throw error;
        if (error instanceof RefusalError && LASTING_REFUSALS.includes(error.code))
          return 'refused';
        if (!failedWith(error, 'timeout', 'garbled')) throw error;
      }
    }
    return 'ignored';
  }

  async function checkSuspicion(span: Span): Promise<void> {
    const key = keyOf(span);
    suspected.add(key);
    const outcome = await attempt(readWhenIdle, span, SILENCES_TO_CONFIRM).catch(() => undefined);
    suspected.delete(key);
    if (typeof outcome === 'string' && hasAnswered) remember({ ...lacks(), [key]: outcome });
  }

  /**
   * One reading of the unit, block by block. A poll is `hurried`: it repeats nothing, and once it
   * has met a silence and has something to show, it leaves unproven reads to the next poll.
   */
  function startPass(read: Read, { hurried }: { hurried: boolean }) {
    const registers: Registers = new Map();
    let metSilence = false;

    async function readUnlessLacking(span: Span) {
      const key = keyOf(span);
      const canWait = hurried && metSilence && registers.size > 0 && !served.has(key);
      if (lacks()[key] || suspected.has(key) || canWait) return [];
      const outcome = await attempt(read, span, hurried ? 1 : 2);
      if (outcome === 'refused') remember({ ...lacks(), [key]: outcome });
      if (outcome === 'ignored') void checkSuspicion(span);
      metSilence ||= outcome === 'ignored';
      return Array.isArray(outcome) ? outcome : [];
    }

    async function readBlock(spans: Span[]): Promise<void> {
      const holding = (register: number) =>
        spans.filter(([first, count]) => register >= first && register < first + count);
      const missing = (span: Span) => range(...span).filter((each) => !registers.has(each));
      const essential = holding(marker()).at(-1);
      if (essential) served.add(keyOf(essential));

      for (const span of spans) {
        if (missing(span).length === 0) continue;
        const words = await readUnlessLacking(span);
        words.forEach((word, index) => registers.set(span[0] + index, word));
      }
      // What is only suspected to be lacking is left unknown.
      for (const register of spans.flatMap(missing)) {
        if (holding(register).every((span) => lacks()[keyOf(span)])) registers.set(register, null);
      }
    }

    return { registers, readBlock };
  }

  /** Silence is never proof, so an ignored read gets one more try on each connection. */
  async function retryIgnored(): Promise<void> {
    for (const [key, how] of Object.entries(lacks())) {
      const [register = 0, count = 0] = key.split('+').map(Number);
      if (how !== 'ignored' || !(await readWhenIdle(register, count).catch(ifUnserved))) continue;
      const { [key]: _served, ...rest } = lacks();
      remember(rest);
    }
  }

  return { startPass, retryIgnored };
}
