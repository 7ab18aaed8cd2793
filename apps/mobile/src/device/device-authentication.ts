export type DeviceAuthentication = object;

export const expoDeviceAuthentication: DeviceAuthentication = {};
