import { MINUTE } from '@sunberth/core/clock';
import { chance, dayOf, hourOf, type LocalTime } from './sky';

interface Circuit {
  name: string;
  /** What it draws while switched on. */
  watts(time: LocalTime): number;
  /** Whether the owner usually has it on. This fills the past; the present follows the switches. */
  habit(time: LocalTime): boolean;
}

const STANDBY_W = 9;
const FRIDGE_CYCLE_MS = 25 * MINUTE;

/** Each day the span ends up to `slackH` later. */
const between =
  (fromH: number, toH: number, slackH = 0) =>
  (time: LocalTime) =>
    hourOf(time) >= fromH && hourOf(time) < toH + slackH * chance(dayOf(time) * 31 + fromH * 4);

/** The compressor runs for longer in the warmth of the day. */
function fridgeWatts(time: LocalTime) {
  const duty = between(10, 20)(time) ? 0.6 : 0.4;
  return time % FRIDGE_CYCLE_MS < duty * FRIDGE_CYCLE_MS ? 48 : 2;
}

export const CIRCUITS = {
  cu4: [
    { name: 'Lights', watts: () => 24, habit: between(19, 22, 1.5) },
    { name: 'Water pump', watts: () => 72, habit: between(7.5, 7.6, 0.2) },
    { name: 'Fridge', watts: fridgeWatts, habit: () => true },
    { name: 'Roof fan', watts: () => 20, habit: between(12, 15, 4) },
  ],
  cu2: [
    { name: 'Awning light', watts: () => 12, habit: between(20, 20.5, 2) },
    { name: 'USB sockets', watts: () => 10, habit: between(21, 23) },
  ],
} satisfies Record<string, Circuit[]>;

export type ControlUnitId = keyof typeof CIRCUITS;
export type Switches = Record<ControlUnitId, readonly boolean[]>;

export const habitualSwitches = (time: LocalTime): Switches => ({
  cu4: CIRCUITS.cu4.map(({ habit }) => habit(time)),
  cu2: CIRCUITS.cu2.map(({ habit }) => habit(time)),
});

export function dcLoadW(time: LocalTime, switches: Switches) {
  const drawn = (id: ControlUnitId) =>
    CIRCUITS[id].reduce(
      (sum, { watts }, index) => sum + (switches[id][index] ? watts(time) : 0),
      0,
    );
  return STANDBY_W + drawn('cu4') + drawn('cu2');
}

export const KETTLE_W = 900;

const SOCKETS = [
  { appliance: 'kettle', watts: KETTLE_W, inUse: between(7.75, 7.83) },
  { appliance: 'laptop', watts: 45, inUse: between(9, 15, 2) },
  { appliance: 'television', watts: 38, inUse: between(20.25, 21, 2) },
];

export const acLoadW = (time: LocalTime) =>
  SOCKETS.reduce((sum, { watts, inUse }) => sum + (inUse(time) ? watts : 0), 0);
