import {
  firmwareReleaseSchema,
  getFirmware,
  type FirmwareRelease,
} from '@sunberth/core/api/firmware';
import { failureOf } from '@sunberth/core/firmware/failure';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { BaseServices } from '../baseServices';
import { createImageFiles } from './imageFiles';

const answerSchema = z.object({ at: z.number(), release: firmwareReleaseSchema.nullable() });
const answersSchema = z.record(z.string(), answerSchema);

/** What the phone knows of one model's firmware. */
export interface ModelFirmware {
  /** The server's last answer, which is kept for sites with no signal. */
  answer?: z.infer<typeof answerSchema>;
  check?: 'running' | 'failed';
  /** The release's image is on the phone. */
  downloaded?: boolean;
  /** Present while it is being downloaded ahead. */
  aheadBytes?: number;
  aheadError?: 'download' | 'damagedDownload';
}

type Dependencies = Pick<BaseServices, 'platform' | 'storage' | 'cloud' | 'devices'>;

/** The newest release of each model in the device list, and their images. */
export async function createReleases({ platform, storage, cloud, devices }: Dependencies) {
  const files = createImageFiles(platform);
  const record = storage.cached('firmware', { version: 1, schema: answersSchema });
  const store = createStore<Record<string, ModelFirmware>>(() => ({}));
  const downloadsAhead = new Map<string, AbortController>();
  const change = (model: string, part: ModelFirmware) =>
    store.setState((models) => ({ [model]: { ...models[model], ...part } }));

  /** Forgets what no device needs any more, and notes which images are here. */
  async function tidy() {
    const owned = devices.list().map(({ model }) => model);
    const answers = Object.entries(store.getState()).flatMap(([model, { answer }]) =>
      answer && owned.includes(model) ? [[model, answer] as const] : [],
    );
    void (answers.length > 0 ? record.save(Object.fromEntries(answers)) : record.remove());
    const wanted = answers.flatMap(([, { release }]) => release ?? []);
    const here = await files.keepOnly(wanted).catch(() => []);
    for (const [model, { answer }] of Object.entries(store.getState())) {
      change(model, { downloaded: here.some(({ sha256 }) => sha256 === answer?.release?.sha256) });
    }
  }

  async function check(model: string) {
    if (store.getState()[model]?.check === 'running') return;
    change(model, { check: 'running' });
    // With no signal the answer takes its whole time-out, and an image that is here should not wait.
    await tidy();
    try {
      const release = await cloud.call(getFirmware, { params: { model } });
      change(model, { check: undefined, answer: { at: platform.clock.now(), release } });
      await tidy();
    } catch {
      change(model, { check: 'failed' });
    }
  }

  const loadImage: typeof files.load = (release, watch) => {
    change(release.model, { aheadError: undefined });
    return files.load(release, watch).finally(() => void tidy());
  };

  async function downloadAhead(release: FirmwareRelease) {
    const { model } = release;
    if (downloadsAhead.has(model)) return;
    const control = new AbortController();
    const onProgress = (aheadBytes: number) => change(model, { aheadBytes });
    downloadsAhead.set(model, control);
    onProgress(0);
    const failure = await loadImage(release, { signal: control.signal, onProgress }).then(
      () => undefined,
      failureOf,
    );
    const aheadError =
      failure === 'download' || failure === 'damagedDownload' ? failure : undefined;
    downloadsAhead.delete(model);
    change(model, { downloaded: !failure, aheadError, aheadBytes: undefined });
  }

  for (const [model, answer] of Object.entries((await record.load()) ?? {})) {
    change(model, { answer });
  }
  devices.events.on('removed', () => void tidy());

  return {
    store,
    check,
    loadImage,
    downloadAhead,
    cancelDownload: (model: string) => downloadsAhead.get(model)?.abort(),
  };
}
