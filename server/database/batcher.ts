import { ApiError } from '@sunberth/core/api/errors';
import { setTimeout } from 'node:timers/promises';
import { isDatabaseUnavailable } from './pool';

interface Options<Item, Result> {
  /** Gives one result for each item, in order. If it rejects, it must have changed nothing. */
  run: (items: Item[]) => Promise<Result[]>;
  /** How many batches may run at once. Each takes a connection. */
  lanes: number;
  /** A batch takes no further item once it weighs this much. */
  fullAt: number;
  weigh?: (item: Item) => number;
  /** Small batches start at least this far apart, so a middling load stays cheap. */
  spacingMs?: number;
  /** Past this many waiting items, more are refused. */
  maxWaiting: number;
}

/** This many items never wait for the spacing, so it does not cap the throughput. */
const WORTH_A_TRIP = 100;

interface Waiter<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Lets many requests share one trip to the database. A batch is whatever came since the last
 * one began, so a lone request waits for nothing and batches grow with the load.
 */
export function createBatcher<Item, Result>(options: Options<Item, Result>) {
  const { run, lanes, fullAt, weigh = () => 1, spacingMs = 0, maxWaiting } = options;
  const waiting: Waiter<Item, Result>[] = [];
  let busyLanes = 0;
  let lastStart = -Infinity;

  function takeBatch() {
    let weight = 0;
    const last = waiting.findIndex(({ item }) => (weight += weigh(item)) >= fullAt);
    return waiting.splice(0, last < 0 ? waiting.length : last + 1);
  }

  async function settle(batch: Waiter<Item, Result>[]): Promise<void> {
    try {
      const results = await run(batch.map(({ item }) => item));
      results.forEach((result, index) => batch[index]?.resolve(result));
    } catch (error) {
      if (batch.length === 1 || isDatabaseUnavailable(error)) {
        for (const { reject } of batch) reject(error);
        return;
      }
      // Halving finds the item at fault, so that it fails alone.
      const half = batch.length >> 1;
      await settle(batch.slice(0, half));
      await settle(batch.slice(half));
    }
  }

  async function runLane() {
    while (waiting.length > 0) {
      const earlyMs = lastStart + spacingMs - performance.now();
      if (earlyMs >= 1 && waiting.length < WORTH_A_TRIP) {
        await setTimeout(earlyMs);
      } else {
        lastStart = performance.now();
        await settle(takeBatch());
      }
    }
    busyLanes--;
  }

  return (item: Item) =>
    new Promise<Result>((resolve, reject) => {
      if (waiting.length >= maxWaiting) {
        return reject(new ApiError('overloaded', undefined, { retryAfterS: 5 }));
      }
      waiting.push({ item, resolve, reject });
      if (busyLanes === lanes) return;
      busyLanes++;
      setImmediate(() => void runLane());
    });
}
