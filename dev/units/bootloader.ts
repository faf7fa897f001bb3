import { createHash } from 'node:crypto';
import { MAX_IMAGE_BYTES } from '@sunberth/core/api/firmware';
import { crc32 } from '@sunberth/core/bytes';
import type { Clock } from '@sunberth/core/clock';
import { isImageIntact, readImageLabel } from '@sunberth/core/firmware/image';
import {
  CHECKPOINT_BYTES,
  DATA_HEADER_BYTES,
  FIRMWARE_OP,
  RECEIPT_BYTES,
  RECEIPT_STATUSES,
  type Receipt,
} from '@sunberth/core/firmware/messages';
import type { BulkHandler, BulkPort } from './simulatedUnit';

/** Long enough for the answer to Commit to get out. */
const RESTART_AFTER_MS = 300;

interface Board {
  model: string;
  clock: Clock;
  /** Drops the link, and comes back running this version. */
  restart: (version: string) => void;
}

interface BootloaderConditions {
  slotBytes: number;
  /** How long the unit is deaf while it erases the next page of flash. */
  eraseMs: number;
  /** Drops the link, once, when the slot holds this much. */
  dropAtBytes?: number;
  /** Stores the byte at this offset wrongly, once. */
  corruptAtByte?: number;
  loseCommitReply?: boolean;
}

export interface Bootloader {
  connect: BulkHandler;
  conditions: BootloaderConditions;
  /** Counted since the unit was made, repeats included. */
  received: { packets: number; imageBytes: number };
  /** The image that the last update put in place. */
  installed(): Uint8Array | undefined;
}

/** The unit's side of docs/firmware.md. Its spare slot outlasts a dropped link. */
export function createBootloader({ model, clock, restart }: Board): Bootloader {
  const conditions: BootloaderConditions = { slotBytes: MAX_IMAGE_BYTES, eraseMs: 0 };
  const received = { packets: 0, imageBytes: 0 };
  let slot = emptySlot(0, Buffer.alloc(0));
  let installed: Uint8Array | undefined;

  function connect(port: BulkPort) {
    let erasing = false;
    let missedData = false;
    let gapReported = false;

    function reply(tag: number, status: Receipt['status']) {
      const packet = Buffer.alloc(RECEIPT_BYTES);
      packet.set([FIRMWARE_OP.receipt, tag, RECEIPT_STATUSES.indexOf(status)]);
      packet.writeUInt32BE(slot.held, 3);
      packet.writeUInt32BE(slot.crc, 7);
      gapReported = status === 'gap';
      port.send(packet);
    }

    function begin(tag: number, size: number, hashStart: Buffer) {
      if (size > conditions.slotBytes) return reply(tag, 'tooLarge');
      const resumes = size === slot.bytes.length && hashStart.equals(slot.hashStart);
      if (!resumes) slot = emptySlot(size, hashStart);
      reply(tag, 'ok');
    }

    function eraseNextPage() {
      erasing = true;
      clock.after(conditions.eraseMs, () => {
        if (missedData) reply(0, 'gap');
        erasing = missedData = false;
      });
    }

    function store(offset: number, data: Buffer) {
      const end = offset + data.length;
      if (offset !== slot.held || end > slot.bytes.length) {
        if (!gapReported) reply(0, 'gap');
        return;
      }
      const { corruptAtByte = -1, dropAtBytes = Infinity } = conditions;
      slot.bytes.set(data, offset);
      if (corruptAtByte >= offset && corruptAtByte < end) {
        slot.bytes[corruptAtByte] = ~slot.bytes.readUInt8(corruptAtByte);
        conditions.corruptAtByte = undefined;
      }
      slot.crc = crc32(slot.bytes.subarray(offset, end), slot.crc);
      slot.held = end;

      if (end >= dropAtBytes) {
        conditions.dropAtBytes = undefined;
        port.drop();
      } else if (end === slot.bytes.length) reply(0, 'ok');
      else if (pageStart(end) > pageStart(offset)) {
        reply(0, 'ok');
        if (conditions.eraseMs > 0) eraseNextPage();
      }
    }

    function seek(tag: number, offset: number) {
      if (offset < slot.held) {
        // Flash is erased a page at a time.
        slot.held = pageStart(offset);
        slot.crc = crc32(slot.bytes.subarray(0, slot.held));
      }
      reply(tag, 'ok');
    }

    function commit(tag: number, hashEnd: Buffer) {
      const image = slot.bytes.subarray(0, slot.held);
      const hash = createHash('sha256').update(image).digest();
      const label = hash.equals(Buffer.concat([slot.hashStart, hashEnd])) && readImageLabel(image);
      const whole = label && isImageIntact(image);
      if (!whole || label.model !== model) {
        slot = emptySlot(0, Buffer.alloc(0));
        return reply(tag, whole ? 'wrongModel' : 'rejected');
      }
      installed = new Uint8Array(image);
      if (!conditions.loseCommitReply) reply(tag, 'ok');
      clock.after(RESTART_AFTER_MS, () => restart(label.version));
    }

    return (bytes: Uint8Array) => {
      const packet = Buffer.from(bytes);
      const [op = 0, tag = 0] = packet;
      if (!Object.values(FIRMWARE_OP).includes(op)) return;
      received.packets++;
      if (op === FIRMWARE_OP.data) received.imageBytes += packet.length - DATA_HEADER_BYTES;

      if (erasing) missedData ||= op === FIRMWARE_OP.data;
      else if (op === FIRMWARE_OP.begin) begin(tag, packet.readUInt32BE(2), packet.subarray(6));
      else if (op === FIRMWARE_OP.data) store(packet.readUIntBE(1, 3), packet.subarray(4));
      else if (op === FIRMWARE_OP.seek) seek(tag, packet.readUInt32BE(2));
      else if (op === FIRMWARE_OP.commit) commit(tag, packet.subarray(2));
    };
  }

  return { connect, conditions, received, installed: () => installed };
}

const pageStart = (offset: number) => offset - (offset % CHECKPOINT_BYTES);

const emptySlot = (size: number, hashStart: Buffer) => ({
  bytes: Buffer.alloc(size),
  hashStart,
  held: 0,
  crc: 0,
});
