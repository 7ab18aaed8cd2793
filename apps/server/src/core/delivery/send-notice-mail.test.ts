import { updateRegisterEntryEndpoint } from '@brf/contract/core/registers';
import { deleteNewsEndpoint } from '@brf/contract/modules/forum';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { listMails, runJobs, setFakeBehaviour } from '../../../test/clients/control-client.ts';
import {
  createTestHousehold,
  listTestLetters,
  REFUSED_EMAIL,
} from '../../../test/factories/delivery.ts';
import { TEST_PDF, uploadTestDocument } from '../../../test/factories/files.ts';
import { createTestNews, getTestDeliveryReport } from '../../../test/factories/forum.ts';
import { createTestAssociation, createTestEmail } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { MAX_MAIL_ATTACHMENT_BYTES } from './attachments.ts';
import { sendNoticeMailJob } from './send-notice-mail.ts';

const { fakes, dependencies } = await setUpTestServer();

const isImportant = true;

test('a person without an account gets the text and the attachment by e-mail', async () => {
  const email = createTestEmail();
  const { association } = await createTestHousehold(await createTestAssociation(), [{ email }]);
  const file = await uploadTestDocument(association.admin);

  await createTestNews(association, { isImportant, attachmentIds: [file.id] });
  await runJobs();

  expect(fakes.mailer.requests.filter(({ to }) => to === email)).toMatchObject([
    {
      text: expect.stringContaining('The meeting is on 12 May.'),
      attachments: [{ filename: file.name, content: TEST_PDF }],
    },
  ]);
});

test('an e-mail names an attachment above MAX_MAIL_ATTACHMENT_BYTES instead of attaching it', async () => {
  const email = createTestEmail();
  const { association } = await createTestHousehold(await createTestAssociation(), [{ email }]);
  const file = await uploadTestDocument(association.admin);
  await dependencies.database
    .updateTable('files')
    .set({ sizeBytes: MAX_MAIL_ATTACHMENT_BYTES + 1 })
    .where('id', '=', file.id)
    .execute();

  await createTestNews(association, { isImportant, attachmentIds: [file.id] });
  await runJobs();

  expect(await listMails(email)).toMatchObject([
    { text: expect.stringContaining(`Bilagor som inte följer med: ${file.name}`), attachments: [] },
  ]);
});

test('an e-mail is not reported as sent while the mail server is down', async () => {
  const { association } = await createTestHousehold(await createTestAssociation(), [
    { email: createTestEmail() },
  ]);
  await setFakeBehaviour('mailer', { isFailing: true });

  const news = await createTestNews(association, { isImportant });
  await runJobs();

  expect(await getTestDeliveryReport(association, news)).toMatchObject({
    mailPendingCount: 1,
    mailSentCount: 0,
  });
});

test('an e-mail whose last attempt fails becomes a letter', async () => {
  const { association } = await createTestHousehold(await createTestAssociation(), [
    { email: createTestEmail() },
  ]);
  await setFakeBehaviour('mailer', { isFailing: true });
  await createTestNews(association, { isImportant });
  await sql`update pgboss.job set retry_limit = 0 where name = ${sendNoticeMailJob.name}`.execute(
    dependencies.database,
  );

  await runJobs();

  expect(await listTestLetters(association)).toMatchObject([{ reason: 'mail_refused' }]);
});

test('a refused e-mail needs no letter if another one reaches the household', async () => {
  const { association } = await createTestHousehold(await createTestAssociation(), [
    { email: REFUSED_EMAIL },
    { email: createTestEmail() },
  ]);

  const news = await createTestNews(association, { isImportant });
  await runJobs();

  expect(await getTestDeliveryReport(association, news)).toMatchObject({
    mailSentCount: 1,
    letterWaitingCount: 0,
  });
});

test('a household whose e-mails are all refused gets one letter', async () => {
  const { association } = await createTestHousehold(await createTestAssociation(), [
    { email: REFUSED_EMAIL },
    { email: REFUSED_EMAIL },
  ]);

  await createTestNews(association, { isImportant });
  await runJobs();

  expect(await listTestLetters(association)).toMatchObject([{ reason: 'mail_refused' }]);
});

test("an owner's refused e-mail becomes a letter although the co-owner is reached", async () => {
  const { association } = await createTestHousehold(await createTestAssociation(), [
    { name: 'Omar Said', email: REFUSED_EMAIL },
    { email: createTestEmail() },
  ]);

  await createTestNews(association, { isImportant, audience: { type: 'owners', ids: [] } });
  await runJobs();

  expect(await listTestLetters(association)).toMatchObject([{ recipientName: 'Omar Said' }]);
});

test('a person whose address is removed before the e-mail is sent gets a letter', async () => {
  const { association, entries } = await createTestHousehold(await createTestAssociation(), [
    { email: createTestEmail() },
  ]);
  await createTestNews(association, { isImportant });

  await association.admin.apiClient.callEndpoint(updateRegisterEntryEndpoint, {
    ...entries[0],
    email: '',
  });
  await runJobs();

  expect(await listTestLetters(association)).toMatchObject([{ reason: 'no_email' }]);
});

test('deleting the source withdraws its unsent e-mail', async () => {
  const email = createTestEmail();
  const { association } = await createTestHousehold(await createTestAssociation(), [{ email }]);
  const news = await createTestNews(association, { isImportant });

  await association.admin.apiClient.callEndpoint(deleteNewsEndpoint, { postId: news.id });
  await runJobs();

  expect(await listMails(email)).toEqual([]);
});
