import { describe, expect, it, vi } from 'vitest';
import { sampleLog } from '../../dev/units/sampleLog';
import { watchOwnUnit } from '../../dev/units/watchUnits';
import { SECOND } from '../clock';
import { readBucketLog } from './bucketLog';

async function setUp(count, options) {
  const watch = await watchOwnUnit(options);
  const log = sampleLog(watch.clock.now(), count);
  watch.device.state.log = log;
  const pages = [];
  async function download(query, onPage) {
    for await (const page of readBucketLog(watch.unit, { since: 0, ...query })) {
      pages.push(page);
      onPage?.();
    }
    return pages.flatMap(({ buckets }) => buckets).reverse();
  }
  return { ...watch, log, pages, download };
}

describe('the 15-minute log', () => {
  it.each([20, 244])(
    'arrives exactly, newest first, with rising progress, in %i-byte packets',
    async (packetBytes) => {
      const { clock, log, pages, download } = await setUp(100, { packetBytes });
      expect(await clock.until(download())).toEqual(log);
      const fractions = pages.map(({ fraction }) => fraction);
      expect(fractions).toEqual([...new Set(fractions)].sort((one, other) => one - other));
      expect(fractions.at(-1)).toBe(1);
    },
  );

  it('sends only the span asked for', async () => {
    const { clock, log, pages, download } = await setUp(500);
    expect(await clock.until(download({ since: clock.now() }))).toEqual([]);
    expect(await clock.until(download({ since: log[200].start, until: log[205].start }))).toEqual(
      log.slice(200, 205),
    );
    expect(pages).toHaveLength(1);
  });

  it('leaves out a record that cannot be right', async () => {
    const { clock, log, download } = await setUp(3);
    log[0].seconds = 0xffff;
    log[1].metrics.batteryV.max = 300;
    expect(await clock.until(download())).toEqual([log[2]]);
  });

  it('loses and repeats nothing when pages go missing', async () => {
    const { clock, log, pages, peripheral, download } = await setUp(200);
    const loseSome = () => {
      if (pages.length !== 4) return;
      peripheral.conditions.silent = true;
      clock.after(SECOND, () => (peripheral.conditions.silent = false));
    };
    expect(await clock.until(download({}, loseSome))).toEqual(log);
  });

  it('asks for nothing more once aborted', async () => {
    const { clock, unit, pages, download } = await setUp(1000);
    const write = vi.spyOn(unit.link.bulk, 'write');
    const controller = new AbortController();
    await clock.until(download({ signal: controller.signal }, () => controller.abort()));
    await clock.advance(20 * SECOND);
    expect(pages).toHaveLength(1);
    expect(write.mock.calls.length).toBeLessThan(6);
  });

  it('fails at once on a drop, and leaves no timer', async () => {
    const { clock, peripheral, download } = await setUp(1000);
    await expect(clock.until(download({}, () => peripheral.drop()))).rejects.toMatchObject({
      failure: 'closed',
    });
    expect(clock.pendingTimers()).toBe(0);
  });

  it('holds up neither polls nor a switch', async () => {
    const { clock, unit, peripheral, samples, pages, download } = await setUp(3000);
    peripheral.conditions.delayMs = 100;
    const done = download();
    await clock.advance(5 * SECOND);
    const tappedAt = clock.now();
    await clock.until(unit.setSwitch(0, true));
    expect(clock.now() - tappedAt).toBeLessThanOrEqual(210);
    expect(samples).toHaveLength(4);
    expect(pages.at(-1).fraction).toBeLessThan(1);
    await clock.until(done);
  });
});
