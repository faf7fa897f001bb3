import type { Field } from './fields';
import { isInBlock, type Profile } from './profile';

export interface PlannedRead {
  register: number;
  /** The count to ask for, then the shorter ones to fall back on. */
  counts: number[];
}

/** One read for each block that holds a wanted register, and no longer than needed. */
export function planReads({ blocks }: Profile, registers: readonly number[]): PlannedRead[] {
  return blocks.flatMap((block) => {
    const wanted = registers.filter((register) => isInBlock(register, block));
    if (wanted.length === 0) return [];
    const first = Math.min(...wanted);
    const last = Math.max(...wanted);
    const earlierEnds = block.mayEndAt?.filter((end) => end >= first && end < last) ?? [];
    return { register: first, counts: [last, ...earlierEnds].map((end) => end - first + 1) };
  });
}

const registersOf = (fields: (Field<unknown> | undefined)[]) =>
  fields.flatMap((field) => field?.registers ?? []);

export const liveRegisters = ({ marker, values, faults, switches }: Profile) => [
  marker,
  ...registersOf([...Object.values(values), ...faults, switches]),
];

/** The settings, and what it takes to tell their true volts. */
export const settingsRegisters = ({ settings, systemV, bmsLinked, values }: Profile) => [
  ...settings.map(({ register }) => register),
  ...registersOf([systemV, bmsLinked, values.batteryV]),
];
