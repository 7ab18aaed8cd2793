import { failedTransfersLink, paymentSettingsLink } from '@brf/contract/core/billing';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Language } from '@brf/contract/values/fields';
import {
  creditAccountsLink,
  overdueInvoicesLink,
} from '@brf/contract/workflows/accounting/household-accounts';
import { reviewItemsLink } from '@brf/contract/workflows/accounting/payments';
import { sql } from 'kysely';
import {
  createBoardTask,
  summariseWaitingRecords,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { listCollectionTasks } from './collection.ts';
import { matchReviewItems } from './read-payments.ts';
import { getArrears } from './receivables.ts';
import { accountingTranslations } from './translations.ts';

export async function listAccountingTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('manage_finance', context)) {
    return [];
  }
  const { associationId, today } = context;
  const getTitle = (name: keyof typeof accountingTranslations.en.tasks) => (language: Language) =>
    accountingTranslations[language].tasks[name];
  const payments = database
    .selectFrom('payments')
    .select([sql<number>`coalesce(sum(abs(unallocated_ore)), 0)::bigint`.as('amountOre')])
    .where('payments.associationId', '=', associationId);
  const review = await payments
    .select([
      sql<number>`count(*)`.as('count'),
      sql<Date | null>`min(created_at)`.as('waitingSince'),
    ])
    .where(matchReviewItems())
    .executeTakeFirstOrThrow();
  const repayments = await payments
    .innerJoin('households', 'households.id', 'payments.householdId')
    .select([
      sql<number>`count(distinct household_id)`.as('count'),
      sql<Date | null>`least(min(ends_on), ${today})::timestamptz`.as('waitingSince'),
    ])
    .where(sql<boolean>`unallocated_ore > 0`)
    .where((builder) => builder('endsOn', '<=', today).or('isCancelled', '=', true))
    .executeTakeFirstOrThrow();
  const arrears = await getArrears(database, context);
  const failedTransfers = database
    .selectFrom('transfers')
    .select('createdAt as waitingSince')
    .where('associationId', '=', associationId)
    .where('status', '=', 'failed');
  const restrictedPayees = await database
    .selectFrom('payees')
    .select('id')
    .where('id', '=', associationId)
    .where('status', '=', 'restricted')
    .execute();
  const openDisputes = database
    .selectFrom('paymentDisputes')
    .innerJoin('payments', 'payments.id', 'paymentDisputes.paymentId')
    .select(sql<null>`null::timestamptz`.as('waitingSince'))
    .where('paymentDisputes.associationId', '=', associationId)
    .where('paymentDisputes.status', '=', 'open')
    .where('isPosted', '=', true)
    .where('providerAccountId', 'is not', null);

  return [
    ...restrictedPayees.map(() =>
      createBoardTask({
        kind: 'finance',
        getTitle: getTitle('restricted'),
        isUrgent: true,
        path: paymentSettingsLink.buildPath({}),
      }),
    ),
    ...(await summariseWaitingRecords(database, openDisputes, {
      kind: 'finance',
      getTitle: getTitle('disputes'),
      path: paymentSettingsLink.buildPath({}),
    })),
    ...(await listCollectionTasks(database, context)),
    ...(await summariseWaitingRecords(database, failedTransfers, {
      kind: 'finance',
      getTitle: getTitle('failedTransfers'),
      path: failedTransfersLink.buildPath({}),
    })),
    createBoardTask({
      ...review,
      kind: 'finance',
      getTitle: getTitle('review'),
      path: reviewItemsLink.buildPath({}),
    }),
    createBoardTask({
      count: arrears.invoiceCount,
      amountOre: arrears.totalOre,
      waitingSince: arrears.oldestDueAt,
      kind: 'finance',
      getTitle: getTitle('arrears'),
      path: overdueInvoicesLink.buildPath({}),
    }),
    createBoardTask({
      ...repayments,
      kind: 'finance',
      getTitle: getTitle('repayments'),
      path: creditAccountsLink.buildPath({}),
    }),
  ].filter(({ count }) => count !== 0);
}
