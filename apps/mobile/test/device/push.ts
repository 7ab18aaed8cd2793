export class FakePush {}
