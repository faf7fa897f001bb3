import type { Dump } from '@sunberth/core/link/dump';
import { textWords } from './ownRegisters';
import { createStockUnit } from './stockUnit';

type UnitDump = Dump['units'][number];

const zeros = (count: number) => Array<number>(count).fill(0);
const name = (model: string) => textWords(model, 8);

const CHARGER_SETTINGS = {
  0xe001: [3000, 200, 0xff00, 2],
  0xe005: [160, 155, 146, 144, 138, 132, 126, 120, 111, 106, 0, 5, 120, 120, 30, 3],
  0xe01d: [17, 10, 5],
};
/** Today's ten figures, three counts of days, then lifetime amp-hours and watt-hours. */
const CHARGER_COUNTERS = {
  0x010b: [126, 144, 2100, 450, 290, 58, 48, 16, 666, 210],
  0x0115: [3, 0, 2, 0, 5200, 0, 900, 1, 4464, 0, 12_000],
};

/** One healthy unit for each stock table, by the table's id. The values are made up. */
const SAMPLES = {
  controller: (address = 16) => ({
    address,
    registers: {
      0x000a: [
        0x1828,
        0x1400,
        ...name('  RNG-CTRL-RVR40'),
        1,
        0x0204,
        1,
        0,
        0x1234,
        0x5678,
        address,
      ],
      0x0100: [82, 133, 1510, 0x1b19, 133, 150, 20, 184, 1120, 201, 0],
      0x0120: [0x8002, 0, 0],
      ...CHARGER_COUNTERS,
      ...CHARGER_SETTINGS,
    },
    days: [
      [126, 144, 2100, 450, 290, 58, 48, 16, 666, 210],
      [125, 144, 2300, 470, 315, 61, 90, 30, 1240, 395],
      [124, 138, 900, 450, 120, 58, 22, 29, 300, 380],
    ],
  }),
  dcdc: (address = 96) => ({
    address,
    registers: {
      0x000a: [0x0c32, 0, ...name('RBC50D1S-G7'), 1, 4, 1, 0, 0, 1, address],
      0x0100: [64, 134, 3000, 0x1f19, 139, 2230, 310, 200, 550, 420, 0],
      0x0120: [8, 0, 0],
      ...CHARGER_COUNTERS,
      ...CHARGER_SETTINGS,
    },
  }),
  battery: (address = 48) => ({
    address,
    registers: {
      5000: [4, 33, 34, 33, 33, ...zeros(12)],
      5017: [3, 200, 190, 180, 990, ...zeros(12)],
      5042: [520, 133, 0, 63_000, 1, 34_464, 12, 148, 100, 5000],
      5106: [0x000e, 0x8000],
      5110: name('20240117'),
      5122: [...name('RBT100LFP12S-G1'), ...textWords('0018', 2)],
      5223: [address],
    },
  }),
  hybridInverter: (address = 1) => ({
    address,
    registers: {
      0x000a: [0, 4],
      0x0014: [818, 0, 200, 0, 0, 0, address],
      0x0100: [55, 531, 0xff9c, 215, 0, 0, 0, 1800, 30, 540, 0, 1, 0, 0, 531, 1750, 12, 210],
      0x0204: zeros(4),
      0x0210: [5],
      0x0212: [0, 0, 0, 0, 2300, 9, 5000, 9, 0, 175, 197, 0, 0, 3, 310, 355, 340],
      0x0232: [0],
      0xe001: [800, 100, 48, 0, 150, 146, 144, 144, 136, 130, 128, 124, 122, 116],
      0xe01b: [124],
      0xe022: [135],
      0xe204: [2, 400, 0, 0, 2300, 5000, 800, 0, 0, 0, 0, 2, 1, 0, 0, 0, 0, 0],
      0xf000: [41, 38, 12, 44, 45, 30, 27],
      0xf01c: [35, 36, 33, 40, 37, 34, 31],
      0xf02f: [13, 9, ...zeros(7), 4464, 1, 52_975, 0],
    },
  }),
  renogyInverter: (address = 32) => ({
    address,
    registers: {
      4000: [1200, 900, 1195, 100, 6000, 524, 410, 0, 0, 5998],
      4109: [address],
      4311: name('RIV4835CSH1S'),
      4327: [71, 0xff38, 800, 50, 400, 1, 1048],
      4398: [0, 0, 0, 0, 0, 0, 0, 4, 0, 0, 10, 115, 120],
      4441: [1],
    },
  }),
};

type SampleId = keyof typeof SAMPLES;

/** A sample unit with changes. `registers` overwrites words, and `without` removes single ones. */
export function sampleDump(
  id: SampleId,
  changes: Partial<UnitDump> & { without?: number[] } = {},
): UnitDump {
  const { without = [], ...overrides } = changes;
  const sample: UnitDump = SAMPLES[id](changes.address);
  const words = [sample.registers, changes.registers ?? {}]
    .flatMap((runs) => Object.entries(runs))
    .flatMap(([start, run]) =>
      run.map((word, index): [number, number[]] => [Number(start) + index, [word]]),
    )
    .filter(([register]) => !without.includes(register));
  return { answersAt255: true, ...sample, ...overrides, registers: Object.fromEntries(words) };
}

export const sampleUnit = (...sample: Parameters<typeof sampleDump>) =>
  createStockUnit(sampleDump(...sample));
