import { randomUUID } from 'node:crypto';
import { MAX_TIMELINE_TEXT_LENGTH } from '@brf/contract/core/timelines';
import { ApiError } from '@brf/contract/errors';
import { isFaultOpen } from '@brf/contract/modules/faults';
import { createOptionalTextSchema, dateSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { PageLink } from '../../../core/page-links/page-links.ts';
import { addExternalTimelineMessage } from '../../../core/timelines/write-timelines.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { changeFaultStatus } from '../handling/fault-status.ts';
import { notifyOfMessage, notifyOfVisit } from '../notifications.ts';
import { lockFaults, selectFaultRecords, type FaultRecord } from '../read-faults.ts';
import { getToday } from '../recipients.ts';
import {
  addFaultEvent,
  getWritableTimeline,
  updateFault,
  type FaultChange,
} from '../timeline/fault-changes.ts';
import { enqueueContractorMail } from './contractor-mail.ts';

const bodySchema = createOptionalTextSchema(MAX_TIMELINE_TEXT_LENGTH);

export const contractorUpdateSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('visit'), visitDate: dateSchema }),
  z.object({ action: z.literal('message'), body: bodySchema.min(1) }),
  z.object({ action: z.literal('done'), body: bodySchema.default('') }),
]);

type Contractor = NonNullable<FaultRecord['contractor']>;
export type ForwardedFault = FaultRecord & { contractor: Contractor };

/** It also refuses a link that the mail job stored after the forwarding had ended. */
export async function getForwardedFault(
  database: Database,
  { ownerId, targetId }: PageLink,
): Promise<ForwardedFault> {
  const fault = await selectFaultRecords(database).where('id', '=', ownerId).executeTakeFirst();
  if (fault?.contractor?.id !== targetId) {
    throw new ApiError('NOT_FOUND');
  }
  return { ...fault, contractor: fault.contractor };
}

async function planVisit(
  change: FaultChange,
  contractor: Contractor,
  visitDate: string,
): Promise<void> {
  const { transaction, fault } = change;
  if (!isFaultOpen(fault)) {
    throw new ApiError('FAULT_NOT_OPEN', { faultId: fault.id });
  }
  if (visitDate < (await getToday(change))) {
    throw new ApiError('INVALID_INPUT', { issues: ['visitDate: Must not be in the past'] });
  }
  if (visitDate === contractor.visitDate) {
    return;
  }

  await transaction
    .updateTable('faultContractors')
    .set({ visitDate })
    .where('id', '=', contractor.id)
    .execute();
  await updateFault(change);
  await addFaultEvent(change, 'visit_planned', { eventValue: visitDate });
  await notifyOfVisit(change, contractor, visitDate);
  // The confirmation has a link that is valid until after the visit.
  await enqueueContractorMail(change, 'visit');
}

/** A form has no client-generated id, so a repeat of the timeline's latest message is ignored. */
async function addMessage(change: FaultChange, { name }: Contractor, body: string): Promise<void> {
  const { transaction, dependencies, fault } = change;
  const latestMessage = await transaction
    .selectFrom('timelineEntries')
    .select(['externalAuthorName', 'body'])
    .where('timelineId', '=', fault.timelineId)
    .where('kind', '=', 'message')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latestMessage?.externalAuthorName === name && latestMessage.body === body) {
    return;
  }

  const message = { id: randomUUID(), externalAuthorName: name, body };
  const now = dependencies.clock.now();
  await addExternalTimelineMessage(transaction, now, getWritableTimeline(change), message);
  await updateFault(change);
  await notifyOfMessage(change, message.id);
}

export async function applyContractorUpdate(
  dependencies: Dependencies,
  link: PageLink,
  update: z.infer<typeof contractorUpdateSchema>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { associationId, id } = await getForwardedFault(transaction, link);
    await lockFaults(transaction, associationId, [id]);
    const fault = await getForwardedFault(transaction, link);
    const { contractor } = fault;
    const author = { isStaff: false, contractorName: contractor.name };
    const change = { transaction, dependencies, fault, author };

    if (update.action === 'visit') {
      await planVisit(change, contractor, update.visitDate);
    } else if (update.body !== '') {
      await addMessage(change, contractor, update.body);
    }
    if (update.action === 'done' && isFaultOpen(fault)) {
      await changeFaultStatus(change, 'resolved');
    }
  });
}
