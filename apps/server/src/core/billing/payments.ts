import type { NotNull, Selectable, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { DatabaseDependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { defineJob, groupIdSchema } from '../../infrastructure/jobs/job-queue.ts';

/** A payment through the provider, with the invoice that it was started for. */
export type PaymentRow = Selectable<DB['payments']> & { invoiceId: string };

/** The settlement workflow handles it, because the provider can report the payment as succeeded. */
export const cancelPaymentJob = defineJob(
  'cancel-payment',
  z.object({ paymentId: z.uuid(), associationId: groupIdSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

/** The caller adds a filter that only provider payments match. */
export function selectProviderPayments(
  database: Database,
): SelectQueryBuilder<DB, 'payments', PaymentRow> {
  return database.selectFrom('payments').selectAll().$narrowType<{ invoiceId: NotNull }>();
}

export function findPendingPayment(
  database: Database,
  invoiceId: string,
): Promise<PaymentRow | undefined> {
  return selectProviderPayments(database)
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

export function findProviderPayment(
  database: Database,
  providerReference: string,
): Promise<PaymentRow | undefined> {
  return selectProviderPayments(database)
    .where('providerReference', '=', providerReference)
    .executeTakeFirst();
}

/** A provider payment covers the whole remainder, so an invoice has several only after it was reopened. */
export function listAcceptedProviderPayments(
  database: Database,
  invoiceId: string,
): Promise<PaymentRow[]> {
  return selectProviderPayments(database)
    .where('invoiceId', '=', invoiceId)
    .where('method', '=', 'provider')
    .where('status', '=', 'succeeded')
    .where('isSurplus', '=', false)
    .where('originalPaymentId', 'is', null)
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
    .where('invoiceId', '=', matchAnyId(invoiceIds))
    .where('status', '=', 'pending')
    .execute();
  for (const payment of payments) {
    await jobQueue.enqueueJob(transaction, cancelPaymentJob, payment);
  }
}
