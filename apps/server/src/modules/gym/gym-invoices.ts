import { addDays } from '@brf/contract/values/dates';
import { idSchema } from '@brf/contract/values/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { selectActiveMemberships } from '../../core/accounts/active-memberships.ts';
import { formatRecurringTitle } from '../../core/billing/invoices/invoice-title.ts';
import {
  issueAssociationInvoices,
  type InvoiceDraft,
} from '../../core/billing/invoices/issue-invoices.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { defineJob } from '../../infrastructure/jobs/job-queue.ts';

const PAYMENT_TERM_DAYS = 20;

export const executeGymRunJob = defineJob(
  'execute-gym-run',
  z.object({ associationId: idSchema }),
  { getGroupId: ({ associationId }) => associationId, workerCount: 2 },
);

interface UninvoicedSubscription {
  associationId: string;
  membershipId: string;
  householdId: string | null;
  priceOre: number;
  today: string;
}

/** Selects the subscriptions that lack an invoice for the current month. */
function selectUninvoicedSubscriptions(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB & { uninvoiced: UninvoicedSubscription }, 'uninvoiced', object> {
  const subscriptions = database
    .selectFrom('gymSubscriptions')
    .innerJoin('gymPrices', 'gymPrices.associationId', 'gymSubscriptions.associationId')
    .innerJoin(
      selectActiveMemberships(database, now),
      'activeMemberships.membershipId',
      'gymSubscriptions.membershipId',
    )
    .leftJoin('invoices', (join) =>
      join
        .onRef('invoices.buyerMembershipId', '=', 'gymSubscriptions.membershipId')
        .on('invoices.kind', '=', 'gym')
        .on('invoices.month', '=', sql<string>`to_char(today, 'YYYY-MM')`),
    )
    .select([
      'gymSubscriptions.associationId',
      'gymSubscriptions.membershipId',
      'activeMemberships.householdId',
      'priceOre',
      'today',
    ])
    .where('invoices.id', 'is', null)
    .where('validUntil', 'is', null)
    .where('priceOre', '>', 0)
    .where('activeMemberships.householdId', 'is not', null)
    .where(sql<boolean>`'gym' = any(enabled_modules)`);
  return database.selectFrom(subscriptions.as('uninvoiced'));
}

/** Returns the price, if one is set. The lock keeps two runs from invoicing the same month. */
export async function lockGymPrice(
  transaction: Transaction,
  associationId: string,
): Promise<number | undefined> {
  await lockLedger(transaction, associationId);
  const price = await transaction
    .selectFrom('gymPrices')
    .select('priceOre')
    .where('associationId', '=', associationId)
    .forUpdate()
    .executeTakeFirst();
  return price?.priceOre;
}

function createDraft({
  membershipId,
  householdId,
  priceOre,
  today,
}: UninvoicedSubscription): InvoiceDraft {
  const month = today.slice(0, 7);
  const description = formatRecurringTitle('gym', month, 'sv');
  return {
    kind: 'gym',
    householdId,
    buyerMembershipId: membershipId,
    description,
    lines: [{ description, amountOre: priceOre }],
    dueDate: addDays(today, PAYMENT_TERM_DAYS),
    recurringMonth: month,
  };
}

export async function issueGymInvoices(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  await lockGymPrice(transaction, associationId);
  const subscriptions = await selectUninvoicedSubscriptions(transaction, dependencies.clock.now())
    .selectAll()
    .where('associationId', '=', associationId)
    .execute();
  await issueAssociationInvoices(
    transaction,
    dependencies,
    associationId,
    subscriptions.map(createDraft),
  );
}

export async function executeGymRun(
  dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  await dependencies.database
    .transaction()
    .execute((transaction) => issueGymInvoices(transaction, dependencies, associationId));
}

/** Enqueues a job for each association in which an invoice is missing. */
export async function enqueueGymRuns({ database, clock, jobQueue }: Dependencies): Promise<void> {
  const associations = await selectUninvoicedSubscriptions(database, clock.now())
    .select('associationId')
    .distinct()
    .execute();
  await jobQueue.enqueueJobs(database, executeGymRunJob, associations);
}
