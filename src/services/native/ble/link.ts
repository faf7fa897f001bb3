import { SECOND } from '@sunberth/core/clock';
import {
  BULK_NOTIFY,
  BULK_WRITE,
  FRAMES_NOTIFY,
  FRAMES_WRITE,
  PAIRING_READ,
  PAIRING_TIMEOUT_MS,
  type GattAddress,
} from '@sunberth/core/link/gatt';
import { RadioError, type BytePipe, type RadioLink } from '@sunberth/core/link/radio';
import { decode, encode } from 'base-64';
import { createNanoEvents } from 'nanoevents';
import type { Characteristic, Device } from 'react-native-ble-plx';
import { duringSystemDialog, readAppState } from '../lifecycle';
import { createTurns, type InTurn } from '../../turns';
import type { Attempt } from './attempt';
import { toPairingError, toRadioError } from './errors';

const DISCOVERY_TIMEOUT_MS = 10 * SECOND;
const CALL_TIMEOUT_MS = 3 * SECOND;
const ATT_HEADER_BYTES = 3;
const DEFAULT_MTU = 23;
/** Fills one link-layer packet. Android 14 grants 517 whatever is asked, and then loses data. */
const WANTED_MTU = 247;

// base-64 works on strings of one character per byte, and mangles anything else without a word.
const toBase64 = (bytes: Uint8Array) => encode(String.fromCharCode(...bytes));
const fromBase64 = (text: string) => Uint8Array.from(decode(text), (byte) => byte.charCodeAt(0));

const canWrite = (it: Characteristic) => it.isWritableWithoutResponse || it.isWritableWithResponse;
const canNotify = (it: Characteristic) => it.isNotifiable || it.isIndicatable;

async function discover(device: Device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const all = (await Promise.all(services.map((service) => service.characteristics()))).flat();

  const find = ({ service, characteristic }: GattAddress, can: (it: Characteristic) => boolean) =>
    all.find((it) => it.serviceUUID === service && it.uuid === characteristic && can(it));
  const findPair = (writeAt: GattAddress, notifyAt: GattAddress) => {
    const write = find(writeAt, canWrite);
    const notify = find(notifyAt, canNotify);
    return write && notify && { write, notify };
  };
  return {
    frames: findPair(FRAMES_WRITE, FRAMES_NOTIFY),
    bulk: findPair(BULK_WRITE, BULK_NOTIFY),
    pairing: find(PAIRING_READ, (it) => it.isReadable),
  };
}

/** Neither system has a call for pairing: each opens its dialog when a read needs it. */
async function pair(attempt: Attempt, guarded: Characteristic) {
  try {
    await duringSystemDialog(() => attempt.within(PAIRING_TIMEOUT_MS, () => guarded.read()));
  } catch (error) {
    throw toPairingError(error);
  } finally {
    readAppState();
  }
}

async function negotiatePacketBytes(attempt: Attempt, device: Device): Promise<number> {
  const { mtu } = await attempt
    .within(CALL_TIMEOUT_MS, () => device.requestMTU(WANTED_MTU))
    .catch(() => ({ mtu: DEFAULT_MTU }));
  return Math.min(Math.max(mtu, DEFAULT_MTU), WANTED_MTU) - ATT_HEADER_BYTES;
}

function openPipe(
  attempt: Attempt,
  inTurn: InTurn,
  { write, notify }: { write: Characteristic; notify: Characteristic },
): BytePipe {
  const events = createNanoEvents<{ bytes: (bytes: Uint8Array) => void }>();
  const monitor = notify.monitor((error, notified) => {
    if (error) attempt.end();
    else if (notified?.value && !attempt.hasEnded()) {
      events.emit('bytes', fromBase64(notified.value));
    }
  });
  attempt.onEnd(() => monitor.remove());

  const send = (value: string) =>
    write.isWritableWithoutResponse
      ? write.writeWithoutResponse(value)
      : write.writeWithResponse(value);

  return {
    onBytes: (listener) => events.on('bytes', listener),
    write(bytes) {
      const value = toBase64(bytes);
      return inTurn(async () => {
        try {
          await attempt.within(CALL_TIMEOUT_MS, () => send(value));
        } catch (error) {
          // Only a disconnect stops a stuck write from going out later.
          attempt.end();
          throw toRadioError(error, 'dropped');
        }
      });
    },
  };
}

/** Takes a connected device to the point where it carries bytes. */
export async function prepareLink(
  attempt: Attempt,
  device: Device,
): Promise<Omit<RadioLink, 'close'>> {
  const found = await attempt.within(DISCOVERY_TIMEOUT_MS, () => discover(device));
  if (!found.frames) throw new RadioError('incompatible');
  if (found.pairing) await pair(attempt, found.pairing);

  // Until here a drop fails the call in hand, which names the cause. This event never does, and
  // also fires for the attempt before.
  const disconnects = device.onDisconnected(attempt.end);
  attempt.onEnd(() => disconnects.remove());

  const packetBytes = await negotiatePacketBytes(attempt, device);
  if (attempt.hasEnded()) throw new RadioError('dropped');
  const inTurn = createTurns();
  return {
    packetBytes,
    frames: openPipe(attempt, inTurn, found.frames),
    bulk: found.bulk && openPipe(attempt, inTurn, found.bulk),
    readRssi: () =>
      attempt.within(CALL_TIMEOUT_MS, () => device.readRSSI()).then(signalOf, () => undefined),
    onClosed: attempt.onEnd,
  };
}

/** Both systems report 127 for a signal that they could not measure. */
export const signalOf = ({ rssi }: Device) => (rssi !== null && rssi < 0 ? rssi : undefined);
