import { z } from 'zod';
import { viewOf } from '../bytes';
import { SECOND, sleep } from '../clock';
import { RequestError } from '../link/errors';
import type { Unit } from '../link/unit';
import { OPCODES } from './messages';

/** By their number on the wire. */
export const WIFI_STATES = [
  'unset',
  'joining',
  'online',
  'wrongPassword',
  'noSuchNetwork',
  'noInternet',
] as const;
export type WifiState = (typeof WIFI_STATES)[number];
export type WifiOutcome = Exclude<WifiState, 'unset' | 'joining'>;

export interface WifiStatus {
  state: WifiState;
  ssid: string;
}

export interface WifiNetwork {
  ssid: string;
  rssi: number;
  secured: boolean;
}

const SCAN_TIMEOUT_MS = 10 * SECOND;
/** A unit gives its outcome within 30 s. */
const JOIN_TIMEOUT_MS = 40 * SECOND;
const STATUS_INTERVAL_MS = 500;

const utf8 = (text: string) => new TextEncoder().encode(text);
const hasBytes = (text: string, min: number, max: number) =>
  utf8(text).length >= min && utf8(text).length <= max;

/** Neither is trimmed, since spaces count in both. An open network has an empty password. */
export const wifiCredentialsSchema = z.object({
  ssid: z.string().refine((ssid) => hasBytes(ssid, 1, 32)),
  password: z
    .string()
    .refine(
      (password) => password === '' || hasBytes(password, 8, 63) || /^[\da-f]{64}$/i.test(password),
    ),
});
export type WifiCredentials = z.infer<typeof wifiCredentialsSchema>;

/** A length byte, then UTF-8. */
export const textBytes = (text: string) => [utf8(text).length, ...utf8(text)];

export function readText(bytes: Uint8Array, offset: number) {
  const end = offset + 1 + (bytes[offset] ?? 0);
  return { text: new TextDecoder().decode(bytes.subarray(offset + 1, end)), end };
}

/** The networks that the unit can hear, strongest first, each name once. */
export async function scanWifi(unit: Unit): Promise<WifiNetwork[]> {
  const reply = await unit.ask(OPCODES.wifiScan, undefined, SCAN_TIMEOUT_MS);
  const view = viewOf(reply);
  const networks: WifiNetwork[] = [];
  for (let offset = 0; offset + 3 <= reply.length;) {
    const { text: ssid, end } = readText(reply, offset + 2);
    if (ssid)
      networks.push({ ssid, rssi: view.getInt8(offset), secured: view.getUint8(offset + 1) !== 0 });
    offset = end;
  }
  return networks
    .sort((one, other) => other.rssi - one.rssi)
    .filter((network) => network === networks.find(({ ssid }) => ssid === network.ssid));
}

export async function readWifiStatus(unit: Unit): Promise<WifiStatus> {
  const reply = await unit.ask(OPCODES.wifiStatus);
  const state = WIFI_STATES[reply[0] ?? -1];
  if (!state) throw new RequestError('garbled');
  return { state, ssid: readText(reply, 1).text };
}

/** Puts the unit on a network. Aborting rejects and stops the waiting, not the unit's attempt. */
export async function joinWifi(
  unit: Unit,
  credentials: WifiCredentials,
  signal?: AbortSignal,
): Promise<WifiOutcome> {
  const { ssid, password } = wifiCredentialsSchema.parse(credentials);
  await unit.ask(OPCODES.wifiJoin, Uint8Array.from([ssid, password].flatMap(textBytes)));
  for (let waited = 0; waited < JOIN_TIMEOUT_MS; waited += STATUS_INTERVAL_MS) {
    await sleep(unit.clock, STATUS_INTERVAL_MS, signal);
    if (signal?.aborted) break;
    const { state } = await readWifiStatus(unit);
    if (state !== 'joining' && state !== 'unset') return state;
  }
  throw new RequestError('expired');
}
