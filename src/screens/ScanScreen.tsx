import { NearbyDevices } from '../components/Scan/NearbyDevices';

export function ScanScreen() {
  return <NearbyDevices />;
}
