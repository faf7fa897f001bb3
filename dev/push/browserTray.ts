import { createNanoEvents } from 'nanoevents';
import type {
  NotificationTray,
  PushPermission,
  PushTarget,
  TrayNotification,
} from '../../src/services/push/pushService';

const PERMISSION_KEY = 'dev.notifications';
const TRAY_KEY = 'dev.tray';

const STYLE = `
  .tray { position: fixed; inset: 64px 8px auto; z-index: 1000; display: grid; gap: 6px; }
  .tray div { display: flex; border-radius: 18px; background: #263033; box-shadow: 0 4px 16px #0006; }
  .tray button { padding: 12px 16px; border: 0; background: none; color: #fff; cursor: pointer;
    font: 14px/1.35 system-ui, sans-serif; text-align: left; }
  .tray button:first-child { flex: 1; }
  .tray strong { display: block; }
`;

const element = <K extends keyof HTMLElementTagNameMap>(
  tag: K,
  properties: Partial<HTMLElementTagNameMap[K]>,
  ...children: (Node | string)[]
) => {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
};

function storedPermission(): PushPermission {
  const stored = localStorage.getItem(PERMISSION_KEY);
  return stored === 'granted' || stored === 'blocked' ? stored : 'askable';
}

/** `?tapped=<device id>` stands for the tap that started the app. */
function takeStartingTap(): PushTarget | undefined {
  const url = new URL(location.href);
  const deviceId = url.searchParams.get('tapped');
  if (!deviceId) return undefined;
  url.searchParams.delete('tapped');
  history.replaceState(null, '', url);
  return { deviceId };
}

/** The system's notifications as banners over the page. Like a phone's, they outlast a restart. */
export function createBrowserTray(): NotificationTray {
  const events = createNanoEvents<{ tap: (target: PushTarget) => void }>();
  const tray = element('aside', { className: 'tray', ariaLabel: 'System notifications' });
  document.body.append(element('style', {}, STYLE), tray);
  let shown: TrayNotification[] = [];

  function setShown(notifications: TrayNotification[]) {
    shown = notifications;
    localStorage.setItem(TRAY_KEY, JSON.stringify(shown));
    tray.replaceChildren(...shown.map(banner));
  }

  const allBut = (id: string) => shown.filter((other) => other.id !== id);

  function banner({ id, deviceId, title, body }: TrayNotification) {
    const dismiss = () => setShown(allBut(id));
    const open = () => {
      dismiss();
      events.emit('tap', { deviceId });
    };
    const heading = element('strong', {}, title);
    return element(
      'div',
      {},
      element('button', { ariaLabel: `${title}. ${body}`, onclick: open }, heading, body),
      element('button', { ariaLabel: 'Swipe away', onclick: dismiss }, '✕'),
    );
  }

  setShown(JSON.parse(localStorage.getItem(TRAY_KEY) ?? '[]') as TrayNotification[]);

  return {
    permission: () => Promise.resolve(storedPermission()),
    requestPermission() {
      if (storedPermission() === 'askable') localStorage.setItem(PERMISSION_KEY, 'granted');
      return Promise.resolve(storedPermission());
    },
    nameChannels: () => Promise.resolve(),
    show: (notification) => Promise.resolve(setShown([notification, ...allBut(notification.id)])),
    clear: () => Promise.resolve(setShown([])),
    onTap(listener) {
      const target = takeStartingTap();
      if (target) listener(target);
      return events.on('tap', listener);
    },
  };
}
