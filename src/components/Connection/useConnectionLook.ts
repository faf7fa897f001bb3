import { useClock } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { useStatus } from '../../hooks/useStatus';
import type { Device } from '../../services/devices/device';
import { useLink } from './useLink';

const ICONS = {
  ble: 'bluetooth',
  wifi: 'wifi',
  connecting: 'bluetooth-connect',
  offline: 'cloud-off-outline',
} as const;

/** How a device is reached and how old its values are, for the badge and the strip. */
export function useConnectionLook(device: Device) {
  const format = useFormat();
  const link = useLink(device);
  const { connection, stale, source, measuredAt } = useStatus(
    device.id,
    ({ sample, ...status }) => ({
      ...status,
      // Fresh Bluetooth values are always "just now", so their time need not re-render anything.
      measuredAt:
        status.connection === 'ble' && status.source === 'ble' && !status.stale
          ? Infinity
          : sample?.at,
    }),
  );
  const age = useClock((now) =>
    measuredAt === undefined ? undefined : format.ago(now - measuredAt),
  );
  // Retries in the background do not flicker through "Connecting".
  const firstAttempt = link?.phase === 'connecting' && !link.problem;
  const state = connection === 'offline' && firstAttempt ? 'connecting' : connection;
  return {
    state,
    icon: ICONS[state],
    online: connection !== 'offline',
    stale,
    source,
    age,
  } as const;
}
