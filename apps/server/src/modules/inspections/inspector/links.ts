import { idSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import { getLetterSender } from '../../../core/associations/letter-sender.ts';
import { createPageLink, deletePageLinks } from '../../../core/page-links/page-links.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { MailRefusedError, type Mail } from '../../../integrations/mail/mailer.ts';
import { formatPeriod } from '../notices.ts';
import { getRoundSummary, listWindows, selectRounds } from '../read-rounds.ts';
import { assertRoundOpen, lockRound, type RoundRow } from '../rounds.ts';
import { inspectionsTranslations, inspectorMailTexts } from '../translations.ts';

const RESENDS_PER_ROUND = { name: 'inspector-links', maxCountPerHour: 5 };

/** Sends the link to an open round, or the cancellation of a cancelled one. */
export const sendInspectorMailJob = defineJob(
  'send-inspector-mail',
  z.object({ associationId: idSchema, roundId: idSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

async function saveLinkStatus(
  transaction: Transaction,
  roundId: string,
  linkStatus: RoundRow['linkStatus'],
): Promise<void> {
  await transaction
    .updateTable('inspectionRounds')
    .set({ linkStatus })
    .where('id', '=', roundId)
    .execute();
}

export async function enqueueInspectorMail(
  transaction: Transaction,
  { jobQueue }: Dependencies,
  { id, associationId, inspectorEmail }: RoundRow,
): Promise<void> {
  if (inspectorEmail !== '') {
    await saveLinkStatus(transaction, id, 'pending');
    await jobQueue.enqueueJob(transaction, sendInspectorMailJob, { associationId, roundId: id });
  }
}

export async function endInspectorLinks(transaction: Transaction, roundId: string): Promise<void> {
  await saveLinkStatus(transaction, roundId, 'none');
  await deletePageLinks(transaction, roundId);
}

export async function endAllInspectorLinks(
  transaction: Transaction,
  _dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  const rounds = await selectRounds(transaction, associationId)
    .where('status', '=', 'open')
    .execute();
  for (const round of rounds) {
    await endInspectorLinks(transaction, round.id);
  }
}

export async function resendInspectorLink(
  dependencies: Dependencies,
  { associationId }: MemberActor,
  roundId: string,
): Promise<void> {
  await getRoundSummary(dependencies.database, associationId, roundId);
  await recordAttempt(dependencies, RESENDS_PER_ROUND, roundId);
  await dependencies.database.transaction().execute(async (transaction) => {
    const round = await lockRound(transaction, associationId, roundId);
    assertRoundOpen(round.status);
    await enqueueInspectorMail(transaction, dependencies, round);
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'inspections' });
  });
}

async function sendMail({ mailer }: Dependencies, mail: Mail): Promise<'sent' | 'refused'> {
  try {
    await mailer.sendMail(mail);
    return 'sent';
  } catch (error) {
    if (error instanceof MailRefusedError) {
      return 'refused';
    }
    throw error;
  }
}

export async function sendInspectorMail(
  dependencies: Dependencies,
  { associationId, roundId }: { associationId: string; roundId: string },
): Promise<void> {
  const { database } = dependencies;
  const texts = inspectionsTranslations.sv;
  const { name } = await getLetterSender(database, associationId);
  const { title, status, linkStatus, lastDate, inspectorEmail } = await getRoundSummary(
    database,
    associationId,
    roundId,
  );
  const subject = `${title}, ${name}`;
  if (status === 'cancelled' && inspectorEmail !== '') {
    await sendMail(dependencies, {
      to: inspectorEmail,
      subject: texts.formatCancelledTitle(subject),
      text: inspectorMailTexts.cancelled,
    });
    return;
  }
  if (linkStatus !== 'pending') {
    return;
  }

  const url = await createPageLink(
    dependencies,
    { ownerId: roundId, kind: 'inspection', targetId: roundId },
    new Date(lastDate),
  );
  // The round is read again after the link is stored, so that a concurrent change of address deletes the link.
  const round = await getRoundSummary(database, associationId, roundId);
  if (round.linkStatus !== 'pending') {
    return;
  }
  const windows = await listWindows(database, roundId);
  const schedule = windows.map((window) =>
    `${window.streetAddress} ${formatPeriod(window, 'sv')}`.trim(),
  );
  const newLinkStatus = await sendMail(dependencies, {
    to: round.inspectorEmail,
    subject,
    text: inspectorMailTexts.formatLink(url, schedule.join('\n')),
  });

  await database.transaction().execute(async (transaction) => {
    // After a concurrent edit, the status stays pending for that edit's job.
    await transaction
      .updateTable('inspectionRounds')
      .set({ linkStatus: newLinkStatus })
      .where((builder) =>
        builder.and({ id: roundId, linkStatus: 'pending', version: round.version }),
      )
      .execute();
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'inspections' });
  });
}
