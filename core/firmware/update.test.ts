import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createUpdateRig, losingPackets } from '../../dev/firmware/updateRig';
import { MODELS } from '../../dev/rig/models';
import { makeFirmwareRelease } from '../../dev/units/firmwareImage';
import { createOwnUnit } from '../../dev/units/ownUnit';
import { findBlocks } from './gates';
import { advanceJob, JOB_STEPS } from './job';
import { FIRMWARE_OP } from './messages';
import { isNewer } from './update';

test.each([20, 23, 182, 244])('no state is skipped at %i-byte packets', async (packetBytes) => {
  const rig = createUpdateRig({ packetBytes });
  const states = new Set();
  const job = await rig.update(({ state }) => states.add(state));
  expect([...states]).toEqual(JOB_STEPS);
  expect(job.progress).toBe(100);
  expect(rig.runsNewImage()).toBe(true);
  expect(rig.device.bootloader.received.imageBytes).toBe(job.sizeBytes);
});

test('1.10 does not count as older than 1.9, and an unreadable version is not updated', () => {
  expect(isNewer('1.10.0', '1.9.0')).toBe(true);
  for (const installed of ['1.10.0', '2.0.0', 'beta', undefined]) {
    expect(isNewer('1.10.0', installed)).toBe(false);
  }
});

describe('gates', () => {
  test.each([
    [29, -85, ['lowBattery']],
    [30, -86, ['weakSignal']],
    [20, -90, ['lowBattery', 'weakSignal']],
    [undefined, -50, ['batteryUnknown']],
    [80, undefined, ['signalUnknown']],
    [80, 127, ['signalUnknown']],
  ])('nothing is sent at %s %% and %s dBm', async (socPct, rssi, blocks) => {
    const rig = createUpdateRig();
    rig.device.state.values = { socPct };
    rig.peripheral.conditions.rssi = rssi;
    const job = await rig.update();
    expect(job).toMatchObject({ state: 'failed', error: 'blocked', failedIn: 'idle' });
    expect(findBlocks(job.readings)).toEqual(blocks);
    expect(rig.device.bootloader.received.packets).toBe(0);
  });

  test('exactly 30 % and −85 dBm do not block', async () => {
    const rig = createUpdateRig();
    rig.device.state.values = { socPct: 30 };
    rig.peripheral.conditions.rssi = -85;
    expect((await rig.update()).state).toBe('done');
  });

  test('a reading from before the download does not let the transfer start', async () => {
    const rig = createUpdateRig();
    const job = await rig.update(({ state }) => {
      if (state === 'downloading') rig.device.state.values = { socPct: 12 };
    });
    expect(job).toMatchObject({ error: 'blocked', readings: { socPct: 12 } });
    expect(rig.device.bootloader.received.packets).toBe(0);
  });

  test('one lucky signal reading does not pass', async () => {
    const readings = [-92, -60, -90];
    const radio = (link) => ({ ...link, readRssi: async () => readings.pop() });
    expect((await createUpdateRig({ radio }).update()).readings.rssi).toBe(-90);
  });
});

describe('transfer', () => {
  test.each([
    ['packets lost while flash is erased', { eraseMs: 400 }],
    ['a byte that is stored wrongly', { corruptAtByte: 20_000 }],
    ['a wrong byte in the very last packet', { corruptAtByte: 39_999 }],
    ['a lost reply to the commit', { loseCommitReply: true }],
  ])('it does not fail on %s', async (_, conditions) => {
    const rig = createUpdateRig();
    Object.assign(rig.device.bootloader.conditions, conditions);
    expect((await rig.update()).state).toBe('done');
    expect(rig.runsNewImage()).toBe(true);
  });

  test('lost packets of any kind never end in a wrong image or a hang', async () => {
    const losses = fc.uniqueArray(fc.nat(150), { maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(losses, fc.integer({ min: 65, max: 20_000 }), async (lost, sizeBytes) => {
        let count = 0;
        const radio = losingPackets(() => lost.includes(count++));
        const rig = createUpdateRig({ sizeBytes, radio });
        return (await rig.update()).state === 'done' && rig.runsNewImage();
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test('a drop costs neither the old image nor the bytes already sent', async () => {
    const rig = createUpdateRig();
    rig.device.bootloader.conditions.dropAtBytes = 25_000;
    const job = await rig.update();
    expect(job).toMatchObject({ state: 'failed', error: 'dropped', failedIn: 'transferring' });
    expect(rig.device.state.firmwareVersion).toBe('1.4.2');
    expect(rig.clock.pendingTimers()).toBe(0);
    expect(advanceJob(job, { type: 'stepDone' })).toBe(job);

    expect((await rig.update()).state).toBe('done');
    expect(rig.device.bootloader.received.imageBytes).toBe(40_000);
  });

  test('a damaged part is not resumed from', async () => {
    const rig = createUpdateRig();
    Object.assign(rig.device.bootloader.conditions, { corruptAtByte: 9000, dropAtBytes: 10_000 });
    await rig.update();
    expect((await rig.update()).state).toBe('done');
    expect(rig.runsNewImage()).toBe(true);
  });

  test('bytes that never arrive are not counted as progress, or sent for ever', async () => {
    const rig = createUpdateRig({ radio: losingPackets(([op]) => op === FIRMWARE_OP.data) });
    expect(await rig.update()).toMatchObject({ error: 'stalled', progress: 0 });
  });

  test('a write that never returns does not hang the job', async () => {
    const write = () => new Promise(() => {});
    const rig = createUpdateRig({ radio: (link) => ({ ...link, bulk: { ...link.bulk, write } }) });
    expect((await rig.update()).error).toBe('stalled');
  });

  test('a cancelled transfer is not committed', async () => {
    const rig = createUpdateRig();
    const job = await rig.update(({ progress }, cancel) => progress > 50 && cancel());
    expect(job.error).toBe('cancelled');
    expect(rig.device.bootloader.installed()).toBeUndefined();
  });
});

describe('the unit', () => {
  test('does not start an image whose hash is wrong', async () => {
    const rig = createUpdateRig();
    rig.image.sha256[31] ^= 1;
    expect((await rig.update()).error).toBe('rejected');
    expect(rig.device.bootloader.installed()).toBeUndefined();
  });

  test('does not start an image for another model', async () => {
    const rig = createUpdateRig();
    const { image, release } = makeFirmwareRelease({
      model: 'CU2',
      version: '1.5.0',
      sizeBytes: 999,
    });
    Object.assign(rig.image, { bytes: image, sha256: Buffer.from(release.sha256, 'hex') });
    expect((await rig.update()).error).toBe('wrongModel');
    expect(rig.device.bootloader.installed()).toBeUndefined();
  });

  test('is sent no data that it has no room for', async () => {
    const rig = createUpdateRig();
    rig.device.bootloader.conditions.slotBytes = 1000;
    expect((await rig.update()).error).toBe('tooLarge');
    expect(rig.device.bootloader.received.imageBytes).toBe(0);
  });

  test.each([
    [
      'falls back to its old image',
      'notInstalled',
      ({ device }) => (device.state.firmwareVersion = '1.4.2'),
    ],
    ['stays away', 'noReturn', ({ device }) => (device.isRestarting = () => true)],
    [
      'is replaced by another',
      'otherUnit',
      ({ units, clock }) =>
        (units[0] = createOwnUnit({ ...MODELS.cu2, clock, firmwareVersion: '1.5.0' })),
    ],
  ])('is not reported as updated when it %s', async (_, error, atRestart) => {
    const rig = createUpdateRig();
    rig.device.events.on('restart', () => atRestart(rig));
    expect(await rig.update()).toMatchObject({ state: 'failed', error });
  });
});
