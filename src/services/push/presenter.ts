import { ALARM_TEXTS, describeMessage } from '@sunberth/core/alarms/texts';
import type { PushMessage } from '@sunberth/core/api/notifications';
import { createNanoEvents } from 'nanoevents';
import type { NotificationTray, PushContext, PushService } from './pushService';

interface Presenter extends Omit<PushService, 'register' | 'collect'> {
  nameChannels: () => Promise<void>;
  present: (message: PushMessage) => Promise<void>;
}

/** The half of a push service that faces the owner, however the messages arrive. */
export function createPresenter(
  tray: NotificationTray,
  language: PushContext['language'],
): Presenter {
  const events = createNanoEvents<{ message: (message: PushMessage) => void }>();
  const nameChannels = () =>
    tray.nameChannels((severity) => ALARM_TEXTS[language()].severity[severity]);

  return {
    nameChannels,
    async present(message) {
      // iOS rejects a notification that it may not show, which would hold up those after it.
      if ((await tray.permission()) === 'granted') {
        const { id, deviceId } = message;
        await tray.show({ id, deviceId, ...describeMessage(language(), message) });
      }
      events.emit('message', message);
    },
    permission: () => tray.permission(),
    async requestPermission() {
      await nameChannels();
      return tray.requestPermission();
    },
    onMessage: (listener) => events.on('message', listener),
    onOpen: (listener) => tray.onTap(listener),
  };
}
