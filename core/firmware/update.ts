import { compare, validate } from 'compare-versions';
import type { FirmwareRelease } from '../api/firmware';
import { SECOND, sleep, type Clock } from '../clock';
import type { Unit } from '../link/unit';
import { failureOf, FirmwareError } from './failure';
import { findBlocks, readGates } from './gates';
import { advanceJob, newJob, type FirmwareJob, type JobEvent } from './job';
import { commitImage, transferImage, type CheckedImage } from './transfer';

const CONNECT_WAIT_MS = 20 * SECOND;
const RESTART_GRACE_MS = 2 * SECOND;
const REBOOT_WAIT_MS = 90 * SECOND;

export interface UnitWait {
  ms: number;
  signal?: AbortSignal;
  /** The unit of a link that has ended. */
  except?: Unit;
}

interface UpdatePorts {
  clock: Clock;
  signal: AbortSignal;
  /** The unit as soon as it is connected, or undefined once the wait is over. */
  awaitUnit: (wait: UnitWait) => Promise<Unit | undefined>;
  loadImage: (onProgress: (bytes: number) => void) => Promise<CheckedImage>;
  onChange: (job: FirmwareJob) => void;
}

/** By version order, so 1.10.0 is newer than 1.9.0. A version that we cannot read is left alone. */
export const isNewer = (version: string, installed = '') =>
  validate(installed) && compare(version, installed, '>');

/** Judges the pace by this attempt alone, since a resumed one starts part of the way. */
function createEstimate(clock: Clock, sizeBytes: number) {
  let start: { at: number; bytes: number } | undefined;
  return (bytes: number) => {
    start ??= { at: clock.now(), bytes };
    const gained = bytes - start.bytes;
    return gained > 0 ? ((clock.now() - start.at) / gained) * (sizeBytes - bytes) : undefined;
  };
}

/** Runs one job to its end, and resolves with it whether it is done or has failed. */
export async function runUpdate(release: FirmwareRelease, ports: UpdatePorts) {
  const { clock, signal, awaitUnit, loadImage, onChange } = ports;
  let job = newJob(release);
  const report = (event: JobEvent) => onChange((job = advanceJob(job, event)));

  async function passGates(): Promise<Unit> {
    const unit = await awaitUnit({ ms: CONNECT_WAIT_MS, signal });
    const readings = unit && (await readGates(unit, clock));
    if (signal.aborted) throw new FirmwareError('cancelled');
    if (!unit || !readings) throw new FirmwareError('notConnected');
    const { model, capabilities } = unit.identity;
    if (model !== release.model || !capabilities.includes('firmware_ble')) {
      throw new FirmwareError('wrongModel');
    }
    report({ type: 'measured', readings });
    if (findBlocks(readings).length > 0) throw new FirmwareError('blocked');
    return unit;
  }

  async function install(unit: Unit, image: CheckedImage) {
    const estimate = createEstimate(clock, release.sizeBytes);
    const onAcknowledged = (bytes: number) =>
      report({ type: 'progressed', bytes, msLeft: estimate(bytes) });
    const resumePolling = unit.pausePolling();
    try {
      await transferImage(unit.link, clock, image, { signal, onAcknowledged });
      report({ type: 'stepDone' });
      await commitImage(unit.link, clock, image);
      // Reconnecting at once could find the unit still on its old image.
      await sleep(clock, RESTART_GRACE_MS);
      // A phone takes many seconds to notice that a restarting unit has gone.
      await unit.link.close();
    } finally {
      resumePolling();
    }
  }

  try {
    onChange(job);
    // Judged before the download, to spare it, and again after, since that can take minutes.
    await passGates();
    report({ type: 'stepDone' });
    const image = await loadImage((bytes) => report({ type: 'progressed', bytes }));
    const unit = await passGates();
    const { serial } = unit.identity;
    report({ type: 'stepDone' });

    await install(unit, image);
    const returned = await awaitUnit({ ms: REBOOT_WAIT_MS, except: unit });
    if (!returned) throw new FirmwareError('noReturn');
    report({ type: 'stepDone' });

    if (returned.identity.serial !== serial) throw new FirmwareError('otherUnit');
    if (returned.identity.firmwareVersion !== release.version) {
      throw new FirmwareError('notInstalled');
    }
    report({ type: 'stepDone' });
  } catch (error) {
    report({ type: 'failed', error: failureOf(error) });
  }
  return job;
}
