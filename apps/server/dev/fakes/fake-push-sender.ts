import { FakeService } from './fake-service.ts';

export class FakePushSender extends FakeService<object> {}
