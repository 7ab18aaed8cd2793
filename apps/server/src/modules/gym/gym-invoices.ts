import { addDays } from '@brf/contract/values/dates';
import { idSchema } from '@brf/contract/values/fields';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { selectActiveMemberships } from '../../core/accounts/active-memberships.ts';
import { selectLocalDate } from '../../core/associations/local-date.ts';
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
  month: string;
}

/** Selects the subscriptions that lack an invoice, once for each month from `nextMonth` to the current one. */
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
    .crossJoinLateral(
      sql<{ dueMonth: string }>`(
        select to_char(day, 'YYYY-MM') as due_month
        from generate_series(coalesce((next_month || '-01')::date, today)::timestamp, today, '1 month') as day
      )`.as('months'),
    )
    .leftJoin('invoices', (join) =>
      join
        .onRef('invoices.buyerMembershipId', '=', 'gymSubscriptions.membershipId')
        .on('invoices.kind', '=', 'gym')
        .onRef('invoices.month', '=', 'dueMonth'),
    )
    .select([
      'gymSubscriptions.associationId',
      'gymSubscriptions.membershipId',
      'activeMemberships.householdId',
      'priceOre',
      'today',
      'dueMonth as month',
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
  month,
}: UninvoicedSubscription): InvoiceDraft {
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

/** Marks the current month as handled in the associations that match `condition`. */
async function advanceSubscriptions(
  database: Database,
  now: Date,
  condition: RawBuilder<unknown>,
): Promise<void> {
  const nextMonth = sql`to_char(${selectLocalDate(now)} + interval '1 month', 'YYYY-MM')`;
  await sql`
    update gym_subscriptions set next_month = ${nextMonth}
    from associations join gym_prices on gym_prices.association_id = associations.id
    where associations.id = gym_subscriptions.association_id and next_month is distinct from ${nextMonth} and ${condition}
  `.execute(database);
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
  await advanceSubscriptions(
    transaction,
    dependencies.clock.now(),
    sql`associations.id = ${associationId}`,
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
  // A month that starts while the gym is closed or free is not invoiced later.
  await advanceSubscriptions(
    database,
    clock.now(),
    sql`(price_ore = 0 or 'gym' <> all(enabled_modules))`,
  );
  const associations = await selectUninvoicedSubscriptions(database, clock.now())
    .select('associationId')
    .distinct()
    .execute();
  await jobQueue.enqueueJobs(database, executeGymRunJob, associations);
}
