import { expect } from '@playwright/test';
import { makeFirmwareRelease } from '../../dev/units/firmwareImage';
import { sampleDump } from '../../dev/units/sampleDumps';
import type { Walk } from './stage';

const ABSORPTION = 'parameters:setting.absorptionV.label';

export const parameters: Walk = {
  name: 'parameters',
  async run({ app, page, world, scene, popUp, press, menu, type, holdingTimers }) {
    async function open(radio: { name: string }) {
      await app.connect(radio);
      await press('common:screen.Parameters');
    }
    async function openStock(...sample: Parameters<typeof sampleDump>) {
      await page.reload();
      await open(world.loadDump({ units: [sampleDump(...sample)] }));
    }
    await app.openWithoutAccount();
    await open(world.units.cu4);
    await scene('parameters', ABSORPTION);
    await type(ABSORPTION, '18.2');
    await press('common:action.save');
    await scene('parameters-invalid', 'parameters:status.invalid');
    await app.back();
    await scene('parameters-discard', 'common:discard.title');
    await press('common:discard.keep');
    await type(ABSORPTION, '14.2');
    await press('common:action.save');
    await scene('parameters-confirm', 'parameters:confirm.title_one');
    await press('parameters:confirm.write');
    await scene('parameters-saved', 'parameters:status.saved_one');
    await popUp('parameters-menu', () => press('common:action.more'));

    const chooser = page.waitForEvent('filechooser');
    await menu('parameters:menu.applyFile');
    const file = { name: 'settings.json', mimeType: 'application/json', buffer: Buffer.from('{') };
    await (await chooser).setFiles(file);
    await scene('parameters-file-refused', 'parameters:file.refused');
    await press('common:action.close');
    world.units.cu4.set({ inRange: false });
    await scene('parameters-offline', 'parameters:needsBluetooth.title');

    await openStock('controller');
    await scene('parameters-stock-controller', ABSORPTION);
    await type(ABSORPTION, '14.2');
    await press('common:action.save');
    await press('parameters:confirm.write');
    await scene('parameters-not-saved', 'parameters:outcome.presetType');

    await openStock('hybridInverter');
    await scene('parameters-stock-inverter', 'parameters:setting.outputPriority.label');

    const setTo12VButAt26V = { 0xe003: [0x0c00, 0], 0x0101: [266] };
    await openStock('controller', { registers: setTo12VButAt26V });
    await scene('parameters-system-voltage', 'parameters:systemV.question');

    const { cu2 } = world.units;
    await page.reload();
    await app.connect(cu2);
    await holdingTimers(async () => {
      cu2.set({ silent: true });
      await press('common:screen.Parameters');
      await scene('parameters-loading', 'parameters:reading');
    });
  },
};

export const firmware: Walk = {
  name: 'firmware',
  options: { backend: 'cloud' },
  async run({ app, page, world, scene, press, tap, holdingTimers }) {
    const { cu4 } = world.units;
    const notes = 'Steadier tank readings while driving. Rejoins Wi‑Fi sooner.';
    const update = makeFirmwareRelease({ model: cu4.model, version: '1.5.0', notes });
    await app.openWithoutAccount();
    await app.connect(cu4);
    await press('common:screen.Firmware');
    await scene('firmware-up-to-date', 'firmware:check.upToDate');
    world.phone.set({ online: false });
    await press('firmware:check.again');
    await scene('firmware-no-internet', 'firmware:check.failed');

    await world.backend?.publishFirmware(update);
    world.phone.set({ online: true });
    await scene('firmware-available', 'firmware:ahead.start');
    await app.back();
    await scene('dashboard-update', 'firmware:notice.available');
    await tap('firmware:notice.available');
    await cu4.pin({ socPct: 20 });
    await press('firmware:update');
    await scene('firmware-blocked', 'firmware:blocked');

    await cu4.pin({});
    cu4.set({ delayMs: 150 });
    await holdingTimers(async () => {
      let shown = Promise.resolve();
      await page.route(`**${update.release.fileUrl}`, (route) =>
        shown.then(() => route.continue()),
      );
      shown = press('common:action.retry').then(() =>
        scene('firmware-downloading', 'firmware:step.downloading.active'),
      );
      await shown;
      await expect
        .poll(() => cu4.device.bootloader.received.imageBytes, { intervals: [20] })
        .toBeGreaterThan(update.image.length / 2);
      cu4.set({ silent: true });
      await scene('firmware-transferring', 'firmware:step.transferring.active');
      cu4.set({ silent: false, delayMs: 0 });
      cu4.drop();
    });
    await scene('firmware-failed', 'firmware:failure.dropped');

    cu4.device.events.on('restart', () => cu4.set({ inRange: false }));
    await press('common:action.retry');
    await app.shown(app.text('firmware:step.rebooting.active')).waitFor();
    await holdingTimers(() => scene('firmware-restarting', 'firmware:step.rebooting.active'));
    cu4.set({ inRange: true });
    await scene('firmware-done', 'firmware:updated');
  },
};
