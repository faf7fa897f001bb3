import {
  activeEpisodes,
  runRules,
  watchSchema,
  withEpisode,
  withoutCode,
} from '@sunberth/core/alarms/engine';
import { episodeSchema, isActive, type Episode } from '@sunberth/core/alarms/episode';
import { DEFAULT_LEVELS, levelsSchema } from '@sunberth/core/alarms/levels';
import { ruleFor } from '@sunberth/core/alarms/rules';
import { MINUTE } from '@sunberth/core/clock';
import { CLOUD_INTERVAL_MS, FRESH_INTERVALS, type Sample } from '@sunberth/core/device';
import { z } from 'zod';
import { joinSightings, rowSchema, sightings, type AlarmRow } from './rows';

const KEPT_PAST = 200;
/** After this long without a sample, the phone cannot say what happened meanwhile. */
const UNWATCHED_MS = 15 * MINUTE;

const cloudAlarmsSchema = z.object({
  /** The binding that these came from. */
  id: z.string(),
  /** Added to the server's times, which all of these are, to give the phone's. */
  skewMs: z.number(),
  judgedAt: z.number(),
  active: z.array(episodeSchema),
  /** The server's list from its newest on, with none left out. */
  listed: z.array(episodeSchema),
  hasOlder: z.boolean(),
});
export type CloudAlarms = z.infer<typeof cloudAlarmsSchema>;

/** All that this phone knows of one device's alarms. */
export const ledgerSchema = z.object({
  watch: watchSchema,
  /** The time of the last Bluetooth sample. */
  heardAt: z.number(),
  /** From our own rules and the unit's log, newest first. */
  past: z.array(rowSchema),
  levels: levelsSchema,
  /** When the owner chose the levels here, until the server has them. */
  unsentSince: z.number().optional(),
  cloud: cloudAlarmsSchema.optional(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = { watch: [], heardAt: 0, past: [], levels: DEFAULT_LEVELS };

function cloudSightings({ active, listed, judgedAt, skewMs }: CloudAlarms) {
  const inPhoneTime = [...active, ...listed.filter((episode) => !isActive(episode))].map(
    ({ raisedAt, clearedAt, ...rest }) => ({
      ...rest,
      raisedAt: raisedAt + skewMs,
      clearedAt: clearedAt === undefined ? undefined : clearedAt + skewMs,
    }),
  );
  return sightings(inPhoneTime, judgedAt + skewMs);
}

/** One row per episode, whoever saw it. */
export const rowsOf = ({ watch, heardAt, past, cloud }: Ledger): AlarmRow[] =>
  joinSightings([
    ...sightings([...activeEpisodes(watch), ...past], heardAt),
    ...(cloud ? cloudSightings(cloud) : []),
  ]);

const withPast = (ledger: Ledger, rows: AlarmRow[]): Ledger =>
  rows.length === 0
    ? ledger
    : { ...ledger, past: joinSightings(sightings([...ledger.past, ...rows])).slice(0, KEPT_PAST) };

/** Closes those of our episodes that ended while this phone was away. */
export function endUnseen(ledger: Ledger, isOver: (code: number) => boolean): Ledger {
  return activeEpisodes(ledger.watch)
    .filter(({ code }) => isOver(code))
    .reduce(
      (rest, episode) =>
        withPast({ ...rest, watch: withoutCode(rest.watch, episode.code) }, [
          { ...episode, clearedAt: Math.max(rest.heardAt, episode.raisedAt), endUnseen: true },
        ]),
      ledger,
    );
}

const isFine = (code: number, sample: Sample, { levels }: Ledger) =>
  ruleFor(code)?.judge(sample, levels) === 'fine';

/** With the cloud out of touch, only Bluetooth samples can clear what it raised. */
function takeOverFromCloud(ledger: Ledger, sample: Sample): Ledger {
  const { cloud, watch } = ledger;
  if (!cloud) return ledger;
  const judgedAt = cloud.judgedAt + cloud.skewMs;
  const ours = activeEpisodes(watch);
  const isOrphan = ({ code }: Episode) => ruleFor(code) && !ours.some((own) => own.code === code);
  const outOfTouch = sample.at - judgedAt > FRESH_INTERVALS * CLOUD_INTERVAL_MS;
  if (!outOfTouch || !cloud.active.some(isOrphan)) return ledger;

  return rowsOf(ledger)
    .filter((row) => isActive(row) && isOrphan(row))
    .reduce(
      (rest, row) =>
        isFine(row.code, sample, rest)
          ? withPast(rest, [{ ...row, clearedAt: judgedAt, endUnseen: true }])
          : { ...rest, watch: withEpisode(rest.watch, row) },
      ledger,
    );
}

export function withSample(before: Ledger, sample: Sample): Ledger {
  let ledger = before;
  if (sample.at - ledger.heardAt > UNWATCHED_MS) {
    ledger = endUnseen(ledger, (code) => isFine(code, sample, before));
  } else if (sample.at < ledger.heardAt) {
    // The clock was set back, and a delay under way would last until it caught up.
    ledger = { ...ledger, watch: activeEpisodes(ledger.watch).reduce(withEpisode, []) };
  }
  ledger = takeOverFromCloud(ledger, sample);

  const { watch, episodes } = runRules(ledger.watch, [sample], ledger.levels);
  const cleared = episodes.filter((episode) => !isActive(episode));
  return withPast({ ...ledger, watch, heardAt: sample.at }, cleared);
}

/** The unit's own log knows what happened while nobody was connected, and when a fault began. */
export function withUnitLog(ledger: Ledger, log: Episode[]): Ledger {
  const watch = log
    .filter((episode) => isActive(episode) && ruleFor(episode.code))
    .reduce(withEpisode, ledger.watch);
  const cleared = log.filter((episode) => !isActive(episode));
  return withPast({ ...ledger, watch }, cleared);
}
