import { callProvider } from '../../core/billing/payees/payees.ts';
import { selectProviderPayments } from '../../core/billing/payments.ts';
import { recordPaymentFailure } from '../../core/billing/provider-payments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../infrastructure/clock.ts';
import { processConcurrently } from '../../infrastructure/jobs/process-concurrently.ts';
import { settlePayment } from './settle-payment.ts';

const RECONCILIATION_DELAY_MS = MINUTE_MS;
const PAYMENT_LIFETIME_MS = 2 * HOUR_MS;
/** A delayed payment method can take this long to succeed and get its fee. */
const FEE_PERIOD_MS = 30 * DAY_MS;

/** If the provider can no longer cancel the payment, it is settled. */
export async function cancelPayment(dependencies: Dependencies, paymentId: string): Promise<void> {
  const payment = await selectProviderPayments(dependencies.database)
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const { providerReference, providerAccountId: accountId } = payment;
  if (providerReference === null) {
    return recordPaymentFailure(dependencies, payment);
  }
  await callProvider(dependencies, (provider) =>
    provider.cancelPayment({ reference: providerReference, accountId }),
  );
  await settlePayment(dependencies, providerReference);
}

/** Settles pending payments whose webhook was lost, cancels abandoned ones, and fetches missing fees. */
export async function reconcilePayments(dependencies: Dependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const now = clock.now();
  const payments = await database
    .selectFrom('payments')
    .select(['id', 'status', 'providerReference', 'createdAt'])
    .where((builder) =>
      builder.or([
        builder('status', '=', 'pending'),
        builder.and([
          builder('status', '=', 'succeeded'),
          builder('providerReference', 'is not', null),
          builder('feeOre', 'is', null),
          builder('createdAt', '>', addMilliseconds(now, -FEE_PERIOD_MS)),
        ]),
      ]),
    )
    .where('createdAt', '<', addMilliseconds(now, -RECONCILIATION_DELAY_MS))
    .execute();
  await processConcurrently(payments, async ({ id, status, providerReference, createdAt }) => {
    const isAbandoned =
      status === 'pending' && addMilliseconds(createdAt, PAYMENT_LIFETIME_MS) < now;
    try {
      if (providerReference === null || isAbandoned) {
        await cancelPayment(dependencies, id);
      } else {
        await settlePayment(dependencies, providerReference);
      }
    } catch (error) {
      // One failure must not block the other payments. The next run retries it.
      logger.error({ err: error, paymentId: id }, 'Payment reconciliation failed');
    }
  });
}
