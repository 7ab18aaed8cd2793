import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { MailRefusedError, type Mailer } from './mailer.ts';

const TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);

/** A 5xx reply to the envelope or the message. A refused password has the code `EAUTH`. */
const refusalSchema = z.object({
  code: z.enum(['EENVELOPE', 'EMESSAGE']),
  responseCode: z.int().min(500),
});

interface SmtpOptions {
  /** `smtp://user:password@host:587` or `smtps://user:password@host:465`. */
  smtpUrl: string;
  fromAddress: string;
}

export function createSmtpMailer({ smtpUrl, fromAddress }: SmtpOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Messages contain sign-in codes, so they never leave the host without TLS.
    requireTLS: !LOOPBACK_HOSTNAMES.has(new URL(smtpUrl).hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text, attachments }) {
      try {
        await transport.sendMail({ from: fromAddress, to, subject, text, attachments });
      } catch (cause) {
        const refusal = refusalSchema.safeParse(cause);
        throw refusal.success
          ? new MailRefusedError(
              `The SMTP server refused the message with code ${refusal.data.responseCode}`,
              { cause },
            )
          : cause;
      }
    },
  };
}
