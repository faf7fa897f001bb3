import { readDump } from '@sunberth/core/link/dump';
import type { Unit } from '@sunberth/core/link/unit';
import type { BaseServices } from '../baseServices';

/** Reads a unit's registers and offers them as a file. Rejects if the link fails meanwhile. */
export async function shareDiagnostics({ platform, bluetooth }: BaseServices, unit: Unit) {
  const release = bluetooth.hold();
  try {
    const text = JSON.stringify(await readDump(unit));
    await platform.files.share({
      name: 'sunberth-diagnostics.json',
      mimeType: 'application/json',
      text,
    });
  } finally {
    release();
  }
}
