import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useStatus } from '../../hooks/useStatus';
import type { Device } from '../../services/devices/device';
import { channelKey } from '../../services/switches/switchesService';
import { channelIcon } from './channelIcons';

/** One channel as its tile and its row show it, with the props of the control that switches it. */
export function useChannel(device: Device, index: number) {
  const { t } = useTranslation('dashboard');
  const { switches } = useServices();
  const notice = useNotice();
  const wanted = useStore(switches.store, (pending) => pending[channelKey(device.id, index)]);
  const { state, offline } = useStatus(device.id, ({ sample, connection }) => ({
    state: sample?.switches?.[index],
    offline: connection === 'offline',
  }));
  const look = device.channelLooks[index];
  const name =
    look?.name ?? (device.channelNames[index] || t('switch.unnamed', { number: index + 1 }));
  const on = state === true;
  const pending = wanted !== undefined;
  const disabled = offline || state === undefined;

  async function toggle() {
    if (pending) return;
    const outcome = await switches.set(device.id, index, !on);
    if (outcome !== 'confirmed') notice(t(`switch.${outcome}`, { name }));
  }

  const settled = state === undefined ? 'unknown' : on ? 'on' : 'off';
  return {
    name,
    icon: channelIcon(name, look?.icon),
    on,
    pending,
    disabled,
    stateText: t(`switch.${pending ? (wanted ? 'switchingOn' : 'switchingOff') : settled}`),
    control: {
      role: 'switch',
      'aria-label': name,
      'aria-checked': on,
      'aria-busy': pending,
      disabled,
      onPress: () => void toggle(),
    } as const,
  };
}
