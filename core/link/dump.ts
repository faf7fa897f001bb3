import { z } from 'zod';
import { range, type Registers } from '../profiles/fields';
import { otherProfile, profileOf, PROFILES } from '../profiles/profiles';
import { liveRegisters, settingsRegisters } from '../profiles/readPlan';
import { readDescription } from '../protocol/description';
import { readOwnSettings } from '../protocol/ownSettings';
import { DESCRIPTION, DESCRIPTION_TEXTS } from '../protocol/registers';
import { ifUnserved } from './errors';
import { ANY_ADDRESS, type Read } from './frames';
import { readField } from './identify';
import { speaksOurProtocol, type Unit } from './unit';

/** A charger's daily log: reading ten words here plus N gives the day N days ago. */
export const DAY_INDEX = { register: 0xf000, words: 10 };
const DAYS_SHARED = 7;

const wordsSchema = z.array(z.int().min(0).max(0xffff)).max(0x10000);

/** What an owner sends with a bug report, and what we replay to reproduce it. */
export const dumpSchema = z.object({
  /** The start of the advertised name, which tells some battery models apart. */
  radioName: z.string().optional(),
  units: z
    .array(
      z.object({
        address: z.int().min(1).max(ANY_ADDRESS),
        answersAt255: z.boolean().optional(),
        silentWhenUnknown: z.boolean().optional(),
        /** The words from each decimal start address on. */
        registers: z.record(z.string().regex(/^\d{1,5}$/), wordsSchema),
        days: z.array(z.union([wordsSchema.element, wordsSchema])).optional(),
      }),
    )
    .refine(
      (units) => new Set(units.map(({ address }) => address)).size === units.length,
      'Two units have the same address',
    ),
});
export type Dump = z.infer<typeof dumpSchema>;

/** Every register that the app reads from this unit, without its serial. */
export async function readDump(unit: Unit): Promise<Dump> {
  const { identity } = unit;
  const profile = profileOf(identity);
  const registers = await unit.readAll(
    [...liveRegisters(profile), ...settingsRegisters(profile)],
    'background',
  );
  const days: number[][] = [];
  const record: Read = async (register, count) => {
    const words = await unit.read(register, count, 'background');
    if (register >= DAY_INDEX.register && count === DAY_INDEX.words) days.push(words);
    else words.forEach((word, index) => registers.set(register + index, word));
    return words;
  };

  // No stock table names the serial's registers, so they are never read.
  for (const { signature, model, version, ownAddress } of profile === otherProfile
    ? PROFILES
    : [profile]) {
    for (const field of [signature, model, version, ownAddress])
      await readField<unknown>(record, field);
  }
  if (speaksOurProtocol(identity)) {
    await readDescription(record);
    await readOwnSettings({ read: record });
    const [start, end] = DESCRIPTION_TEXTS.serial;
    for (const register of range(DESCRIPTION.register + start, end - start))
      registers.set(register, 0);
  }
  const { dailyLog } = profile;
  const dayReads =
    dailyLog && range(dailyLog.firstDaysAgo, DAYS_SHARED).flatMap((day) => dailyLog.reads(day));
  for (const request of dayReads ?? []) {
    if (!(await record(...request).catch(ifUnserved))) break;
  }

  return {
    // The rest of the name is the radio's own number.
    radioName: unit.radioName?.match(/^(BT-TH|[A-Z]+)/)?.[0],
    units: [
      {
        address: identity.address,
        answersAt255: identity.address === ANY_ADDRESS,
        silentWhenUnknown: Object.values(unit.identity.lacks ?? {}).includes('ignored'),
        registers: toRuns(registers),
        ...(days.length > 0 && { days }),
      },
    ],
  };
}

function toRuns(registers: Registers): Record<string, number[]> {
  const runs: Record<string, number[]> = {};
  let run: number[] = [];
  for (const [register, word] of [...registers].sort(([one], [other]) => one - other)) {
    if (word === null) continue;
    if (typeof registers.get(register - 1) !== 'number') run = runs[register] = [];
    run.push(word);
  }
  return runs;
}
