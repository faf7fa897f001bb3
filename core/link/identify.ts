import { spanOf, type Field } from '../profiles/fields';
import type { Profile } from '../profiles/profile';
import { otherProfile, PROFILES } from '../profiles/profiles';
import { readDescription } from '../protocol/description';
import { ownProfile } from '../protocol/ownProfile';
import { ifUnserved } from './errors';
import type { Read } from './frames';
import type { UnitIdentity } from './unit';

interface Candidate {
  address: number;
  radioName?: string;
  /** Tried first, since a wrong guess costs time-outs on a unit that ignores what it lacks. */
  likely: Profile;
}

/** A fact from adjacent registers, or undefined if the unit does not serve them. */
export async function readField<T>(read: Read, field: Field<T> | undefined) {
  const words = field && (await read(...spanOf(field)).catch(ifUnserved));
  return words && field?.decode(...words);
}

/** Finds the table of a unit that is known to be there. Nothing is decoded before this. */
export async function identify(
  readOnce: Read,
  { address, radioName, likely }: Candidate,
): Promise<UnitIdentity> {
  const read = remembering(readOnce);
  const name = radioName?.trim() ?? '';

  for (const profile of new Set([likely, ...PROFILES])) {
    if (!(await readField(read, profile.signature))) continue;
    if (profile === ownProfile) {
      const described = await readDescription(read).catch(ifUnserved);
      if (described) return described;
      break;
    }
    const model = (await readField(read, profile.model)) ?? '';
    if (profile.modelPattern?.test(model) === false) continue;
    // A stranger can match one word by chance, but will hardly have the live block too.
    if (!(await read(profile.marker, 4).catch(ifUnserved))) continue;
    return {
      ...identityFrom(profile, address, model),
      firmwareVersion: await readField(read, profile.version),
      variants: profile.variants
        ?.filter((variant) => variant.model?.test(model) || variant.radioName?.test(name))
        .map(({ id }) => id),
    };
  }
  return strangerAt(address, name);
}

export const strangerAt = (address: number, radioName = '') =>
  identityFrom(otherProfile, address, radioName.trim());

function identityFrom(profile: Profile, address: number, model: string): UnitIdentity {
  const { id, type, family, settings } = profile;
  const identity: UnitIdentity = {
    address,
    profile: id,
    type,
    model: model || family,
    capabilities: [],
    channelNames: [],
  };
  if (settings.some(({ writable }) => writable)) identity.capabilities.push('params_write');
  // The phone records what it sees, so a unit needs no log of its own.
  if (profile !== otherProfile) identity.capabilities.push('history');
  return identity;
}

/** Tables share registers, and each is asked for once. */
function remembering(read: Read): Read {
  const asked = new Map<string, Promise<number[]>>();
  return (register, count) => {
    const key = `${register}+${count}`;
    const words = asked.get(key) ?? read(register, count);
    asked.set(key, words);
    return words;
  };
}
