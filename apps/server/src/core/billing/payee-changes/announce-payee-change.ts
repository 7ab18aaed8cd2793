import { payeeChangesLink } from '@brf/contract/core/payee-changes';
import { idSchema, type Language } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import { formatLocalTime } from '../../../infrastructure/calendar.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { listRecentOfficers } from '../../accounts/roles/recent-officers.ts';
import { getDeliveryPriority } from '../../notifications/delivery-priority.ts';
import { sendNotifications } from '../../notifications/send-notifications.ts';
import { createPageLink } from '../../page-links/page-links.ts';
import { selectPayeeChanges, type PayeeChangeRow } from './read-payee-changes.ts';
import { payeeChangesTranslations } from './translations.ts';

export const sendPayeeChangeMailJob = defineJob(
  'send-payee-change-mail',
  z.object({ associationId: idSchema, changeId: idSchema, userId: idSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

export function describePayeeChange(
  { kind, bankgiro, requesterName }: PayeeChangeRow,
  language: Language,
): string {
  const texts = payeeChangesTranslations[language];
  return kind === 'bankgiro'
    ? texts.formatBankgiro(requesterName, bankgiro)
    : texts.formatPayoutAccount(requesterName);
}

/** Reaches the current officers in the app, and by e-mail everyone who has held an office during the past week. */
export async function announcePayeeChange(
  transaction: Transaction,
  dependencies: Dependencies,
  change: PayeeChangeRow,
): Promise<void> {
  const { id: changeId, associationId, status } = change;
  await sendNotifications(transaction, dependencies, [
    {
      associationId,
      recipients: { access: 'open_board_area' },
      category: 'account',
      path: payeeChangesLink.buildPath({}),
      getText: (language) => ({
        title: payeeChangesTranslations[language].titles[status],
        body: describePayeeChange(change, language),
      }),
    },
  ]);
  const officers = await listRecentOfficers(transaction, dependencies.clock.now(), associationId);
  await dependencies.jobQueue.enqueueJobs(
    transaction,
    sendPayeeChangeMailJob,
    officers.map(({ userId }) => ({ associationId, changeId, userId })),
    { priority: getDeliveryPriority([{ category: 'account' }]) },
  );
  await publishChange(transaction, { associationId, topic: 'payees' });
}

/** The link cancels the change without a session, because a removed officer may have none. */
export async function sendPayeeChangeMail(
  dependencies: Dependencies,
  { changeId, userId }: { changeId: string; userId: string },
): Promise<void> {
  const { database, mailer } = dependencies;
  const change = await selectPayeeChanges(database)
    .innerJoin('associations', 'associations.id', 'payeeChanges.associationId')
    .select(['associations.name as associationName', 'timeZone'])
    .where('payeeChanges.id', '=', changeId)
    .executeTakeFirstOrThrow();
  const { email, language } = await database
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const texts = payeeChangesTranslations[language];
  const paragraphs = [describePayeeChange(change, language)];
  if (change.status === 'pending') {
    paragraphs.push(
      texts.formatDue(formatLocalTime(change.dueAt, change.timeZone, language)),
      await createPageLink(dependencies, {
        kind: 'payee_change',
        ownerId: userId,
        targetId: changeId,
      }),
    );
  }
  await mailer.sendMail({
    to: email,
    subject: `${change.associationName}: ${texts.titles[change.status]}`,
    text: paragraphs.join('\n\n'),
  });
}
