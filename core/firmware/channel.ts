import { SECOND, type Clock } from '../clock';
import type { RadioLink } from '../link/radio';
import { FirmwareError } from './failure';
import { decodeReceipt, type Receipt } from './messages';

/** On iOS a write can wait for ever. */
const WRITE_TIMEOUT_MS = 5 * SECOND;
/** A unit that is erasing flash hears nothing, so requests are repeated. */
const REPEAT_AFTER_MS = 500;
const MAX_REPEATS = 20;

export type UpdateChannel = ReturnType<typeof openUpdateChannel>;

/** The bulk channel as an update uses it, one call at a time. A drop or abort ends any wait. */
export function openUpdateChannel(link: RadioLink, clock: Clock, signal?: AbortSignal) {
  const { bulk } = link;
  if (!bulk) throw new FirmwareError('notConnected');
  const receipts: Receipt[] = [];
  let dropped = false;
  let lastTag = 0;
  let wake = () => {};
  const onAbort = () => wake();
  const onDrop = () => {
    dropped = true;
    wake();
  };

  signal?.addEventListener('abort', onAbort);
  const stopWatching = link.onClosed(onDrop);
  const stopListening = bulk.onBytes((packet) => {
    const receipt = decodeReceipt(packet);
    if (receipt) receipts.push(receipt);
    wake();
  });

  async function waitFor(happened: () => boolean, ms: number): Promise<boolean> {
    let expired = false;
    const cancel = clock.after(ms, () => {
      expired = true;
      wake();
    });
    while (!happened() && !expired && !dropped && !signal?.aborted) {
      await new Promise<void>((resolve) => (wake = resolve));
    }
    cancel();
    if (signal?.aborted) throw new FirmwareError('cancelled');
    if (dropped) throw new FirmwareError('dropped');
    return happened();
  }

  const send = async (packet: Uint8Array) => {
    let written = false;
    bulk.write(packet).then(() => {
      written = true;
      wake();
    }, onDrop);
    if (!(await waitFor(() => written, WRITE_TIMEOUT_MS))) throw new FirmwareError('stalled');
  };

  return {
    send,

    /** Packets keep their order, so the answer outdates every receipt that came before it. */
    async ask(request: (tag: number) => Uint8Array): Promise<Receipt> {
      const tag = (lastTag = (lastTag % 255) + 1);
      const answers = (receipt: Receipt) => receipt.tag === tag;
      for (let repeat = 0; repeat < MAX_REPEATS; repeat++) {
        await send(request(tag));
        await waitFor(() => receipts.some(answers), REPEAT_AFTER_MS);
        const answer = receipts.splice(0).find(answers);
        if (answer) return answer;
      }
      throw new FirmwareError('stalled');
    },

    /** The receipts that the unit has sent unasked since the last call. */
    takeReceipts: () => receipts.splice(0).filter(({ tag }) => tag === 0),

    /** False when none came in time. */
    awaitReceipt: () => waitFor(() => receipts.length > 0, REPEAT_AFTER_MS),

    close() {
      signal?.removeEventListener('abort', onAbort);
      stopWatching();
      stopListening();
    },
  };
}
