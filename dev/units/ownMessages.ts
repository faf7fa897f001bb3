import { uint32Bytes, viewOf } from '@sunberth/core/bytes';
import { SECOND, type Clock } from '@sunberth/core/clock';
import type { Bucket } from '@sunberth/core/energy/bucket';
import { wordsToBytes } from '@sunberth/core/link/frames';
import {
  ABSENT_ENERGY,
  ABSENT_STAT,
  ENERGY_SCALE,
  RECORD_BYTES,
  RECORD_FLOWS,
  RECORD_METRICS,
} from '@sunberth/core/protocol/logRecord';
import { OPCODES, type Message } from '@sunberth/core/protocol/messages';
import { timeBytes } from '@sunberth/core/protocol/unitClock';
import { readText, textBytes, WIFI_STATES } from '@sunberth/core/protocol/wifi';
import { EXCEPTIONS } from './modbusServer';
import type { OwnState } from './ownState';

const ALARMS_KEPT = 64;

interface MessageContext {
  clock: Clock;
  state: OwnState;
  join: (ssid: string, password: string) => void;
}

/** For one connection: gives the body of the reply to each bulk message, status first. */
export function createMessageServer({ clock, state, join }: MessageContext) {
  /** Record numbers must hold while the log moves on, so they count within this copy. */
  let numbered: Bucket[] = [];

  const handlers: Record<number, (body: Uint8Array) => number[]> = {
    [OPCODES.setClock](body) {
      state.clockSetTo = viewOf(body).getUint32(0) * SECOND;
      return [];
    },
    [OPCODES.logRange](body) {
      numbered = [...state.log];
      const countBefore = (offset: number) => {
        const time = viewOf(body).getUint32(offset) * SECOND;
        return numbered.filter(({ start }) => start < time).length;
      };
      const [skipped, newest] = [countBefore(0), countBefore(4)];
      return [newest, Math.max(0, newest - skipped)].flatMap(uint32Bytes);
    },
    [OPCODES.logPage](body) {
      const newest = viewOf(body).getUint32(0);
      const page = numbered.slice(Math.max(0, newest - viewOf(body).getUint8(4)), newest);
      return page.reverse().flatMap((bucket) => [...encodeRecord(bucket)]);
    },
    [OPCODES.alarmLog]: () => [
      ...timeBytes(clock.now()),
      ...state.alarmLog
        .slice(-ALARMS_KEPT)
        .reverse()
        .flatMap(({ code, raisedAt, clearedAt = 0 }) => [
          ...wordsToBytes([code]),
          ...[raisedAt, clearedAt].flatMap(timeBytes),
        ]),
    ],
    [OPCODES.wifiScan]: () =>
      state.networks.flatMap(({ ssid, rssi, secured }) => [
        rssi & 0xff,
        Number(secured),
        ...textBytes(ssid),
      ]),
    [OPCODES.wifiJoin](body) {
      const ssid = readText(body, 0);
      join(ssid.text, readText(body, ssid.end).text);
      return [];
    },
    [OPCODES.wifiStatus]: () => [
      WIFI_STATES.indexOf(state.wifi.state),
      ...textBytes(state.wifi.ssid),
    ],
  };

  return ({ opcode, body }: Message): Uint8Array => {
    const reply = handlers[opcode]?.(body);
    return Uint8Array.from(reply ? [0, ...reply] : [EXCEPTIONS.unknownFunction]);
  };
}

function encodeRecord({ start, seconds, metrics, wh }: Bucket): Uint8Array {
  const record = new Uint8Array(RECORD_BYTES);
  const view = viewOf(record);
  view.setUint32(0, start / SECOND);
  view.setUint16(4, Math.round(seconds));
  for (const { metric, offset, scale } of RECORD_METRICS) {
    const stat = metrics[metric];
    [stat?.mean, stat?.min, stat?.max].forEach((value, index) => {
      view.setInt16(
        offset + 2 * index,
        value === undefined ? ABSENT_STAT : Math.round(value / scale),
      );
    });
  }
  for (const { flow, offset } of RECORD_FLOWS) {
    const energy = wh[flow];
    view.setUint32(
      offset,
      energy === undefined ? ABSENT_ENERGY : Math.round(energy / ENERGY_SCALE),
    );
  }
  return record;
}
