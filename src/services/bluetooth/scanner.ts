import { SECOND, sleep, type Clock } from '@sunberth/core/clock';
import type { Advert, Radio, RadioFailure } from '@sunberth/core/link/radio';
import type { RadioAccess } from './radioAccess';
import { createRationedScan } from './rationedScan';
import type { ScanState } from './types';

export const SCAN_MS = 15 * SECOND;
/** Rows that changed places with every advert could not be tapped. */
const SORT_EVERY_MS = SECOND;
/** Android announces neither a new permission, nor Location, nor that it takes scans again. */
const RECHECK_MS = 3 * SECOND;

export const IDLE_SCAN: ScanState = { phase: 'idle', endsAt: 0, adverts: [] };

interface ScannerDependencies {
  radio: Radio;
  clock: Clock;
  access: RadioAccess;
  requestPermission: () => Promise<void>;
  onState: (state: ScanState) => void;
  /** Called once per radio and scan. */
  onFound: (radioId: string) => void;
}

const signalOf = (advert: Advert) => advert.rssi ?? -Number.MAX_SAFE_INTEGER;

export function createScanner(dependencies: ScannerDependencies) {
  const { radio, clock, access, requestPermission, onState, onFound } = dependencies;
  const radioScan = createRationedScan(radio, clock);
  let state = IDLE_SCAN;
  let run = new AbortController();
  let suspended = false;

  function publish(next: Partial<ScanState>) {
    state = { ...IDLE_SCAN, ...next };
    onState(state);
  }

  /** Ends whatever is going on, and gives the signal for what comes next. */
  function nextRun(): AbortSignal {
    run.abort();
    radioScan.leave();
    run = new AbortController();
    return run.signal;
  }

  async function fail(problem: RadioFailure) {
    const signal = nextRun();
    if (state.problem !== problem) publish({ phase: 'failed', problem });
    await sleep(clock, RECHECK_MS, signal);
    await scan(signal, { mayFailAgain: true });
  }

  async function scan(signal: AbortSignal, { mayFailAgain = false } = {}) {
    if (signal.aborted || suspended) return;
    const obstacle = await access.findObstacle();
    if (signal.aborted) return;
    if (obstacle) return void fail(obstacle);

    const endsAt = clock.now() + SCAN_MS;
    const seen = new Map<string, Advert>();
    const show = (phase: 'scanning' | 'done') => {
      const adverts = [...seen.values()].sort((a, b) => signalOf(b) - signalOf(a));
      publish({ phase, endsAt, adverts });
    };

    // A failure stays on screen until the scan has outlived it, so that it does not flicker.
    if (!mayFailAgain) show('scanning');
    radioScan.listen({
      onAdvert({ radioId, name, rssi }) {
        const before = seen.get(radioId);
        seen.set(radioId, { radioId, name: name ?? before?.name, rssi: rssi ?? before?.rssi });
        if (before) return;
        show('scanning');
        onFound(radioId);
      },
      onError: (error) => void fail(error.failure),
    });

    for (let left = SCAN_MS - SORT_EVERY_MS; left >= 0; left -= SORT_EVERY_MS) {
      await sleep(clock, SORT_EVERY_MS, signal);
      if (signal.aborted) return;
      show(left > 0 ? 'scanning' : 'done');
    }
    radioScan.leave();
  }

  function carryOn() {
    if (state.phase !== 'idle' && state.phase !== 'done') void scan(nextRun());
  }

  access.onChange(() => {
    radioScan.end();
    carryOn();
  });

  return {
    async start() {
      const signal = nextRun();
      publish({ phase: 'starting' });
      // A prompt that cannot open leaves the permission missing, which the scan then reports.
      await requestPermission().catch(() => {});
      await scan(signal);
    },
    stop() {
      nextRun();
      publish(IDLE_SCAN);
    },
    suspend() {
      suspended = true;
      nextRun();
      radioScan.end();
    },
    resume() {
      suspended = false;
      carryOn();
    },
  };
}
