import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { Device } from '../../services/devices/device';

/** The device's update job. A failure is forgotten if the unit turns up with the new version. */
export function useJob({ id, firmwareVersion }: Device) {
  const job = useStore(useServices().firmware.jobs, (jobs) => jobs[id]);
  return job?.state === 'failed' && job.targetVersion === firmwareVersion ? undefined : job;
}
