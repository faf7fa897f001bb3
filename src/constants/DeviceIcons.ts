import type { DeviceType } from '@sunberth/core/device';
import type { IconName } from '../components/ui/Icon';

export const DeviceIcons: Record<DeviceType, IconName> = {
  cu2: 'rv-truck',
  cu4: 'rv-truck',
  inverter: 'sine-wave',
  charge_controller: 'solar-power-variant-outline',
  bms: 'car-battery',
  other: 'bluetooth',
};
