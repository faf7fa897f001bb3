import { expect, it } from 'vitest';
import { watchOwnUnit } from '../../dev/units/watchUnits';
import { HOUR } from '../clock';
import { readAlarmLog } from './alarmLog';

const noon = Date.UTC(2027, 5, 7, 12);
const past = { code: 214, raisedAt: noon, clearedAt: noon + HOUR };
const active = { code: 402, raisedAt: noon + 2 * HOUR };

it('reads past and active episodes, newest first', async () => {
  const { clock, unit, device } = await watchOwnUnit({ packetBytes: 20 });
  expect(await clock.until(readAlarmLog(unit))).toEqual([]);
  device.state.alarmLog = [past, active];
  expect(await clock.until(readAlarmLog(unit))).toStrictEqual([active, past]);
});

it('dates episodes by the phone when the two clocks differ', async () => {
  const { clock, unit, device } = await watchOwnUnit();
  device.state.alarmLog = [active];
  const onPhone = { ...unit, clock: { now: () => clock.now() - HOUR } };
  const [{ raisedAt }] = await clock.until(readAlarmLog(onPhone));
  expect(Math.abs(raisedAt - (active.raisedAt - HOUR))).toBeLessThan(1000);
});
