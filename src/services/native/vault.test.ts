import { NativeModules } from 'react-native';

let item;
const keychain = {
  setGenericPasswordForOptions: jest.fn(async (options, _user, password) => {
    item = { ...options, password };
    return { service: options.service };
  }),
  getGenericPasswordForOptions: jest.fn(async ({ service }) => item?.service === service && item),
  resetGenericPasswordForOptions: async ({ service }) => {
    if (item?.service === service) item = undefined;
  },
};
NativeModules.RNKeychainManager = keychain;
const { createVault } = require('./vault');

function freshStorage() {
  const rows = new Map();
  return {
    get: async (key) => rows.get(key) ?? null,
    set: async (key, value) => void rows.set(key, value),
  };
}
const broken = () => Promise.reject(new Error('database or disk is full'));

test('a sign-in outlasts a restart, and not a sign-out', async () => {
  const storage = freshStorage();
  await createVault(storage).write('tokens');
  const vault = createVault(storage);
  expect(await vault.read()).toBe('tokens');
  await vault.clear();
  expect(await vault.read()).toBeUndefined();
});

test('a reinstall does not start signed in', async () => {
  await createVault(freshStorage()).write('tokens');
  expect(await createVault(freshStorage()).read()).toBeUndefined();
  expect(item).toBeUndefined();
});

test('storage that is full or unreadable signs nobody out', async () => {
  const vault = createVault({ get: broken, set: broken });
  await vault.write('tokens');
  expect(await vault.read()).toBe('tokens');
});

test('the sign-in can be read on a locked phone, and stays on this one', async () => {
  await createVault(freshStorage()).write('tokens');
  expect(item).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a failed write does not pass for saved, nor a failed read for signed out', async () => {
  const vault = createVault(freshStorage());
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);
  await expect(vault.write('tokens')).rejects.toThrow('did not save');
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('locked'));
  await expect(vault.read()).rejects.toThrow('locked');
});
