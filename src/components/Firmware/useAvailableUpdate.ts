import { isNewer } from '@sunberth/core/firmware/update';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { Device } from '../../services/devices/device';

/** The release that is newer than the device's firmware. Asks the server, now and once it is back. */
export function useAvailableUpdate({ model, capabilities, firmwareVersion }: Device) {
  const { cloud, firmware } = useServices();
  const { releases } = firmware;
  const updatable = capabilities.includes('firmware_ble');
  const release = useStore(releases.store, (models) => models[model]?.answer?.release);

  useEffect(() => {
    if (!updatable) return;
    void releases.check(model);
    return cloud.store.subscribe((now, before) => {
      if (now.reachable && !before.reachable) void releases.check(model);
    });
  }, [cloud, releases, model, updatable]);

  return updatable && release && isNewer(release.version, firmwareVersion) ? release : undefined;
}
