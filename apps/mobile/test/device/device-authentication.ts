import type {
  AuthenticationResult,
  DeviceAuthentication,
} from '../../src/device/device-authentication.ts';

export class FakeDeviceAuthentication implements DeviceAuthentication {
  readonly reasons: string[] = [];
  result: AuthenticationResult = 'authenticated';

  authenticateUser = async (reason: string) => {
    this.reasons.push(reason);
    return this.result;
  };
}
