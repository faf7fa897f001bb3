import { RadioError, type BytePipe, type Radio, type RadioLink } from '@sunberth/core/link/radio';
import type { PipeName, RadioEvent, ToWorld } from '../world/messages';
import { radioAvailability } from '../world/phoneConditions';
import type { WorldConnection } from './worldConnection';

/** Carries the app's Bluetooth calls, and the bytes of its links, to the world's radio. */
export function createSocketRadio(world: WorldConnection): Radio {
  let lastId = 0;

  const listen = (id: number, listener: (event: RadioEvent) => void) =>
    world.onMessage((message) => {
      if (message.type === 'radio' && message.event.id === id) listener(message.event);
    });

  const request = (message: Extract<ToWorld, { id: number }>) =>
    new Promise<RadioEvent>((resolve, reject) => {
      const stop = listen(message.id, (event) => {
        stop();
        if (event.type === 'failed') reject(new RadioError(event.failure));
        else resolve(event);
      });
      world.send(message);
    });

  function openLink(link: number, packetBytes: number, hasBulk: boolean): RadioLink {
    const openPipe = (pipe: PipeName): BytePipe => ({
      async write(bytes) {
        await request({ type: 'write', id: ++lastId, link, pipe, bytes: [...bytes] });
      },
      onBytes: (listener) =>
        listen(link, (event) => {
          if (event.type === 'bytes' && event.pipe === pipe) listener(Uint8Array.from(event.bytes));
        }),
    });
    const onClosed = (listener: () => void) => {
      const stop = listen(link, (event) => {
        if (event.type !== 'closed') return;
        stop();
        listener();
      });
      return stop;
    };
    const closed = new Promise<void>((resolve) => onClosed(resolve));

    return {
      frames: openPipe('frames'),
      bulk: hasBulk ? openPipe('bulk') : undefined,
      packetBytes,
      async readRssi() {
        const reply = await request({ type: 'readRssi', id: ++lastId, link });
        return reply.type === 'done' ? reply.value : undefined;
      },
      onClosed,
      close() {
        world.send({ type: 'end', id: link });
        return closed;
      },
    };
  }

  return {
    ...radioAvailability(world.phone),
    scan(onAdvert, onError) {
      const id = ++lastId;
      const stop = listen(id, (event) => {
        if (event.type === 'advert') onAdvert(event.advert);
        if (event.type === 'failed') onError(new RadioError(event.failure));
      });
      world.send({ type: 'scan', id });
      return () => {
        stop();
        world.send({ type: 'end', id });
      };
    },
    async connect(radioId, signal) {
      const id = ++lastId;
      const abort = () => world.send({ type: 'end', id });
      signal?.addEventListener('abort', abort);
      try {
        const reply = await request({ type: 'connect', id, radioId });
        if (reply.type !== 'connected' || signal?.aborted) {
          abort();
          throw new RadioError('unreachable');
        }
        return openLink(id, reply.packetBytes, reply.hasBulk);
      } finally {
        signal?.removeEventListener('abort', abort);
      }
    },
  };
}
