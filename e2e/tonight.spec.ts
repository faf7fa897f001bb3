import { expect, test } from './support/fixture';

test.use({ localHour: 21 });

test.describe('with two weeks in the log', () => {
  test.use({ historyDays: 14 });

  test('a single control unit gives each verdict as its charge nears the reserve', async ({
    app,
    page,
    world,
  }) => {
    world.units.cu4.pin({ socPct: 80 });
    await app.openWithoutAccount();
    await app.connect(world.units.cu4);
    await app.row('Likely to last the night').click();
    await expect(app.shown('Mornings inside the range')).toBeVisible();
    const chart = page.getByRole('img', { name: /fall from 80\s% now/ });
    const [, low, high] = /(\d+)–(\d+)/.exec(await chart.getAttribute('aria-label')).map(Number);

    const reserve = page.getByRole('textbox', { name: 'Keep in reserve' });
    const verdict = app.heading(/last the night|tight/);
    const verdicts = [];
    for (let tenths = 10 * (low - 1); tenths <= 10 * (high + 1); tenths += 1) {
      await reserve.fill(`${(tenths / 10).toLocaleString('de')} %`);
      verdicts.push(await verdict.textContent());
      if (verdicts.at(-1).includes('tight'))
        await expect(app.shown(/Use \d+\sW less/)).toBeVisible();
      if (verdicts.at(-1).startsWith('Unlikely')) break;
    }
    expect([...new Set(verdicts)]).toEqual([
      'Likely to last the night',
      'It will be tight',
      'Unlikely to last the night',
    ]);

    await reserve.fill('95');
    await expect(app.shown(/Allowed 0–90\s%/)).toBeVisible();
  });

  test("the rig's card leads to Tonight in the evening, and stale values give nothing", async ({
    app,
    world,
  }) => {
    await app.openWithoutAccount();
    for (const unit of [world.units.battery, world.units.controller]) {
      await app.connect(unit);
      await app.back();
    }
    await world.rig.set({ socPct: 90 });
    await app.button('Make a rig').click();
    await app.button('Save').click();
    await app.row('Tonight').click();
    await expect(app.heading('Likely to last the night')).toBeVisible();

    world.phone.set({ bluetoothOn: false });
    await expect(app.heading('No forecast without current values')).toBeVisible();
    await expect(app.shown('With no sun')).toHaveCount(0);
  });
});

test('with too few nights it gives only a labelled time at this load', async ({ app, world }) => {
  await app.openWithoutAccount();
  await app.connect(world.units.battery);
  await app.row('Still learning your nights').click();
  await expect(app.shown('Nights recorded off the grid: 0 of 5')).toBeVisible();
  await expect(app.shown('To the reserve, at this load')).toBeVisible();
  await expect(app.shown(/last the night/)).toHaveCount(0);
});
