import { addMonths } from '@brf/contract/dates';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { issueAssociationInvoices, type InvoiceDraft } from '../../core/billing/issue-invoices.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { listFeeDrafts } from './fee-drafts.ts';
import { getNextMonth, lockFeeSchedule, type FeeContext } from './fee-schedule.ts';

async function advanceFeeSchedule(
  database: Database,
  { associationId, today }: FeeContext,
): Promise<void> {
  await database
    .updateTable('feeSchedules')
    .set({ nextMonth: getNextMonth(today) })
    .where('associationId', '=', associationId)
    .execute();
}

/** Issues next month's invoices and those of months missed during downtime. Returns their count. */
async function issueDueInvoices(
  transaction: Transaction,
  dependencies: Dependencies,
  context: FeeContext,
): Promise<number> {
  const { associationId, today } = context;
  const firstMonth = await lockFeeSchedule(transaction, context);
  let drafts: InvoiceDraft[] = [];
  for (let month = firstMonth; month <= getNextMonth(today); month = addMonths(month, 1)) {
    drafts = drafts.concat(await listFeeDrafts(transaction, associationId, month));
  }
  await issueAssociationInvoices(transaction, dependencies, associationId, drafts);
  await advanceFeeSchedule(transaction, context);
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'fees' });
  return drafts.length;
}

export async function issueFeeInvoices(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<{ invoiceCount: number }> {
  const { database, clock } = dependencies;
  return database.transaction().execute(async (transaction) => {
    const invoiceCount = await issueDueInvoices(transaction, dependencies, actor);
    await recordAuditEvent(transaction, clock, actor, 'fee_invoices_issued', String(invoiceCount));
    return { invoiceCount };
  });
}

export async function issueAllFeeInvoices(dependencies: Dependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const associations = await database
    .selectFrom('feeSchedules')
    .innerJoin('associations', 'associations.id', 'feeSchedules.associationId')
    .select(['associationId', 'timeZone', 'enabledModules'])
    .execute();
  for (const { associationId, timeZone, enabledModules } of associations) {
    const context = { associationId, today: getLocalDate(clock.now(), timeZone) };
    try {
      if (enabledModules.includes('fees')) {
        await database
          .transaction()
          .execute((transaction) => issueDueInvoices(transaction, dependencies, context));
      } else {
        // Months that pass while the module is disabled are not invoiced later.
        await advanceFeeSchedule(database, context);
      }
    } catch (error) {
      // One failure must not block the other associations. The next run tries again.
      logger.error({ err: error, associationId }, 'Fee run failed');
    }
  }
}
