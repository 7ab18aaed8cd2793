import { useEffect, useState } from 'react';
import { useDeviceServices, type DeviceServices } from '../device/device-services.ts';
import { MEMBERSHIP_ID_KEY } from './account-storage.ts';

const TOKEN_KEY = 'session-token';

export interface Credentials {
  token: string;
  membershipId: string | null;
}

interface CredentialsState {
  /** Undefined while loading, and null when signed out. */
  credentials: Credentials | null | undefined;
  saveCredentials: (
    credentials: Credentials,
    options?: { erasesStoredData: boolean },
  ) => Promise<void>;
  /** Also erases everything that the account has stored on the phone. */
  eraseCredentials: () => Promise<void>;
}

async function loadCredentials({
  secureStorage,
  keyValueStorage,
}: DeviceServices): Promise<Credentials | null> {
  const token = await secureStorage.getItem(TOKEN_KEY);
  // iOS keeps secure storage after a reinstall, but not key-value storage. Both are required.
  const membershipId = await keyValueStorage.getItem(MEMBERSHIP_ID_KEY);
  return token === null || membershipId === null
    ? null
    : { token, membershipId: membershipId || null };
}

export function useCredentials(): CredentialsState {
  const deviceServices = useDeviceServices();
  const { secureStorage, keyValueStorage, cacheStorage, files } = deviceServices;
  const [credentials, setCredentials] = useState<Credentials | null>();
  useEffect(() => {
    loadCredentials(deviceServices).then(setCredentials, () => setCredentials(null));
  }, [deviceServices]);

  async function eraseStoredData(): Promise<void> {
    await files.eraseFiles();
    await keyValueStorage.clear();
    await cacheStorage.clear();
  }

  return {
    credentials,
    async saveCredentials(newCredentials, options) {
      if (options?.erasesStoredData) {
        await eraseStoredData();
      }
      await secureStorage.setItem(TOKEN_KEY, newCredentials.token);
      await keyValueStorage.setItem(MEMBERSHIP_ID_KEY, newCredentials.membershipId ?? '');
      setCredentials(newCredentials);
    },
    async eraseCredentials() {
      setCredentials(null);
      await secureStorage.removeItem(TOKEN_KEY);
      await eraseStoredData();
    },
  };
}
