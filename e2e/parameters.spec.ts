import { readFile } from 'node:fs/promises';
import { sampleDump } from '../dev/units/sampleDumps';
import { expect, test as base } from './support/fixture';

const ABSORPTION = 0xe008;

const test = base.extend({
  form: async ({ app, page, world }, use) => {
    async function open(radio) {
      await app.connect(radio);
      await app.button('Parameters').click();
    }
    await app.openWithoutAccount();
    await use({
      open,
      dialog: page.getByRole('dialog'),
      field: (name) => page.getByRole('textbox', { name }),
      async openController(registers) {
        const radio = world.loadDump({ units: [sampleDump('controller', { registers })] });
        await open(radio);
        return radio.units[0].registers;
      },
      async choose(label, name) {
        await app.button(new RegExp(`^${label}:`)).click();
        await page.getByRole('radio', { name }).click();
      },
      async menu(name) {
        await app.button('More').click();
        await page.getByRole('menuitem', { name }).click();
      },
      async save() {
        await app.button('Save').click();
        await app.button('Confirm').click();
      },
    });
  },
});

test('acceptance 5: a value above the maximum gets a field error, and nothing is written', async ({
  app,
  form,
  world,
}) => {
  const { cu4 } = world.units;
  await form.open(cu4);
  await form.field('Absorption voltage').fill('18.2');
  await app.button('Save').click();

  await expect(app.shown('Allowed 13.6–14.6 V')).toBeVisible();
  await expect(form.dialog).toBeHidden();
  expect(cu4.device.setting('absorptionV')).toBe(14.4);
});

test('acceptance 6: a confirmed value reaches the register and the screen, and can be undone', async ({
  app,
  form,
  world,
}) => {
  const { cu4 } = world.units;
  await form.open(cu4);
  await form.field('Absorption voltage').fill(' 14,20 V');
  await app.button('Save').click();
  await expect(form.dialog).toContainText('14.4 V → 14.2 V');
  await expect(form.dialog).toContainText('Follow the device manual');
  expect(cu4.device.setting('absorptionV')).toBe(14.4);

  await app.button('Confirm').click();
  await expect(app.shown('Saved and confirmed')).toBeVisible();
  await expect(form.field('Absorption voltage')).toHaveValue('14.2');
  expect(cu4.device.setting('absorptionV')).toBe(14.2);

  await form.menu('Undo last save');
  await expect(form.dialog).toContainText('14.2 V → 14.4 V');
  await app.button('Confirm').click();
  await expect(app.shown('Saved and confirmed')).toBeVisible();
  expect(cu4.device.setting('absorptionV')).toBe(14.4);
});

test('a write that a preset ignores is a failure, and its advice leads to success', async ({
  app,
  form,
}) => {
  const registers = await form.openController();
  await form.field('Absorption voltage').fill('14.2');
  await form.save();
  await expect(form.dialog).toContainText(/Not saved.*battery type is a preset/);
  expect(registers.get(ABSORPTION)).toBe(144);
  await app.button('Close').click();

  await form.choose('Battery type', 'User-defined');
  await app.button('Save').click();
  await expect(app.shown('Check: Battery chemistry')).toBeVisible();
  await form.choose('Battery chemistry', 'Sealed');
  await form.save();
  await expect(app.shown('2 values saved')).toBeVisible();
  expect(registers.get(ABSORPTION)).toBe(142);
});

test('no voltage is shown or written while the system voltage is in doubt', async ({
  app,
  form,
  page,
}) => {
  const setTo12VButAt26V = { 0xe003: [0x0c00, 0], 0x0101: [266] };
  const registers = await form.openController(setTo12VButAt26V);
  await expect(app.heading('What is the system voltage?')).toBeVisible();
  await expect(form.field('Absorption voltage')).toBeHidden();

  await page.getByRole('radio', { name: '24 V' }).click();
  await expect(form.field('Absorption voltage')).toHaveValue('28.8');
  await form.choose('Battery chemistry', 'Flooded');
  await form.field('Absorption voltage').fill('29.2');
  await form.save();
  await expect.poll(() => registers.get(ABSORPTION)).toBe(146);
});

test('a settings file reaches another unit through the confirmation, unless it is for another model', async ({
  app,
  form,
  page,
}) => {
  async function apply(text) {
    const chooser = page.waitForEvent('filechooser');
    await form.menu('Apply a settings file');
    await (
      await chooser
    ).setFiles({ name: 'a.json', mimeType: 'text/plain', buffer: Buffer.from(text) });
  }
  await form.openController({ 0xe004: [0], [ABSORPTION]: [141] });
  await expect(form.field('Absorption voltage')).toHaveValue('14.1');
  const download = page.waitForEvent('download');
  await form.menu('Save settings to a file');
  const text = await readFile(await (await download).path(), 'utf8');
  await app.back();
  await app.back();

  const registers = await form.openController({ 0xe004: [0] });
  await form.choose('Battery chemistry', 'Flooded');
  await apply(text.replace('RVR40', 'RVR20'));
  await expect(form.dialog).toContainText('It is for the model RNG-CTRL-RVR20');
  await app.button('Close').click();

  await apply(`\uFEFF${text.replaceAll('\n', '\r\n')}`);
  await expect(form.dialog).toContainText('14.4 V → 14.1 V');
  expect(registers.get(ABSORPTION)).toBe(144);
  await app.button('Confirm').click();
  await expect.poll(() => registers.get(ABSORPTION)).toBe(141);
});

test('typed text outlasts a lost link, and is not dropped without a question', async ({
  app,
  form,
  world,
}) => {
  const { cu4 } = world.units;
  await form.open(cu4);
  await form.field('Capacity').fill('300');
  cu4.set({ inRange: false });
  await expect(app.shown('Changing parameters needs Bluetooth')).toBeVisible();
  await expect(app.button('Save')).toBeHidden();
  cu4.set({ inRange: true });
  await expect(app.button('Save')).toBeEnabled();

  await app.back();
  await app.button('Keep editing').click();
  await expect(form.field('Capacity')).toHaveValue('300');
  await app.back();
  await app.button('Discard').click();
  await expect(app.button('Parameters')).toBeVisible();
  expect(cu4.device.setting('capacityAh')).toBe(200);
});

test.describe('over Wi‑Fi', () => {
  test.use({ backend: 'cloud', owns: { cu4: true } });

  test('the screen offers no writing, says why, and is returned to after a scan', async ({
    app,
    world,
  }) => {
    await app.signIn();
    await app.row(world.units.cu4.label).last().click();
    await app.button('Parameters').click();
    await expect(app.shown('You are watching this device over Wi‑Fi')).toBeVisible();
    await expect(app.button('Save')).toBeHidden();

    await app.connect(world.units.cu4);
    await expect(app.shown('Absorption voltage')).toBeVisible();
  });
});
