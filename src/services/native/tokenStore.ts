import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { KeyValueStorage, TokenStore } from '../types';

const KEYCHAIN_SERVICE = 'app.porchplate.session';
const KEYCHAIN_ACCOUNT = 'session';

// The iOS Keychain survives an uninstall and the storage does not, so a token without this marker is a stale one.
const TOKEN_MARKER_KEY = 'hasSessionToken';

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    async read() {
      if ((await storage.getItem(TOKEN_MARKER_KEY)) === null) {
        await resetGenericPassword({ service: KEYCHAIN_SERVICE });
        return null;
      }
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? credentials.password : null;
    },

    async write(token) {
      await setGenericPassword(KEYCHAIN_ACCOUNT, token, {
        service: KEYCHAIN_SERVICE,
        // Kept out of backups, and readable when iOS prewarms the app on a locked phone.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await storage.setItem(TOKEN_MARKER_KEY, 'true');
    },

    async clear() {
      await storage.removeItem(TOKEN_MARKER_KEY);
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
  };
}
