import type { Sample } from '../device';
import { isPlausible, VALUE_KEYS, type Values } from '../values';
import { decodeField, range, type Registers } from './fields';
import { isInBlock, type Profile } from './profile';

/** What the registers say. A block with one implausible value is not trusted for any. */
export function decodeSample(profile: Profile, read: Registers): Omit<Sample, 'at'> {
  let registers = read;
  let values = decodeValues(profile, registers);
  const suspect = VALUE_KEYS.flatMap((key) => {
    const value = values[key];
    return value === undefined || isPlausible(key, value)
      ? []
      : (profile.values[key]?.registers ?? []);
  });
  if (suspect.length > 0) {
    registers = withoutBlocksOf(suspect, profile, registers);
    values = decodeValues(profile, registers);
  }

  const faults = decodeFaults(profile, registers);
  const switches = profile.switches && decodeField(profile.switches, registers);
  return { values, ...(faults && { faults }), ...(switches && { switches }) };
}

function decodeValues(profile: Profile, registers: Registers): Values {
  const values: Values = {};
  for (const key of VALUE_KEYS) {
    const field = profile.values[key];
    const value = field && decodeField(field, registers);
    if (value !== undefined) values[key] = value;
  }
  return values;
}

function withoutBlocksOf(suspect: number[], { blocks }: Profile, registers: Registers): Registers {
  const trusted = new Map(registers);
  for (const block of blocks) {
    if (!suspect.some((register) => isInBlock(register, block))) continue;
    for (const register of range(block.first, block.last - block.first + 1))
      trusted.delete(register);
  }
  return trusted;
}

/** Known only if every fault register that the unit has was read, since a part would clear the rest. */
function decodeFaults(profile: Profile, registers: Registers): number[] | undefined {
  const lists = profile.faults
    .filter((field) => field.registers.every((register) => registers.get(register) !== null))
    .map((field) => decodeField(field, registers));
  if (lists.length === 0 || lists.includes(undefined)) return undefined;
  return [...new Set(lists.flatMap((codes) => codes ?? []))];
}
