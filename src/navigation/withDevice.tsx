import type { ComponentType } from 'react';
import { useDevice } from '../hooks/useDevice';
import type { Device } from '../services/devices/device';
import { useLeaveWhenGone } from './useLeaveWhenGone';

/** Makes a screen of a feature that is about one device. */
export function withDevice(Feature: ComponentType<{ device: Device }>) {
  return function DeviceScreen({ route }: { route: { params: { deviceId: string } } }) {
    const device = useDevice(route.params.deviceId);
    useLeaveWhenGone(!device);
    return device ? <Feature key={device.id} device={device} /> : null;
  };
}
