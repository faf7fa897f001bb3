import type { DeviceType } from '../device';
import type { ValueKey } from '../values';
import type { Field, Span } from './fields';
import type { SettingSpec } from './settings';

/** Registers that one request may span. */
export interface Block {
  first: number;
  last: number;
  /** Earlier registers at which it ends on some firmware, the highest first. */
  mayEndAt: number[];
}

export const block = (first: number, last = first, ...mayEndAt: number[]): Block => ({
  first,
  last,
  mayEndAt,
});

export const isInBlock = (register: number, { first, last }: Block) =>
  register >= first && register <= last;

export interface DayTotals {
  solarWh?: number;
  /** All that a charger with several sources delivered. */
  chargeWh?: number;
  loadWh?: number;
  /** The highest charging power. */
  peakW?: number;
}

export interface DailyLogTable {
  /** 0 if the log starts with today, 1 if with yesterday. */
  firstDaysAgo: 0 | 1;
  capacity: number;
  daysRun?: Field;
  /** The requests for one day. */
  reads(daysAgo: number): Span[];
  /** Takes their words. Undefined for a day that holds no record. */
  decode(words: number[]): DayTotals | undefined;
}

export type RefusalReason =
  'unsupported' | 'outOfRange' | 'readOnly' | 'busy' | 'locked' | 'failed';

/** What differs on some models of a map. A value set to undefined is not reported there. */
interface Variant {
  /** Phones store it, so it never changes. */
  id: string;
  model?: RegExp;
  radioName?: RegExp;
  values?: Profile['values'];
  faults?: Profile['faults'];
}

/** All that the app knows about one register map. */
export interface Profile {
  /** Phones store it, so it never changes. */
  id: string;
  type: DeviceType;
  /** Where such units usually answer, the likeliest first. */
  addresses: number[];
  /** Adjacent registers that tell this map from all others. */
  signature: Field<boolean>;
  model?: Field<string>;
  /** Needed where two maps share a signature. */
  modelPattern?: RegExp;
  /** Stands for the model on a unit that names none. */
  family: string;
  version?: Field<string>;
  ownAddress?: Field;
  /** The first of four registers that every such unit serves. */
  marker: number;
  /** In reading order. They hold every register of the values, faults and settings. */
  blocks: Block[];
  values: Partial<Record<ValueKey, Field>>;
  faults: Field<number[]>[];
  switches?: Field<boolean[]>;
  settings: SettingSpec[];
  /** The nominal voltage as the unit states it. Needed with settings stored per 12 V. */
  systemV?: Field;
  /** Whether a battery dictates the charge voltages. */
  bmsLinked?: Field<boolean>;
  /** Exception codes that mean something else than on most units. */
  refusals?: Record<number, RefusalReason>;
  dailyLog?: DailyLogTable;
  variants?: Variant[];
}
