import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from './storage';

/** The iOS Keychain or the Android Keystore. A failure rejects; null always means no item. */
export const nativeSecretStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Not WHEN_UNLOCKED: a token refresh can complete just after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The Keychain did not store the item with key "${key}".`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
