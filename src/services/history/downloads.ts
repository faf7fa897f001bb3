import { createStore } from 'zustand/vanilla';
import type { Device } from '../devices/device';
import { NotStoredError } from './shelves';
import type { Source } from './source';

interface DownloadState {
  phase: 'running' | 'done' | 'failed';
  /** Known once a download proves to take more than one step. */
  percent?: number;
  storageFull?: boolean;
}

/** Runs one download at a time for each device, over one path, and tells how they stand. */
export function createDownloads(sources: Source[], onNews: (deviceId: string) => void) {
  const store = createStore<Record<string, DownloadState | undefined>>(() => ({}));
  const running = new Map<string, { done: Promise<void>; controller: AbortController }>();

  async function run(device: Device, signal: AbortSignal) {
    const { id } = device;
    function onProgress(fraction: number) {
      const percent = Math.floor(fraction * 100);
      if (signal.aborted || percent === 100 || percent === store.getState()[id]?.percent) return;
      store.setState({ [id]: { phase: 'running', percent } });
    }

    // Once it is up to date, a look for news stays quiet until it finds some.
    if (store.getState()[id]?.phase !== 'done') store.setState({ [id]: { phase: 'running' } });
    const outcomes = await Promise.allSettled(
      sources.map((source) =>
        source.download({ device, signal, onProgress, onNews: () => onNews(id) }),
      ),
    );
    if (signal.aborted) return;
    running.delete(id);
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    const storageFull = failure?.reason instanceof NotStoredError;
    store.setState({ [id]: failure ? { phase: 'failed', storageFull } : { phase: 'done' } });
  }

  return {
    store,
    /** Joins the download under way, if there is one. It never rejects. */
    start(device: Device): Promise<void> {
      const controller = new AbortController();
      const download = running.get(device.id) ?? {
        controller,
        done: run(device, controller.signal),
      };
      running.set(device.id, download);
      return download.done;
    },
    abort(deviceId: string) {
      running.get(deviceId)?.controller.abort();
      running.delete(deviceId);
      store.setState({ [deviceId]: undefined });
    },
  };
}
