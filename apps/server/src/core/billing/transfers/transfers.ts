import { failedTransfersLink, getNetOre } from '@brf/contract/core/billing';
import type { Selectable } from 'kysely';
import { z } from 'zod';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { DB, TransferKind } from '../../../infrastructure/database/schema.generated.ts';
import { defineJob, groupIdSchema } from '../../../infrastructure/jobs/job-queue.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { sendNotifications } from '../../notifications/send-notifications.ts';
import { sumAmounts } from '../amounts.ts';
import type { PaymentRow } from '../payments.ts';
import { billingTranslations } from '../translations.ts';

export type TransferRow = Selectable<DB['transfers']>;

export const executeTransferJob = defineJob(
  'execute-transfer',
  z.object({ transferId: z.uuid(), associationId: groupIdSchema }),
  { getGroupId: ({ associationId }) => associationId },
);

/** Stores a transfer, and enqueues the job that sends it to the provider. */
export async function requestTransfer(
  transaction: Transaction,
  { clock, jobQueue }: DatabaseDependencies,
  { id: paymentId, associationId }: Pick<PaymentRow, 'id' | 'associationId'>,
  fields: { kind: TransferKind; amountOre: number },
): Promise<void> {
  const transfer = await transaction
    .insertInto('transfers')
    .values({ ...fields, associationId, paymentId, createdAt: clock.now() })
    .returning(['id as transferId', 'associationId'])
    .executeTakeFirstOrThrow();
  await jobQueue.enqueueJob(transaction, executeTransferJob, transfer);
}

/** Returns the payment's refunds and chargebacks in every status, except returned ones. */
export function listRefunds(database: Database, paymentId: string): Promise<TransferRow[]> {
  return database
    .selectFrom('transfers')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .where('kind', '=', 'refund')
    .where('returnedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export async function getRefundableOre(
  database: Database,
  payment: Pick<PaymentRow, 'id' | 'amountOre'>,
): Promise<number> {
  return Math.max(0, payment.amountOre - sumAmounts(await listRefunds(database, payment.id)));
}

export function findPayout(
  database: Database,
  paymentId: string,
): Promise<TransferRow | undefined> {
  return database
    .selectFrom('transfers')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .where('kind', '=', 'payout')
    .executeTakeFirst();
}

/** Moves what the payee has of the payment, after the fee, when its refundable part changes by `changeOre`. */
export async function adjustSentPayout(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payment: Pick<PaymentRow, 'id' | 'associationId' | 'amountOre' | 'feeOre'>,
  changeOre: number,
): Promise<void> {
  const totalOre = await getRefundableOre(transaction, payment);
  const feeOre = payment.feeOre ?? 0;
  const netChangeOre = getNetOre(totalOre, feeOre) - getNetOre(totalOre - changeOre, feeOre);
  if (netChangeOre !== 0) {
    await requestTransfer(transaction, dependencies, payment, {
      kind: netChangeOre > 0 ? 'payout_restoration' : 'payout_reversal',
      amountOre: Math.abs(netChangeOre),
    });
  }
}

/** Reverses `amountOre` of a succeeded payout, or deducts it from an unsent one. The invoice must be locked. */
export async function reducePayout(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payment: PaymentRow,
  amountOre: number,
): Promise<void> {
  const payout = await findPayout(transaction, payment.id);
  if (payout === undefined) {
    return;
  }
  if (payout.status === 'succeeded') {
    return adjustSentPayout(transaction, dependencies, payment, -amountOre);
  }
  await transaction
    .updateTable('transfers')
    .set({ amountOre: payout.amountOre - amountOre, status: 'pending', completedAt: null })
    .where('id', '=', payout.id)
    .execute();
  // A payout that timed out may have been sent. `executeTransfer` detects the changed `amountOre`, and reverses
  // the excess.
  if (payout.status === 'failed') {
    await dependencies.jobQueue.enqueueJob(transaction, executeTransferJob, {
      transferId: payout.id,
      associationId: payment.associationId,
    });
  }
}

/** Sends the payee `amountOre` that a chargeback had taken from the payout, and that is refundable again. */
export async function restorePayout(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payment: PaymentRow,
  amountOre: number,
): Promise<void> {
  const payout = await findPayout(transaction, payment.id);
  if (payout?.status === 'succeeded') {
    await adjustSentPayout(transaction, dependencies, payment, amountOre);
  } else if (payout !== undefined) {
    await transaction
      .updateTable('transfers')
      .set({ amountOre: payout.amountOre + amountOre })
      .where('id', '=', payout.id)
      .execute();
  }
}

export async function reportFailedTransfer(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
): Promise<void> {
  await sendNotifications(transaction, dependencies, [
    {
      associationId,
      recipients: { access: 'manage_finance' },
      category: 'payments',
      path: failedTransfersLink.buildPath({}),
      getText: (language) => billingTranslations[language].transferFailed,
    },
  ]);
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'accounting' });
}
