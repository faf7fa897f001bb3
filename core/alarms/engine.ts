import { z } from 'zod';
import type { Sample } from '../device';
import type { Episode } from './episode';
import type { Levels } from './levels';
import { deviceFaultRule, isDeviceFault, RULES, type Rule } from './rules';

const concernSchema = z.discriminatedUnion('phase', [
  z.object({ phase: z.literal('suspected'), code: z.int(), since: z.number() }),
  z.object({
    phase: z.literal('raised'),
    code: z.int(),
    raisedAt: z.number(),
    value: z.number().optional(),
    fineSince: z.number().optional(),
  }),
]);

/** What the rules remember of one device. A healthy device's is empty. */
export const watchSchema = z.array(concernSchema).readonly();
export type Watch = z.infer<typeof watchSchema>;

interface Outcome {
  /** The very array that was handed in when nothing changed, so that nothing need be stored. */
  watch: Watch;
  /** Each episode that these samples raised or cleared, once, as it stands after the last. */
  episodes: Episode[];
}

/**
 * Runs one device's new samples, oldest first, through every rule. The result does not depend on
 * how the samples are split between calls.
 */
export function runRules(watch: Watch, samples: readonly Sample[], levels: Levels): Outcome {
  const outcome: Outcome = { watch, episodes: [] };
  for (const sample of samples) {
    for (const rule of RULES) apply(rule, sample, levels, outcome);
    if (outcome.watch.length === 0 && !sample.faults?.length) continue;
    const codes = new Set([...outcome.watch.map(({ code }) => code), ...(sample.faults ?? [])]);
    for (const code of codes) {
      if (isDeviceFault(code)) apply(deviceFaultRule(code), sample, levels, outcome);
    }
  }
  for (const concern of outcome.watch) {
    if (concern.phase === 'raised' && !wasRaisedIn(watch, concern)) {
      outcome.episodes.push(episodeOf(concern));
    }
  }
  return outcome;
}

/** The episodes that are under way. */
export const activeEpisodes = (watch: Watch): Episode[] =>
  watch.flatMap((concern) => (concern.phase === 'raised' ? [episodeOf(concern)] : []));

export const withoutCode = (watch: Watch, code: number): Watch =>
  watch.filter((concern) => concern.code !== code);

/** Takes over an episode that was raised elsewhere, so that later samples can clear it. */
export const withEpisode = (watch: Watch, { code, raisedAt, value }: Episode): Watch => [
  ...withoutCode(watch, code),
  { phase: 'raised', code, raisedAt, value },
];

const episodeOf = ({ code, raisedAt, value }: Episode): Episode => ({ code, raisedAt, value });

const wasRaisedIn = (watch: Watch, { code, raisedAt }: Episode) =>
  watch.some((old) => old.code === code && old.phase === 'raised' && old.raisedAt === raisedAt);

function apply(rule: Rule, sample: Sample, levels: Levels, outcome: Outcome): void {
  const verdict = rule.judge(sample, levels);
  if (verdict === 'unknown' || (verdict !== 'bad' && outcome.watch.length === 0)) return;

  const { code } = rule;
  const { at } = sample;
  const before = outcome.watch.find((concern) => concern.code === code);
  let after = before;

  if (before?.phase === 'raised') {
    const fineSince = verdict === 'fine' ? (before.fineSince ?? at) : undefined;
    if (fineSince !== undefined && at - fineSince >= rule.clearAfterMs) {
      // After a clock was set back, it would otherwise end before it began.
      const clearedAt = Math.max(fineSince, before.raisedAt);
      outcome.episodes.push({ ...episodeOf(before), clearedAt });
      after = undefined;
    } else if (fineSince !== before.fineSince) {
      after = { ...before, fineSince };
    }
  } else if (verdict === 'bad') {
    after =
      at - (before?.since ?? at) >= rule.raiseAfterMs
        ? { phase: 'raised', code, raisedAt: at, value: rule.reading?.(sample.values) }
        : (before ?? { phase: 'suspected', code, since: at });
  } else if (verdict === 'fine') {
    // Only the clearing level ends a suspicion, or a wobble round the level would never raise.
    after = undefined;
  }

  if (after === before) return;
  outcome.watch = [...withoutCode(outcome.watch, code), ...(after ? [after] : [])];
}
