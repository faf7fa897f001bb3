import type { ValueKey } from '@sunberth/core/values';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';
import type { DeviceStatus } from '../services/telemetry/status';
import { useWhileShown } from './useWhileShown';

/** Part of a device's status. Pick little: a sample comes every 2 s, and only a change re-renders. */
export function useStatus<T>(deviceId: string, pick: (status: DeviceStatus) => T): T {
  const { store, status } = useServices().telemetry;
  const subscribe = useCallback(
    (onChange: () => void) =>
      store.subscribe((now, before) => now[deviceId] !== before[deviceId] && onChange()),
    [store, deviceId],
  );
  const pickSame = useShallow(pick);
  return useWhileShown(subscribe, () => pickSame(status(deviceId)));
}

export const useValue = (deviceId: string, key: ValueKey) =>
  useStatus(deviceId, ({ sample }) => sample?.values[key]);
