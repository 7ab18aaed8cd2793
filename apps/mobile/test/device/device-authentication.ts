export class FakeDeviceAuthentication {}
