import { SEVERITIES, type Severity } from '@sunberth/core/alarms/episode';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { NotificationTray, PushPermission } from '../push/pushService';
import { duringSystemDialog } from './lifecycle';

/** Android fixes a channel's importance when it is made, so each severity has its own. */
const IMPORTANCE: Record<Severity, Notifications.AndroidImportance> = {
  info: Notifications.AndroidImportance.LOW,
  warning: Notifications.AndroidImportance.DEFAULT,
  fault: Notifications.AndroidImportance.HIGH,
};

const targetSchema = z.object({ deviceId: z.string() });

function toPermission(answer: Notifications.NotificationPermissionsStatus): PushPermission {
  if (answer.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // From Android 13, `granted` stays true while the owner has the app's notifications off.
  return answer.canAskAgain && !answer.granted ? 'askable' : 'blocked';
}

export function createNotificationTray(): NotificationTray {
  // Without a handler nothing shows while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    permission: () => Notifications.getPermissionsAsync().then(toPermission),
    requestPermission: () =>
      duringSystemDialog(() => Notifications.requestPermissionsAsync()).then(toPermission),

    async nameChannels(nameOf) {
      if (Platform.OS !== 'android') return;
      for (const severity of SEVERITIES) {
        await Notifications.setNotificationChannelAsync(severity, {
          name: nameOf(severity),
          importance: IMPORTANCE[severity],
        });
      }
    },

    async show({ id, deviceId, severity, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { deviceId }, sound: severity !== 'info' },
        trigger: { channelId: severity },
      });
    },

    clear: () => Notifications.dismissAllNotificationsAsync(),

    onTap(listener) {
      let lastId: string | undefined;
      const take = (response: Notifications.NotificationResponse | null) => {
        if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
        Notifications.clearLastNotificationResponse();
        const { identifier, content } = response.notification.request;
        // The tap that started the app can come both as the last response and as an event.
        if (identifier === lastId) return;
        lastId = identifier;
        const target = targetSchema.safeParse(content.data);
        if (target.success) listener(target.data);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(take);
      take(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
