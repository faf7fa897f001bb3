import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import { NotificationOffer } from './NotificationOffer';

/** Goes after the navigator, so that the tap which started the app finds it ready. */
export function NotificationHost() {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const offered = useStore(notifications.store, (state) => state.offered);
  useEffect(
    () => notifications.onOpen((deviceId) => navigation.navigate('Alarms', { deviceId })),
    [notifications, navigation],
  );
  return offered === undefined ? null : <NotificationOffer key={offered} cloudId={offered} />;
}
