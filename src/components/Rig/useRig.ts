import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useDeviceName, useDevices } from '../../hooks/useDevice';
import type { Group } from '../../services/rigs/rigsService';

export const useRigs = () => useStore(useServices().rigs.store, (state) => state.rigs);

/** The rig that a device is in, or else the device alone. */
export function useGroupOf(deviceId: string): Group {
  const rig = useRigs().find(({ deviceIds }) => deviceIds.includes(deviceId));
  return useMemo(() => rig ?? { id: deviceId, deviceIds: [deviceId] }, [rig, deviceId]);
}

/** Gives the function that lists devices by name. */
export function useNameList() {
  const devices = useDevices();
  const nameOf = useDeviceName();
  return (ids: string[]) =>
    devices
      .filter(({ id }) => ids.includes(id))
      .map(nameOf)
      .join(', ');
}
