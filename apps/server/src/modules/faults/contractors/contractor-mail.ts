import { idSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import { createPageLink } from '../../../core/page-links/page-links.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';
import { describeFault } from '../describe-fault.ts';
import { selectFaultRecords } from '../read-faults.ts';
import type { FaultChange } from '../timeline/fault-changes.ts';
import { contractorMailTexts as texts } from './translations.ts';

const payloadSchema = z.object({
  associationId: idSchema,
  contractorId: idSchema,
  reason: z.enum(['forwarded', 'message', 'serviceKey', 'visit', 'reopened', 'ended']),
});
type Payload = z.infer<typeof payloadSchema>;

const sendContractorMailJob = defineJob('send-fault-contractor-mail', payloadSchema, {
  getGroupId: ({ associationId }) => associationId,
});

/** Does nothing if the fault has no contractor. */
export async function enqueueContractorMail(
  { transaction, dependencies, fault }: FaultChange,
  reason: Payload['reason'],
): Promise<void> {
  if (fault.contractor !== null) {
    await dependencies.jobQueue.enqueueJob(transaction, sendContractorMailJob, {
      associationId: fault.associationId,
      contractorId: fault.contractor.id,
      reason,
    });
  }
}

/** The e-mail outlasts the link, so it has no description, name or phone number. */
async function sendContractorMail(
  dependencies: Dependencies,
  { contractorId, reason }: Payload,
): Promise<void> {
  const { database, mailer } = dependencies;
  const { faultId, email, visitDate, endedAt, associationName } = await database
    .selectFrom('faultContractors')
    .innerJoin('associations', 'associations.id', 'faultContractors.associationId')
    .select(['faultId', 'faultContractors.email', 'visitDate', 'endedAt'])
    .select('associations.name as associationName')
    .where('faultContractors.id', '=', contractorId)
    .executeTakeFirstOrThrow();
  if (endedAt !== null && reason !== 'ended') {
    return;
  }

  const fault = await selectFaultRecords(database)
    .where('id', '=', faultId)
    .executeTakeFirstOrThrow();
  const paragraphs = [describeFault(fault, 'sv')];
  if (reason === 'ended') {
    paragraphs.push(texts.ended);
  } else {
    // The stored permission, so that a retried job cannot send an outdated one.
    if (fault.householdId !== null) {
      paragraphs.push(fault.allowsServiceKey ? texts.serviceKeyAllowed : texts.serviceKeyRefused);
    }
    const link = { ownerId: faultId, kind: 'fault', targetId: contractorId } as const;
    const dueAt = visitDate === null ? undefined : new Date(visitDate);
    paragraphs.push(texts.formatLink(await createPageLink(dependencies, link, dueAt)));
  }
  const urgency = fault.isUrgent && reason === 'forwarded' ? texts.urgentSuffix : '';
  await mailer.sendMail({
    to: email,
    subject: `${associationName}: ${texts.subjects[reason]}${urgency}`,
    text: paragraphs.join('\n\n'),
  });
}

export async function registerContractorMailJob(dependencies: Dependencies): Promise<void> {
  await dependencies.jobQueue.registerJob(sendContractorMailJob, (payload) =>
    sendContractorMail(dependencies, payload),
  );
}
