import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useUnit } from '../../hooks/useDevice';
import type { Device } from '../../services/devices/device';

/** How the downloads stand, over each path that is open now. */
export function useSyncState({ id, cloud: binding }: Device) {
  const { history, cloud } = useServices();
  const nearby = Boolean(useUnit(id));
  const online = useStore(cloud.store, (state) => state.signedIn && state.reachable);
  const fromDevice = useStore(history.downloads.device, (states) => states[id]);
  const fromCloud = useStore(history.downloads.cloud, (states) => states[id]);
  const paths = [
    ...(nearby ? [{ path: 'device' as const, ...fromDevice }] : []),
    ...(binding && online ? [{ path: 'cloud' as const, ...fromCloud }] : []),
  ];
  return {
    offline: paths.length === 0,
    running: paths.find(({ phase }) => phase === 'running'),
    failed: paths.find(({ phase }) => phase === 'failed'),
  };
}
