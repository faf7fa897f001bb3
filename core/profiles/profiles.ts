import type { UnitIdentity } from '../link/unit';
import { ownProfile } from '../protocol/ownProfile';
import { battery } from './models/battery';
import { controller } from './models/controller';
import { dcdcCharger } from './models/dcdcCharger';
import { hybridInverter } from './models/hybridInverter';
import { renogyInverter } from './models/renogyInverter';
import type { Profile } from './profile';

export const PROFILES: readonly Profile[] = [
  controller,
  dcdcCharger,
  hybridInverter,
  ownProfile,
  battery,
  renogyInverter,
];

/** A unit that fits no table. It has nothing to read, and nothing that may be written. */
export const otherProfile: Profile = {
  id: 'other',
  type: 'other',
  addresses: [...new Set(PROFILES.flatMap(({ addresses }) => addresses))],
  signature: { registers: [], decode: () => true },
  family: 'Modbus',
  marker: 0,
  blocks: [],
  values: {},
  faults: [],
  settings: [],
};

/** The unit's table, with its variants applied. */
export function profileOf(identity: Pick<UnitIdentity, 'profile' | 'variants'>): Profile {
  let profile = PROFILES.find(({ id }) => id === identity.profile) ?? otherProfile;
  for (const { id, values, faults } of profile.variants ?? []) {
    if (!identity.variants?.includes(id)) continue;
    profile = {
      ...profile,
      values: { ...profile.values, ...values },
      faults: faults ?? profile.faults,
    };
  }
  return profile;
}
