import { changePassword, deleteAccount } from '@sunberth/core/api/accounts';
import {
  bindDevice,
  bindForOwner,
  createInstallerCode,
  listDevices,
  renameDevice,
  unbindDevice,
  withdrawInstallerCodes,
} from '@sunberth/core/api/devices';
import { DAY } from '@sunberth/core/clock';
import { afterAll, describe, expect, test } from 'vitest';
import { outcome } from '../../dev/server/outcome';
import { createShiftedClock } from '../../dev/server/shiftedClock';
import { startTestServer } from '../../dev/server/testServer';
import { issueCredentials } from './registry';

const clock = createShiftedClock();
const server = await startTestServer({ clock });
afterAll(server.stop);

const several = (count, make) => Promise.all(Array.from({ length: count }, () => make()));
const bind = (account, serial, nickname = 'Camper') =>
  account.call(bindDevice, { body: { serial, nickname } });

describe('binding', () => {
  test('a repeat by the owner, typed loosely, makes no second device', async () => {
    const [owner, { serial }] = [await server.addAccount(), await server.addUnit()];
    const first = await bind(owner, serial);
    const loosely = serial.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o');
    const second = await bind(owner, loosely, '  Van ');

    expect(first).toMatchObject({ serial, model: 'CU4', type: 'cu4', telemetry: null });
    expect(second).toEqual({ ...first, nickname: 'Van' });
    expect(await owner.call(listDevices, {})).toEqual([second]);
  });

  test('a mistyped serial is not mistaken for an unknown one', async () => {
    const [owner, { serial }] = [await server.addAccount(), await server.addUnit()];
    expect(await outcome(bind(owner, serial.replace('4', '2')))).toBe('invalid_serial');
    expect(await outcome(bind(owner, issueCredentials('CU4').serial))).toBe('unknown_serial');
  });

  test('a race has one winner', async () => {
    const [rivals, { serial }] = [await several(8, server.addAccount), await server.addUnit()];
    const outcomes = await Promise.all(rivals.map((rival) => outcome(bind(rival, serial))));
    expect(outcomes.sort()).toEqual(['accepted', ...Array(7).fill('already_bound')]);
  });

  test('serials cannot be tried at length, though a fleet can be bound', async () => {
    const owner = await server.addAccount();
    for (const { serial } of await several(25, server.addUnit)) await bind(owner, serial);
    const guess = () => outcome(bind(owner, issueCredentials('CU4').serial));
    expect(await several(20, guess)).toEqual(Array(20).fill('unknown_serial'));
    expect(await guess()).toBe('rate_limited');
  });

  test('binding a fleet all at once does not lock its owner out', async () => {
    const [owner, units] = [await server.addAccount(), await several(60, server.addUnit)];
    await Promise.all(units.map(({ serial }) => outcome(bind(owner, serial))));
    for (const { serial } of units) expect(await outcome(bind(owner, serial))).toBe('accepted');
  });

  test('a renamed device keeps its id, and an unbound one does not get it back', async () => {
    const owner = await server.addAccount();
    const { id, serial } = await server.addDevice(owner);
    const nickname = `Robert'); DROP TABLE devices;-- 🚐`;
    await owner.call(renameDevice, { params: { id }, body: { nickname } });
    expect(await owner.call(listDevices, {})).toMatchObject([{ id, nickname }]);

    await owner.call(unbindDevice, { params: { id } });
    expect(await owner.call(listDevices, {})).toEqual([]);
    expect((await bind(owner, serial)).id).not.toBe(id);
  });

  test('binding during the account’s deletion leaves no unit stuck', async () => {
    const [owner, units] = [await server.addAccount(), await several(15, server.addUnit)];
    const deleted = owner.call(deleteAccount, { body: owner });
    for (const { serial } of units) expect(await outcome(bind(owner, serial))).not.toBe('internal');
    await deleted;
    const left = await server.db.query('SELECT FROM devices WHERE account_id = $1', [owner.id]);
    expect(left.rowCount).toBe(0);
  });
});

describe('an installer’s code', () => {
  async function setUp() {
    const [owner, installer] = await several(2, server.addAccount);
    const { code } = await owner.call(createInstallerCode, {});
    const install = ({ serial }, typed = code, caller = installer) =>
      outcome(caller.call(bindForOwner, { body: { code: typed, serial, nickname: 'Roof' } }));
    return { owner, installer, code, install, unit: await server.addUnit() };
  }

  test('binds into the owner’s account and leaves the installer no access', async () => {
    const { owner, installer, code, install, unit } = await setUp();
    expect(await install(unit, code.toLowerCase().replaceAll('-', ' '))).toBe('accepted');

    const [device] = await owner.call(listDevices, {});
    expect(device).toMatchObject({ serial: unit.serial, nickname: 'Roof' });
    expect(await installer.call(listDevices, {})).toEqual([]);
    expect(await outcome(installer.call(unbindDevice, { params: device }))).toBe('unknown_device');
  });

  test('binds no second unit, even at the same moment, but survives a lost answer', async () => {
    const { owner, install } = await setUp();
    const units = await several(5, server.addUnit);
    const outcomes = await Promise.all(units.map((unit) => install(unit)));

    expect(await owner.call(listDevices, {})).toHaveLength(1);
    expect(await Promise.all(units.map((unit) => install(unit)))).toEqual(outcomes);
    expect(outcomes.sort()).toEqual(['accepted', ...Array(4).fill('invalid_installer_code')]);
  });

  test('is not used up by a serial that fails', async () => {
    const { installer, install, unit } = await setUp();
    expect(await install(issueCredentials('CU4'))).toBe('unknown_serial');
    expect(await install(await server.addDevice(installer))).toBe('already_bound');
    expect(await install(unit)).toBe('accepted');
  });

  test.each([
    ['withdrawn', (owner) => owner.call(withdrawInstallerCodes, {})],
    [
      'older than the password',
      (owner) => owner.call(changePassword, { body: { ...owner, newPassword: 'another one' } }),
    ],
    ['expired', () => clock.shift(3 * DAY + 1)],
  ])('does not work once it is %s', async (_, end) => {
    const { owner, installer, code, install, unit } = await setUp();
    await end(owner);
    expect(await install(unit, code, await server.signIn(installer))).toBe(
      'invalid_installer_code',
    );
  });
});
