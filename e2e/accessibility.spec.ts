import { AxeBuilder } from '@axe-core/playwright';
import { testEveryScene } from './scenes/walks';
import { expect, test } from './support/fixture';
import { inEachScheme } from './support/schemes';

testEveryScene('axe finds no serious or critical fault', async (page, { name, popUp }) => {
  await popUp?.open();
  await inEachScheme(page, async (scheme) => {
    // Sending axe to the page takes longer than running it, so that is done once.
    const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
    const { violations } = await new AxeBuilder({ page, axeSource })
      // The app has no frames, so axe needs no second page to gather its results.
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect.soft(faults, `${name}, ${scheme}`).toEqual([]);
  });
  await popUp?.close();
});

test('nothing spins for an owner who has asked for reduced motion', async ({ app, page }) => {
  const animations = () => page.evaluate(() => document.getAnimations().length);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.route('**/api/auth/login', () => {});
  await page.goto('/');
  await app.button('Sign in').click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('owner@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('never answered');
  await page.keyboard.press('Enter');
  await expect(app.button('Sign in')).toHaveAttribute('aria-busy', 'true');
  expect(await animations()).toBe(0);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(animations).toBe(1);
});
