import { DeviceEventEmitter, NativeModules } from 'react-native';

let nativeState;
NativeModules.RNCNetInfo.getCurrentState = async () => nativeState;
const { createNetwork } = require('./network');

const settle = () => new Promise((resolve) => setImmediate(resolve));
const announce = (isConnected) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

async function watch(isConnected) {
  nativeState = { isConnected };
  const app = { heard: [] };
  const network = createNetwork({ onForeground: (listener) => (app.setForeground = listener) });
  network.onConnected((connected) => app.heard.push(connected));
  await settle();
  return app;
}

test('no outside server is asked whether the internet is there', async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  await watch(true);
  announce(true);
  expect(global.fetch).not.toHaveBeenCalled();
});

test('a start with no network is reported, and an unknown state is not taken for offline', async () => {
  const { heard } = await watch(false);
  [false, null, true, false].forEach(announce);
  expect(heard).toEqual([false, true, false]);
});

test('a change that happened in the background is noticed on return', async () => {
  const app = await watch(true);
  nativeState = { isConnected: false };
  app.setForeground(true);
  await settle();
  expect(app.heard).toEqual([false]);
});
