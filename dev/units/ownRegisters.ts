import { bytesToWords } from '@sunberth/core/link/frames';
import { range } from '@sunberth/core/profiles/fields';
import { SETTING_KINDS, type Setting } from '@sunberth/core/profiles/settings';
import * as map from '@sunberth/core/protocol/registers';
import type { OwnDescription, OwnState } from './ownState';

const SYSTEM_V = 12;

const padded = (words: number[], count: number) =>
  range(0, count).map((index) => words[index] ?? 0);
const toBits = (bits: number[]) => bits.reduce((word, bit) => word | (1 << bit), 0);

export function textWords(text: string, count: number): number[] {
  const bytes = new Uint8Array(2 * count);
  new TextEncoder().encodeInto(text, bytes);
  return bytesToWords(bytes);
}

function descriptionWords(unit: OwnDescription, version: string): number[] {
  const field = (text: string, [start, end]: readonly [number, number]) =>
    textWords(text, end - start);
  const head = [
    map.PROTOCOL_VERSION,
    map.WIRE_TYPES.indexOf(unit.type),
    toBits(unit.capabilities.map((name) => map.WIRE_CAPABILITIES.indexOf(name))),
    unit.channelNames.length,
  ];
  return [
    ...padded(head, map.DESCRIPTION_TEXTS.model[0]),
    ...field(unit.model, map.DESCRIPTION_TEXTS.model),
    ...field(unit.serial, map.DESCRIPTION_TEXTS.serial),
    ...field(version, map.DESCRIPTION_TEXTS.version),
  ];
}

const VALUE_SLOTS = (map.MAX_READ - 1 - map.FAULT_SLOTS.count) / 2;

function liveWords({ switches, faults, values }: OwnState): number[] {
  const measured = map.LIVE_VALUES.map(({ key, scale }) => {
    const value = values[key];
    return value === undefined ? undefined : Math.round(value / scale);
  });
  return [
    toBits(switches.flatMap((on, index) => (on ? index : []))),
    ...padded(faults, map.FAULT_SLOTS.count),
    ...range(0, VALUE_SLOTS)
      .map((slot) => measured[slot] ?? map.ABSENT_VALUE)
      .flatMap((raw) => [raw >>> 16, raw & 0xffff]),
  ];
}

const descriptorWords = ({ key, writable, scale, min, max, step, options = [] }: Setting) => [
  SETTING_KINDS[key].id,
  Number(writable),
  Math.round(Math.log10(1 / scale)),
  min,
  max,
  step,
  toBits(options.map(({ raw }) => raw)),
];

/** The words from `register` to the end of its area. */
export function wordsFrom(register: number, unit: OwnDescription, state: OwnState): number[] {
  const highestFirst: [number, () => number[]][] = [
    [map.SETTING_VALUES, () => state.settings.map(({ raw }) => raw)],
    [map.SETTING_DESCRIPTORS.register, () => state.settings.flatMap(descriptorWords)],
    [map.SETTINGS_HEADER, () => [state.settings.length, SYSTEM_V]],
    [map.SWITCH_STATES, () => liveWords(state)],
    [
      map.CHANNEL_NAMES.register,
      () => unit.channelNames.flatMap((name) => textWords(name, map.CHANNEL_NAMES.each)),
    ],
    [map.DESCRIPTION.register, () => descriptionWords(unit, state.firmwareVersion)],
    [map.SIGNATURE.register, () => [map.SIGNATURE.word]],
  ];
  const [start, words] = highestFirst.find(([first]) => register >= first) ?? [0, () => []];
  return words().slice(register - start);
}
