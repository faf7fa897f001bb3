import { readFileSync } from 'node:fs';
import { tz } from '@date-fns/tz';
import { bindDevice } from '@sunberth/core/api/devices';
import { DAY, HOUR } from '@sunberth/core/clock';
import { startOfDay } from 'date-fns/startOfDay';
import Papa from 'papaparse';
import { sampleDump } from '../dev/units/sampleDumps';
import { expect, test } from './support/fixture';

/** Yesterday's discharge in kWh, summed here without the app's rule. */
function dischargedYesterday({ past }, zone) {
  const midnight = startOfDay(Date.now(), { in: tz(zone) }).getTime();
  const wh = past.slice(0, -1).reduce((sum, { at, values }, index) => {
    const ms = Math.min(past[index + 1].at, midnight) - Math.max(at, midnight - DAY);
    return sum + (Math.max(0, -values.batteryV * values.batteryA) * Math.max(0, ms)) / HOUR;
  }, 0);
  return wh / 1000;
}

const chart = (page) => page.getByRole('img', { name: /^Chart:/ });

async function openHistory(app) {
  await app.button(app.text('common:screen.History')).click();
  await expect(app.shown(new RegExp(`^${app.text('history:sync.current')}$`))).toBeVisible();
}

async function expectYesterday({ app, page }, kWh) {
  await app.button('Previous day').click();
  await app.button(/^Metric/).click();
  await page.getByRole('radio', { name: 'Battery power' }).click();
  await expect(chart(page)).toHaveAccessibleName(/Battery power.*Recorded: 100\s%/);
  const summary = await chart(page).getAttribute('aria-label');
  expect(kWh).toBeGreaterThan(0.1);
  expect(Math.abs(summary.match(/Discharged: ([\d.]+)/)[1] - kWh)).toBeLessThan(0.006);
}

test.describe('from the cloud', () => {
  test.use({ backend: 'server', owns: { cu4: true }, historyDays: 3 });

  test('history is exact, and is still there offline with its time', async ({
    app,
    page,
    world,
    timezoneId,
  }) => {
    const { cu4 } = world.units;
    await app.signIn();
    await app.row(cu4.label).click();
    await openHistory(app);
    await expectYesterday({ app, page }, dischargedYesterday(cu4, timezoneId));

    world.phone.set({ online: false });
    await page.reload();
    await app.row(cu4.label).click();
    await app.button('History').click();
    await expect(app.shown(/^Offline$/)).toBeVisible();
    await expect(app.shown(/^Updated \d+:\d\d/)).toBeVisible();
    await expectYesterday({ app, page }, dischargedYesterday(cu4, timezoneId));
  });
});

test.describe('before the first report', () => {
  test.use({ backend: 'cloud', owns: {} });

  test('history says that nothing is recorded, and offers no export', async ({ app, world }) => {
    const { cu4 } = world.units;
    await cu4.setWifi(false);
    await world.owner.call(bindDevice, { body: { serial: cu4.serial, nickname: cu4.label } });
    await app.signIn();
    await app.row(cu4.label).click();
    await app.button('History').click();
    await expect(app.heading('No history recorded yet')).toBeVisible();
    await expect(app.button('Export as CSV')).toBeHidden();
  });
});

test.describe("from the device's log, with no account", () => {
  test.use({ historyDays: 14 });

  test('history is exact, and admits the outage', async ({ app, page, world, timezoneId }) => {
    const { cu4 } = world.units;
    await app.openWithoutAccount();
    await app.connect(cu4);
    await openHistory(app);
    await expectYesterday({ app, page }, dischargedYesterday(cu4, timezoneId));

    await expect(page.getByRole('group', { name: /No data$/ })).toHaveCount(1);
    await page
      .getByRole('button', { name: /% recorded$/ })
      .first()
      .click();
    await expect(chart(page)).toHaveAccessibleName(/1 gap\.$/);
    const gap = await page.getByTestId('chart-gap').boundingBox();
    await page.mouse.move(gap.x + gap.width / 2, gap.y + 100);
    await page.mouse.down();
    await expect(page.getByTestId('read-out')).toContainText('No data');
    await page.mouse.move(gap.x + gap.width + 30, gap.y + 100);
    await expect(page.getByTestId('read-out')).toContainText(/\d\sW/);
    await page.mouse.up();

    await page.getByRole('radio', { name: 'Week' }).click();
    await expect(chart(page)).toHaveAccessibleName(/^Chart: Battery power, [^.]+–/);
    await page.getByRole('radio', { name: 'Month' }).click();
    await expect(chart(page)).toHaveAccessibleName(/^Chart: Battery power, \w+ \d{4}\./);
  });

  test("a stock controller's days are shown as its own, also out of range", async ({
    app,
    page,
    world,
  }) => {
    const radio = world.loadDump({ units: [sampleDump('controller')] });
    await app.openWithoutAccount();
    await app.connect(radio);
    await openHistory(app);
    radio.set({ inRange: false });
    await expect(app.shown(/^Offline$/)).toBeVisible();
    await expect(app.heading('The device’s own days')).toBeVisible();
    for (const name of [
      /^Latest day, Solar 0.67/,
      /^1\sday before, Solar 1.24/,
      /^2\sdays before, Solar 0.30/,
    ]) {
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
  });
});

test.describe('in German', () => {
  test.use({ historyDays: 3, locale: 'de-DE' });

  test('the export suits the spreadsheet, and a nickname stays text', async ({
    app,
    page,
    world,
    timezoneId,
  }) => {
    const { cu4 } = world.units;
    await app.openWithoutAccount();
    await app.connect(cu4);
    await app.button(app.text('common:action.more')).click();
    await page.getByRole('menuitem', { name: app.text('dashboard:menu.rename') }).click();
    await page.getByRole('textbox').fill('=1+1');
    await app.button(app.text('common:action.save')).click();
    await openHistory(app);
    await app.button('Vorheriger Tag').click();
    await expect(app.button('Nächster Tag')).toBeEnabled();
    await app.button('Als CSV exportieren').click();
    const download = page.waitForEvent('download');
    await page.getByRole('menuitem', { name: 'Viertelstunden' }).click();

    const text = readFileSync(await (await download).path(), 'utf8');
    const { data } = Papa.parse(text, { header: true, delimiter: ';' });
    expect(text).toMatch(/^\ufeffGerät;Beginn;/);
    expect(data).toHaveLength(96);
    expect(data[0]).toMatchObject({
      Gerät: "'=1+1",
      'Entladen (kWh)': expect.stringMatching(/^0,\d+$/),
    });
    const kWh = data.reduce((sum, row) => sum + Number(row['Entladen (kWh)'].replace(',', '.')), 0);
    expect(kWh).toBeCloseTo(dischargedYesterday(cu4, timezoneId), 2);
  });
});
