import { SILENCE_MS } from '@sunberth/core/alarms/rules';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useClock } from '../../hooks/useClock';
import { useStatus } from '../../hooks/useStatus';
import type { Device } from '../../services/devices/device';
import { useAlarms } from './useAlarms';

export type Watcher = 'cloud' | 'phone' | 'checking' | 'unknown' | 'nobody';

/** Who would notice trouble with this device now. */
export function useWatcher(device: Device, asking: boolean): Watcher {
  const heardAt = useAlarms(device.id, ({ cloudHeardAt = -Infinity }) => cloudHeardAt);
  const byCloud = useClock((now) => now - heardAt < SILENCE_MS);
  const byPhone = useStatus(device.id, ({ connection, stale }) => connection === 'ble' && !stale);
  const inTouch = useStore(useServices().cloud.store, (state) => state.signedIn && state.reachable);

  if (byCloud && inTouch) return 'cloud';
  if (byPhone) return 'phone';
  if (asking) return 'checking';
  return device.cloud && !inTouch ? 'unknown' : 'nobody';
}
