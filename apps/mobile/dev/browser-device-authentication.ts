import type { DeviceAuthentication } from '../src/device/device-authentication.ts';

export const browserDeviceAuthentication: DeviceAuthentication = {};
