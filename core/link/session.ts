import type { Clock } from '../clock';
import type { Sample } from '../device';
import { otherProfile, profileOf } from '../profiles/profiles';
import { createBulkClient } from '../protocol/bulkClient';
import { setUnitClock } from '../protocol/unitClock';
import { failedWith } from './errors';
import { createLinkedUnit, type LinkContext, type LinkedUnit } from './linkedUnit';
import { readOwnIdentity } from './ownIdentity';
import { createPoller } from './poller';
import { createQueue } from './queue';
import type { RadioLink } from './radio';
import { searchUnits } from './search';
import { speaksOurProtocol, type Unit, type UnitIdentity } from './unit';

export interface SessionOptions {
  link: RadioLink;
  clock: Clock;
  radioName?: string;
  /** What earlier sessions found behind this radio. */
  known: UnitIdentity[];
  /** Comes before the unit's first sample, and again whenever its identity changes. */
  onUnit: (unit: Unit) => void;
  onSample: (unit: Unit, sample: Sample) => void;
  /** No unit is at a likely address, or all have stopped answering. The session goes on. */
  onSilent?: () => void;
}

export interface Session {
  /** Resolves when the search for units is over, or the session is. */
  searched: Promise<void>;
  /** Ends all requests, timers and callbacks, but leaves the link open. A closing link calls it. */
  close(): void;
}

/** For housekeeping whose failure only means that the next connection does it. */
const untilNextTime = () => {};

/** Finds, identifies and polls the units behind one open link. */
export function openSession(options: SessionOptions): Session {
  const { link, clock, radioName } = options;
  const units = new Map<number, LinkedUnit>();
  const polled = new Set<LinkedUnit>();
  let open = true;
  let heard = false;
  let searching = true;

  const queue = createQueue(link, clock);
  const bulk = createBulkClient(link, clock);
  const poller = createPoller({
    clock,
    isSearching: () => searching,
    // Until a unit is heard the search has the last word, since one may have a new address.
    onSilent: () => heard && options.onSilent?.(),
  });
  const context: LinkContext = {
    link,
    clock,
    radioName,
    queue,
    bulk,
    pausePolling: poller.pause,
    onUnit(unit) {
      heard = true;
      if (open) options.onUnit(unit);
    },
    onSample: (unit, sample) => open && options.onSample(unit, sample),
  };

  function add(identity: UnitIdentity): LinkedUnit {
    const linked = createLinkedUnit(identity, context);
    units.set(identity.address, linked);
    return linked;
  }

  function startPolling(linked: LinkedUnit): void {
    if (polled.has(linked) || profileOf(linked.unit.identity) === otherProfile) return;
    polled.add(linked);
    poller.add(linked.poll);
  }

  function onFound(found: UnitIdentity): void {
    const linked = units.get(found.address) ?? add(found);
    linked.update(reconcile(linked.unit.identity, found));
    startPolling(linked);
    if (speaksOurProtocol(found)) setUnitClock(linked.unit).catch(untilNextTime);
    else linked.retryIgnored().catch(untilNextTime);
  }

  function onLikelyDone(): void {
    searching = false;
    if (open && !heard) options.onSilent?.();
  }

  /** A radio's id can pass to another unit, so one of ours is never taken from memory. */
  async function findOwnUnit(): Promise<void> {
    const identity = await readOwnIdentity(queue, radioName);
    if (identity) onFound(identity);
    onLikelyDone();
  }

  function findStockUnits(): Promise<void> {
    const known = options.known.filter((identity) => !speaksOurProtocol(identity));
    for (const identity of known) startPolling(add(identity));
    return searchUnits({ link, queue, radioName, known, onFound, onLikelyDone });
  }

  const searched = (link.bulk ? findOwnUnit() : findStockUnits()).catch((error) => {
    if (!failedWith(error, 'closed')) throw error;
  });

  function close(): void {
    open = false;
    poller.stop();
    queue.close();
    bulk.close();
  }
  const stopWatching = link.onClosed(close);

  return {
    searched,
    close() {
      stopWatching();
      close();
    },
  };
}

/** Lost replies make a unit look like less than it is, so only a positive finding replaces one. */
function reconcile(known: UnitIdentity, found: UnitIdentity): UnitIdentity {
  const table = profileOf(found);
  if (found.profile !== known.profile) {
    return table === otherProfile && profileOf(known) !== otherProfile ? known : found;
  }
  if (found.model !== known.model) return found.model === table.family ? known : found;

  const firmwareVersion = found.firmwareVersion ?? known.firmwareVersion;
  return {
    ...known,
    capabilities: found.capabilities,
    firmwareVersion,
    // Some variants follow from the radio's name, which the phone does not always learn.
    variants: found.variants?.length ? found.variants : known.variants,
    lacks: firmwareVersion === known.firmwareVersion ? known.lacks : undefined,
  };
}
