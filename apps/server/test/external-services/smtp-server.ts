import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { findFreePort } from '../server/find-free-port.ts';

/** Starts an SMTP server on loopback that requires the password `secret`. */
export async function startSmtpServer(responseDelayMs = 0) {
  const mails: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'secret'
        ? callback(null, { user: username })
        : callback(new Error('Invalid password')),
    // An address such as 550@example.com gets that reply code.
    onRcptTo({ address }, _session, callback) {
      const responseCode = Number(address.match(/^(\d{3})@/)?.[1]);
      callback(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null);
    },
    onData(stream, _session, callback) {
      simpleParser(stream, (error: Error | null, mail: ParsedMail) => {
        mails.push(mail);
        setTimeout(callback, responseDelayMs, error);
      });
    },
  });
  const port = await findFreePort();
  await new Promise<void>((resolve) => {
    smtpServer.listen(port, '127.0.0.1', resolve);
  });
  return {
    mails,
    smtpUrl: `smtp://app:secret@127.0.0.1:${port}`,
    [Symbol.asyncDispose]: () =>
      new Promise<void>((resolve) => {
        smtpServer.close(resolve);
      }),
  };
}
