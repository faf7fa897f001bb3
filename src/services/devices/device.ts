import type { BoundDevice } from '@sunberth/core/api/devices';
import { capabilitySchema, deviceTypeSchema, type DeviceType } from '@sunberth/core/device';
import { unitIdentitySchema } from '@sunberth/core/link/unit';
import { dequal } from 'dequal/lite';
import { z } from 'zod';
import type { ConnectedUnit, KnownRadio } from '../bluetooth/types';

const channelLookSchema = z.object({ name: z.string().optional(), icon: z.string().optional() });
export type ChannelLook = z.infer<typeof channelLookSchema>;

/** One row of the device list, known over Bluetooth, through the account, or both. */
export const deviceSchema = z.object({
  /** The serial, or radio and address for a stock unit. */
  id: z.string(),
  serial: z.string().optional(),
  model: z.string(),
  type: deviceTypeSchema,
  /** Tells unnamed devices of one type apart: Battery, Battery 2. */
  ordinal: z.int(),
  /** Given on this phone. The account's nickname goes before it. */
  nickname: z.string().optional(),
  firmwareVersion: z.string().optional(),
  capabilities: z.array(capabilitySchema),
  channelNames: z.array(z.string()),
  /** The owner's own names and icons, by channel index. */
  channelLooks: z.record(z.string(), channelLookSchema),
  radio: z
    .object({ id: z.string(), name: z.string().optional(), unit: unitIdentitySchema })
    .optional(),
  /** Present while it is bound to the account. */
  cloud: z
    .object({
      id: z.string(),
      boundAt: z.number(),
      nickname: z.string(),
      /** It was renamed here, and the server has not heard yet. */
      renamed: z.boolean(),
    })
    .optional(),
});
export type Device = z.infer<typeof deviceSchema>;
export type Devices = Record<string, Device>;

export const deviceIdOf = ({ radioId, unit }: ConnectedUnit) =>
  unit.identity.serial ?? `${radioId}#${unit.identity.address}`;

const asStored = (device: Device): unknown => JSON.parse(JSON.stringify(device));

/** A row that was read from storage has lost its undefined fields, and is no different for that. */
export const isSameDevice = (device: Device, known: Device | undefined) =>
  known !== undefined && dequal(asStored(device), asStored(known));

function newRow(devices: Devices, type: DeviceType) {
  const alike = Object.values(devices).filter((device) => device.type === type);
  return { ordinal: Math.max(0, ...alike.map((device) => device.ordinal)) + 1, channelLooks: {} };
}

export function mergeConnected(devices: Devices, connected: ConnectedUnit): Device {
  const id = deviceIdOf(connected);
  const { identity } = connected.unit;
  const { serial, model, type, firmwareVersion, capabilities, channelNames } = identity;
  return {
    ...(devices[id] ?? newRow(devices, type)),
    ...{ id, serial, model, type, firmwareVersion, capabilities, channelNames },
    radio: { id: connected.radioId, name: connected.radioName, unit: identity },
  };
}

/** A connected unit describes itself better than its last report did. */
export function mergeBound(devices: Devices, bound: BoundDevice, isConnected: boolean): Device {
  const { serial, model, type, capabilities, channelNames } = bound;
  const known = devices[serial];
  const unsent = known?.cloud?.id === bound.id && known.cloud.renamed ? known.cloud : undefined;
  const cloud = unsent ?? {
    id: bound.id,
    boundAt: Date.parse(bound.boundAt),
    nickname: bound.nickname,
    renamed: false,
  };
  if (known && (isConnected || bound.firmwareVersion === null)) return { ...known, cloud };
  return {
    ...(known ?? newRow(devices, type)),
    ...{ id: serial, serial, model, type, capabilities, channelNames, cloud },
    firmwareVersion: bound.firmwareVersion ?? undefined,
  };
}

export function knownRadios(devices: Devices): KnownRadio[] {
  const radios = new Map<string, KnownRadio>();
  for (const { radio } of Object.values(devices)) {
    if (!radio) continue;
    const units = [...(radios.get(radio.id)?.units ?? []), radio.unit];
    radios.set(radio.id, { radioId: radio.id, name: radio.name, units });
  }
  return [...radios.values()];
}
