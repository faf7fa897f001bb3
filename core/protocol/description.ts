import { MAX_CHANNELS } from '../device';
import type { Read } from '../link/frames';
import { OWN_PROFILE_ID, type UnitIdentity } from '../link/unit';
import { range, setBits, wordsToText } from '../profiles/fields';
import {
  CHANNEL_NAMES,
  DESCRIPTION,
  DESCRIPTION_TEXTS,
  MAX_READ,
  OWN_ADDRESS,
  PROTOCOL_VERSION,
  WIRE_CAPABILITIES,
  WIRE_TYPES,
} from './registers';

/** The rows of a table of registers, in as few reads as fit. */
export async function readTable(
  read: Read,
  { register, each }: { register: number; each: number },
  rows: number,
) {
  const words: number[] = [];
  while (words.length < rows * each) {
    const count = Math.min(MAX_READ, rows * each - words.length);
    words.push(...(await read(register + words.length, count)));
  }
  return range(0, rows).map((row) => words.slice(row * each, (row + 1) * each));
}

/** What a unit says of itself. Undefined if it speaks a version of the protocol that we do not. */
export async function readDescription(read: Read): Promise<UnitIdentity | undefined> {
  const words = await read(DESCRIPTION.register, DESCRIPTION.count);
  const [protocolVersion, type = 0, capabilities = 0, channels = 0] = words;
  const textOf = (name: keyof typeof DESCRIPTION_TEXTS) =>
    wordsToText(words.slice(...DESCRIPTION_TEXTS[name]));
  const model = textOf('model');
  if (protocolVersion !== PROTOCOL_VERSION || !model) return undefined;

  const names = await readTable(read, CHANNEL_NAMES, Math.min(channels, MAX_CHANNELS));
  return {
    address: OWN_ADDRESS,
    profile: OWN_PROFILE_ID,
    type: WIRE_TYPES[type] ?? 'other',
    model,
    serial: textOf('serial'),
    firmwareVersion: textOf('version'),
    capabilities: setBits(capabilities).flatMap((bit) => WIRE_CAPABILITIES[bit] ?? []),
    channelNames: names.map((name) => wordsToText(name) ?? ''),
  };
}
