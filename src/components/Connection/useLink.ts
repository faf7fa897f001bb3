import { useServices } from '../../context/ServicesContext';
import { useWhileShown } from '../../hooks/useWhileShown';
import type { Device } from '../../services/devices/device';

export function useLink({ radio }: Device) {
  const { store } = useServices().bluetooth;
  return useWhileShown(store.subscribe, () => radio && store.getState().links[radio.id]);
}
