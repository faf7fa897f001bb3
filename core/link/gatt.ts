const standard = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const own = (short: string) => `5b3e${short}-7c1d-4a8e-9f26-d04b61c8a7e5`;

export interface GattAddress {
  service: string;
  characteristic: string;
}

/** The service that every compatible radio advertises. */
export const SCAN_SERVICE = standard('ffd0');

/**
 * Modbus frames, on every radio. Some radios repeat FFD1 and FFF1 in other services, so choose by
 * service and property, never by the characteristic's UUID alone.
 */
export const FRAMES_WRITE: GattAddress = {
  service: SCAN_SERVICE,
  characteristic: standard('ffd1'),
};
export const FRAMES_NOTIFY: GattAddress = {
  service: standard('fff0'),
  characteristic: standard('fff1'),
};

const OWN_SERVICE = own('0001');

/** Logs, Wi‑Fi set-up and firmware, on units that speak our protocol. Written without response. */
export const BULK_WRITE: GattAddress = { service: OWN_SERVICE, characteristic: own('0002') };
export const BULK_NOTIFY: GattAddress = { service: OWN_SERVICE, characteristic: own('0003') };

/**
 * Readable only over a paired link, so reading it opens the system's passkey dialog. Where it
 * exists, read it before subscribing: an unpaired write without response is dropped unseen.
 */
export const PAIRING_READ: GattAddress = { service: OWN_SERVICE, characteristic: own('0004') };

/** Bluetooth gives the owner 30 s to type the passkey. */
export const PAIRING_TIMEOUT_MS = 35_000;
