import { SECOND, type Clock } from '../clock';
import { RefusalError, RequestError, withRetries } from '../link/errors';
import type { RadioLink } from '../link/radio';
import type { Unit } from '../link/unit';
import { createMessageReader, isFirmwarePacket, toPackets, type Message } from './messages';

const BULK_TIMEOUT_MS = 3 * SECOND;
/** Every message of the protocol is safe to repeat. */
const ATTEMPTS = 3;

export interface BulkClient extends Pick<Unit, 'ask'> {
  close(): void;
}

/** The phone's end of the bulk channel. It runs beside the frames, so neither waits for the other. */
export function createBulkClient(link: RadioLink, clock: Clock): BulkClient {
  const awaited = new Map<number, (outcome: Uint8Array | Error) => void>();
  const readMessage = createMessageReader();
  let pipe = link.bulk;
  let lastTag = 0;
  let writing = Promise.resolve();

  const unsubscribe = pipe?.onBytes((packet) => {
    const message = isFirmwarePacket(packet) ? undefined : readMessage(packet);
    if (!message) return;
    const [status = 0] = message.body;
    awaited.get(message.tag)?.(status === 0 ? message.body.subarray(1) : new RefusalError(status));
  });

  async function write(message: Message): Promise<void> {
    for (const packet of toPackets(message, link.packetBytes)) {
      if (awaited.has(message.tag)) await pipe?.write(packet);
    }
  }

  const askOnce = (opcode: number, body: Uint8Array, timeoutMs: number) =>
    new Promise<Uint8Array>((resolve, reject) => {
      if (!pipe) throw new RequestError('closed');
      const tag = (lastTag = (lastTag + 1) & 0xff);
      const settle = (outcome: Uint8Array | Error) => {
        cancelTimeout();
        awaited.delete(tag);
        if (outcome instanceof Error) reject(outcome);
        else resolve(outcome);
      };
      const cancelTimeout = clock.after(timeoutMs, () => settle(new RequestError('timeout')));
      awaited.set(tag, settle);
      // One message at a time, or their packets would mix. A failed write ends as a time-out.
      writing = writing.then(() => write({ opcode, tag, body })).catch(() => {});
    });

  return {
    ask: (opcode, body = new Uint8Array(), timeoutMs = BULK_TIMEOUT_MS) =>
      withRetries(ATTEMPTS, () => askOnce(opcode, body, timeoutMs)),
    close() {
      pipe = undefined;
      unsubscribe?.();
      for (const settle of awaited.values()) settle(new RequestError('closed'));
    },
  };
}
