import type { Mail, Mailer } from '../../src/integrations/mail/mailer.ts';
import { FakeService } from './fake-service.ts';

export class FakeMailer extends FakeService<Mail> implements Mailer {
  onMail?: (mail: Mail) => void;

  async sendMail(mail: Mail): Promise<void> {
    await this.applyBehaviour();
    this.requests.push(mail);
    this.onMail?.(mail);
  }
}
