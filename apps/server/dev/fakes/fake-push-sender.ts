import { randomUUID } from 'node:crypto';
import type {
  Push,
  PushReceipt,
  PushSender,
  PushTicket,
} from '../../src/integrations/push/push-sender.ts';
import { FakeService } from './fake-service.ts';

export class FakePushSender extends FakeService<Push> implements PushSender {
  async sendPushes(pushes: Push[]): Promise<PushTicket[]> {
    await this.applyBehaviour();
    this.requests.push(...pushes);
    return pushes.map(() => ({ status: 'accepted', receiptId: randomUUID() }));
  }

  async getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>> {
    await this.applyBehaviour();
    return new Map(receiptIds.map((receiptId) => [receiptId, { status: 'delivered' }]));
  }
}
