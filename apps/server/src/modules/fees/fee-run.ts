import { ApiError } from '@brf/contract/errors';
import { addMonths } from '@brf/contract/values/dates';
import { idSchema } from '@brf/contract/values/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { selectLocalDate, type AssociationDay } from '../../core/associations/local-date.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { syncInterestItems } from '../../core/billing/collection/late-interest.ts';
import { issueAssociationInvoices } from '../../core/billing/invoices/issue-invoices.ts';
import { markItemsBilled } from '../../core/billing/items/billing-items.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { defineJob } from '../../infrastructure/jobs/job-queue.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import {
  isAwaitingFeeInvoice,
  listFeeDrafts,
  listFinalDrafts,
  type FeeDraft,
} from './fee-drafts.ts';
import { getNextMonth, lockFeeSchedule } from './fee-schedule.ts';
import { hasWayToPay } from './preview-fee-run.ts';
import { creditRemainingItems } from './remaining-credits.ts';

export const executeFeeRunJob = defineJob(
  'execute-fee-run',
  z.object({ associationId: idSchema }),
  { getGroupId: ({ associationId }) => associationId, workerCount: 2 },
);

async function advanceFeeSchedule(
  transaction: Transaction,
  { associationId, today }: AssociationDay,
): Promise<void> {
  await transaction
    .updateTable('feeSchedules')
    .set({ nextMonth: getNextMonth(today) })
    .where('associationId', '=', associationId)
    .execute();
}

async function issueDrafts(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
  drafts: FeeDraft[],
): Promise<number> {
  await issueAssociationInvoices(
    transaction,
    dependencies,
    associationId,
    drafts.map(({ apartmentId: _apartmentId, itemIds: _itemIds, ...draft }) => draft),
  );
  await markItemsBilled(transaction, drafts);
  return drafts.length;
}

/** Issues next month's invoices and those of months missed during downtime. Returns their count. */
async function issueDueInvoices(
  transaction: Transaction,
  dependencies: Dependencies,
  context: AssociationDay,
): Promise<number> {
  const { associationId, today } = context;
  const firstMonth = await lockFeeSchedule(transaction, context);
  await syncInterestItems(transaction, context);
  const invoicedHouseholdIds: string[] = [];
  let invoiceCount = 0;
  for (let month = firstMonth; month <= getNextMonth(today); month = addMonths(month, 1)) {
    const drafts = await listFeeDrafts(transaction, context, month);
    invoiceCount += await issueDrafts(transaction, dependencies, associationId, drafts);
    invoicedHouseholdIds.push(...drafts.map(({ householdId }) => householdId));
  }
  await creditRemainingItems(transaction, dependencies, context, invoicedHouseholdIds);
  invoiceCount += await issueDrafts(
    transaction,
    dependencies,
    associationId,
    await listFinalDrafts(transaction, context),
  );
  await advanceFeeSchedule(transaction, context);
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'fees' });
  return invoiceCount;
}

export async function issueFeeInvoices(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<{ invoiceCount: number }> {
  const { database, clock } = dependencies;
  return database.transaction().execute(async (transaction) => {
    if (!(await hasWayToPay(transaction, actor.associationId))) {
      throw new ApiError('NO_WAY_TO_PAY');
    }
    const invoiceCount = await issueDueInvoices(transaction, dependencies, actor);
    await recordAuditEvent(transaction, clock, actor, 'fee_invoices_issued', String(invoiceCount));
    return { invoiceCount };
  });
}

export async function executeFeeRun(
  dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const { timeZone, enabledModules } = await transaction
      .selectFrom('associations')
      .select(['timeZone', 'enabledModules'])
      .where('id', '=', associationId)
      .executeTakeFirstOrThrow();
    const context = { associationId, today: getLocalDate(clock.now(), timeZone) };
    if (!enabledModules.includes('fees')) {
      // Months that pass while the module is disabled are not invoiced later.
      await advanceFeeSchedule(transaction, context);
    } else if (await hasWayToPay(transaction, associationId)) {
      await issueDueInvoices(transaction, dependencies, context);
    }
  });
}

/** Enqueues a job for each association in which a month has started or an invoice is missing. */
export async function enqueueFeeRuns({ database, clock, jobQueue }: Dependencies): Promise<void> {
  const nextMonth = sql<string>`to_char(${selectLocalDate(clock.now())} + interval '1 month', 'YYYY-MM')`;
  const hasMissingInvoice = sql<boolean>`'fees' = any(enabled_modules) and exists (
    select from apartments join households on households.apartment_id = apartments.id
    where ${isAwaitingFeeInvoice(sql.ref('associations.id'), nextMonth)}
  )`;
  const associations = await database
    .selectFrom('feeSchedules')
    .innerJoin('associations', 'associations.id', 'feeSchedules.associationId')
    .select('associationId')
    .where((builder) => builder('nextMonth', '<', nextMonth).or(hasMissingInvoice))
    .execute();
  await jobQueue.enqueueJobs(database, executeFeeRunJob, associations);
}
