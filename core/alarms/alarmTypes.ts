import { z } from 'zod';

/** What the owner can switch notifications on and off for. */
export const alarmTypeSchema = z.enum([
  'deviceFault',
  'batteryLow',
  'batteryCritical',
  'noData',
  'coldCharging',
  'cellBalance',
  'freshTank',
  'wasteTank',
]);
export type AlarmType = z.infer<typeof alarmTypeSchema>;
