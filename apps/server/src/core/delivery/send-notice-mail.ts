import { idSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { acquireTransactionLock, type Database } from '../../infrastructure/database/database.ts';
import type { LetterReason } from '../../infrastructure/database/schema.generated.ts';
import { defineJob } from '../../infrastructure/jobs/job-queue.ts';
import { renderPdf } from '../../infrastructure/pdf/render-pdf.ts';
import { MailRefusedError, type Mail } from '../../integrations/mail/mailer.ts';
import { describeOmittedAttachments, readMailAttachments } from './attachments.ts';
import { selectStoredContent, type StoredContent } from './notice.ts';
import { publishDeliveryChange } from './publish-delivery-change.ts';
import { deliveryTranslations } from './translations.ts';

export const sendNoticeMailJob = defineJob(
  'send-notice-mail',
  z.object({ deliveryId: idSchema, associationId: idSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

interface PendingMail {
  id: string;
  associationId: string;
  associationName: string;
  sourceId: string;
  householdId: string;
  isPersonal: boolean;
  /** The person's current address. Null if the person has been deleted. */
  email: string | null;
  content: StoredContent;
}

function findPendingMail(database: Database, deliveryId: string): Promise<PendingMail | undefined> {
  return database
    .selectFrom('deliveries')
    .innerJoin('associations', 'associations.id', 'deliveries.associationId')
    .leftJoin('persons', 'persons.id', 'deliveries.personId')
    .select(['deliveries.id', 'deliveries.associationId', 'sourceId', 'householdId', 'isPersonal'])
    .select(['associations.name as associationName', 'email', selectStoredContent().as('content')])
    .where('deliveries.id', '=', deliveryId)
    .where('channel', '=', 'mail')
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

async function composeMail(
  dependencies: Dependencies,
  { associationName, content }: PendingMail,
): Promise<Omit<Mail, 'to'>> {
  const { attachments, omittedFiles } = await readMailAttachments(
    dependencies,
    content.attachmentIds,
  );
  if (content.attachesLetter) {
    const file = await renderPdf(content.letter.heading, [
      { language: 'sv', sender: { name: associationName, lines: [] }, ...content.letter },
    ]);
    attachments.push({ filename: file.name, contentType: file.contentType, content: file.content });
  }
  const paragraphs = [
    content.mail.body,
    ...describeOmittedAttachments(omittedFiles),
    deliveryTranslations.sv.formatMailFooter(associationName),
  ];
  return {
    subject: `${associationName}: ${content.mail.title}`,
    text: paragraphs.join('\n\n'),
    attachments,
  };
}

async function recordSentMail({ database, clock }: Dependencies, mail: PendingMail): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('deliveries')
      .set({ status: 'delivered', deliveredAt: clock.now(), content: null })
      .where('id', '=', mail.id)
      .execute();
    await publishDeliveryChange(transaction, mail.associationId);
  });
}

/** Turns the delivery into a waiting letter, unless another e-mail reaches the same addressee. */
async function recordFailedMail(
  { database }: Dependencies,
  { id, associationId, sourceId, householdId, isPersonal }: PendingMail,
  letterReason: LetterReason,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // Without the lock, two concurrent failures would each rely on the other e-mail.
    await acquireTransactionLock(transaction, `deliveries:${sourceId}:${householdId}`);
    const otherMail = await transaction
      .selectFrom('deliveries')
      .select('id')
      .where((builder) => builder.and({ sourceId, householdId, channel: 'mail' }))
      .where('status', '<>', 'refused')
      .where('id', '<>', id)
      .executeTakeFirst();
    const needsLetter = isPersonal || otherMail === undefined;

    await transaction
      .updateTable('deliveries')
      .set(needsLetter ? { channel: 'letter', letterReason } : { status: 'refused', content: null })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .execute();
    await publishDeliveryChange(transaction, associationId);
  });
}

export async function sendNoticeMail(
  dependencies: Dependencies,
  deliveryId: string,
  { isLastAttempt }: { isLastAttempt: boolean },
): Promise<void> {
  const mail = await findPendingMail(dependencies.database, deliveryId);
  if (mail === undefined) {
    return;
  }
  if (!mail.email) {
    await recordFailedMail(dependencies, mail, 'no_email');
    return;
  }

  try {
    await dependencies.mailer.sendMail({
      to: mail.email,
      ...(await composeMail(dependencies, mail)),
    });
  } catch (error) {
    if (!(error instanceof MailRefusedError) && !isLastAttempt) {
      throw error;
    }
    dependencies.logger.warn({ deliveryId, isLastAttempt }, 'The e-mail of a notice was not sent');
    await recordFailedMail(dependencies, mail, 'mail_refused');
    return;
  }
  await recordSentMail(dependencies, mail);
}
