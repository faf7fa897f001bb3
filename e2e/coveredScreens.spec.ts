import { expect, test } from './support/fixture';

test('the list rests under a dashboard, and is up to date on return with no new sample', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  await cu4.pin({ socPct: 61 });
  await app.openWithoutAccount();
  await app.connect(cu4);
  await app.back();
  await app.row('61 %').click();

  await cu4.pin({ socPct: 47 });
  await expect(app.charge(47)).toBeVisible();
  cu4.set({ inRange: false });
  await expect(app.shown(app.text('devices:strip.stale'))).toBeVisible();
  await expect(page.getByText('61 %')).toBeAttached();

  await app.back();
  await expect(app.row('47 %')).toContainText(app.text('devices:connection.offline'));
});
