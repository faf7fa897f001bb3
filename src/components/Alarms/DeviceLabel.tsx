import { DeviceIcons } from '../../constants/DeviceIcons';
import { useDeviceName } from '../../hooks/useDevice';
import type { Device } from '../../services/devices/device';
import { Badge } from '../ui/Badge';

/** Names the device on a screen that a notification or Settings can open directly. */
export function DeviceLabel({ device }: { device: Device }) {
  const nameOf = useDeviceName();
  return <Badge icon={DeviceIcons[device.type]} label={nameOf(device)} tone="muted" />;
}
