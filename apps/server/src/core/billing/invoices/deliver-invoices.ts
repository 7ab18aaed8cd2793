import type { NotNull } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import { replaceNotices } from '../../delivery/deliver-notices.ts';
import { createPlainContent, type Notice } from '../../delivery/notice.ts';
import { sendNotifications } from '../../notifications/send-notifications.ts';
import { getLedgerDates } from '../ledger/journal.ts';
import { getDebtorHouseholdId } from '../ledger/revenue-entries.ts';
import { billingTranslations } from '../translations.ts';
import type { InvoiceRow } from './invoice-events.ts';
import { createAmountDueNotification } from './invoice-notifications.ts';
import { createInvoiceLetter, selectPrintedInvoices } from './invoice-pdf.ts';

/**
 * Sends a household's invoices by app, e-mail or letter, and any other as a notification.
 * The invoices are open, and of one association.
 */
export async function deliverInvoices(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoices: InvoiceRow[],
  titleKey: 'issuedTitle' | 'overdueTitle',
): Promise<void> {
  const isReminder = titleKey === 'overdueTitle';
  const { shared = [], other = [] } = Object.groupBy(invoices, (invoice) =>
    getDebtorHouseholdId(invoice) === null ? 'other' : 'shared',
  );
  await sendNotifications(
    transaction,
    dependencies,
    other.map((invoice) => ({
      ...createAmountDueNotification(invoice, titleKey),
      sendsMail: isReminder,
    })),
  );
  const associationId = shared[0]?.associationId;
  if (associationId === undefined) {
    return;
  }

  const invoiceIds = shared.map(({ id }) => id);
  const { today, timeZone } = await getLedgerDates(transaction, dependencies.clock, associationId);
  const printedInvoices = await selectPrintedInvoices(transaction, { associationId, today })
    .where('id', '=', matchAnyId(invoiceIds))
    .$narrowType<{ householdId: NotNull }>()
    .execute();
  const notices = printedInvoices.map((invoice): Notice => {
    const { sender, heading, subtitle, action, blocks } = createInvoiceLetter(invoice, {
      language: 'sv',
      timeZone,
    });
    return {
      ...createAmountDueNotification(invoice, titleKey),
      sendsMail: isReminder,
      sourceId: invoice.id,
      permission: 'manage_finance',
      addressees: { householdIds: [invoice.householdId], to: 'payers' },
      attachmentIds: [],
      attachesLetter: true,
      letter: {
        sender,
        heading: isReminder ? billingTranslations.sv.pdf.reminder : heading,
        subtitle,
        action,
        blocks,
      },
    };
  });
  await replaceNotices(transaction, dependencies, associationId, notices);
}

/** It takes the same channels as the invoice, so that nobody pays a cancelled one from its letter. */
export async function announceVoidedInvoice(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoice: InvoiceRow,
): Promise<void> {
  const notification = { ...createAmountDueNotification(invoice, 'voidedTitle'), sendsMail: true };
  const householdId = getDebtorHouseholdId(invoice);
  if (householdId === null) {
    await sendNotifications(transaction, dependencies, [notification]);
    return;
  }
  await replaceNotices(transaction, dependencies, invoice.associationId, [
    {
      ...notification,
      ...createPlainContent(notification.getText),
      sourceId: invoice.id,
      permission: 'manage_finance',
      addressees: { householdIds: [householdId], to: 'payers' },
    },
  ]);
}
