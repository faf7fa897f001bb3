import { DeviceList } from '../components/Devices/DeviceList';

export function DevicesScreen() {
  return <DeviceList />;
}
