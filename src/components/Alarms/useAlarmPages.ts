import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { Device } from '../../services/devices/device';

/** Fetches a bound device's alarms as the screen opens, and again once the server is back. */
export function useAlarmPages({ id, cloud: binding }: Device) {
  const { alarms, cloud } = useServices();
  const { signedIn, reachable } = useStore(cloud.store);
  const fromCloud = signedIn && binding !== undefined;
  const [phase, setPhase] = useState<'opening' | 'pulled' | 'loaded' | 'failed'>('opening');

  const follow = useCallback((work: Promise<void>) => {
    work.then(
      () => setPhase('loaded'),
      () => setPhase('failed'),
    );
  }, []);
  useEffect(() => {
    if (fromCloud) follow(alarms.refresh(id));
  }, [alarms, follow, fromCloud, id, reachable]);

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
