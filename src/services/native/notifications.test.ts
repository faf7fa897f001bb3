import { Platform } from 'react-native';
import { createNotificationTray } from './notifications';

// The library's own JavaScript runs. Only its native modules are replaced.
function mockModule(...functions) {
  const { EventEmitter } = require('expo');
  const members = Object.fromEntries(functions.map((name) => [name, jest.fn()]));
  const module = Object.assign(new EventEmitter(), members, { __expo_module_name__: 'mock' });
  return { __esModule: true, default: module };
}
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  mockModule('getPermissionsAsync', 'requestPermissionsAsync'),
);
jest.mock('expo-notifications/build/NotificationScheduler', () =>
  mockModule('scheduleNotificationAsync'),
);
jest.mock('expo-notifications/build/NotificationChannelManager', () =>
  mockModule('setNotificationChannelAsync'),
);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => mockModule());
jest.mock('expo-notifications/build/NotificationsHandlerModule', () =>
  mockModule('handleNotificationAsync'),
);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () =>
  mockModule('getLastNotificationResponse', 'clearLastNotificationResponse'),
);

const native = (name) => jest.requireMock(`expo-notifications/build/${name}`).default;
const responses = native('NotificationsEmitterModule');
const android = Platform.OS === 'android';

const tap = (identifier, data) => ({
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { request: { identifier, content: { dataString: JSON.stringify(data) } } },
});

beforeEach(() => void jest.clearAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  // Android 13 before the first question, then with notifications switched off in its settings.
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('reads %j as %s', async (answer, permission) => {
  native('NotificationPermissionsModule').getPermissionsAsync.mockResolvedValue(answer);
  expect(await createNotificationTray().permission()).toBe(permission);
});

test('Android gets a channel per severity, louder as they get worse', async () => {
  await createNotificationTray().nameChannels((severity) => severity.toUpperCase());
  const channels = [
    ['info', { name: 'INFO', importance: 4 }],
    ['warning', { name: 'WARNING', importance: 5 }],
    ['fault', { name: 'FAULT', importance: 6 }],
  ];
  expect(native('NotificationChannelManager').setNotificationChannelAsync.mock.calls).toEqual(
    android ? channels : [],
  );
});

test('a notification shows at once, on its channel, under the message’s id', async () => {
  const texts = { title: 'Camper: Battery low', body: 'Switch off what you can.' };
  await createNotificationTray().show({ id: '7-1', deviceId: '7', severity: 'warning', ...texts });
  expect(native('NotificationScheduler').scheduleNotificationAsync).toHaveBeenCalledWith(
    '7-1',
    { ...texts, data: { deviceId: '7' }, sound: true },
    android ? { type: 'channel', channelId: 'warning' } : null,
  );
});

test('a notification is not swallowed while the app is in front', async () => {
  const handler = native('NotificationsHandlerModule');
  const answered = new Promise((resolve) =>
    handler.handleNotificationAsync.mockImplementation((_, behaviour) => resolve(behaviour)),
  );
  createNotificationTray();
  handler.emit('onHandleNotification', { id: '7-1', ...tap('7-1', {}) });
  expect(await answered).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('the tap that started the app opens once, and is not left for the next start', () => {
  const starting = tap('7-1', { deviceId: '7' });
  responses.getLastNotificationResponse.mockReturnValueOnce(starting);
  const listener = jest.fn();
  const cancel = createNotificationTray().onTap(listener);
  expect(responses.clearLastNotificationResponse).toHaveBeenCalled();
  responses.emit('onDidReceiveNotificationResponse', starting);
  cancel();
  expect(listener.mock.calls).toEqual([[{ deviceId: '7' }]]);
});

test('a tap with foreign data, or after cancelling, opens nothing', () => {
  const listener = jest.fn();
  const cancel = createNotificationTray().onTap(listener);
  responses.emit('onDidReceiveNotificationResponse', tap('a', { url: 'elsewhere' }));
  responses.emit('onDidReceiveNotificationResponse', tap('b', { deviceId: '8' }));
  cancel();
  responses.emit('onDidReceiveNotificationResponse', tap('c', { deviceId: '9' }));
  expect(listener.mock.calls).toEqual([[{ deviceId: '8' }]]);
});
