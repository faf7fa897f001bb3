import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, Vault } from '../platform';

const service = 'sunberth.signIn';
/** iOS keeps keychain items through an uninstall. Storage goes, so this tells whose item it is. */
const INSTALL_MARKER = 'keychainIsOurs';

export function createVault(storage: KeyValueStorage): Vault {
  const isFreshInstall = () =>
    storage.get(INSTALL_MARKER).then(
      (marker) => marker === null,
      () => false,
    );

  async function clear() {
    await resetGenericPassword({ service });
  }

  return {
    async read() {
      if (await isFreshInstall()) await clear();
      const item = await getGenericPassword({ service });
      return item ? item.password : undefined;
    },
    async write(secret) {
      const saved = await setGenericPassword('sunberth', secret, {
        service,
        // The background task reads it on a locked phone, and it must not move to a new one.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) throw new Error('The keychain did not save the sign-in.');
      // Full storage must not fail a token refresh. At worst the next start asks to sign in.
      await storage.set(INSTALL_MARKER, '1').catch(() => {});
    },
    clear,
  };
}
