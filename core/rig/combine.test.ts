import { expect, test } from 'vitest';
import { HOUR, SECOND } from '../clock';
import { combineRig } from './combine';

const NOW = 1_800_000_000_000;
const unit = (id, type, values, { ago = 0, stale = false } = {}) => ({
  id,
  type,
  stale,
  sample: { at: NOW - ago, values },
});
const gone = { ago: HOUR, stale: true };
const valuesOf = (...members) =>
  Object.fromEntries(
    Object.entries(combineRig(members).figures).map(([key, figure]) => [key, figure?.value]),
  );

const big = unit('big', 'bms', { socPct: 50, capacityAh: 300, batteryV: 13, batteryA: 6 });
const small = (when) =>
  unit('small', 'bms', { socPct: 25, capacityAh: 100, batteryV: 13, batteryA: 4 }, when);
const roof = (when) => unit('roof', 'charge_controller', { socPct: 100, solarW: 200 }, when);
const cu = (id, when) =>
  unit(id, 'cu4', { socPct: 60, solarW: 200, loadW: 70, batteryV: 13, batteryA: 10 }, when);

test('a charger under a control unit, or a second control unit, is not counted again', () => {
  expect(valuesOf(cu('a'), roof(), cu('b'))).toMatchObject({ solarW: 200, loadW: 70, socPct: 60 });
});

test('parallel packs are weighted by capacity, and beat every other charge level', () => {
  const rig = combineRig([roof(), cu('a'), big, small()]);
  expect(rig.figures.socPct).toEqual({ value: 43.75, how: 'weighted', from: ['big', 'small'] });
  expect(rig.capacityAh).toBe(400);
});

test('chargers add up, each to its own source', () => {
  const dcdc = unit('dcdc', 'charge_controller', { solarW: 50, alternatorW: 300 });
  expect(valuesOf(roof(), dcdc)).toMatchObject({ solarW: 250, alternatorW: 300 });
});

test('a missing unit is named, and what needs it is unknown and not smaller', () => {
  const portable = unit('portable', 'charge_controller', { solarW: 80 });
  const rig = combineRig([roof(gone), portable, big, small(gone)]);
  expect(rig.missing).toEqual(['roof', 'small']);
  expect(rig.stale).toBe(false);
  for (const key of ['solarW', 'socPct', 'batteryW', 'loadW'])
    expect(rig.figures[key].value).toBeUndefined();
  expect(rig.capacityAh).toBeUndefined();
});

test('a charger that was never heard from, or left its power out, is not taken for one with no sun', () => {
  const silent = { id: 'silent', type: 'charge_controller', stale: true };
  const garbled = unit('garbled', 'charge_controller', { batteryV: 13 });
  for (const charger of [silent, garbled]) {
    expect(valuesOf(roof(), big, charger)).toMatchObject({ solarW: undefined, loadW: undefined });
  }
});

test('the units under a control unit stand in when it drops out', () => {
  expect(valuesOf(cu('a', gone), roof(), big)).toMatchObject({
    solarW: 200,
    loadW: 122,
    socPct: 50,
  });
});

test("a charger's charge level is marked as an estimate", () => {
  expect(combineRig([roof()]).figures.socPct).toMatchObject({ value: 100, how: 'estimated' });
});

test('a load is derived only from fresh, simultaneous samples of every source', () => {
  expect(combineRig([roof(), big, small()]).figures.loadW).toMatchObject({
    value: 70,
    how: 'derived',
  });
  expect(valuesOf(roof({ ago: 20 * SECOND }), big).loadW).toBeUndefined();
  expect(valuesOf(roof(gone), small(gone)).loadW).toBeUndefined();
  expect(valuesOf(roof(), big, unit('inverter', 'inverter', { acInV: 230 })).loadW).toBeUndefined();
  const chargedFromElsewhere = unit('pack', 'bms', { batteryV: 14, batteryA: 50 });
  expect(valuesOf(roof(), chargedFromElsewhere).loadW).toBeUndefined();
});

test('the cached picture leaves out a unit that was last heard on another visit', () => {
  const rig = combineRig([cu('a', gone), small({ ago: 30 * HOUR, stale: true })]);
  expect(rig).toMatchObject({ stale: true, at: NOW - HOUR, missing: ['small'] });
  expect(rig.figures.socPct.value).toBe(60);
});
