import { sleep, type Clock } from '../clock';
import type { Unit } from '../link/unit';

export const MIN_SOC_PCT = 30;
export const MIN_RSSI_DBM = -85;
const RSSI_READS = 3;
const RSSI_GAP_MS = 100;

export interface GateReadings {
  socPct?: number;
  rssi?: number;
}

export type Block = 'lowBattery' | 'batteryUnknown' | 'weakSignal' | 'signalUnknown';

/** Every reason that an update may not start. A missing reading is one. */
export function findBlocks({ socPct, rssi }: GateReadings): Block[] {
  const blocks: Block[] = [];
  if (socPct === undefined) blocks.push('batteryUnknown');
  else if (socPct < MIN_SOC_PCT) blocks.push('lowBattery');
  if (rssi === undefined) blocks.push('signalUnknown');
  else if (rssi < MIN_RSSI_DBM) blocks.push('weakSignal');
  return blocks;
}

/** A single reading swings by several dB, so this is the median; of two, the weaker. */
async function readSignal(unit: Unit, clock: Clock): Promise<number | undefined> {
  const readings: number[] = [];
  for (let read = 0; read < RSSI_READS; read++) {
    if (read > 0) await sleep(clock, RSSI_GAP_MS);
    const rssi = await unit.link.readRssi().catch(() => undefined);
    // Bluetooth stacks answer 0 or 127 when they have no reading.
    if (rssi !== undefined && rssi < 0) readings.push(rssi);
  }
  return readings.sort((a, b) => a - b)[(readings.length - 1) >> 1];
}

/** Asks the unit and the radio now. Nothing that was read earlier counts. */
export async function readGates(unit: Unit, clock: Clock): Promise<GateReadings> {
  const [sample, rssi] = await Promise.all([
    unit.refresh().catch(() => undefined),
    readSignal(unit, clock),
  ]);
  return { socPct: sample?.values.socPct, rssi };
}
