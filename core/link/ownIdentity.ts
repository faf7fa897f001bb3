import { spanOf } from '../profiles/fields';
import { readDescription } from '../protocol/description';
import { ownProfile } from '../protocol/ownProfile';
import { OWN_ADDRESS } from '../protocol/registers';
import { failedWith, ifUnserved, withRetries, wordsOf } from './errors';
import { readRequest, type Read } from './frames';
import { strangerAt } from './identify';
import type { Queue } from './queue';

/** The first request after connecting can be lost. */
const ATTEMPTS = 3;

/**
 * Asks the one unit behind a radio of ours who it is. Lost replies give nothing, not a stranger,
 * which would be listed beside the unit that it really is.
 */
export function readOwnIdentity(queue: Queue, radioName?: string) {
  const { signature } = ownProfile;
  const reader =
    (marker?: number): Read =>
    (...span) =>
      withRetries(ATTEMPTS, () =>
        queue.send(readRequest(OWN_ADDRESS, ...span), { priority: 'probe', marker }),
      ).then(wordsOf);

  async function ask() {
    // The marker is a register of our protocol, so it waits for the signature.
    const isOurs = signature.decode(...(await reader()(...spanOf(signature))));
    const described = isOurs && (await readDescription(reader(ownProfile.marker)));
    return described || strangerAt(OWN_ADDRESS, radioName);
  }
  return ask().catch((error) => (failedWith(error, 'silent') ? undefined : ifUnserved(error)));
}
