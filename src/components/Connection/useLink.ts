import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { Device } from '../../services/devices/device';

export const useLink = ({ radio }: Device) =>
  useStore(useServices().bluetooth.store, ({ links }) => radio && links[radio.id]);
