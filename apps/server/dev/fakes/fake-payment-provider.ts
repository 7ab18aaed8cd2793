import type { FastifyInstance } from 'fastify';
import { FakeService } from './fake-service.ts';

export class FakePaymentProvider extends FakeService<object> {
  constructor(_publicUrl: string) {
    super();
  }

  registerPages(_app: FastifyInstance): void {}
}
