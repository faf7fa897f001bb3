import { DAY_INDEX, dumpSchema, type Dump } from '@sunberth/core/link/dump';
import { ANY_ADDRESS } from '@sunberth/core/link/frames';
import { range } from '@sunberth/core/profiles/fields';
import { answerFrame, EXCEPTIONS } from './modbusServer';
import type { SimulatedUnit } from './simulatedUnit';

const PRODUCT_TYPE = 0x000b;
const BATTERY_TYPE = 0xe004;
const USER_TYPE = 0;
const VOLTAGES = range(0xe005, 10);
const BMS_LINK = 0xe215;
const SET_BY_BMS = range(0xe007, 3);

/** Tenths of a volt per 12 V. The sealed row is a real Rover's; the others are typical. */
const SEALED = [160, 155, 146, 144, 138, 132, 126, 120, 111, 106];
const FLOODED = [160, 155, 148, 146, 138, 132, 126, 120, 111, 106];
const GEL = [160, 155, 142, 142, 138, 132, 126, 120, 111, 106];
const LITHIUM = [150, 146, 144, 144, 136, 132, 126, 120, 111, 106];

export interface StockUnit extends SimulatedUnit {
  address: number;
  registers: Map<number, number>;
  /** The daily log, from today back. */
  days: number[][];
}

/** The units of a register dump. Throws a `ZodError` if it is not one. */
export const replayDump = (json: unknown): StockUnit[] =>
  dumpSchema.parse(json).units.map(createStockUnit);

export function createStockUnit(dump: Dump['units'][number]): StockUnit {
  const registers = new Map(
    Object.entries(dump.registers).flatMap(([start, words]) =>
      words.map((word, index) => [Number(start) + index, word] as const),
    ),
  );
  const logged = dump.days?.flat() ?? [];
  const days = range(0, Math.floor(logged.length / DAY_INDEX.words)).map((day) =>
    logged.slice(day * DAY_INDEX.words, (day + 1) * DAY_INDEX.words),
  );

  function replyAddress(asked: number): number | undefined {
    if (asked !== ANY_ADDRESS || !dump.answersAt255)
      return asked === unit.address ? asked : undefined;
    // As captured: chargers answer from 255, and batteries from their own address.
    return registers.has(5042) ? unit.address : ANY_ADDRESS;
  }

  function read(register: number, count: number) {
    const day = count === DAY_INDEX.words ? unit.days[register - DAY_INDEX.register] : undefined;
    return day ?? range(register, count).map((each) => registers.get(each));
  }

  function loadPreset(type: number): void {
    const isHybrid = ((registers.get(PRODUCT_TYPE) ?? 0) & 0xff) !== 0;
    const leadAcid = isHybrid ? [SEALED, FLOODED, GEL] : [FLOODED, SEALED, GEL];
    (leadAcid[type - 1] ?? LITHIUM).forEach((tenths, index) => {
      registers.set(BATTERY_TYPE + 1 + index, isHybrid ? Math.min(tenths, 155 - index) : tenths);
    });
  }

  function write(register: number, value: number): number | undefined {
    if (!registers.has(register)) return EXCEPTIONS.badAddress;
    const ignored =
      (VOLTAGES.includes(register) && registers.get(BATTERY_TYPE) !== USER_TYPE) ||
      (SET_BY_BMS.includes(register) && Boolean(registers.get(BMS_LINK)));
    if (!ignored) registers.set(register, value);
    if (register === BATTERY_TYPE && value !== USER_TYPE) loadPreset(value);
    return undefined;
  }

  const bank = { replyAddress, read, write, silentWhenUnknown: dump.silentWhenUnknown };
  const unit: StockUnit = {
    address: dump.address,
    registers,
    days,
    answer: (frame) => answerFrame(bank, frame),
  };
  return unit;
}
