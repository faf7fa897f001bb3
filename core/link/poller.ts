import { SECOND, type Cancel, type Clock } from '../clock';
import { BLE_INTERVAL_MS } from '../device';
import { failedWith, RefusalError, RequestError } from './errors';
import { IDLE_MS } from './queue';

/** Even when a round takes longer than the interval, the search gets a turn. */
const SHORTEST_REST_MS = IDLE_MS + 100;
/** Asking a quiet unit holds the link for a whole time-out, so it is seldom done while others need it. */
const QUIET_RETRY_MS = 10 * SECOND;
const QUIET_AFTER_MISSES = 2;
const SILENCE_MS = 15 * SECOND;

interface Target {
  poll: () => Promise<unknown>;
  misses: number;
  triedAt: number;
}

interface PollerOptions {
  clock: Clock;
  isSearching: () => boolean;
  /** No unit has answered for a long time. Called once for each such silence. */
  onSilent: () => void;
}

/** A unit that refuses is still there. A listener's own error is raised, but must not end polling. */
function isMiss(error: Error): boolean {
  if (!(error instanceof RequestError || error instanceof RefusalError)) void Promise.reject(error);
  return failedWith(error, 'timeout', 'garbled', 'silent');
}

/** Polls the units behind one radio in turn, a round every 2 s. */
export function createPoller({ clock, isSearching, onSilent }: PollerOptions) {
  const targets: Target[] = [];
  const pauses = new Set<symbol>();
  let cancelTimer: Cancel | undefined;
  let running = false;
  let stopped = false;
  let silentMs = 0;

  const isHeld = () => stopped || pauses.size > 0;
  const isQuiet = ({ misses }: Target) => misses >= QUIET_AFTER_MISSES;

  /** The one quiet unit that gets a try in this round, if any. */
  function quietUnitDue(): Target | undefined {
    const [longest] = targets.filter(isQuiet).sort((one, other) => one.triedAt - other.triedAt);
    const linkIsFree = targets.every(isQuiet) && !isSearching();
    const hasWaited = longest && Math.abs(clock.now() - longest.triedAt) >= QUIET_RETRY_MS;
    return linkIsFree || hasWaited ? longest : undefined;
  }

  async function pollAll(): Promise<void> {
    const due = quietUnitDue();
    for (const target of targets) {
      if (isHeld() || (isQuiet(target) && target !== due)) continue;
      const missed = await target.poll().then(() => false, isMiss);
      target.misses = missed ? target.misses + 1 : 0;
      target.triedAt = clock.now();
    }
  }

  async function round(): Promise<void> {
    if (running || isHeld() || targets.length === 0) return;
    cancelTimer?.();
    running = true;
    const startedAt = clock.now();
    await pollAll();
    running = false;
    if (isHeld()) return;

    const tookMs = Math.max(0, clock.now() - startedAt);
    const restMs = Math.max(SHORTEST_REST_MS, BLE_INTERVAL_MS - tookMs);
    cancelTimer = clock.after(restMs, () => void round());

    const before = silentMs;
    silentMs = targets.every(({ misses }) => misses > 0) ? before + tookMs + restMs : 0;
    if (before < SILENCE_MS && silentMs >= SILENCE_MS) onSilent();
  }

  return {
    /** The first poll is at once, or at the end of the round under way. */
    add(poll: Target['poll']): void {
      targets.push({ poll, misses: 0, triedAt: 0 });
      void round();
    },
    pause: (): Cancel => {
      const pause = Symbol();
      pauses.add(pause);
      cancelTimer?.();
      return () => {
        if (pauses.delete(pause)) void round();
      };
    },
    stop(): void {
      stopped = true;
      cancelTimer?.();
    },
  };
}
