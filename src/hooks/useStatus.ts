import type { ValueKey } from '@sunberth/core/values';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';
import type { DeviceStatus } from '../services/telemetry/status';
import { UNKNOWN_STATUS } from '../services/telemetry/telemetryService';

/** Part of a device's status. Pick little: a sample comes every 2 s, and only a change re-renders. */
export function useStatus<T>(deviceId: string, pick: (status: DeviceStatus) => T): T {
  return useStore(
    useServices().telemetry.store,
    useShallow((statuses) => pick(statuses[deviceId] ?? UNKNOWN_STATUS)),
  );
}

export const useValue = (deviceId: string, key: ValueKey) =>
  useStatus(deviceId, ({ sample }) => sample?.values[key]);
