import type { BaseServices } from '../baseServices';
import type { Device } from '../devices/device';

export interface HistoryDependencies extends Pick<BaseServices, 'storage' | 'devices'> {
  platform: Pick<BaseServices['platform'], 'clock' | 'lifecycle'>;
  cloud: Pick<BaseServices['cloud'], 'store' | 'call' | 'serverNow'>;
  cloudDevices: Pick<BaseServices['cloudDevices'], 'store'>;
}

export interface Download {
  device: Device;
  /** Aborts when the device or its binding goes, after which nothing may be stored. */
  signal: AbortSignal;
  /** How much is done, up to 1. */
  onProgress: (fraction: number) => void;
  /** Something new has been stored. */
  onNews: () => void;
}

/** A place that history is fetched from. */
export interface Source {
  /** Fetches what is new, newest first. A failure keeps what came before it. */
  download(download: Download): Promise<void>;
  /** When it last had nothing more to give. */
  syncedAt(device: Device): Promise<number | undefined>;
}
