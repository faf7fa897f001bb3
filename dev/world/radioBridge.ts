import type { Cancel } from '@sunberth/core/clock';
import { RadioError, type Radio, type RadioLink } from '@sunberth/core/link/radio';
import type { RadioEvent, ToWorld } from './messages';

/** Runs one page's Bluetooth calls on the world's radio. */
export function createRadioBridge(radio: Radio, emit: (event: RadioEvent) => void) {
  const enders = new Map<number, Cancel>();
  const links = new Map<number, RadioLink>();

  const fail = (id: number) => (error: unknown) => {
    if (!(error instanceof RadioError)) throw error;
    emit({ type: 'failed', id, failure: error.failure });
  };

  async function connect(id: number, radioId: string) {
    const attempt = new AbortController();
    enders.set(id, () => attempt.abort());
    const link = await radio.connect(radioId, attempt.signal).finally(() => enders.delete(id));
    links.set(id, link);
    enders.set(id, () => void link.close());
    for (const pipe of ['frames', 'bulk'] as const) {
      link[pipe]?.onBytes((bytes) => emit({ type: 'bytes', id, pipe, bytes: [...bytes] }));
    }
    link.onClosed(() => {
      links.delete(id);
      enders.delete(id);
      emit({ type: 'closed', id });
    });
    emit({ type: 'connected', id, packetBytes: link.packetBytes, hasBulk: Boolean(link.bulk) });
  }

  async function use(message: Extract<ToWorld, { link: number }>) {
    const link = links.get(message.link);
    if (message.type === 'readRssi') return link?.readRssi();
    const pipe = link?.[message.pipe];
    if (!pipe) throw new RadioError('dropped');
    await pipe.write(Uint8Array.from(message.bytes));
  }

  return {
    handle(message: Extract<ToWorld, { id: number }>) {
      const { id } = message;
      switch (message.type) {
        case 'scan':
          enders.set(
            id,
            radio.scan((advert) => emit({ type: 'advert', id, advert }), fail(id)),
          );
          break;
        case 'connect':
          connect(id, message.radioId).catch(fail(id));
          break;
        case 'end':
          enders.get(id)?.();
          enders.delete(id);
          break;
        default:
          use(message).then((value) => emit({ type: 'done', id, value }), fail(id));
      }
    },
    /** The page has gone, which frees the units that it held. */
    close: () => enders.forEach((end) => end()),
  };
}
