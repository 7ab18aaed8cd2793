import { FakeService } from './fake-service.ts';

export class FakeSupplier extends FakeService<object> {
  constructor(_publicUrl: string) {
    super();
  }

  async startServer(): Promise<void> {}

  async stopServer(): Promise<void> {}
}
