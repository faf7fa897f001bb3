import { DeviceEventEmitter, Platform } from 'react-native';
import { duringSystemDialog, lifecycle } from './lifecycle';

const enter = (state) => DeviceEventEmitter.emit('appStateDidChange', state);
const heard = [];
lifecycle.onForeground((foreground) => heard.push(foreground));
beforeEach(() => {
  enter('active');
  heard.length = 0;
});

test('the control centre is not the background, and a wake-up is not the foreground', () => {
  enter('inactive');
  expect(lifecycle.isForeground()).toBe(true);
  ['background', 'inactive', 'background'].forEach(enter);
  expect(lifecycle.isForeground()).toBe(false);
  enter('active');
  expect(heard).toEqual([false, true]);
});

test('Android pausing the app under our dialog is not the background, whichever ends first', async () => {
  await duringSystemDialog(async () => enter('background'));
  enter('active');
  await duringSystemDialog(async () => ['background', 'active'].forEach(enter));
  expect(heard).toEqual(Platform.OS === 'android' ? [] : [false, true, false, true]);
});

test('a dialog that failed to open does not hide the background afterwards', async () => {
  await expect(duringSystemDialog(() => Promise.reject(new Error('no')))).rejects.toThrow('no');
  enter('background');
  expect(heard).toEqual([false]);
});
