import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { parseAmount } from '@brf/contract/values/money';
import {
  type listPaymentsEndpoint,
  type Payment,
  type PaymentSummary,
} from '@brf/contract/workflows/accounting/payments';
import { sql, type NotNull, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { listAllocations, type LedgerPayment } from '../../core/billing/ledger/allocations.ts';
import {
  selectAdjustedOre,
  selectRetainedOre,
} from '../../core/billing/ledger/correct-payments.ts';
import { ledgerTranslations } from '../../core/billing/ledger/translations.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { suggestHouseholds } from './suggest-households.ts';

type PaymentListRow = LedgerPayment & {
  paidOn: string;
  apartmentNumber: string | null;
  retainedOre: number;
  otherIncomeOre: number;
};

/** Excludes residents' purchases, which are never posted. */
export function matchAssociationPayments({ associationId }: MemberActor): RawBuilder<boolean> {
  return sql`(payments.association_id = ${associationId} and (is_posted or method <> 'provider'))`;
}

/** The condition of the partial index. PostgreSQL does not match it with `is true` or with a parameter. */
export function matchReviewItems(): RawBuilder<boolean> {
  return sql`needs_review`;
}

function selectPayments(
  database: Database,
  actor: MemberActor,
): SelectQueryBuilder<DB, 'payments', PaymentListRow> {
  return database
    .selectFrom('payments')
    .selectAll()
    .select((builder) => [
      builder
        .selectFrom('households')
        .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
        .select('apartmentNumber')
        .whereRef('households.id', '=', 'payments.householdId')
        .as('apartmentNumber'),
      selectRetainedOre().as('retainedOre'),
      selectAdjustedOre('other_income', 'provider_payout').as('otherIncomeOre'),
    ])
    .where(matchAssociationPayments(actor))
    .$narrowType<{ paidOn: NotNull }>();
}

function convertToSummary(payment: PaymentListRow): Known<PaymentSummary> {
  const { needsReview, unallocatedOre, retainedOre, reviewReason } = payment;
  const signedOre = needsReview
    ? unallocatedOre || payment.amountOre
    : retainedOre || payment.amountOre;
  const reason = signedOre < 0 ? 'reversal' : (reviewReason ?? 'unallocated');
  return {
    ...payment,
    reason: needsReview ? reason : null,
    amountOre: Math.abs(signedOre),
    isOutgoing: signedOre < 0,
    bookedOn: payment.paidOn,
  };
}

export async function listPayments(
  { database }: Dependencies,
  actor: MemberActor,
  filter: 'all' | 'review',
  { search, cursor }: ParsedInput<typeof listPaymentsEndpoint>,
): Promise<Page<Known<PaymentSummary>>> {
  const query = database
    .selectFrom(selectPayments(database, actor).as('listedPayments'))
    .selectAll()
    .where((builder) =>
      builder.or([
        matchSearch(builder, ['payerName', 'reference', 'apartmentNumber'], search),
        sql<boolean>`abs(amount_ore) = ${parseAmount(search ?? '')}`,
      ]),
    );
  const page = await fetchPage(
    filter === 'review' ? query.where(matchReviewItems()) : query.where('retainedOre', '<>', 0),
    { orderBy: ['paidOn', 'id'], direction: filter === 'review' ? 'asc' : 'desc', cursor },
  );
  return { ...page, items: page.items.map(convertToSummary) };
}

export async function getPayment(
  { database }: Dependencies,
  actor: MemberActor,
  paymentId: string,
): Promise<Known<Payment>> {
  const payment = await selectPayments(database, actor)
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { paymentId }));
  const { method, needsReview, isPosted, retainedOre } = payment;
  const allocations = await listAllocations(database, 'payments.id', paymentId);
  const entries = await database
    .selectFrom('journalEntries')
    .select(['id', 'postedOn as date', 'type', 'amountOre'])
    .where('paymentId', '=', paymentId)
    .orderBy('sequence')
    .execute();
  const unallocatedOre = isPosted || needsReview ? payment.unallocatedOre : 0;
  return {
    ...payment,
    ...convertToSummary(payment),
    unallocatedOre,
    canUndo: method !== 'provider' && (isPosted ? retainedOre !== 0 : needsReview),
    allocations: allocations.map(({ invoice, amountOre }) => ({
      invoiceId: invoice.id,
      invoiceNumber: invoice.invoiceNumber,
      amountOre,
    })),
    history: entries.map(({ type, ...entry }) => ({
      ...entry,
      title: ledgerTranslations[actor.language].entryTypes[type],
    })),
    suggestions:
      needsReview && unallocatedOre !== 0 ? await suggestHouseholds(database, payment) : [],
  };
}
