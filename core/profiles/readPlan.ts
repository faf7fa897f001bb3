import { spanOver, type Field, type Span } from './fields';
import { isInBlock, type Profile } from './profile';

/**
 * For each block with a wanted register, the reads to try until all are had: the whole of them, then
 * up to each earlier end, then each run of adjacent ones.
 */
export function planReads({ blocks }: Profile, registers: readonly number[]): Span[][] {
  const ascending = [...new Set(registers)].sort((one, other) => one - other);
  return blocks.flatMap((block) => {
    const wanted = ascending.filter((register) => isInBlock(register, block));
    const ends = [block.last, ...block.mayEndAt];
    const groups = ends.map((end) => wanted.filter((register) => register <= end));
    for (const register of wanted) {
      if (!wanted.includes(register - 1) || ends.includes(register - 1)) groups.push([]);
      groups.at(-1)?.push(register);
    }
    const spans = groups.filter(({ length }) => length > 0).map(spanOver);
    const distinct = new Map(spans.map((span) => [span.join(), span]));
    return wanted.length > 0 ? [[...distinct.values()]] : [];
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
