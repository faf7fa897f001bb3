import { describe, expect, it } from 'vitest';
import { watchStockUnit, watchOwnUnit } from '../../dev/units/watchUnits';
import { readSettings, refusalReason } from './readSettings';

async function settingsOf(id, changes) {
  const { clock, unit } = await watchStockUnit(id, changes);
  return clock.until(readSettings(unit));
}

describe('reading settings', () => {
  it.each([
    ['set, and the bank agrees', 0x1800, 265, 24, false],
    ['detected', 0xff30, 440, 48, false],
    ['on auto, with a bank that fits one system', 0xff00, 144, 12, false],
    ['on auto, with a charging 36 V bank or a flat 48 V one', 0xff00, 405, 36, true],
    ['on auto, with a low 48 V bank or an equalising 36 V one', 0xff00, 476, 48, true],
    ['on auto, with a bank that fits none', 0xff00, 180, 24, true],
    ['set, but the bank says otherwise', 0x0c00, 265, 12, true],
  ])('judges the system voltage: %s', async (_what, stated, tenthsV, systemV, systemVInDoubt) => {
    const reading = await settingsOf('controller', {
      registers: { 0xe003: [stated], 0x101: [tenthsV] },
    });
    expect(reading).toMatchObject({ systemV, systemVInDoubt });
  });

  it.each([false, true])(
    'leaves out only what a model lacks (silently: %s)',
    async (silentWhenUnknown) => {
      const { settings } = await settingsOf('controller', {
        without: [0xe002, 0xe01f],
        silentWhenUnknown,
      });
      const keys = settings.map(({ key }) => key);
      expect(keys).toEqual(expect.arrayContaining(['absorptionV', 'loadMode']));
      expect(keys.filter((key) => key === 'capacityAh' || key === 'duskV')).toEqual([]);
    },
  );

  it('does not swap sealed and flooded between the two maps', async () => {
    const typeOne = async (id) =>
      (await settingsOf(id)).settings[0].options.find(({ raw }) => raw === 1).key;
    expect([await typeOne('controller'), await typeOne('hybridInverter')]).toEqual([
      'flooded',
      'sealed',
    ]);
  });

  it('fails rather than give a part when the unit falls silent', async () => {
    const { clock, unit, peripheral } = await watchStockUnit('controller');
    peripheral.conditions.silent = true;
    await expect(clock.until(readSettings(unit))).rejects.toMatchObject({ failure: 'silent' });
  });

  it('takes keys, ranges and options from a unit of our protocol', async () => {
    const { clock, unit, device } = await watchOwnUnit({ type: 'inverter' });
    expect((await clock.until(readSettings(unit))).settings).toEqual(device.state.settings);
  });

  it('offers no field for thousandths, since 14.405 could not be typed', async () => {
    const { clock, unit, device } = await watchOwnUnit();
    device.state.settings[2].scale = 0.001;
    expect((await clock.until(readSettings(unit))).settings[2].writable).toBe(false);
  });

  it('gives the unit’s own reason for a refused write', async () => {
    const { clock, unit, device } = await watchOwnUnit();
    const { register, max } = device.state.settings[2];
    const { code } = await clock.until(unit.write(register, max + 1).catch((error) => error));
    expect(refusalReason(unit, code)).toBe('outOfRange');
    expect(refusalReason((await watchStockUnit('controller')).unit, code)).toBe('failed');
  });
});
