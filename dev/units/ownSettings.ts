import type { DeviceType } from '@sunberth/core/device';
import { choice, setting, type Setting, type SettingKey } from '@sunberth/core/profiles/settings';
import { SETTING_VALUES, WIRE_OPTIONS } from '@sunberth/core/protocol/registers';

const amount = (
  key: SettingKey,
  raw: number,
  limits: [number, number],
  details?: Parameters<typeof setting>[3],
): Setting => ({
  ...setting(key, 0, limits, details),
  raw,
});
const volts = (key: SettingKey, raw: number, limits: [number, number]) =>
  amount(key, raw, limits, { scale: 0.1 });

function option(key: SettingKey, chosen: string): Setting {
  const names = WIRE_OPTIONS[key] ?? [];
  return { ...choice(key, 0, names), raw: names.indexOf(chosen) };
}

const BANK = [option('batteryType', 'lithium'), amount('capacityAh', 200, [20, 2000], { step: 5 })];
const CHARGING = [
  volts('absorptionV', 144, [130, 150]),
  volts('floatV', 136, [128, 142]),
  amount('absorptionMin', 120, [10, 300], { step: 10 }),
];
const PROTECTION = [volts('cutoffV', 111, [100, 125]), volts('reconnectV', 126, [110, 135])];
const CONTROL_UNIT = [
  ...BANK,
  ...CHARGING,
  ...PROTECTION,
  amount('brightnessPct', 70, [10, 100], { step: 10 }),
  option('buzzer', 'on'),
];

const BY_TYPE: Record<DeviceType, Setting[]> = {
  cu2: CONTROL_UNIT,
  cu4: CONTROL_UNIT,
  charge_controller: [...BANK, amount('chargeCurrentA', 40, [5, 40]), ...CHARGING, ...PROTECTION],
  inverter: [
    amount('mainsChargeCurrentA', 30, [0, 80], { step: 5 }),
    ...PROTECTION,
    option('outputPriority', 'mainsFirst'),
    amount('outputV', 230, [220, 240], { writable: false }),
    amount('outputHz', 50, [50, 60], { writable: false }),
    option('ecoMode', 'off'),
    option('buzzer', 'on'),
  ],
  bms: [
    amount('chargeCurrentA', 100, [10, 100], { step: 5 }),
    amount('dischargeCurrentA', 200, [10, 200], { step: 5 }),
  ],
  other: [],
};

/** The factory settings of a 12 V unit. */
export const defaultSettings = (type: DeviceType): Setting[] =>
  BY_TYPE[type].map((each, index) => ({ ...each, register: SETTING_VALUES + index }));
