import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';
import type { Device } from '../services/devices/device';
import { deviceName } from '../services/devices/deviceName';

export const useDevice = (id: string | undefined) =>
  useStore(useServices().devices.store, ({ devices }) => (id ? devices[id] : undefined));

export const useDevices = () =>
  useStore(
    useServices().devices.store,
    useShallow(({ devices }) => Object.values(devices)),
  );

/** Gives the function that names a device in the owner's language. */
export function useDeviceName() {
  const { i18n } = useTranslation();
  return (device: Device) => deviceName(device, i18n);
}

/** The device's unit, while it is connected over Bluetooth. */
export const useUnit = (id: string) =>
  useStore(useServices().devices.store, ({ units }) => units[id]);
