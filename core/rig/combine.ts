import { extent, max, mean } from 'd3-array';
import { MINUTE, SECOND } from '../clock';
import { isControlUnit, type DeviceType, type Sample } from '../device';
import { READ_METRIC } from '../energy/recorder';
import { sumOfAll } from '../sumOfAll';
import { INPUT_SOURCES, type ValueKey, type Values } from '../values';

export interface RigMember {
  id: string;
  type: DeviceType;
  sample?: Sample;
  stale: boolean;
}

export interface RigFigure {
  /** Undefined when it cannot be told, as when a unit that it needs is missing. */
  value: number | undefined;
  how: 'measured' | 'added' | 'weighted' | 'estimated' | 'derived';
  /** The units that it comes from, missing ones too. */
  from: string[];
}

const SOURCES = ['solarW', 'alternatorW', 'shoreW'] as const;
export const RIG_FIGURES = ['socPct', ...SOURCES, 'loadW', 'batteryW'] as const;

/** Samples further apart than this cannot be subtracted: a fridge may have started between them. */
const SIMULTANEOUS_MS = 5 * SECOND;
/** When every unit is stale, those last heard this close together still make one picture. */
const SAME_VISIT_MS = 2 * MINUTE;
/** Meters disagree by this much. A load further below zero means a source that nobody meters. */
const METER_ERROR_W = 15;

type Read = (values: Values) => number | undefined;
const readKey =
  (key: ValueKey): Read =>
  (values) =>
    values[key];

/** The first that is known, or else the first that would be if its units were there. */
function best(...candidates: RigFigure[]) {
  const possible = candidates.filter(({ from }) => from.length > 0);
  return possible.find(({ value }) => value !== undefined) ?? possible[0];
}

export type RigPicture = ReturnType<typeof combineRig>;

/** One picture of a rig from its units' latest samples, with each watt counted once. */
export function combineRig(members: readonly RigMember[]) {
  const stale = members.every((member) => member.stale);
  const at = max(members, ({ sample }) => sample?.at);
  const isPresent = (member: RigMember) =>
    stale ? (at ?? NaN) - (member.sample?.at ?? NaN) <= SAME_VISIT_MS : !member.stale;
  const valuesOf = (member: RigMember) => (isPresent(member) && member.sample?.values) || {};
  const total = (units: RigMember[], read: Read) => sumOfAll(units, (unit) => read(valuesOf(unit)));
  const figure = (units: RigMember[], read: Read): RigFigure => ({
    value: total(units, read),
    how: units.length > 1 ? 'added' : 'measured',
    from: units.map(({ id }) => id),
  });
  const reporting = (units: RigMember[], read: Read) =>
    units.filter(({ sample }) => sample && read(sample.values) !== undefined);
  const eachAlone = (units: RigMember[], read: Read) =>
    reporting(units, read).map((unit) => figure([unit], read));

  const controlUnits = members.filter(({ type }) => isControlUnit(type));
  const packs = members.filter(({ type }) => type === 'bms');
  const inverters = members.filter(({ type }) => type === 'inverter');
  const chargers = [...inverters, ...members.filter(({ type }) => type === 'charge_controller')];
  /** Those that may be giving power without saying so. An inverter need have no source at all. */
  const untold = chargers.filter(
    ({ type, sample }) =>
      !sample || (type !== 'inverter' && SOURCES.every((key) => sample.values[key] === undefined)),
  );

  function ofBank(read: Read) {
    return best(figure(packs, read), ...eachAlone(controlUnits, read));
  }

  function charge() {
    const read = readKey('socPct');
    const ownLevel = figure(packs, read);
    if (packs.length > 1) {
      const capacityAh = total(packs, readKey('capacityAh'));
      const weighted = total(packs, ({ socPct = NaN, capacityAh = NaN }) => socPct * capacityAh);
      ownLevel.how = 'weighted';
      ownLevel.value = capacityAh && weighted !== undefined ? weighted / capacityAh : undefined;
    }
    const estimates = eachAlone(chargers, read).map((one): RigFigure => ({
      ...one,
      how: 'estimated',
    }));
    return best(ownLevel, ...eachAlone(controlUnits, read), ...estimates);
  }

  // A control unit's total already includes the chargers under it.
  const [solarW, alternatorW, shoreW] = SOURCES.map((key) => {
    const read = readKey(key);
    const feeding = [...reporting(chargers, read), ...(key === 'solarW' ? untold : [])];
    return best(...eachAlone(controlUnits, read), figure(feeding, read));
  });
  const batteryW = ofBank(READ_METRIC.batteryW);

  function derivedLoad(): RigFigure[] {
    const sources = [solarW, alternatorW, shoreW].flatMap((source) => source ?? []);
    if (!batteryW || sources.length === 0) return [];
    const units = members.filter(({ id }) =>
      [batteryW, ...sources].some(({ from }) => from.includes(id)),
    );
    const [first = 0, last = 0] = extent(units, ({ sample }) => sample?.at);
    const unmeteredMains = inverters.some(({ sample }) => {
      const { inputSource = 0, acInV = 0 } = sample?.values ?? {};
      return !shoreW && (INPUT_SOURCES[inputSource] === 'mains' || acInV > 50);
    });
    const watts = (sumOfAll(sources, ({ value }) => value) ?? NaN) - (batteryW.value ?? NaN);
    const sound =
      !stale && last - first <= SIMULTANEOUS_MS && !unmeteredMains && watts >= -METER_ERROR_W;
    return [
      {
        value: sound ? Math.max(0, watts) : undefined,
        how: 'derived',
        from: units.map(({ id }) => id),
      },
    ];
  }

  const loadW = best(...eachAlone(controlUnits, readKey('loadW')), ...derivedLoad());
  return {
    figures: { socPct: charge(), solarW, alternatorW, shoreW, loadW, batteryW },
    capacityAh: ofBank(readKey('capacityAh'))?.value,
    batteryV: mean([...packs, ...controlUnits], (unit) => valuesOf(unit).batteryV),
    /** True when no unit is fresh, and the picture is the last one seen. */
    stale,
    at,
    missing: members.filter((member) => !isPresent(member)).map(({ id }) => id),
  };
}
