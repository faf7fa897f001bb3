import type { FirmwareRelease } from '@sunberth/core/api/firmware';
import { sleep } from '@sunberth/core/clock';
import type { FirmwareJob } from '@sunberth/core/firmware/job';
import { runUpdate, type UnitWait } from '@sunberth/core/firmware/update';
import { createStore } from 'zustand/vanilla';
import type { BaseServices } from '../baseServices';
import { createReleases } from './releases';

type Dependencies = Pick<BaseServices, 'platform' | 'storage' | 'cloud' | 'devices' | 'bluetooth'>;

export async function createFirmwareService(services: Dependencies) {
  const { platform, devices, bluetooth } = services;
  const releases = await createReleases(services);
  /** By device. A job lives here and not in a screen, so it goes on when the owner leaves. */
  const jobs = createStore<Record<string, FirmwareJob | undefined>>(() => ({}));
  const running = new Map<string, AbortController>();

  /** Goes by radio, so that another unit answering in this one's place is noticed. */
  async function awaitUnit(radioId: string | undefined, { ms, signal, except }: UnitWait) {
    const find = () =>
      devices
        .list()
        .flatMap(({ id, radio }) => (radio?.id === radioId && devices.unit(id)) || [])
        .find((unit) => unit !== except);
    if (find() || !radioId || signal?.aborted) return find();

    const waiting = new AbortController();
    const endWait = () => waiting.abort();
    const stopListening = devices.events.on('connected', () => find() && endWait());
    signal?.addEventListener('abort', endWait);
    bluetooth.retryNow(radioId);
    await sleep(platform.clock, ms, waiting.signal);
    stopListening();
    return find();
  }

  async function update(deviceId: string, release: FirmwareRelease) {
    if (running.has(deviceId)) return;
    const control = new AbortController();
    const { signal } = control;
    const radioId = devices.get(deviceId)?.radio?.id;
    const holds = [bluetooth.hold(), platform.screenLock.keepAwake(`firmware-${deviceId}`)];
    running.set(deviceId, control);
    try {
      await runUpdate(release, {
        clock: platform.clock,
        signal,
        awaitUnit: (wait) => awaitUnit(radioId, wait),
        loadImage: (onProgress) => releases.loadImage(release, { signal, onProgress }),
        onChange: (job) => jobs.setState({ [deviceId]: devices.get(deviceId) && job }),
      });
    } finally {
      running.delete(deviceId);
      for (const letGo of holds) letGo();
    }
  }

  const cancel = (deviceId: string) => running.get(deviceId)?.abort();
  devices.events.on('removed', (deviceId) => {
    cancel(deviceId);
    jobs.setState({ [deviceId]: undefined });
  });

  return { releases, jobs, update, cancel };
}
