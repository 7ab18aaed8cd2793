import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export type AuthenticationResult = 'authenticated' | 'rejected' | 'no-screen-lock';

export interface DeviceAuthentication {
  /** Asks for biometrics or the passcode. The system's prompt shows `reason`. */
  authenticateUser: (reason: string, cancelLabel: string) => Promise<AuthenticationResult>;
}

export const expoDeviceAuthentication: DeviceAuthentication = {
  async authenticateUser(reason, cancelLabel) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
      return 'no-screen-lock';
    }
    const { success } = await authenticateAsync({ promptMessage: reason, cancelLabel });
    return success ? 'authenticated' : 'rejected';
  },
};
