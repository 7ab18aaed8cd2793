import { FakeService } from './fake-service.ts';

export class FakeLockGateway extends FakeService<object> {
  async startServer(): Promise<{ url: string; token: string }> {
    return { url: '', token: '' };
  }

  async stopServer(): Promise<void> {}
}
