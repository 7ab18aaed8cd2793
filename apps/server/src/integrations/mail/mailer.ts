export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: MailAttachment[];
}

/** The mail server has permanently refused the message, so a retry would fail too. */
export class MailRefusedError extends Error {}

export interface Mailer {
  /** Resolves when the mail server has accepted the message. A permanent refusal is a `MailRefusedError`. */
  sendMail: (mail: Mail) => Promise<void>;
}
