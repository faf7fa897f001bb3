import { pollCommands } from '@sunberth/core/api/commands';
import { postReport } from '@sunberth/core/api/reports';
import { DAY, SECOND, sleep } from '@sunberth/core/clock';
import { expect, onTestFinished, test } from 'vitest';
import { createVirtualClock } from '../virtualClock';
import { startUplink } from './uplink';

function start(answers = []) {
  const clock = createVirtualClock();
  const unit = { clock, online: true, reported: [], switched: [] };
  const uplink = startUplink({
    clock,
    intervalS: 30,
    isOnline: () => unit.online,
    read: () => ({ values: { socPct: 50 }, switches: [false, false] }),
    describe: () => undefined,
    setSwitch: (index) => unit.switched.push(index),
    async call(route, { body, signal }) {
      if (route === postReport) unit.reported.push(...route.body.parse(body).samples);
      if (route !== pollCommands) return;
      const { afterMs = 25 * SECOND, commands = [] } = answers.shift() ?? {};
      await sleep(clock, afterMs, signal);
      return { cursor: 0, commands };
    },
  });
  onTestFinished(uplink.stop);
  return unit;
}

test('an outage longer than one report holds loses no sample', async () => {
  const unit = start();
  const began = unit.clock.now();
  unit.online = false;
  await unit.clock.advance(1.1 * DAY);
  unit.online = true;
  await unit.clock.advance(31 * SECOND);

  expect(unit.reported).toHaveLength(3169);
  expect(unit.reported.every(({ at }, index) => at === began + (index + 1) * 30_000)).toBe(true);
});

test('a command that was held up on its way does not run late', async () => {
  const commands = [5 * SECOND, 7 * SECOND].map((runWithinMs, index) => ({ index, runWithinMs }));
  const unit = start([{ afterMs: 6 * SECOND, commands }]);
  await unit.clock.advance(10 * SECOND);
  expect(unit.switched).toEqual([1]);
});
