import { episodeSchema, isActive, type Episode } from '@sunberth/core/alarms/episode';
import { SHORTEST_CLEAR_MS } from '@sunberth/core/alarms/rules';
import { z } from 'zod';

export const rowSchema = episodeSchema.extend({
  /** Nobody was watching when it ended, so `clearedAt` is only when it was last seen. */
  endUnseen: z.boolean().optional(),
});
export type AlarmRow = z.infer<typeof rowSchema>;

/** One watcher's account of an episode, and the last moment that it speaks for. */
interface Sighting {
  row: AlarmRow;
  until: number;
}

/** `heardAt` is when that watcher last heard the device. */
export const sightings = (rows: readonly AlarmRow[], heardAt = 0): Sighting[] =>
  rows.map((row) => ({ row, until: row.clearedAt ?? Math.max(heardAt, row.raisedAt) }));

const newestFirst = (a: Episode, b: Episode) => b.raisedAt - a.raisedAt || b.code - a.code;

/** Whoever saw the device last knows how the episode stands. */
function betterInformed(a: Sighting, b: Sighting): Sighting {
  if (a.until === b.until) return isActive(a.row) ? b : a;
  return a.until > b.until ? a : b;
}

/** Joins the sightings of each episode into one row. Newest first. */
export function joinSightings(all: Sighting[]): AlarmRow[] {
  const joined: Sighting[] = [];
  const lastByCode = new Map<number, Sighting>();

  for (const next of [...all].sort((a, b) => a.row.raisedAt - b.row.raisedAt)) {
    const last = lastByCode.get(next.row.code);
    if (last && (isActive(last.row) || next.row.raisedAt < last.until + SHORTEST_CLEAR_MS)) {
      const { raisedAt, value = next.row.value } = last.row;
      last.row = { ...betterInformed(last, next).row, raisedAt, value };
      last.until = Math.max(last.until, next.until);
    } else {
      const first = { ...next };
      joined.push(first);
      lastByCode.set(next.row.code, first);
    }
  }
  return joined.map(({ row }) => row).sort(newestFirst);
}
