import type { PushMessage } from '@sunberth/core/api/notifications';
import type { Cancel } from '@sunberth/core/clock';
import { createPresenter } from '../../src/services/push/presenter';
import type {
  NotificationTray,
  PushContext,
  PushService,
} from '../../src/services/push/pushService';

interface Dependencies extends Pick<PushContext, 'language'> {
  tray: NotificationTray;
  subscribe: (listener: (message: PushMessage) => void) => Cancel;
}

/** Push without an outbox: once registered, it shows whatever the stand-in cloud emits. */
export function createFakePush({ tray, language, subscribe }: Dependencies): PushService {
  const { present, nameChannels, ...presenter } = createPresenter(tray, language);
  const token = crypto.randomUUID();
  let subscription: Cancel | undefined;

  return {
    ...presenter,
    register() {
      subscription ??= subscribe((message) => void present(message));
      return Promise.resolve(token);
    },
    collect: () => Promise.resolve(),
  };
}
