import { chunks, uint32Bytes, viewOf } from '../bytes';
import type { Bucket } from '../energy/bucket';
import { RequestError } from '../link/errors';
import type { Unit } from '../link/unit';
import { decodeRecord, RECORD_BYTES } from './logRecord';
import { bodyBytesIn, OPCODES } from './messages';
import { timeBytes } from './unitClock';

/** A page is about what one connection interval carries. */
const PACKETS_PER_PAGE = 4;
/** Enough to keep the radio busy, and so few that a switch's reply never queues for long. */
const PAGES_UNDER_WAY = 3;

interface LogQuery {
  /** Buckets with `since <= start < until`. */
  since: number;
  until?: number;
  /** Ends the iteration quietly. */
  signal?: AbortSignal;
}

export interface LogPage {
  /** Newest first, as are the pages. */
  buckets: Bucket[];
  /** How much has been read, up to 1. */
  fraction: number;
}

/** Reads the 15-minute log of a unit that speaks our protocol. */
export async function* readBucketLog(
  unit: Unit,
  { since, until = Infinity, signal }: LogQuery,
): AsyncGenerator<LogPage> {
  const extent = await unit.ask(
    OPCODES.logRange,
    Uint8Array.from([since, until].flatMap(timeBytes)),
  );
  if (extent.length < 8) throw new RequestError('garbled');
  const newest = viewOf(extent).getUint32(0);
  const total = viewOf(extent).getUint32(4);

  const room = bodyBytesIn(PACKETS_PER_PAGE, unit.link.packetBytes) - 1;
  const perPage = Math.max(1, Math.floor(room / RECORD_BYTES));

  async function readPage(skipped: number): Promise<LogPage> {
    const count = Math.min(perPage, total - skipped);
    const page = await unit.ask(
      OPCODES.logPage,
      Uint8Array.of(...uint32Bytes(newest - skipped), count),
    );
    const buckets = chunks(page, RECORD_BYTES)
      .flatMap((record) => decodeRecord(record) ?? [])
      .filter(({ start }) => start >= since && start < until);
    return { buckets, fraction: (skipped + count) / total };
  }

  const underWay: Promise<LogPage>[] = [];
  let asked = 0;
  while (!signal?.aborted) {
    for (; asked < total && underWay.length < PAGES_UNDER_WAY; asked += perPage) {
      const page = readPage(asked);
      // A failure is raised when the page's turn comes, and that may be never.
      page.catch(() => {});
      underWay.push(page);
    }
    const next = underWay.shift();
    if (!next) return;
    yield await next;
  }
}
