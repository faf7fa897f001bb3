import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { ScanState } from '../../services/bluetooth/types';
import { knownRadios } from '../../services/devices/device';

/** The scan, followed by the radios that this phone is connected to, which no longer advertise. */
export function useNearby(): ScanState {
  const services = useServices();
  const { scan, links } = useStore(services.bluetooth.store);
  const devices = useStore(services.devices.store, (state) => state.devices);
  const connected = knownRadios(devices).filter(
    ({ radioId }) =>
      links[radioId]?.phase === 'connected' &&
      !scan.adverts.some((advert) => advert.radioId === radioId),
  );
  return { ...scan, adverts: [...scan.adverts, ...connected] };
}
