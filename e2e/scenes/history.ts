import { sampleDump } from '../../dev/units/sampleDumps';
import type { Walk } from './stage';

export const history: Walk = {
  name: 'history',
  options: { historyDays: 14, localHour: 19 },
  async run({ app, page, world, scene, popUp, press, tap }) {
    const metric = (key: string) =>
      app.select(app.text('history:metric'), app.text(`common:value.${key}`));
    await app.openWithoutAccount();
    await app.connect(world.units.cu4);
    await press('common:screen.History');
    await scene('history-day', 'history:sync.current');
    await popUp('history-metrics', () => tap('history:metric'));
    await popUp('history-export', () => press('history:export.label'));
    await metric('solarW');
    const chart = await page.getByRole('img').boundingBox();
    if (chart) await page.mouse.click(chart.x + chart.width / 2, chart.y + chart.height / 2);
    await page.getByTestId('read-out').waitFor();
    await scene('history-read-out', 'history:figure.peak');
    await tap('history:range.week', 'radio');
    await scene('history-week', 'history:figure.peak');
    await metric('batteryW');
    await tap('history:range.month', 'radio');
    await scene('history-month', 'history:flow.batteryOut');
    await app.back();
    await app.back();

    const stock = world.loadDump({ units: [sampleDump('controller')] });
    await app.connect(stock);
    await press('common:screen.History');
    await app.shown(app.text('history:ownDays.title')).waitFor();
    stock.set({ inRange: false });
    await scene('history-own-days-offline', 'history:sync.offline');
  },
};

export const tonight: Walk = {
  name: 'tonight',
  options: { historyDays: 14, localHour: 21 },
  async run({ app, page, world, scene, tap, type }) {
    await world.units.cu4.pin({ socPct: 74 });
    await app.openWithoutAccount();
    await app.connect(world.units.cu4);
    await tap('common:screen.Tonight');
    await scene('tonight-likely', 'rig:enoughFor');

    // The verdict turns as the reserve passes through the range expected at dawn.
    const range = await page.getByRole('img', { name: /\d–\d/ }).getAttribute('aria-label');
    const lowest = Number(range?.match(/(\d+)–/)?.[1]);
    const tight = app.heading(app.text('rig:verdict.tight'));
    for (let reserve = lowest - 1; reserve < 74 && !(await tight.isVisible()); reserve += 0.2) {
      await type('rig:bank.reservePct', reserve.toFixed(1));
    }
    await scene('tonight-tight', 'rig:verdict.tight');
    await type('rig:bank.reservePct', '73');
    await scene('tonight-unlikely', 'rig:verdict.unlikely');
    await type('rig:bank.reservePct', '95');
    world.phone.set({ bluetoothOn: false });
    await scene('tonight-stale', 'rig:stale');
  },
};

export const tonightAtFirst: Walk = {
  name: 'tonight at first',
  options: { localHour: 21 },
  async run({ app, world, scene, tap, type }) {
    const { battery } = world.units;
    await battery.pin({ capacityAh: undefined, remainingAh: undefined });
    await app.openWithoutAccount();
    await app.connect(battery);
    await tap('common:screen.Tonight');
    await scene('tonight-needs-capacity', 'rig:needsCapacity');
    await type('rig:bank.capacityAh', '280');
    await scene('tonight-learning', 'rig:learning');
  },
};
