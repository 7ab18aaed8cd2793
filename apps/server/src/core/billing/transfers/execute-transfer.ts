import type { NotNull } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { TransferKind } from '../../../infrastructure/database/schema.generated.ts';
import {
  ProviderRefusalError,
  type ProviderTransfer,
} from '../../../integrations/payment-provider/payment-provider.ts';
import { publishInvoiceChange } from '../invoices/invoice-events.ts';
import { getInvoiceForUpdate } from '../invoices/invoices.ts';
import { postRefund } from '../ledger/provider-entries.ts';
import { getHeldAccountId } from '../payees/payee-accounts.ts';
import { getPaymentProvider } from '../payees/payees.ts';
import { recordFailedRefund } from './refund-results.ts';
import { adjustSentPayout, reportFailedTransfer } from './transfers.ts';

interface PendingTransfer extends ProviderTransfer {
  kind: TransferKind;
  associationId: string;
  invoiceId: string;
  paymentId: string;
  payeeId: string;
}

type TransferResult =
  | { status: 'succeeded'; providerReference?: string; paidOutOre?: number }
  /** The provider has accepted a refund, and reports its result later. */
  | { status: 'pending'; providerReference: string }
  /** The provider has failed a refund that it had accepted. */
  | { status: 'failed' };

async function findPendingTransfer(
  database: Database,
  transferId: string,
): Promise<PendingTransfer | undefined> {
  const row = await database
    .selectFrom('transfers')
    .innerJoin('payments', 'payments.id', 'transfers.paymentId')
    .innerJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .select([
      'transfers.id as transferId',
      'transfers.attempt',
      'transfers.kind',
      'transfers.associationId',
      'transfers.amountOre',
      'transfers.paymentId',
      'invoices.id as invoiceId',
      'invoices.payeeId',
      'payments.providerReference as reference',
      'payments.providerAccountId as accountId',
    ])
    .where('transfers.id', '=', transferId)
    .where('transfers.status', '=', 'pending')
    .$narrowType<{ reference: NotNull }>()
    .executeTakeFirst();
  return row && { ...row, payment: { reference: row.reference, accountId: row.accountId } };
}

/** A reversal takes at most what the payee has, so the payment's restorations must be sent first. */
async function assertRestorationsSent(database: Database, paymentId: string): Promise<void> {
  const restoration = await database
    .selectFrom('transfers')
    .select('id')
    .where('paymentId', '=', paymentId)
    .where('kind', '=', 'payout_restoration')
    .where('status', '<>', 'succeeded')
    .executeTakeFirst();
  if (restoration !== undefined) {
    throw new Error(`Payout restoration ${restoration.id} has not been sent`);
  }
}

async function sendTransfer(
  dependencies: Dependencies,
  transfer: PendingTransfer,
): Promise<TransferResult> {
  const provider = getPaymentProvider(dependencies);
  if (transfer.kind === 'refund') {
    const { status, reference } = await provider.refundPayment(transfer);
    return status === 'failed' ? { status } : { status, providerReference: reference };
  }
  const status = 'succeeded';
  const accountId = await getHeldAccountId(dependencies.database, transfer.payeeId);
  switch (transfer.kind) {
    case 'payout':
      return { status, paidOutOre: await provider.createPayout(transfer, accountId) };
    case 'payout_reversal':
      await assertRestorationsSent(dependencies.database, transfer.paymentId);
      await provider.reversePayout(transfer);
      return { status };
    case 'payout_restoration':
      await provider.restorePayout(transfer, accountId);
      return { status };
  }
}

/** A refund or a returned chargeback can change a payout that the provider has sent, but that is not yet saved as succeeded. */
async function correctSentPayout(
  transaction: Transaction,
  dependencies: Dependencies,
  { transferId, paymentId }: PendingTransfer,
  paidOutOre: number,
): Promise<void> {
  const { amountOre } = await transaction
    .selectFrom('transfers')
    .select('amountOre')
    .where('id', '=', transferId)
    .executeTakeFirstOrThrow();
  if (paidOutOre === amountOre) {
    return;
  }
  await transaction
    .updateTable('transfers')
    .set({ amountOre: paidOutOre })
    .where('id', '=', transferId)
    .execute();
  const payment = await transaction
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  await adjustSentPayout(transaction, dependencies, payment, amountOre - paidOutOre);
}

async function saveSuccess(
  transaction: Transaction,
  dependencies: Dependencies,
  transfer: PendingTransfer,
  { providerReference, paidOutOre }: TransferResult & { status: 'succeeded' },
): Promise<void> {
  const updatedTransfer = await transaction
    .updateTable('transfers')
    .set({ status: 'succeeded', providerReference, completedAt: dependencies.clock.now() })
    .where('id', '=', transfer.transferId)
    .where('status', '<>', 'succeeded')
    .returningAll()
    .executeTakeFirst();
  if (updatedTransfer?.kind === 'refund') {
    await postRefund(transaction, dependencies.clock, updatedTransfer, 'refund');
  }
  if (paidOutOre !== undefined) {
    await correctSentPayout(transaction, dependencies, transfer, paidOutOre);
  }
}

async function saveResult(
  dependencies: Dependencies,
  transfer: PendingTransfer,
  result: TransferResult,
): Promise<void> {
  const { transferId: id, associationId, attempt } = transfer;
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getInvoiceForUpdate(transaction, transfer.invoiceId);
    switch (result.status) {
      case 'succeeded':
        await saveSuccess(transaction, dependencies, transfer, result);
        break;
      case 'failed':
        await recordFailedRefund(transaction, dependencies, { id, associationId, attempt });
        break;
      case 'pending':
        await transaction
          .updateTable('transfers')
          .set({ providerReference: result.providerReference })
          .where('id', '=', id)
          .where('attempt', '=', attempt)
          .execute();
    }
    await publishInvoiceChange(transaction, invoice);
  });
}

/** The provider replays a refusal for the same idempotency key, so the next call needs a new one. */
async function startNextAttempt(
  database: Database,
  { transferId, attempt }: PendingTransfer,
): Promise<void> {
  await database
    .updateTable('transfers')
    .set({ attempt: attempt + 1 })
    .where('id', '=', transferId)
    .where('attempt', '=', attempt)
    .execute();
}

/** A refund that the provider has accepted stays pending. */
async function markTransferFailed(
  dependencies: Dependencies,
  { transferId, invoiceId, associationId }: PendingTransfer,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getInvoiceForUpdate(transaction, invoiceId);
    const { numUpdatedRows } = await transaction
      .updateTable('transfers')
      .set({ status: 'failed', completedAt: dependencies.clock.now() })
      .where('id', '=', transferId)
      .where('status', '=', 'pending')
      .where('providerReference', 'is', null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await reportFailedTransfer(transaction, dependencies, associationId);
      await publishInvoiceChange(transaction, invoice);
    }
  });
}

export async function executeTransfer(
  dependencies: Dependencies,
  transferId: string,
  { isLastAttempt }: { isLastAttempt: boolean },
): Promise<void> {
  const transfer = await findPendingTransfer(dependencies.database, transferId);
  if (transfer === undefined) {
    return;
  }
  const result = await sendTransfer(dependencies, transfer).catch(async (error: unknown) => {
    if (error instanceof ProviderRefusalError) {
      await startNextAttempt(dependencies.database, transfer);
    }
    if (isLastAttempt) {
      await markTransferFailed(dependencies, transfer);
    }
    throw error;
  });
  await saveResult(dependencies, transfer, result);
}
