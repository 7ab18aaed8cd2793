import type { DeviceAuthentication } from '../src/device/device-authentication.ts';

export const browserDeviceAuthentication: DeviceAuthentication = {
  authenticateUser: async (reason) =>
    confirm(`${reason}\nA phone asks for biometrics or its passcode here.`)
      ? 'authenticated'
      : 'rejected',
};
