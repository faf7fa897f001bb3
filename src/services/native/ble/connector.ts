import { SECOND, type Clock } from '@sunberth/core/clock';
import type { Radio, RadioLink } from '@sunberth/core/link/radio';
import { Platform } from 'react-native';
import type { BleManager } from 'react-native-ble-plx';
import { createTurns, type InTurn } from '../../turns';
import { createAttempt, type Attempt } from './attempt';
import { toRadioError } from './errors';
import { prepareLink } from './link';

const CONNECT_TIMEOUT_MS = 8 * SECOND;
const RELEASE_TIMEOUT_MS = 3 * SECOND;

interface Connection {
  attempt: Attempt;
  link: Promise<RadioLink>;
  released: Promise<void>;
}

export function createConnector(manager: () => BleManager, clock: Clock): Radio['connect'] {
  const latest = new Map<string, Connection>();
  // Android dials one radio at a time, but counts each time-out from the call. Without turns, a
  // radio out of range would use up the time of every one behind it.
  const inTurn: InTurn = Platform.OS === 'android' ? createTurns() : (job) => job();

  /** Android rejects when the radio is gone already, and iOS when it was still dialling. */
  const hangUp = (radioId: string) =>
    manager()
      .cancelDeviceConnection(radioId)
      .catch(() => {});

  function open(radioId: string, before: Promise<void> | undefined): Connection {
    const attempt = createAttempt(clock);
    let dialling: Promise<unknown> | undefined;

    async function dial() {
      const device = await manager().connectToDevice(radioId, { timeout: CONNECT_TIMEOUT_MS });
      // On Android the library asks for the state before it dials, and a hang-up can overtake it.
      if (attempt.hasEnded()) await hangUp(radioId);
      return device;
    }

    async function release() {
      await before;
      if (!dialling) return;
      await createAttempt(clock)
        .within(RELEASE_TIMEOUT_MS, () => Promise.allSettled([hangUp(radioId), dialling]))
        .catch(() => {});
    }
    const released = new Promise<void>(attempt.onEnd).then(release);

    async function establish(): Promise<RadioLink> {
      await before;
      const device = await inTurn(() =>
        attempt.within(CONNECT_TIMEOUT_MS + SECOND, () => (dialling = dial())),
      ).catch((error: unknown) => {
        throw toRadioError(error, 'unreachable');
      });
      return {
        ...(await prepareLink(attempt, device)),
        close() {
          attempt.end();
          return released;
        },
      };
    }

    const link = establish().catch((error: unknown) => {
      attempt.end();
      throw toRadioError(error, 'dropped');
    });
    return { attempt, link, released };
  }

  return async (radioId, signal) => {
    // On Android, connecting to a connected radio would first disconnect it.
    const before = latest.get(radioId);
    const connection =
      before && !before.attempt.hasEnded() ? before : open(radioId, before?.released);
    latest.set(radioId, connection);

    const giveUp = connection.attempt.end;
    if (signal?.aborted) giveUp();
    signal?.addEventListener('abort', giveUp);
    try {
      return await connection.link;
    } finally {
      signal?.removeEventListener('abort', giveUp);
    }
  };
}
