import type { FirmwareRelease } from '../api/firmware';
import type { FirmwareFailure } from './failure';
import type { GateReadings } from './gates';

/** A job passes through these in order, or fails in one of them. */
export const JOB_STEPS = [
  'idle',
  'downloading',
  'transferring',
  'rebooting',
  'verifying',
  'done',
] as const;
export type JobStep = (typeof JOB_STEPS)[number];

export interface FirmwareJob {
  targetVersion: string;
  sizeBytes: number;
  state: JobStep | 'failed';
  /** Downloaded while downloading, and from then on acknowledged by the unit. */
  bytes: number;
  /** 0 to 100, of the download and then of the transfer. */
  progress: number;
  msLeft?: number;
  readings?: GateReadings;
  error?: FirmwareFailure;
  failedIn?: JobStep;
}

export type JobEvent =
  | { type: 'stepDone' }
  | { type: 'measured'; readings: GateReadings }
  | { type: 'progressed'; bytes: number; msLeft?: number }
  | { type: 'failed'; error: FirmwareFailure };

export const newJob = ({ version, sizeBytes }: FirmwareRelease): FirmwareJob => ({
  targetVersion: version,
  sizeBytes,
  state: 'idle',
  bytes: 0,
  progress: 0,
});

export const isRunning = (job?: FirmwareJob) =>
  job !== undefined && job.state !== 'done' && job.state !== 'failed';

/** Once the unit has been told to start the image, there is no way back. */
export const canCancel = ({ state }: FirmwareJob) =>
  state === 'idle' || state === 'downloading' || state === 'transferring';

/** A job that has ended stays as it ended, whatever comes late. */
export function advanceJob(job: FirmwareJob, event: JobEvent): FirmwareJob {
  if (job.state === 'done' || job.state === 'failed') return job;
  switch (event.type) {
    case 'stepDone': {
      const state = JOB_STEPS[JOB_STEPS.indexOf(job.state) + 1] ?? 'done';
      return state === 'transferring'
        ? { ...job, state, bytes: 0, progress: 0 }
        : { ...job, state };
    }
    case 'measured':
      return { ...job, readings: event.readings };
    case 'progressed': {
      const bytes = Math.min(event.bytes, job.sizeBytes);
      const progress = Math.floor((100 * bytes) / job.sizeBytes);
      return { ...job, bytes, progress, msLeft: event.msLeft };
    }
    case 'failed':
      return { ...job, state: 'failed', error: event.error, failedIn: job.state };
  }
}
