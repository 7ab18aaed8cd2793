import { addDays } from '@brf/contract/values/dates';
import { sql, type NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { AssociationDay } from '../../associations/local-date.ts';
import { getBillingSettings } from '../billing-settings.ts';
import { syncComputedItems, type ComputedItem } from '../items/billing-items.ts';
import { billingTranslations } from '../translations.ts';

const STATUTORY_MARGIN_PERCENT = 8;
/** The Riksbank's reference rate per half-year. A missing one counts as 0, which undercharges. */
const REFERENCE_PERCENTAGES: Record<string, number> = {
  '2025-1': 3,
  '2025-2': 2,
  '2026-1': 2,
  '2026-2': 2,
  '2027-1': 2,
};
const RECOMPUTED_DAY_COUNT = 730;

/** Returns the unrounded interest for the days after `dueDate` up to and including `paidOn`. */
export function computeInterestOre(amountOre: number, dueDate: string, paidOn: string): number {
  let percentDays = 0;
  for (let date = addDays(dueDate, 1); date <= paidOn; date = addDays(date, 1)) {
    const halfYear = `${date.slice(0, 4)}-${date.slice(5) < '07' ? 1 : 2}`;
    percentDays += STATUTORY_MARGIN_PERCENT + (REFERENCE_PERCENTAGES[halfYear] ?? 0);
  }
  return (amountOre * percentDays) / (100 * 365);
}

/** Bills interest on each monthly notice once it is paid. The caller has locked the ledger. */
export async function syncInterestItems(
  transaction: Transaction,
  context: AssociationDay,
): Promise<void> {
  const { interestFrom } = await getBillingSettings(transaction, context.associationId);
  const invoices =
    interestFrom === null
      ? []
      : await transaction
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
                .select([
                  'paymentAllocations.amountOre',
                  sql<string>`payments.paid_on`.as('paidOn'),
                ])
                .whereRef('paymentAllocations.invoiceId', '=', 'invoices.id')
                .whereRef('payments.paidOn', '>', 'invoices.dueDate'),
            ).as('lateParts'),
          ])
          .where('payeeId', '=', context.associationId)
          .where('kind', '=', 'fee')
          .where('isRecurring', '=', true)
          .where('status', '<>', 'open')
          .where('dueDate', '>=', interestFrom)
          .where('dueDate', '>=', addDays(context.today, -RECOMPUTED_DAY_COUNT))
          .$narrowType<{ householdId: NotNull }>()
          .execute();
  const items = invoices
    .filter(({ lateParts }) => lateParts.length > 0)
    .map(({ id, householdId, invoiceNumber, dueDate, lateParts }): ComputedItem => ({
      householdId,
      sourceKey: id,
      account: 'interest',
      description: billingTranslations.sv.formatInterest(invoiceNumber),
      amountOre: Math.round(
        lateParts.reduce(
          (total, { amountOre, paidOn }) => total + computeInterestOre(amountOre, dueDate, paidOn),
          0,
        ),
      ),
    }));
  await syncComputedItems(transaction, context, 'interest', items);
}
