import type { Tokens } from '@sunberth/core/api/accounts';
import { systemClock, type Clock } from '@sunberth/core/clock';
import { createCloudClient, type CloudClient } from '../../src/services/cloud/cloudClient';
import { createOutboxPush } from '../../src/services/push/outboxPush';
import type {
  NotificationTray,
  PushPermission,
  TrayNotification,
} from '../../src/services/push/pushService';
import { createHeadlessPlatform } from '../phone/headlessPlatform';
import { createPhoneStore } from '../world/phoneConditions';

interface System {
  permission: PushPermission;
  /** Every notification that the app asked for, repeats included. */
  shown: TrayNotification[];
  wakesWanted: boolean;
}

/** The app's real cloud client and push service, signed in, with the app closed. */
export async function createTestPhone(
  serverUrl: string,
  tokens: Tokens,
  clock: Clock = systemClock,
) {
  const system: System = { permission: 'granted', shown: [], wakesWanted: false };
  const tray: NotificationTray = {
    permission: () => Promise.resolve(system.permission),
    requestPermission: () => Promise.resolve(system.permission),
    nameChannels: () => Promise.resolve(),
    show: (notification) => Promise.resolve(void system.shown.push(notification)),
    clear: () => Promise.resolve(void system.shown.splice(0)),
    onTap: () => () => {},
  };
  const background = {
    setWanted: (wanted: boolean) => Promise.resolve(void (system.wakesWanted = wanted)),
  };

  const phone = createPhoneStore();
  const setForeground = (foreground: boolean) => phone.setState({ foreground });
  setForeground(false);
  const platform = createHeadlessPlatform({ clock, phone, serverUrl });
  const cloud = await createCloudClient(platform);
  await cloud.signIn(tokens);

  /** The push service as a starting app makes it. */
  const startPush = (through: CloudClient = cloud) =>
    createOutboxPush({ ...platform, tray, background, cloud: through, language: () => 'en' });

  const { storage } = platform;
  return { cloud, storage, system, tray, push: startPush(), startPush, setForeground };
}
