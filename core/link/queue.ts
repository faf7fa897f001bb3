import { SECOND, type Cancel, type Clock } from '../clock';
import { failedWith, RequestError } from './errors';
import { ANY_ADDRESS, encodeRequest, readRequest, WRITE, type Reply, type Request } from './frames';
import type { RadioLink } from './radio';
import { createReplyReader } from './replyReader';

export const REPLY_TIMEOUT_MS = 2 * SECOND;
/** A write needs this long to reach the unit, so it is not sent closer to its deadline. */
const WRITE_MARGIN_MS = SECOND;
/** An unanswered probe holds the link, so probes wait until others have left it alone this long. */
export const IDLE_MS = 200;

/** A probe finds out what is there. A sweep is one that will hardly find anything. */
const RANKS = { command: 0, poll: 1, probe: 2, background: 3, sweep: 4 };
const waitsForIdle = ({ priority }: SendOptions) => priority === 'probe' || priority === 'sweep';

export interface SendOptions {
  priority: keyof typeof RANKS;
  /** When the caller stops waiting. The request is never sent after it. */
  deadline?: number;
  timeoutMs?: number;
  /** The first of four registers that the unit always serves, for draining after a time-out. */
  marker?: number;
}

interface Job extends SendOptions {
  request: Request;
  resolve: (reply: Reply) => void;
  reject: (error: unknown) => void;
}

export interface Queue {
  /** An exception is a reply. Rejects with a `RequestError`. */
  send(request: Request, options: SendOptions): Promise<Reply>;
  close(): void;
}

/** One request in flight on a radio, the most urgent first. */
export function createQueue(link: RadioLink, clock: Clock): Queue {
  let waiting: Job[] = [];
  let busy = false;
  let closed = false;
  let cancelRest: Cancel | undefined;
  let inFlight: { receive(bytes: Uint8Array): void; fail(error: RequestError): void } | undefined;
  /** By address, the request whose reply may still be on its way. */
  const unanswered = new Map<number, Job>();
  const unsubscribe = link.frames.onBytes((bytes) => inFlight?.receive(bytes));

  function exchange(request: Request, timeoutMs = REPLY_TIMEOUT_MS): Promise<Reply> {
    return new Promise((resolve, reject) => {
      if (closed) throw new RequestError('closed');
      const readReply = createReplyReader(request);
      let written = false;
      let heard = false;
      const end = () => {
        cancelTimeout();
        if (inFlight === flight) inFlight = undefined;
      };
      const flight = {
        receive(bytes: Uint8Array) {
          heard = true;
          const reply = readReply(bytes);
          if (!reply) return;
          end();
          resolve(reply);
        },
        fail(error: RequestError) {
          end();
          reject(error);
        },
      };
      const cancelTimeout = clock.after(timeoutMs, () => {
        flight.fail(new RequestError(heard || !written ? 'garbled' : 'timeout'));
        // Only closing stops a write that is stuck in the phone from running late.
        if (!written && request.fn === WRITE) link.close().catch(() => {});
      });
      inFlight = flight;
      link.frames.write(encodeRequest(request)).then(
        () => (written = true),
        () => {},
      );
    });
  }

  /**
   * A reply names no register, so a late one could pass for the next. Units answer in order: once
   * a read of a length that neither request has is answered, nothing older can follow.
   */
  async function drain({ request, ...job }: Job): Promise<void> {
    const { address } = request;
    const lost = unanswered.get(address) ?? unanswered.get(ANY_ADDRESS);
    const marker = job.marker ?? lost?.marker;
    if (!lost || marker === undefined) return;
    const count =
      [3, 4].find((size) => size !== lost.request.operand && size !== request.operand) ?? 2;
    const markerRead = readRequest(address, marker, count);
    try {
      // An exception has no length to tell it by: it can be the late reply itself.
      if ((await exchange(markerRead)).exception !== undefined) await exchange(markerRead);
    } catch (error) {
      // Only a request without a marker can find another kind of unit at this address.
      if (job.marker === undefined) return;
      throw failedWith(error, 'closed') ? error : new RequestError('silent');
    }
    unanswered.delete(address);
    unanswered.delete(ANY_ADDRESS);
  }

  async function run(job: Job): Promise<Reply> {
    const { request, deadline = Infinity, timeoutMs = REPLY_TIMEOUT_MS } = job;
    await drain(job);
    const leftMs = deadline - clock.now();
    if (leftMs <= (request.fn === WRITE ? WRITE_MARGIN_MS : 0)) throw new RequestError('expired');
    try {
      return await exchange(request, Math.min(timeoutMs, leftMs));
    } catch (error) {
      unanswered.set(request.address, job);
      throw error;
    }
  }

  function rest(): void {
    cancelRest?.();
    cancelRest = clock.after(IDLE_MS, () => {
      cancelRest = undefined;
      startNext();
    });
  }

  function startNext(): void {
    const [job] = waiting;
    if (busy || !job || (waitsForIdle(job) && cancelRest)) return;
    waiting.shift();
    busy = true;
    void run(job)
      .then(job.resolve, job.reject)
      .then(() => {
        busy = false;
        if (!waitsForIdle(job) && !closed) rest();
        startNext();
      });
  }

  return {
    send(request, options) {
      let cancelDeadline: Cancel | undefined;
      return new Promise<Reply>((resolve, reject) => {
        if (closed) throw new RequestError('closed');
        const job = { ...options, request, resolve, reject };
        if (job.deadline !== undefined) {
          cancelDeadline = clock.after(job.deadline - clock.now(), () => {
            waiting = waiting.filter((other) => other !== job);
            reject(new RequestError('expired'));
          });
        }
        const ahead = waiting.filter((other) => RANKS[other.priority] <= RANKS[job.priority]);
        waiting.splice(ahead.length, 0, job);
        startNext();
      }).finally(() => cancelDeadline?.());
    },
    close() {
      closed = true;
      unsubscribe();
      cancelRest?.();
      inFlight?.fail(new RequestError('closed'));
      for (const job of waiting.splice(0)) job.reject(new RequestError('closed'));
    },
  };
}
