import { expect, test } from 'vitest';
import { startSmtpServer } from '../../../test/external-services/smtp-server.ts';
import { MailRefusedError } from './mailer.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const fromAddress = 'app@example.com';
const mail = { to: 'alva@example.com', subject: '123456 är din kod', text: 'Välkommen\n' };

test('delivers Swedish text unchanged', async () => {
  await using smtpServer = await startSmtpServer();

  await createSmtpMailer({ smtpUrl: smtpServer.smtpUrl, fromAddress }).sendMail(mail);

  expect(smtpServer.mails).toMatchObject([
    { ...mail, to: { text: mail.to }, from: { text: fromAddress } },
  ]);
});

test('a line break in the subject adds no header', async () => {
  await using smtpServer = await startSmtpServer();

  await createSmtpMailer({ smtpUrl: smtpServer.smtpUrl, fromAddress }).sendMail({
    ...mail,
    subject: 'News\r\nCc: other@example.com',
  });

  expect(smtpServer.mails[0].headers.has('cc')).toBe(false);
});

test('rejects when the server refuses the password', async () => {
  await using smtpServer = await startSmtpServer();

  const result = createSmtpMailer({
    smtpUrl: smtpServer.smtpUrl.replace('secret', 'wrong'),
    fromAddress,
  }).sendMail(mail);

  await expect(result).rejects.toMatchObject({ code: 'EAUTH' });
});

test('delivers an attachment unchanged', async () => {
  await using smtpServer = await startSmtpServer();
  const attachments = [
    { filename: 'Stämma.pdf', contentType: 'application/pdf', content: Buffer.from([0, 255]) },
  ];

  await createSmtpMailer({ smtpUrl: smtpServer.smtpUrl, fromAddress }).sendMail({
    ...mail,
    attachments,
  });

  expect(smtpServer.mails).toMatchObject([{ attachments }]);
});

test('a 5xx reply to the recipient is a MailRefusedError', async () => {
  await using smtpServer = await startSmtpServer();

  const result = createSmtpMailer({ smtpUrl: smtpServer.smtpUrl, fromAddress }).sendMail({
    ...mail,
    to: '550@example.com',
  });

  await expect(result).rejects.toBeInstanceOf(MailRefusedError);
});

test('a 4xx reply to the recipient is not a MailRefusedError', async () => {
  await using smtpServer = await startSmtpServer();

  const result = createSmtpMailer({ smtpUrl: smtpServer.smtpUrl, fromAddress }).sendMail({
    ...mail,
    to: '450@example.com',
  });

  await expect(result).rejects.not.toBeInstanceOf(MailRefusedError);
});
