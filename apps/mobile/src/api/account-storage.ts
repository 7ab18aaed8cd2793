import { useMemo } from 'react';
import { useDeviceServices } from '../device/device-services.ts';
import type { KeyValueStorage, SecureStorage } from '../device/storage.ts';

/** Present in key-value storage exactly while a user is signed in. Empty if there is no membership. */
export const MEMBERSHIP_ID_KEY = 'membership-id';

/** Wraps `storage` to ignore writes after sign-out, so a delayed write cannot restore erased data. */
export function useAccountStorage(storage: KeyValueStorage): SecureStorage {
  const { keyValueStorage } = useDeviceServices();
  return useMemo(
    () => ({
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      async setItem(key, value) {
        await storage.setItem(key, value);
        // Checked after the write, because sign-out can happen between a check and a write.
        if ((await keyValueStorage.getItem(MEMBERSHIP_ID_KEY)) === null) {
          await storage.removeItem(key);
        }
      },
    }),
    [keyValueStorage, storage],
  );
}
