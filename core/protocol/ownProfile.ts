import { isDeviceFault } from '../alarms/rules';
import { MAX_CHANNELS } from '../device';
import { OWN_PROFILE_ID } from '../link/unit';
import { from, range, scaled } from '../profiles/fields';
import { block, type Profile } from '../profiles/profile';
import { isPlausible, VALUE_SPECS } from '../values';
import {
  ABSENT_VALUE,
  FAULT_SLOTS,
  LIVE_VALUES,
  MAX_READ,
  OWN_ADDRESS,
  SIGNATURE,
  SWITCH_STATES,
} from './registers';

const liveField = ({ key, register, scale }: (typeof LIVE_VALUES)[number]) =>
  from([register, register + 1], (high, low) => {
    const raw = (high << 16) | low;
    // Newer firmware can have a stage or a mode that this app has no name for.
    const unnamed = VALUE_SPECS[key].unit === '' && !isPlausible(key, raw);
    return raw === ABSENT_VALUE || unnamed ? undefined : scaled(raw, scale);
  });

/** The live block of our protocol. Type, model and settings come from the unit's own description. */
export const ownProfile: Profile = {
  id: OWN_PROFILE_ID,
  type: 'other',
  addresses: [OWN_ADDRESS],
  signature: from([SIGNATURE.register], (word) => word === SIGNATURE.word),
  family: 'Sunberth',
  marker: SWITCH_STATES,
  blocks: [block(SWITCH_STATES, SWITCH_STATES + MAX_READ - 1)],
  values: Object.fromEntries(LIVE_VALUES.map((value) => [value.key, liveField(value)])),
  faults: [
    from(range(FAULT_SLOTS.register, FAULT_SLOTS.count), (...codes) =>
      codes.filter((code) => code !== 0 && isDeviceFault(code)),
    ),
  ],
  switches: from([SWITCH_STATES], (bits) =>
    range(0, MAX_CHANNELS).map((index) => Boolean(bits & (1 << index))),
  ),
  settings: [],
  refusals: { 3: 'outOfRange', 6: 'busy', 7: 'readOnly' },
};
