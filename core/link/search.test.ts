import { describe, expect, it } from 'vitest';
import { sampleUnit } from '../../dev/units/sampleDumps';
import { createStockUnit } from '../../dev/units/stockUnit';
import { losing, stored, watchFor, watchUnits } from '../../dev/units/watchUnits';
import { MINUTE, SECOND } from '../clock';
import { PROFILES } from '../profiles/profiles';
import { DESCRIPTION } from '../protocol/registers';

const stranger = (address, registers = { 0: [7] }) =>
  createStockUnit({ address, answersAt255: true, registers });
const chained = (id, address, more) => sampleUnit(id, { address, answersAt255: false, ...more });
const placesOf = ({ found }) =>
  found.map(({ identity }) => `${identity.profile}@${identity.address}`).sort();

async function search(units, options) {
  const watch = watchUnits(units, options);
  await watch.clock.until(watch.session.searched);
  return watch;
}

describe('the search for units', () => {
  it.each([
    [
      'a unit that answers at 255 and at its own address',
      [sampleUnit('controller')],
      ['controller@16'],
    ],
    ['a lone controller that answers only at 17', [chained('controller', 17)], ['controller@17']],
    ['a stranger that answers only with exceptions', [stranger(1)], ['other@1']],
    ['a stranger whose own address turns up late', [stranger(200)], ['other@255']],
    [
      'a stranger whose registers are all 0',
      [stranger(1, { 0: Array(6000).fill(0) })],
      ['other@1'],
    ],
    ['a stranger with the product type of an inverter', [stranger(1, { 11: [4] })], ['other@1']],
    [
      'a unit that does not tell its address',
      [sampleUnit('controller', { without: [0x1a] })],
      ['controller@16'],
    ],
    [
      'a unit that answers only at 255',
      [sampleUnit('controller', { address: 255, registers: { 0x1a: [1] } })],
      ['controller@255'],
    ],
    [
      'units that answer different reads at 255',
      [
        sampleUnit('hybridInverter', { address: 33, silentWhenUnknown: true }),
        sampleUnit('controller', { address: 97 }),
      ],
      ['controller@97', 'hybridInverter@33'],
    ],
    ['a unit at an address that no maker uses', [chained('dcdc', 123)], ['dcdc@123']],
    [
      'a battery that ignores unknown reads, at a charger’s address',
      [chained('battery', 16, { silentWhenUnknown: true })],
      ['battery@16'],
    ],
    [
      'units that talk over each other at 255',
      [sampleUnit('controller'), sampleUnit('battery')],
      ['battery@48', 'controller@16'],
    ],
    [
      'twins of which one answers at 255',
      [sampleUnit('battery'), chained('battery', 49)],
      ['battery@48', 'battery@49'],
    ],
    [
      'a hub with every kind',
      [
        chained('dcdc', 96),
        chained('controller', 97),
        chained('renogyInverter', 32),
        chained('battery', 55),
        chained('hybridInverter', 1),
      ],
      ['battery@55', 'controller@97', 'dcdc@96', 'hybridInverter@1', 'renogyInverter@32'],
    ],
  ])('counts each unit once: %s', async (_what, units, places) => {
    expect(placesOf(await search(units))).toEqual(places);
  });

  it('polls each chained pack at its own address', async () => {
    const packs = [33, 34, 35].map((address) =>
      chained('battery', address, { registers: { 5043: [100 + address] } }),
    );
    const { clock, latest } = watchUnits(packs);
    await clock.advance(MINUTE);
    expect([33, 34, 35].map((address) => latest(address).values.batteryV)).toEqual([
      13.3, 13.4, 13.5,
    ]);
  });

  it('shows the first unit at once, and keeps its values fresh while looking for more', async () => {
    const { clock, peripheral, samples } = watchUnits([sampleUnit('battery')]);
    peripheral.conditions.delayMs = 60;
    const start = clock.now();
    await clock.advance(MINUTE);
    const gaps = samples.map(({ at }, index) => at - (samples[index - 1]?.at ?? start));
    expect(gaps[0]).toBeLessThan(1.5 * SECOND);
    expect(Math.max(...gaps)).toBeLessThan(3 * SECOND);
  });

  it('does not keep the batteries waiting while a controller’s long log is downloaded', async () => {
    const watch = watchUnits([chained('controller', 1), chained('battery', 55)]);
    watch.peripheral.conditions.delayMs = 100;
    await watch.clock.advance(4 * SECOND);
    const download = () => watch.found[0].read(0xf000, 10, 'background').then(download, () => {});
    void download();
    await watch.clock.advance(25 * SECOND);
    expect(placesOf(watch)).toEqual(['battery@55', 'controller@1']);
  });

  it('finds a unit that answers more slowly than a probe waits', async () => {
    const watch = watchUnits([chained('renogyInverter', 32)]);
    watch.peripheral.conditions.delayMs = 1200;
    await watch.clock.advance(MINUTE);
    expect(placesOf(watch)).toEqual(['renogyInverter@32']);
    expect(watch.silences).toEqual([]);
  });

  it('finds a unit that answers only at 255 though the first request is lost', async () => {
    const watch = watchUnits([sampleUnit('controller', { address: 255, silentWhenUnknown: true })]);
    watch.peripheral.conditions.silent = true;
    await watch.clock.advance(100);
    watch.peripheral.conditions.silent = false;
    await watch.clock.advance(MINUTE);
    expect(placesOf(watch)).toEqual(['controller@255']);
    expect(watch.silences).toEqual([]);
  });

  it('finds a known unit that was given a new address', async () => {
    const known = (await search([sampleUnit('controller')])).found.map(({ identity }) => identity);
    const watch = await search([chained('controller', 97)], { known });
    expect(placesOf(watch)).toEqual(['controller@97']);
    expect(watch.silences).toEqual([]);
  });

  it('does not lose a unit known at 255 when it gets company', async () => {
    const [{ identity }] = (await search([sampleUnit('controller', { address: 255 })])).found;
    const watch = await search([sampleUnit('controller'), sampleUnit('battery')], {
      known: [identity],
    });
    expect(placesOf(watch)).toEqual(['battery@48', 'controller@16']);
  });

  it('does not know a unit by 255 for good because interference hid its own address', async () => {
    const watch = watchUnits([sampleUnit('renogyInverter')]);
    const { conditions } = watch.peripheral;
    conditions.delayMs = 100;
    while (watch.requests.at(-1)?.register !== 4109) await watch.clock.advance(50);
    conditions.silent = true;
    await watch.clock.advance(7 * SECOND);
    conditions.silent = false;
    await watch.clock.advance(MINUTE);
    expect(placesOf(watch)).toEqual(['renogyInverter@32']);
  });

  it('does not count a unit known at 255 twice because one reply was lost', async () => {
    const known = stored(await watchFor(MINUTE, [sampleUnit('controller', { address: 255 })]));
    const lost = new Set([0x000b]);
    const watch = await watchFor(SECOND, [losing(sampleUnit('controller'), lost)], { known });
    lost.clear();
    await watch.clock.advance(MINUTE);
    expect(placesOf(watch)).toEqual(['controller@255']);
  });

  it('says once, within half a minute, that nothing answers', async () => {
    const { clock, silences } = watchUnits([]);
    await clock.advance(30 * SECOND);
    expect(silences).toHaveLength(1);
    await clock.advance(MINUTE);
    expect(silences).toHaveLength(1);
  });

  it('only reads, and sends a stock unit or a stranger nothing of our protocol', async () => {
    const { requests } = await search([sampleUnit('controller', { address: 1 }), stranger(17)]);
    expect(requests.length).toBeGreaterThan(PROFILES.length);
    expect(requests.filter(({ fn }) => fn !== 3)).toEqual([]);
    expect(
      requests.filter(({ register }) => register >= DESCRIPTION.register && register < 0x8000),
    ).toEqual([]);
  });
});
