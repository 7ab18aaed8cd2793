import { MailRefusedError, type Mail, type Mailer } from '../../src/integrations/mail/mailer.ts';
import { FakeService } from './fake-service.ts';

export class FakeMailer extends FakeService<Mail> implements Mailer {
  onMail?: (mail: Mail) => void;

  async sendMail(mail: Mail): Promise<void> {
    await this.applyBehaviour();
    if (mail.to.endsWith('@refused.example')) {
      throw new MailRefusedError('FakeMailer refuses the domain refused.example');
    }
    this.requests.push(mail);
    this.onMail?.(mail);
  }
}
