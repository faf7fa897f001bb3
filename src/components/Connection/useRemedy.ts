import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { BluetoothProblem } from '../../services/bluetooth/types';
import type { IconName } from '../ui/Icon';

const SETTINGS_PAGES: Partial<Record<BluetoothProblem, 'app' | 'bluetooth' | 'location'>> = {
  permission: 'app',
  off: 'bluetooth',
  locationOff: 'location',
};

const ICONS: Partial<Record<BluetoothProblem, IconName>> = {
  permission: 'shield-lock-outline',
  locationOff: 'map-marker-off-outline',
  notPaired: 'key-outline',
  weakSignal: 'signal-cellular-1',
  scanThrottled: 'timer-sand',
};

/** A Bluetooth problem in the owner's words, with the one button that helps. */
export function useRemedy(problem: BluetoothProblem, retry: () => void) {
  const { t } = useTranslation(['devices', 'common']);
  const { systemSettings } = useServices().platform;
  const page = SETTINGS_PAGES[problem];
  return {
    icon: ICONS[problem] ?? 'bluetooth-off',
    title: t(`problem.${problem}.title`),
    text: t(`problem.${problem}.text`),
    button: page
      ? { label: t(`openSettings.${page}`), onPress: () => void systemSettings.open(page) }
      : { label: t('common:action.retry'), onPress: retry },
  };
}
