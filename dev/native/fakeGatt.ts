import {
  BULK_NOTIFY,
  BULK_WRITE,
  FRAMES_NOTIFY,
  FRAMES_WRITE,
  PAIRING_READ,
  type GattAddress,
} from '@sunberth/core/link/gatt';

export interface FakeCharacteristic extends GattAddress {
  can: 'read' | 'write' | 'writeWithoutResponse' | 'notify';
}

export const framesWrite: FakeCharacteristic = { ...FRAMES_WRITE, can: 'writeWithoutResponse' };
export const framesNotify: FakeCharacteristic = { ...FRAMES_NOTIFY, can: 'notify' };
export const bulkWrite: FakeCharacteristic = { ...BULK_WRITE, can: 'writeWithoutResponse' };
export const bulkNotify: FakeCharacteristic = { ...BULK_NOTIFY, can: 'notify' };

/** With the look-alikes that stock radios have, each ahead of the real one. */
export const STOCK_GATT: FakeCharacteristic[] = [
  { ...framesWrite, service: 'f000ffd0-0451-4000-b000-000000000000' },
  { ...framesWrite, service: FRAMES_NOTIFY.service },
  { ...framesWrite, can: 'read' },
  { ...framesNotify, service: FRAMES_WRITE.service },
  { ...framesNotify, can: 'read' },
  framesWrite,
  framesNotify,
];

export const OWN_GATT: FakeCharacteristic[] = [
  framesWrite,
  framesNotify,
  bulkWrite,
  bulkNotify,
  { ...PAIRING_READ, can: 'read' },
];

const servicesOf = (gatt: FakeCharacteristic[]) => [...new Set(gatt.map((it) => it.service))];

/** The table as the native module reports it. Ids start at `firstId`, in the table's order. */
export function describeGatt(deviceID: string, gatt: FakeCharacteristic[], firstId: number) {
  const services = servicesOf(gatt);
  return {
    services: services.map((uuid, index) => ({ id: firstId + index, uuid, deviceID })),
    characteristics: gatt.map(({ service, characteristic, can }, index) => ({
      id: firstId + index,
      uuid: characteristic,
      serviceID: firstId + services.indexOf(service),
      serviceUUID: service,
      deviceID,
      isReadable: can === 'read',
      isWritableWithResponse: can === 'write',
      isWritableWithoutResponse: can === 'writeWithoutResponse',
      isNotifiable: can === 'notify',
      isIndicatable: false,
    })),
  };
}
