import { z } from 'zod';
import { SECOND } from './clock';
import { VALUE_KEYS } from './values';

export const deviceTypeSchema = z.enum([
  'cu2',
  'cu4',
  'inverter',
  'charge_controller',
  'bms',
  'other',
]);
export type DeviceType = z.infer<typeof deviceTypeSchema>;

export const capabilitySchema = z.enum([
  'switches',
  'params_write',
  'history',
  'firmware_ble',
  'wifi',
]);
export type Capability = z.infer<typeof capabilitySchema>;

export const isControlUnit = (type: DeviceType) => type === 'cu2' || type === 'cu4';

export const MAX_CHANNELS = 16;

/** What one unit measured at one moment, whichever way it travelled. */
export const sampleSchema = z.object({
  /** When it was measured, in milliseconds since the Unix epoch. */
  at: z.number(),
  values: z.partialRecord(z.enum(VALUE_KEYS), z.number()),
  /** Each channel's state, by index from 0. */
  switches: z.array(z.boolean()).max(MAX_CHANNELS).optional(),
  /** Alarm codes of the faults that the unit itself reports. Absent means unknown, not none. */
  faults: z.array(z.int()).optional(),
});
export type Sample = z.infer<typeof sampleSchema>;

export const BLE_INTERVAL_MS = 2 * SECOND;
export const CLOUD_INTERVAL_MS = 30 * SECOND;
/** A sample stands for the present for this many reporting intervals, and is stale after. */
export const FRESH_INTERVALS = 3;
/** A command that no read-back has confirmed in this time has failed, and must not run later. */
export const COMMAND_TIMEOUT_MS = 5 * SECOND;
