import type { Advert } from '@sunberth/core/link/radio';
import {
  createConnection,
  type Connection,
  type ConnectionDependencies,
  type Outcome,
} from './connection';
import type { KnownRadio, LinkState } from './types';

const WEAK_SIGNAL_DBM = -85;
const SIGNS_OF_WEAK_SIGNAL: Outcome[] = ['unreachable', 'dropped', 'noAnswer'];

/** The radios that we keep connected, and those that the owner has just tapped. */
export function createConnections(
  dependencies: ConnectionDependencies,
  onLinks: (links: Record<string, LinkState>) => void,
) {
  const connections = new Map<string, Connection>();
  const states = new Map<string, LinkState>();
  const taps = new Set<{ radioId: string }>();
  let kept = new Set<string>();
  let awake = false;

  const publish = () => onLinks(Object.fromEntries(states));
  const isTapped = (radioId: string) => [...taps].some((tap) => tap.radioId === radioId);

  function add(known: KnownRadio): Connection {
    const connection = createConnection(dependencies, known, (state) => {
      if (connections.get(known.radioId) !== connection) return;
      states.set(known.radioId, state);
      publish();
    });
    connections.set(known.radioId, connection);
    if (awake) connection.start();
    return connection;
  }

  function letGoOfUnwanted() {
    for (const [radioId, connection] of connections) {
      if (kept.has(radioId) || isTapped(radioId)) continue;
      connections.delete(radioId);
      states.delete(radioId);
      connection.stop();
      publish();
    }
  }

  /** Android scans and dials in one queue, where radios out of range would hold the owner up. */
  function makeWay(forRadioId?: string) {
    for (const [radioId, connection] of connections) {
      if (radioId !== forRadioId && !isTapped(radioId)) connection.giveWay();
    }
  }

  function nextOutcome(connection: Connection, signal?: AbortSignal): Promise<Outcome> {
    return new Promise((resolve) => {
      const giveUp = () => settle('dropped');
      const settle = (outcome: Outcome) => {
        cancel();
        signal?.removeEventListener('abort', giveUp);
        resolve(outcome);
      };
      const cancel = connection.onOutcome(settle);
      signal?.addEventListener('abort', giveUp);
    });
  }

  return {
    makeWay,
    isAwake: () => awake,
    setAwake(next: boolean) {
      if (next === awake) return;
      awake = next;
      for (const connection of connections.values()) {
        if (awake) connection.start();
        else connection.stop();
      }
    },

    keep: (radios: KnownRadio[]) => {
      kept = new Set(radios.map(({ radioId }) => radioId));
      for (const known of radios) (connections.get(known.radioId) ?? add(known)).update(known);
      letGoOfUnwanted();
    },

    async connect({ radioId, name, rssi = 0 }: Advert, signal?: AbortSignal): Promise<Outcome> {
      if (signal?.aborted) return 'dropped';
      const connection = connections.get(radioId) ?? add({ radioId, units: [] });
      connection.update({ name });
      const present = connection.firstUnit();
      if (present) return present;

      const tap = { radioId };
      taps.add(tap);
      makeWay();
      connection.retryNow();
      const outcome = await nextOutcome(connection, signal);
      taps.delete(tap);
      if (typeof outcome !== 'string') kept.add(radioId);
      letGoOfUnwanted();
      const isWeak = rssi < WEAK_SIGNAL_DBM && SIGNS_OF_WEAK_SIGNAL.includes(outcome);
      return isWeak ? 'weakSignal' : outcome;
    },

    retryNow: (radioId?: string) => {
      if (radioId === undefined) return connections.forEach((each) => each.retryNow());
      const connection = connections.get(radioId);
      if (!connection || connection.firstUnit()) return;
      makeWay(radioId);
      connection.retryNow();
    },

    /** A radio that advertises is in range and free. */
    heardFrom: (radioId: string) => {
      if (states.get(radioId)?.problem !== 'notPaired') connections.get(radioId)?.retryNow();
    },

    reset: () => connections.forEach((connection) => connection.reset()),
  };
}
