import { z } from 'zod';
import type { SettingKey } from '../profiles/settings';

/** `lithium` is LiFePO₄ with four cells per 12 V; the numbers are cells in a 48 V bank. */
export const chemistrySchema = z.enum([
  'flooded',
  'sealed',
  'gel',
  'lithium',
  'lithium14',
  'lithium15',
  'lithium16',
]);
export type Chemistry = z.infer<typeof chemistrySchema>;

/** Lowest and highest volts, per 12 V. */
type Limits = Partial<Record<SettingKey, [number, number]>>;

const LEAD: Limits = {
  floatV: [13.0, 13.9],
  absorptionReturnV: [12.0, 13.6],
  reconnectV: [11.0, 13.4],
  lowWarningV: [10.6, 12.8],
  cutoffV: [10.5, 12.6],
  dischargeLimitV: [10.0, 12.6],
  toMainsV: [10.5, 13.2],
  toBatteryV: [12.0, 14.4],
};

const LITHIUM: Limits = {
  overVoltageV: [13.8, 15.2],
  chargeLimitV: [13.6, 14.8],
  equaliseV: [13.6, 14.6],
  absorptionV: [13.6, 14.6],
  floatV: [13.0, 14.2],
  absorptionReturnV: [12.0, 13.8],
  reconnectV: [11.0, 13.4],
  lowWarningV: [10.6, 13.2],
  cutoffV: [10.4, 13.0],
  dischargeLimitV: [10.0, 13.0],
  toMainsV: [10.8, 13.4],
  toBatteryV: [12.0, 14.6],
};

const lead = (absorption: number, equalise: number, limit: number, over: number): Limits => ({
  ...LEAD,
  absorptionV: [13.8, absorption],
  equaliseV: [13.8, equalise],
  chargeLimitV: [13.8, limit],
  overVoltageV: [14.2, over],
});

const CHEMISTRIES: Record<Chemistry, { limits: Limits; factor?: number }> = {
  flooded: { limits: lead(15.0, 16.2, 16.5, 17.0) },
  sealed: { limits: lead(14.9, 15.5, 15.8, 16.2) },
  gel: { limits: lead(14.4, 14.4, 15.5, 16.0) },
  lithium: { limits: LITHIUM },
  lithium14: { limits: LITHIUM, factor: 14 / 16 },
  lithium15: { limits: LITHIUM, factor: 15 / 16 },
  lithium16: { limits: LITHIUM },
};

export const isLithium = (chemistry?: Chemistry) =>
  chemistry !== undefined && CHEMISTRIES[chemistry].limits === LITHIUM;

/** What to offer when asking. 48 V lithium banks differ in their number of cells. */
export const chemistriesFor = (systemV: number): Chemistry[] =>
  chemistrySchema.options.filter(
    (chemistry) => !isLithium(chemistry) || (chemistry === 'lithium') === (systemV !== 48),
  );

/** In true volts. Undefined for a setting that does not depend on the chemistry. */
export function toleratedVolts(key: SettingKey, chemistry: Chemistry, systemV: number) {
  const { limits, factor = 1 } = CHEMISTRIES[chemistry];
  // A preset that only says lithium leaves the count of cells open at 48 V.
  const lowFactor = chemistry === 'lithium' && systemV === 48 ? 14 / 16 : factor;
  return limits[key]?.map(
    (volts, end) => (volts * (end === 0 ? lowFactor : factor) * systemV) / 12,
  );
}

const CHARGE_TIMING: SettingKey[] = [
  'absorptionMin',
  'equaliseMin',
  'equaliseIntervalDays',
  'tempCompensation',
];

/** The settings whose right value depends on the battery, and which a preset type may load. */
export const dependsOnChemistry = (key: SettingKey) =>
  key in LITHIUM || CHARGE_TIMING.includes(key);
