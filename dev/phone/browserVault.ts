import type { Vault } from '../../src/services/platform';

const KEY = '/secret';
const openCache = () => caches.open('vault');

/** Kept apart from the app's storage, as a keychain is: clearing one leaves the other. */
export const browserVault: Vault = {
  read: async () => (await (await openCache()).match(KEY))?.text(),
  write: async (secret) => (await openCache()).put(KEY, new Response(secret)),
  async clear() {
    await (await openCache()).delete(KEY);
  },
};
