import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSignedIn } from '../../hooks/useSignedIn';
import type { Device } from '../../services/devices/device';

/** Fetches a bound device's alarms as the screen opens, and with each refresh of the device list. */
export function useAlarmPages({ id, cloud: binding }: Device) {
  const { alarms, cloudDevices } = useServices();
  const fromCloud = useSignedIn() && binding !== undefined;
  const [phase, setPhase] = useState<'opening' | 'pulled' | 'loaded' | 'failed'>('opening');

  const follow = useCallback((work: Promise<void>) => {
    work.then(
      () => setPhase('loaded'),
      () => setPhase('failed'),
    );
  }, []);
  useEffect(() => {
    if (!fromCloud) return;
    follow(alarms.refresh(id));
    return cloudDevices.store.subscribe(() => follow(alarms.loadNewest(id)));
  }, [alarms, cloudDevices, follow, fromCloud, id]);

  if (!fromCloud) return { phase: 'loaded' as const };
  return {
    phase,
    refresh: () => {
      setPhase('pulled');
      follow(alarms.refresh(id));
    },
    loadOlder: () => follow(alarms.loadOlder(id)),
  };
}
