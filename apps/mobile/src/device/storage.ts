import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { AsyncStorage } from 'expo-sqlite/kv-store';
import { deleteDirectory } from './files.ts';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Holds account data. Sign-out clears it. */
export interface KeyValueStorage extends SecureStorage {
  clear: () => Promise<void>;
}

export const expoSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, {
      keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

export const expoKeyValueStorage: KeyValueStorage = AsyncStorage;

const cacheDirectory = new Directory(Paths.cache, 'cache-storage');

export const expoCacheStorage: KeyValueStorage = {
  async getItem(key) {
    const file = new File(cacheDirectory, key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    cacheDirectory.create({ idempotent: true });
    await new File(cacheDirectory, key).write(value);
  },
  async removeItem(key) {
    const file = new File(cacheDirectory, key);
    if (file.exists) {
      file.delete();
    }
  },
  clear: async () => deleteDirectory(cacheDirectory),
};

/** App version 1 stores the query cache and the downloads in directories that iCloud backs up. */
export async function deleteBackedUpCopies(): Promise<void> {
  deleteDirectory(new Directory(Paths.document, 'persisted-files'));
  await AsyncStorage.removeItem('query-cache');
}
