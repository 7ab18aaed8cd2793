import type { Invoice } from '@brf/contract/core/billing';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';

export type InvoiceRefunds = Known<Invoice>['refunds'];

/** The refunds and chargebacks of the invoice whose id is in the enclosing query's `invoiceIdColumn`. */
export function selectInvoiceRefunds(invoiceIdColumn: string): RawBuilder<InvoiceRefunds> {
  return jsonArrayFrom(
    expressionBuilder<DB, never>()
      .selectFrom('payments')
      .innerJoin('transfers', 'transfers.paymentId', 'payments.id')
      .select(['transfers.id', 'transfers.status', 'transfers.amountOre', 'transfers.isChargeback'])
      .where('payments.invoiceId', '=', sql.ref<string>(invoiceIdColumn))
      .where('transfers.kind', '=', 'refund')
      .where('transfers.returnedAt', 'is', null)
      .orderBy('transfers.createdAt'),
  );
}
