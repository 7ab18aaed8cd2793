import { addDays } from '@brf/contract/values/dates';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { AssociationDay } from '../../associations/local-date.ts';
import { getBillingSettings } from '../billing-settings.ts';
import { syncComputedItems, type ComputedItem } from '../items/billing-items.ts';
import { billingTranslations } from '../translations.ts';
import { findReferenceRate, listReferenceRates, type ReferenceRate } from './reference-rates.ts';

const STATUTORY_MARGIN_PERCENT = 8;
const RECOMPUTED_DAY_COUNT = 730;

interface SettledNotice {
  id: string;
  householdId: string;
  invoiceNumber: number;
  dueDate: string;
  lateParts: { amountOre: number; paidOn: string }[];
}

/** Counts the days after `dueDate` up to and including each `paidOn`. Returns null if `rates` lacks one of them. */
export function computeInterestOre(
  rates: ReferenceRate[],
  { dueDate, lateParts }: Pick<SettledNotice, 'dueDate' | 'lateParts'>,
): number | null {
  let yearlyInterestSumOre = 0;
  for (const { amountOre, paidOn } of lateParts) {
    for (let date = addDays(dueDate, 1); date <= paidOn; date = addDays(date, 1)) {
      const rate = findReferenceRate(rates, date);
      if (rate === undefined) {
        return null;
      }
      yearlyInterestSumOre += (amountOre * (STATUTORY_MARGIN_PERCENT + rate.percent)) / 100;
    }
  }
  return Math.round(yearlyInterestSumOre / 365);
}

async function listLatePaidNotices(
  database: Database,
  { associationId, today }: AssociationDay,
): Promise<SettledNotice[]> {
  const { interestFrom } = await getBillingSettings(database, associationId);
  if (interestFrom === null) {
    return [];
  }
  const notices = await database
    .selectFrom('invoices')
    .select((builder) => [
      'id',
      'householdId',
      'invoiceNumber',
      'dueDate',
      jsonArrayFrom(
        builder
          .selectFrom('paymentAllocations')
          .innerJoin('payments', 'payments.id', 'paymentAllocations.paymentId')
          .select(['paymentAllocations.amountOre', sql<string>`payments.paid_on`.as('paidOn')])
          .whereRef('paymentAllocations.invoiceId', '=', 'invoices.id')
          .whereRef('payments.paidOn', '>', 'invoices.dueDate'),
      ).as('lateParts'),
    ])
    .where('payeeId', '=', associationId)
    .where('kind', '=', 'fee')
    .where('isRecurring', '=', true)
    .where('status', '<>', 'open')
    .where('dueDate', '>=', interestFrom)
    .where('dueDate', '>=', addDays(today, -RECOMPUTED_DAY_COUNT))
    .$narrowType<{ householdId: NotNull }>()
    .execute();
  return notices.filter(({ lateParts }) => lateParts.length > 0);
}

/** Bills interest on each monthly notice once it is paid and its reference rates are stored. The caller has locked the ledger. */
export async function syncInterestItems(
  transaction: Transaction,
  context: AssociationDay,
): Promise<void> {
  const rates = await listReferenceRates(transaction);
  const items: ComputedItem[] = [];
  for (const notice of await listLatePaidNotices(transaction, context)) {
    const amountOre = computeInterestOre(rates, notice);
    if (amountOre !== null) {
      items.push({
        householdId: notice.householdId,
        sourceKey: notice.id,
        account: 'interest',
        description: billingTranslations.sv.formatInterest(notice.invoiceNumber),
        amountOre,
      });
    }
  }
  await syncComputedItems(transaction, context, 'interest', items);
}

/** True if the association charges interest and the current half-year has no reference rate. */
export async function isAwaitingReferenceRate(
  database: Database,
  { associationId, today }: AssociationDay,
): Promise<boolean> {
  const { interestFrom } = await getBillingSettings(database, associationId);
  return (
    interestFrom !== null &&
    findReferenceRate(await listReferenceRates(database), today) === undefined
  );
}
