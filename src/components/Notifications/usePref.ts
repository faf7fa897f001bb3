import type { NotificationPref } from '@sunberth/core/api/notifications';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useSignedIn } from '../../hooks/useSignedIn';
import type { Device } from '../../services/devices/device';
import { prefIn } from '../../services/notifications/notificationPrefs';

/** Undefined without an account, for a device that is not bound, and until the server answers. */
export function usePref({ cloud }: Device): NotificationPref | undefined {
  const { prefs } = useStore(useServices().notifications.prefs);
  return useSignedIn() && cloud && prefs ? prefIn(prefs, cloud.id) : undefined;
}

/** Gives the function that saves a change, and says so if it had to be undone. */
export function useChangePref() {
  const { t } = useTranslation('alarms');
  const { notifications } = useServices();
  const notice = useNotice();
  return ({ deviceId }: NotificationPref, changes: Partial<NotificationPref>) => {
    notifications.change(deviceId, changes).catch(() => notice(t('notify.notSaved')));
  };
}

/** What stands between this phone and showing a notification, if anything. */
export const useMissingPermission = () =>
  useStore(useServices().notifications.store, ({ permission }) =>
    permission === 'granted' ? undefined : permission,
  );
