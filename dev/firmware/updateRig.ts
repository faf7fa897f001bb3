import { SECOND, sleep, type Clock } from '@sunberth/core/clock';
import type { FirmwareJob } from '@sunberth/core/firmware/job';
import { runUpdate } from '@sunberth/core/firmware/update';
import type { RadioLink } from '@sunberth/core/link/radio';
import { openSession } from '@sunberth/core/link/session';
import type { Unit } from '@sunberth/core/link/unit';
import { MODELS } from '../rig/models';
import { makeFirmwareRelease } from '../units/firmwareImage';
import { createOwnUnit } from '../units/ownUnit';
import { createPeripheral } from '../units/peripheral';
import { createVirtualClock } from '../virtualClock';

interface RigOptions {
  sizeBytes?: number;
  packetBytes?: number;
  /** Stands between the phone and each new link. */
  radio?: (link: RadioLink, clock: Clock) => RadioLink;
}

/** Loses each bulk packet, in either direction, for which `loses` is true. */
export const losingPackets =
  (loses: (packet: Uint8Array) => boolean) =>
  ({ bulk, ...link }: RadioLink): RadioLink => ({
    ...link,
    bulk: bulk && {
      write: (packet) => (loses(packet) ? Promise.resolve() : bulk.write(packet)),
      onBytes: (listener) => bulk.onBytes((packet) => loses(packet) || listener(packet)),
    },
  });

/** A CU4 on 1.4.2, a release of 1.5.0, and the real session and job between them. */
export function createUpdateRig({ sizeBytes = 40_000, packetBytes, radio }: RigOptions = {}) {
  const clock = createVirtualClock();
  const device = createOwnUnit({ ...MODELS.cu4, clock, firmwareVersion: '1.4.2' });
  device.state.values = { socPct: 78 };
  const units = [device];
  const peripheral = createPeripheral({ clock, units, packetBytes });
  const firmware = makeFirmwareRelease({ model: 'CU4', version: '1.5.0', sizeBytes });
  const image = { bytes: firmware.image, sha256: Buffer.from(firmware.release.sha256, 'hex') };
  let connected: Unit | undefined;

  async function awaitUnit({ ms }: { ms: number }) {
    for (let waited = 0; !connected && !peripheral.isAdvertising(); waited += SECOND) {
      if (waited >= ms) return undefined;
      await sleep(clock, SECOND);
    }
    return (connected ??= await new Promise<Unit>((onUnit) => {
      const direct = peripheral.connect();
      const link = radio?.(direct, clock) ?? direct;
      link.onClosed(() => (connected = undefined));
      openSession({ link, clock, known: [], onUnit, onSample() {}, onSilent() {} });
    }));
  }

  /** Runs one job to its end. */
  function update(onChange: (job: FirmwareJob, cancel: () => void) => void = () => {}) {
    const control = new AbortController();
    const job = runUpdate(firmware.release, {
      clock,
      awaitUnit,
      signal: control.signal,
      loadImage: () => Promise.resolve(image),
      onChange: (changed) => onChange(changed, () => control.abort()),
    });
    return clock.until(job);
  }

  const runsNewImage = () =>
    device.state.firmwareVersion === '1.5.0' &&
    Buffer.from(firmware.image).equals(device.bootloader.installed() ?? new Uint8Array());

  return { clock, device, units, peripheral, image, awaitUnit, update, runsNewImage };
}
