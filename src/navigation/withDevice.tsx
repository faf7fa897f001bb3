import { useEffect, type ComponentType } from 'react';
import { useDevice } from '../hooks/useDevice';
import type { Device } from '../services/devices/device';
import { useAppNavigation } from './routes';

/** Makes a screen about one device, which returns to the list if that device is removed. */
export function withDevice(Feature: ComponentType<{ device: Device }>) {
  return function DeviceScreen({ route }: { route: { params: { deviceId: string } } }) {
    const navigation = useAppNavigation();
    const device = useDevice(route.params.deviceId);
    const isGone = !device;
    useEffect(() => {
      if (!isGone) return;
      const leave = () => navigation.popTo('Devices');
      if (navigation.isFocused()) leave();
      return navigation.addListener('focus', leave);
    }, [isGone, navigation]);
    return device ? <Feature key={device.id} device={device} /> : null;
  };
}
