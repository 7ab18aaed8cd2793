import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

const TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1', '[::1]']);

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
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: fromAddress, to, subject, text });
    },
  };
}
