import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { defineJob, groupIdSchema } from '../../infrastructure/jobs/job-queue.ts';

export type PaymentRow = Selectable<DB['payments']>;

/** The settlement workflow handles it, because the provider can report the payment as succeeded. */
export const cancelPaymentJob = defineJob(
  'cancel-payment',
  z.object({ paymentId: z.uuid(), associationId: groupIdSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

export function findPendingPayment(
  database: Database,
  invoiceId: string,
): Promise<PaymentRow | undefined> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

export function findProviderPayment(
  database: Database,
  providerReference: string,
): Promise<PaymentRow | undefined> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('providerReference', '=', providerReference)
    .executeTakeFirst();
}

/** A provider payment covers the whole remainder, so an invoice has several only after a chargeback. */
export function listAcceptedProviderPayments(
  database: Database,
  invoiceId: string,
): Promise<PaymentRow[]> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .where('method', '=', 'provider')
    .where('status', '=', 'succeeded')
    .where('isSurplus', '=', false)
    .orderBy('createdAt')
    .execute();
}

/** A payment stays pending until the provider confirms the cancellation. */
export async function cancelPendingPayments(
  transaction: Transaction,
  { jobQueue }: DatabaseDependencies,
  invoiceIds: string[],
): Promise<void> {
  const payments = await transaction
    .selectFrom('payments')
    .select(['id as paymentId', 'associationId'])
    .where('invoiceId', '=', sql<string>`any(${invoiceIds})`)
    .where('status', '=', 'pending')
    .execute();
  for (const payment of payments) {
    await jobQueue.enqueueJob(transaction, cancelPaymentJob, payment);
  }
}

/** Recomputes the paid amount and status of open, locked invoices from their payments. */
export async function updatePaidAmounts(
  transaction: Transaction,
  invoiceIds: string[],
): Promise<void> {
  await sql`
    update invoices set
      paid_ore = totals.paid_ore,
      status = case when totals.paid_ore = amount_ore then 'paid' else status end,
      paid_on = case when totals.paid_ore = amount_ore then totals.paid_on end
    from (
      select invoice_id, sum(amount_ore - reopened_ore) as paid_ore, max(paid_on) as paid_on
      from payments
      where invoice_id = any(${invoiceIds}) and status = 'succeeded' and not is_surplus
      group by invoice_id
    ) totals
    where invoices.id = totals.invoice_id
  `.execute(transaction);
}

export interface ReceivedPayment {
  id?: string;
  invoiceId: string;
  method: 'bank' | 'manual';
  amountOre: number;
  paidOn: string;
}

/** Records money received outside the provider for open, locked invoices, and cancels their pending payments. */
export async function recordReceivedPayments(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  payments: ReceivedPayment[],
): Promise<void> {
  const createdAt = dependencies.clock.now();
  for (const batch of splitIntoBatches(payments)) {
    await transaction
      .insertInto('payments')
      .values(
        batch.map((payment) => ({ ...payment, associationId, status: 'succeeded', createdAt })),
      )
      .execute();
  }
  const invoiceIds = payments.map(({ invoiceId }) => invoiceId);
  await updatePaidAmounts(transaction, invoiceIds);
  await cancelPendingPayments(transaction, dependencies, invoiceIds);
}
