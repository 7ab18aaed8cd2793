import { getRemainingOre } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { formatAmount } from '@brf/contract/values/money';
import {
  type creditInvoiceEndpoint,
  type voidInvoiceEndpoint,
} from '@brf/contract/workflows/accounting';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { announceVoidedInvoice } from '../../core/billing/invoices/deliver-invoices.ts';
import { voidInvoice } from '../../core/billing/invoices/invoices.ts';
import { announceCorrection } from '../../core/billing/ledger/balance-notifications.ts';
import { creditInvoice, getCreditableOre } from '../../core/billing/ledger/credit-notes.ts';
import { getDebtorHouseholdId } from '../../core/billing/ledger/revenue-entries.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { assertSameContent } from '../../infrastructure/write-conflicts.ts';
import { assertAvailable, assertOpen, getBankInvoiceForUpdate } from './entry-checks.ts';

export async function creditInvoiceManually(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof creditInvoiceEndpoint>,
): Promise<void> {
  const { id, invoiceId, amountOre, reason, isWriteOff } = input;
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getBankInvoiceForUpdate(transaction, actor, invoiceId);
    const storedNote = await transaction
      .selectFrom('creditNotes')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (storedNote?.associationId === actor.associationId) {
      assertSameContent({ ...storedNote, isWriteOff: storedNote.kind === 'write_off' }, input);
      return;
    }
    if (storedNote !== undefined) {
      throw new ApiError('NOT_FOUND', { id });
    }
    const creditableOre = getCreditableOre(invoice);
    assertAvailable(
      amountOre,
      isWriteOff ? Math.min(creditableOre, getRemainingOre(invoice)) : creditableOre,
    );
    const creditKind = amountOre === creditableOre ? 'void' : 'credit';
    const kind = isWriteOff ? 'write_off' : creditKind;
    await creditInvoice(transaction, dependencies, invoice, { id, kind, amountOre, reason });
    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      isWriteOff ? 'invoice_written_off' : 'invoice_credited',
      `${invoice.invoiceNumber}, ${formatAmount(amountOre)}, ${reason}`,
    );
    await announceCorrection(
      transaction,
      dependencies,
      actor.associationId,
      [getDebtorHouseholdId(invoice)],
      kind,
    );
  });
}

export async function voidInvoiceManually(
  dependencies: Dependencies,
  actor: MemberActor,
  { invoiceId, reason }: ParsedInput<typeof voidInvoiceEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const invoice = await getBankInvoiceForUpdate(transaction, actor, invoiceId);
    if (invoice.status === 'void') {
      return;
    }
    assertOpen(invoice);

    await voidInvoice(transaction, dependencies, invoiceId, reason);
    await announceVoidedInvoice(transaction, dependencies, invoice);
    const subject = `${invoice.invoiceNumber}, ${reason}`;
    await recordAuditEvent(transaction, dependencies.clock, actor, 'invoice_voided', subject);
  });
}
