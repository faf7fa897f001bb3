import type { FirmwareRelease } from '@sunberth/core/api/firmware';
import { SECOND } from '@sunberth/core/clock';
import { FirmwareError } from '@sunberth/core/firmware/failure';
import type { CheckedImage } from '@sunberth/core/firmware/transfer';
import type { Platform } from '../platform';
import { createTurns } from '../turns';

const PREFIX = 'firmware-';
/** A slow download is fine, but one that stands still this long is given up. */
const STALL_MS = 20 * SECOND;

interface Watch {
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

const fileName = ({ sha256 }: FirmwareRelease) => `${PREFIX}${sha256}.bin`;

const toHex = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/** The images on the phone. None is trusted: each is checked again whenever it is loaded. */
export function createImageFiles({ downloads, crypto, clock, build }: Platform) {
  const inTurn = createTurns();

  async function readChecked(release: FirmwareRelease): Promise<CheckedImage | undefined> {
    const bytes = await downloads.read(fileName(release));
    if (!bytes) return undefined;
    const sha256 = await crypto.sha256(bytes);
    const matches = bytes.length === release.sizeBytes && toHex(sha256) === release.sha256;
    if (matches) return { bytes, sha256 };
    await downloads.remove(fileName(release));
    return undefined;
  }

  async function download(release: FirmwareRelease, { signal, onProgress }: Watch) {
    const attempt = new AbortController();
    const giveUp = () => attempt.abort();
    let cancelStall = clock.after(STALL_MS, giveUp);
    let oversized = false;
    signal.addEventListener('abort', giveUp);
    try {
      await downloads.fetch(build.serverUrl + release.fileUrl, fileName(release), {
        signal: attempt.signal,
        onProgress(bytes) {
          cancelStall();
          cancelStall = clock.after(STALL_MS, giveUp);
          oversized = bytes > release.sizeBytes;
          if (oversized) giveUp();
          else onProgress(bytes);
        },
      });
    } catch (error) {
      throw oversized ? new FirmwareError('damagedDownload') : error;
    } finally {
      cancelStall();
      signal.removeEventListener('abort', giveUp);
    }
  }

  async function load(release: FirmwareRelease, watch: Watch): Promise<CheckedImage> {
    try {
      const stored = await readChecked(release);
      if (stored) return stored;
      if (!watch.signal.aborted) await download(release, watch);
      const image = await readChecked(release);
      if (!image) throw new FirmwareError('damagedDownload');
      return image;
    } catch (cause) {
      if (watch.signal.aborted) throw new FirmwareError('cancelled');
      throw cause instanceof FirmwareError ? cause : new FirmwareError('download', { cause });
    }
  }

  return {
    /** Downloads it unless it is here. Loads take turns, so that two never write one file. */
    load: (release: FirmwareRelease, watch: Watch) => inTurn(() => load(release, watch)),

    /** Deletes every other image, and resolves with those of `wanted` that are here. */
    async keepOnly(wanted: FirmwareRelease[]) {
      const names = (await downloads.names()).filter((name) => name.startsWith(PREFIX));
      const unwanted = names.filter((name) => !wanted.map(fileName).includes(name));
      await Promise.all(unwanted.map((name) => downloads.remove(name)));
      return wanted.filter((release) => names.includes(fileName(release)));
    },
  };
}
