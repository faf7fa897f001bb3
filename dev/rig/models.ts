import { hash } from 'node:crypto';
import type { DeviceType } from '@sunberth/core/device';
import { issueSerial } from '@sunberth/core/serial';
import { CIRCUITS } from './loads';
import type { UnitId } from './readings';

export const INSTALLED_FIRMWARE = '1.4.2';

/** The serial and secret follow from the model, so a unit is the same one after a restart. */
function describe(label: string, type: DeviceType, model: string, rssi: number) {
  const digest = hash('sha256', model, 'buffer');
  const circuits = type === 'cu2' || type === 'cu4' ? CIRCUITS[type] : [];
  return {
    label,
    type,
    model,
    rssi,
    name: `SB-${model}-${digest.toString('hex', 30).toUpperCase()}`,
    serial: issueSerial(model, digest),
    secret: digest.toString('base64url'),
    channelNames: circuits.map(({ name }) => name),
  };
}
export type UnitModel = ReturnType<typeof describe>;

export const MODELS: Record<UnitId, UnitModel> = {
  cu4: describe('Camper', 'cu4', 'CU4', -48),
  cu2: describe('Awning panel', 'cu2', 'CU2', -71),
  controller: describe('Roof solar', 'charge_controller', 'MPPT40', -62),
  inverter: describe('Inverter', 'inverter', 'INV2000', -66),
  battery: describe('Cabin battery', 'bms', 'BMS300', -57),
};
