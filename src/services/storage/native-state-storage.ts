import { fromByteArray } from 'base64-js';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './storage';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const ENCRYPTION_KEY_ITEM = 'stateEncryptionKey';
/** 32 characters in base64, the longest key that MMKV accepts. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

/**
 * Only `clearAll` erases old values from an MMKV file, and it leaves the first memory page as it
 * was. This padding fills that page, which has at most 16 KiB, so no value is ever stored in it.
 */
const FIRST_PAGE_PADDING = ' '.repeat(16 * 1024);

async function loadEncryptionKey(secretStorage: KeyValueStorage): Promise<string> {
  const storedKey = await secretStorage.getItem(ENCRYPTION_KEY_ITEM);
  if (storedKey !== null) {
    return storedKey;
  }
  const newKey = fromByteArray(crypto.getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT)));
  await secretStorage.setItem(ENCRYPTION_KEY_ITEM, newKey);
  return newKey;
}

/**
 * Stores each item in its own AES-256 MMKV file. A file whose encryption key is lost reads as empty.
 * After a Keychain failure, reads and writes reject until the next launch, so an app that started
 * without its state cannot overwrite it.
 */
export function createNativeStateStorage(secretStorage: KeyValueStorage): KeyValueStorage {
  const openFiles = new Map<string, MMKV>();
  let encryptionKeyRequest: Promise<string> | undefined;

  async function openFile(id: string): Promise<MMKV> {
    encryptionKeyRequest ??= loadEncryptionKey(secretStorage);
    const encryptionKey = await encryptionKeyRequest;
    const file = openFiles.get(id) ?? createMMKV({ id, encryptionKey, encryptionType: 'AES-256' });
    openFiles.set(id, file);
    return file;
  }

  return {
    async getItem(key) {
      const file = await openFile(key);
      return file.getString('value') ?? null;
    },

    async setItem(key, value) {
      const file = await openFile(key);
      file.clearAll();
      file.set('padding', FIRST_PAGE_PADDING);
      file.set('value', value);
    },

    async removeItem(key) {
      // deleteMMKV needs no encryption key, but it would leave an open file's handle dangling.
      await openFile(key).then(
        file => file.clearAll(),
        () => deleteMMKV(key),
      );
    },
  };
}
