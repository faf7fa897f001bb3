import type { Clock } from '@sunberth/core/clock';
import { RadioError } from '@sunberth/core/link/radio';
import { z } from 'zod';
import { createPeripheral } from '../units/peripheral';
import type { SimulatedUnit } from '../units/simulatedUnit';
import type { Transmitter } from './simulatedRadio';

export const radioConditionsSchema = z.object({
  inRange: z.boolean(),
  heldByOtherPhone: z.boolean(),
  /** It stays connected, and answers nothing. */
  silent: z.boolean(),
  rssi: z.number().min(-110).max(0),
  /** Cuts each reply into notifications of this size. 0 leaves them whole. */
  splitBytes: z.int().min(0),
  delayMs: z.number().min(0),
  corrupt: z.boolean(),
});
export type RadioConditions = z.infer<typeof radioConditionsSchema>;

/** The radio of one or more units, and all that can go wrong between it and the phone. */
export interface NearbyRadio extends Transmitter {
  label: string;
  conditions(): RadioConditions;
  set(change: Partial<RadioConditions>): void;
  /** Ends the connection once. The phone can connect again at once. */
  drop(): void;
  isConnected(): boolean;
}

interface NearbyRadioOptions {
  clock: Clock;
  label: string;
  name: string;
  rssi: number;
  units: SimulatedUnit[];
}

export function createNearbyRadio(options: NearbyRadioOptions): NearbyRadio {
  const { clock, label, name, rssi, units } = options;
  const peripheral = createPeripheral({ clock, units });
  const conditions: RadioConditions = {
    inRange: true,
    heldByOtherPhone: false,
    silent: false,
    rssi,
    splitBytes: 0,
    delayMs: 0,
    corrupt: false,
  };
  const isReachable = () => conditions.inRange && !conditions.heldByOtherPhone;

  function set(change: Partial<RadioConditions>) {
    const { inRange, heldByOtherPhone, splitBytes, ...link } = Object.assign(conditions, change);
    Object.assign(peripheral.conditions, link, { splitBytes: splitBytes || undefined });
    if (!isReachable()) peripheral.drop();
  }
  set({});

  return {
    radioId: `radio-${name}`,
    label,
    name,
    needsPairing: units.some((unit) => unit.bulk),
    advertisedSignal: () =>
      isReachable() && peripheral.isAdvertising() ? conditions.rssi : undefined,
    connect() {
      if (!isReachable()) throw new RadioError('unreachable');
      return peripheral.connect();
    },
    conditions: () => ({ ...conditions }),
    set,
    drop: () => peripheral.drop(),
    isConnected: () => peripheral.isConnected(),
  };
}
