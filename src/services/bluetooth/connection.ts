import { MINUTE, SECOND, sleep, type Clock } from '@sunberth/core/clock';
import { RadioError, type Radio, type RadioLink } from '@sunberth/core/link/radio';
import { openSession } from '@sunberth/core/link/session';
import type { Unit } from '@sunberth/core/link/unit';
import { createNanoEvents, type Emitter } from 'nanoevents';
import type { RadioAccess } from './radioAccess';
import type {
  BluetoothEvents,
  BluetoothProblem,
  ConnectedUnit,
  KnownRadio,
  LinkState,
} from './types';

const FIRST_RETRY_MS = SECOND / 2;
const LONGEST_RETRY_MS = 15 * SECOND;
/** Each try opens the system's passkey dialog again. */
const PAIRING_RETRY_MS = 2 * MINUTE;

export type Outcome = ConnectedUnit | BluetoothProblem;
export type Connection = ReturnType<typeof createConnection>;

export interface ConnectionDependencies {
  radio: Radio;
  clock: Clock;
  access: RadioAccess;
  events: Emitter<BluetoothEvents>;
}

/** Keeps one radio connected, between `start` and `stop`. */
export function createConnection(
  { radio, clock, access, events }: ConnectionDependencies,
  known: KnownRadio,
  onState: (state: LinkState) => void,
) {
  const { radioId } = known;
  const outcomes = createNanoEvents<{ outcome: (outcome: Outcome) => void }>();
  let run: AbortController | undefined;
  let finished = Promise.resolve();
  let stage: 'waiting' | 'dialling' | 'linked' = 'waiting';
  let firstUnit: ConnectedUnit | undefined;
  let problem: BluetoothProblem | undefined;
  let failures = 0;
  let failedAt = 0;

  /** Reads the units behind the link until it ends, and gives the reason. */
  function serve(link: RadioLink, signal: AbortSignal): Promise<BluetoothProblem> {
    const connected = (unit: Unit) => ({ radioId, radioName: known.name, unit });
    stage = 'linked';
    return new Promise((resolve) => {
      const session = openSession({
        link,
        clock,
        radioName: known.name,
        known: known.units,
        onUnit(unit) {
          const found = connected(unit);
          problem = undefined;
          if (!firstUnit) onState({ phase: 'connected' });
          firstUnit ??= found;
          events.emit('unit', found);
          outcomes.emit('outcome', found);
        },
        onSample(unit, sample) {
          failures = 0;
          events.emit('sample', connected(unit), sample);
        },
        onSilent: () => end('noAnswer'),
      });
      let open = true;
      function end(reason: BluetoothProblem) {
        if (!open) return;
        open = false;
        stage = 'waiting';
        firstUnit = undefined;
        signal.removeEventListener('abort', drop);
        session.close();
        events.emit('closed', radioId);
        resolve(reason);
      }
      const drop = () => end('dropped');
      signal.addEventListener('abort', drop);
      link.onClosed(drop);
    });
  }

  async function tryOnce(signal: AbortSignal) {
    let link: RadioLink | undefined;
    let cause: BluetoothProblem | undefined;
    try {
      cause = await access.findObstacle();
      if (!cause && !signal.aborted) {
        stage = 'dialling';
        onState({ phase: 'connecting', problem });
        link = await radio.connect(radioId, signal);
        if (!signal.aborted) cause = await serve(link, signal);
      }
    } catch (error) {
      cause = error instanceof RadioError ? error.failure : 'unreachable';
    }
    stage = 'waiting';
    if (cause && !signal.aborted) {
      problem = cause;
      failures += 1;
      failedAt = clock.now();
      onState({ phase: 'waiting', problem });
      outcomes.emit('outcome', cause);
    }
    await link?.close();
  }

  const retryMs = () =>
    problem === 'notPaired'
      ? PAIRING_RETRY_MS - Math.abs(clock.now() - failedAt)
      : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

  /** Ends what is under way, and tries again once the radio has been let go. */
  function restart(afterMs: number) {
    run?.abort();
    const { signal } = (run = new AbortController());
    finished = finished.then(async () => {
      for (let wait = afterMs; !signal.aborted; wait = retryMs()) {
        if (wait > 0) await sleep(clock, wait, signal);
        if (!signal.aborted) await tryOnce(signal);
      }
    });
  }

  return {
    firstUnit: () => firstUnit,
    onOutcome: (listener: (outcome: Outcome) => void) => outcomes.on('outcome', listener),
    /** What the next link starts from. */
    update(next: Partial<KnownRadio>) {
      known = { radioId, name: next.name ?? known.name, units: next.units ?? known.units };
    },
    start() {
      if (run) return;
      failures = 0;
      // Closing the passkey dialog can count as coming back to the app, and must not reopen it.
      if (problem !== 'notPaired') problem = undefined;
      restart(problem ? retryMs() : 0);
    },
    stop() {
      run?.abort();
      run = undefined;
      onState({ phase: 'waiting', problem });
    },
    /** Starts afresh, because the phone's Bluetooth went off or came on. */
    reset() {
      failures = 0;
      problem = undefined;
      if (run) restart(0);
    },
    retryNow() {
      failures = 0;
      if (run && stage === 'waiting') restart(0);
    },
    /** Goes to the back of the phone's queue. */
    giveWay() {
      if (run && stage === 'dialling') restart(FIRST_RETRY_MS);
    },
  };
}
