import { range, spanOf } from '../profiles/fields';
import { controller } from '../profiles/models/controller';
import type { Profile } from '../profiles/profile';
import { otherProfile, profileOf, PROFILES } from '../profiles/profiles';
import { ifUnserved, withRetries, wordsOf } from './errors';
import { ANY_ADDRESS, readRequest, type Read } from './frames';
import { identify, readField } from './identify';
import { REPLY_TIMEOUT_MS, type Queue, type SendOptions } from './queue';
import type { RadioLink } from './radio';
import { createReplyReader } from './replyReader';
import type { UnitIdentity } from './unit';

/** Most addresses are empty. A unit that answers later than this is still heard, and asked again. */
const PROBE_TIMEOUT_MS = 500;
const PROBES_LISTENED_FOR = 8;
const ALL_ADDRESSES = range(1, 247);
const ATTEMPTS_AT_255 = 3;

/** One table for each distinct signature read, since some units ignore a read that they lack. */
const PROBE_PROFILES = PROFILES.filter(
  (profile) => profile === PROFILES.find((first) => signatureKey(first) === signatureKey(profile)),
);

function signatureKey({ signature }: Profile) {
  return spanOf(signature).join('+');
}

interface Place {
  address: number;
  profile: Profile;
}

const withEveryProbe = (addresses: number[]): Place[] =>
  PROBE_PROFILES.flatMap((profile) => addresses.map((address) => ({ address, profile })));

/** Each table's first address, then each one's second, and so on. */
const LIKELY_PLACES: Place[] = PROFILES.flatMap((profile) =>
  profile.addresses.map((address, rank) => ({ address, profile, rank })),
).sort((one, other) => one.rank - other.rank);

interface SearchOptions {
  link: RadioLink;
  queue: Queue;
  radioName?: string;
  known: UnitIdentity[];
  /** Also for a known unit, with what it says of itself now. */
  onFound: (identity: UnitIdentity) => void;
  /** The likely places have been tried. The search goes on. */
  onLikelyDone: () => void;
}

/** Finds and identifies every unit behind a stock radio, in idle time. Rejects when the link closes. */
export async function searchUnits({
  link,
  queue,
  radioName,
  known,
  onFound,
  onLikelyDone,
}: SearchOptions): Promise<void> {
  const found = new Map<number, UnitIdentity>();
  const reported: UnitIdentity[] = [];
  const tried = new Set<string>();
  /** A unit that is reached at 255, and must not count again when its own address turns up. */
  let unplaced: UnitIdentity | undefined;
  let missed: (Place & { readReply: ReturnType<typeof createReplyReader> })[] = [];
  const answeredLate: Place[] = [];
  let priority: SendOptions['priority'] = 'probe';

  const readAt =
    (address: number): Read =>
    (register, count) =>
      withRetries(2, () => queue.send(readRequest(address, register, count), { priority })).then(
        wordsOf,
      );

  /** Any reply proves presence, an exception too. */
  async function examine({ address, profile }: Place, timeoutMs: number) {
    const request = readRequest(address, ...spanOf(profile.signature));
    const reply = await queue.send(request, { priority, timeoutMs }).catch(ifUnserved);
    if (reply) {
      const ask = () => identify(readAt(address), { address, radioName, likely: profile });
      const first = await ask();
      // Lost replies make any unit look like a stranger, so that finding is checked.
      const identity = first.profile === otherProfile.id ? await ask() : first;
      return { identity, answeredFrom: reply.address };
    }
    if (timeoutMs < REPLY_TIMEOUT_MS) {
      missed = [...missed, { address, profile, readReply: createReplyReader(request) }].slice(
        -PROBES_LISTENED_FOR,
      );
    }
    return undefined;
  }

  function report(identity: UnitIdentity): void {
    found.set(identity.address, identity);
    if (unplaced && [unplaced.profile, otherProfile.id].includes(identity.profile)) {
      unplaced = undefined;
      return;
    }
    if (identity.address === ANY_ADDRESS) unplaced = identity;
    reported.push(identity);
    onFound(identity);
  }

  async function visit(place: Place, timeoutMs = REPLY_TIMEOUT_MS) {
    const there = !found.has(place.address) && (await examine(place, timeoutMs));
    if (there) report(there.identity);
  }

  async function sweep(places: Place[], isDone = () => false): Promise<void> {
    for (const place of places) {
      const key = `${place.address}:${signatureKey(place.profile)}`;
      if (tried.has(key) || isDone()) continue;
      tried.add(key);
      await visit(place, PROBE_TIMEOUT_MS);
      for (const late of answeredLate.splice(0)) await visit(late);
    }
  }

  /** Looks for a unit that answered 255 at its own address, which still works once it has company. */
  async function findOwnAddress(identity: UnitIdentity, answeredFrom: number, profile: Profile) {
    const { ownAddress, addresses } = profileOf(identity);
    const stated =
      answeredFrom === ANY_ADDRESS
        ? await readField(readAt(ANY_ADDRESS), ownAddress)
        : answeredFrom;
    const isPlaced = () =>
      [...found.values()].some((unit) => unit.address === stated || isSameModel(unit, identity));

    if (stated && ALL_ADDRESSES.includes(stated)) await visit({ address: stated, profile });
    const isStranger = identity.profile === otherProfile.id;
    const places = addresses.map((address) => ({ address, profile }));
    await sweep(isStranger ? withEveryProbe(addresses) : places, isPlaced);
    // Several units can also look like one stranger, when each answers other reads.
    return isStranger ? found.size > 0 : isPlaced();
  }

  /** The phone keeps a unit's address for good, so 255 has to win several times in a row. */
  async function askAnyone(profile: Profile): Promise<void> {
    for (let attempt = 1; attempt <= ATTEMPTS_AT_255; attempt++) {
      const there = await examine({ address: ANY_ADDRESS, profile }, REPLY_TIMEOUT_MS);
      if (!there || (await findOwnAddress(there.identity, there.answeredFrom, profile))) return;
      if (attempt === ATTEMPTS_AT_255) report(there.identity);
    }
  }

  /** A burst of interference can outlast every retry, and cost a unit its name or its table. */
  async function askNamelessAgain(): Promise<void> {
    for (const unit of reported) {
      const profile = profileOf(unit);
      if (profile !== otherProfile && unit.model !== profile.family) continue;
      const probe = profile === otherProfile ? controller : profile;
      const there = await examine({ address: unit.address, profile: probe }, REPLY_TIMEOUT_MS);
      if (there) onFound(there.identity);
    }
  }

  async function findAll(): Promise<void> {
    for (const unit of known) {
      const profile = profileOf(unit);
      const places =
        profile === otherProfile ? withEveryProbe([unit.address]) : [{ ...unit, profile }];
      // If it is missed at 255, it counts again at its own address.
      for (let left = unit.address === ANY_ADDRESS ? ATTEMPTS_AT_255 : 1; left > 0; left--) {
        for (const place of places) await visit(place);
      }
    }
    for (const profile of PROBE_PROFILES) {
      if (found.size === 0) await askAnyone(profile);
      // Units that share a radio garble 255, so their first addresses are not kept waiting.
      await sweep(LIKELY_PLACES.slice(0, PROFILES.length));
    }
    await sweep(LIKELY_PLACES);
    // Once more, since the first request after connecting can be lost.
    if (found.size === 0) await askAnyone(controller);
    onLikelyDone();
    await askNamelessAgain();
    priority = 'sweep';
    await sweep(withEveryProbe(otherProfile.addresses));
    // This takes minutes, so it is done only the first time.
    if (known.length === 0) await sweep(withEveryProbe(ALL_ADDRESSES));
  }

  const stopListening = link.frames.onBytes((bytes) => {
    answeredLate.push(...missed.filter(({ readReply }) => readReply(bytes)));
  });
  return findAll().finally(stopListening);
}

const isSameModel = (one: UnitIdentity, other: UnitIdentity) =>
  one.profile === other.profile && one.model === other.model;
