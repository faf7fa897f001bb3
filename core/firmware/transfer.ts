import { crc32 } from '../bytes';
import type { Clock } from '../clock';
import type { RadioLink } from '../link/radio';
import { openUpdateChannel } from './channel';
import { FirmwareError } from './failure';
import {
  beginPacket,
  CHECKPOINT_BYTES,
  commitPacket,
  DATA_HEADER_BYTES,
  dataPacket,
  seekPacket,
  type Receipt,
} from './messages';

/** How far data may run ahead of the last receipt, so that the link never waits for one. */
const WINDOW_BYTES = 3 * CHECKPOINT_BYTES;
const MAX_FRUITLESS_ROUNDS = 8;

/** Bytes whose hash has been checked against their release. */
export interface CheckedImage {
  bytes: Uint8Array;
  sha256: Uint8Array;
}

interface TransferOptions {
  signal?: AbortSignal;
  /** Counts only bytes whose CRC the unit has confirmed. The first call is where it resumes. */
  onAcknowledged?: (bytes: number) => void;
}

function throwIfRefused({ status }: Receipt) {
  if (status !== 'ok' && status !== 'gap') throw new FirmwareError(status);
}

/** Fills the unit's spare slot, from wherever an earlier attempt stopped. */
export async function transferImage(
  link: RadioLink,
  clock: Clock,
  { bytes, sha256 }: CheckedImage,
  { signal, onAcknowledged }: TransferOptions = {},
): Promise<void> {
  const channel = openUpdateChannel(link, clock, signal);
  const payloadBytes = link.packetBytes - DATA_HEADER_BYTES;
  let good = { offset: 0, crc: 0 };

  /** False if what the unit holds is not the start of our image. */
  function accept(receipt: Receipt): boolean {
    throwIfRefused(receipt);
    const from = receipt.offset >= good.offset ? good : { offset: 0, crc: 0 };
    const expected = crc32(bytes.subarray(from.offset, receipt.offset), from.crc);
    if (receipt.offset > bytes.length || receipt.crc !== expected) return false;
    good = receipt;
    onAcknowledged?.(good.offset);
    return true;
  }

  /** Sends on from the last good receipt, until all is confirmed or something goes amiss. */
  async function stream() {
    let sent = good.offset;
    while (good.offset < bytes.length) {
      if (sent < Math.min(bytes.length, good.offset + WINDOW_BYTES)) {
        await channel.send(dataPacket(sent, bytes.subarray(sent, sent + payloadBytes)));
        sent += payloadBytes;
      } else if (!(await channel.awaitReceipt())) return;
      for (const receipt of channel.takeReceipts()) {
        if (!accept(receipt) || receipt.status === 'gap') return;
      }
    }
  }

  const seek = async (offset: number) =>
    accept(await channel.ask((tag) => seekPacket(tag, offset)));
  async function rewind() {
    if (!(await seek(good.offset)) && !(await seek(0))) throw new FirmwareError('stalled');
  }

  try {
    if (!accept(await channel.ask((tag) => beginPacket(tag, bytes.length, sha256)))) await rewind();
    let furthest = good.offset;
    let fruitless = 0;
    while (good.offset < bytes.length) {
      if (fruitless === MAX_FRUITLESS_ROUNDS) throw new FirmwareError('stalled');
      await stream();
      // Seeking to the end discards nothing: it asks what has arrived.
      if (good.offset < bytes.length && !(await seek(bytes.length))) await rewind();
      fruitless = good.offset > furthest ? 0 : fruitless + 1;
      furthest = Math.max(furthest, good.offset);
    }
  } finally {
    channel.close();
  }
}

/**
 * Tells the unit to check the image and start it. Only a refusal fails: the restart can swallow
 * the reply, so the version that the unit comes back with decides the rest.
 */
export async function commitImage(link: RadioLink, clock: Clock, image: CheckedImage) {
  const channel = openUpdateChannel(link, clock);
  const reply = await channel.ask((tag) => commitPacket(tag, image.sha256)).catch(() => undefined);
  channel.close();
  if (reply) throwIfRefused(reply);
}
