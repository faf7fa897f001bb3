import { chunks } from '@sunberth/core/bytes';
import type { Cancel, Clock } from '@sunberth/core/clock';
import { RadioError, type BytePipe, type RadioLink } from '@sunberth/core/link/radio';
import { createNanoEvents } from 'nanoevents';
import type { SimulatedUnit } from './simulatedUnit';

/** Change these at any time. */
export interface Conditions {
  /** The radio stays connected, but nothing reaches the units. */
  silent: boolean;
  rssi: number | undefined;
  /** Frames come in pieces of this size instead of whole packets. */
  splitBytes?: number;
  /** Holds back each reply. Replies keep their order, as they do on a real link. */
  delayMs: number;
  /** Flips one bit in each frame. */
  corrupt: boolean;
}

/** A radio with units behind it. Like a real one, it takes one phone at a time. */
export interface Peripheral {
  conditions: Conditions;
  connect(): RadioLink;
  drop(): void;
  isConnected(): boolean;
  isAdvertising(): boolean;
}

interface PeripheralOptions {
  clock: Clock;
  units: SimulatedUnit[];
  /** By default 244 for a unit of our protocol, and 20 for stock units. */
  packetBytes?: number;
}

type Channel = 'frames' | 'bulk';
type LinkEvents = Record<Channel, (bytes: Uint8Array) => void> & { closed: () => void };

export function createPeripheral(options: PeripheralOptions): Peripheral {
  const conditions: Conditions = { silent: false, rssi: -55, delayMs: 0, corrupt: false };
  let link: RadioLink | undefined;
  const isAdvertising = () => !link && !options.units.some((unit) => unit.isRestarting?.());

  return {
    conditions,
    isAdvertising,
    isConnected: () => link !== undefined,
    drop: () => void link?.close(),
    connect() {
      if (!isAdvertising()) throw new RadioError('unreachable');
      link = openLink(options, conditions);
      link.onClosed(() => (link = undefined));
      return link;
    },
  };
}

function openLink(
  { clock, units, ...options }: PeripheralOptions,
  conditions: Conditions,
): RadioLink {
  const bulkHandler = units.find((unit) => unit.bulk)?.bulk;
  const packetBytes = options.packetBytes ?? (bulkHandler ? 244 : 20);
  const events = createNanoEvents<LinkEvents>();
  const outbox: { channel: Channel; bytes: Uint8Array; due: boolean; cancel: Cancel }[] = [];
  let open = true;
  let flips = 0;

  function notify(channel: Channel, bytes: Uint8Array): void {
    if (!open || conditions.silent) return;
    const cancel = clock.after(conditions.delayMs, () => {
      entry.due = true;
      for (let next = outbox[0]; next?.due; next = outbox[0]) {
        outbox.shift();
        events.emit(next.channel, next.bytes);
      }
    });
    const entry = { channel, bytes, due: false, cancel };
    outbox.push(entry);
  }

  function close(): void {
    if (!open) return;
    open = false;
    for (const { cancel } of outbox.splice(0)) cancel();
    events.emit('closed');
  }

  function answer(request: Uint8Array): void {
    const reply = collide(units.flatMap((unit) => unit.answer(request) ?? []));
    if (conditions.corrupt && reply.length > 0) {
      const bit = (flips += 37) % (8 * reply.length);
      reply[bit >> 3] = (reply[bit >> 3] ?? 0) ^ (1 << (bit & 7));
    }
    for (const piece of chunks(reply, conditions.splitBytes ?? packetBytes))
      notify('frames', piece);
  }

  const pipe = (channel: Channel, receive: (bytes: Uint8Array) => void): BytePipe => ({
    onBytes: (listener) => events.on(channel, listener),
    write: (bytes) =>
      new Promise((resolve) => {
        if (!open) throw new RadioError('dropped');
        if (bytes.length > packetBytes)
          throw new RangeError(`${bytes.length} bytes do not fit a packet`);
        if (!conditions.silent) receive(bytes);
        resolve();
      }),
  });

  const receiveBulk = bulkHandler?.({
    packetBytes,
    send: (bytes) => notify('bulk', bytes),
    drop: close,
  });
  return {
    frames: pipe('frames', answer),
    bulk: receiveBulk && pipe('bulk', receiveBulk),
    packetBytes,
    readRssi: () => Promise.resolve(open ? conditions.rssi : undefined),
    onClosed: (listener) => events.on('closed', listener),
    close: () => Promise.resolve(close()),
  };
}

/** Units that answer at once talk over each other on the wire. */
function collide(replies: Uint8Array[]): Uint8Array {
  const [first = new Uint8Array()] = replies;
  return replies.length > 1 ? first.map((byte, index) => byte ^ (0x55 + index)) : first;
}
