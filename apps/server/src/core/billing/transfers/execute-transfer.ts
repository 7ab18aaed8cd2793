import type { NotNull } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { TransferKind } from '../../../infrastructure/database/schema.generated.ts';
import type { ProviderTransfer } from '../../../integrations/payment-provider/payment-provider.ts';
import { publishInvoiceChange } from '../invoices/invoice-events.ts';
import { getInvoiceForUpdate } from '../invoices/invoices.ts';
import { postRefund } from '../ledger/provider-entries.ts';
import { getPaymentProvider } from '../payees.ts';
import { reportFailedTransfer, requestTransfer } from './transfers.ts';

interface PendingTransfer extends ProviderTransfer {
  kind: TransferKind;
  associationId: string;
  invoiceId: string;
  paymentId: string;
  accountId: string;
}

interface TransferResult {
  status: 'succeeded' | 'failed';
  providerReference?: string;
  paidOutOre?: number;
}

function findPendingTransfer(
  database: Database,
  transferId: string,
): Promise<PendingTransfer | undefined> {
  return database
    .selectFrom('transfers')
    .innerJoin('payments', 'payments.id', 'transfers.paymentId')
    .innerJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .innerJoin('payees', 'payees.id', 'invoices.payeeId')
    .select([
      'transfers.id as transferId',
      'transfers.kind',
      'transfers.associationId',
      'transfers.amountOre',
      'transfers.paymentId',
      'invoices.id as invoiceId',
      'payments.providerReference as paymentReference',
      'payees.providerAccountId as accountId',
    ])
    .where('transfers.id', '=', transferId)
    .where('transfers.status', '=', 'pending')
    .$narrowType<{ paymentReference: NotNull; accountId: NotNull }>()
    .executeTakeFirst();
}

async function sendTransfer(
  dependencies: Dependencies,
  transfer: PendingTransfer,
): Promise<TransferResult> {
  const provider = getPaymentProvider(dependencies);
  const status = 'succeeded';
  switch (transfer.kind) {
    case 'refund':
      return { status, providerReference: await provider.refundPayment(transfer) };
    case 'payout':
      return { status, paidOutOre: await provider.createPayout(transfer, transfer.accountId) };
    case 'payout_reversal':
      await provider.reversePayout(transfer);
      return { status };
  }
}

/** A refund can reduce a payout that the provider has already sent, but that is not yet saved as succeeded. */
async function reverseExcessPayout(
  transaction: Transaction,
  dependencies: Dependencies,
  { transferId, paymentId, associationId }: PendingTransfer,
  paidOutOre: number,
): Promise<void> {
  const { amountOre } = await transaction
    .selectFrom('transfers')
    .select('amountOre')
    .where('id', '=', transferId)
    .executeTakeFirstOrThrow();
  if (paidOutOre <= amountOre) {
    return;
  }
  await transaction
    .updateTable('transfers')
    .set({ amountOre: paidOutOre })
    .where('id', '=', transferId)
    .execute();
  await requestTransfer(
    transaction,
    dependencies,
    { id: paymentId, associationId },
    { kind: 'payout_reversal', amountOre: paidOutOre - amountOre },
  );
}

async function saveTransferResult(
  dependencies: Dependencies,
  transfer: PendingTransfer,
  { status, providerReference, paidOutOre }: TransferResult,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getInvoiceForUpdate(transaction, transfer.invoiceId);
    const updatedTransfer = await transaction
      .updateTable('transfers')
      .set({ status, providerReference, completedAt: dependencies.clock.now() })
      .where('id', '=', transfer.transferId)
      .where('status', '<>', 'succeeded')
      .returningAll()
      .executeTakeFirst();
    if (status === 'succeeded' && updatedTransfer?.kind === 'refund') {
      await postRefund(transaction, dependencies.clock, updatedTransfer, 'refund');
    }
    if (paidOutOre !== undefined) {
      await reverseExcessPayout(transaction, dependencies, transfer, paidOutOre);
    }
    if (status === 'failed' && updatedTransfer !== undefined) {
      await reportFailedTransfer(transaction, dependencies, transfer.associationId);
    }
    await publishInvoiceChange(transaction, invoice);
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
    if (isLastAttempt) {
      await saveTransferResult(dependencies, transfer, { status: 'failed' });
    }
    throw error;
  });
  await saveTransferResult(dependencies, transfer, result);
}
