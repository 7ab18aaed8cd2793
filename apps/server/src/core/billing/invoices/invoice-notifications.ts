import {
  accountingLink,
  associationInvoiceLink,
  getRemainingOre,
  invoiceLink,
} from '@brf/contract/core/billing';
import { formatAmount } from '@brf/contract/values/money';
import { formatDate } from '../../../infrastructure/calendar.ts';
import type { NewNotification } from '../../notifications/send-notifications.ts';
import { billingTranslations } from '../translations.ts';
import type { InvoiceRow } from './invoice-events.ts';
import { formatInvoiceTitle } from './invoice-title.ts';

function createPayerNotification(
  { id, associationId, householdId, buyerMembershipId }: InvoiceRow,
  getText: NewNotification['getText'],
): NewNotification {
  const partyMembershipIds = buyerMembershipId === null ? [] : [buyerMembershipId];
  return {
    associationId,
    recipients:
      buyerMembershipId === null && householdId !== null ? { householdId } : { partyMembershipIds },
    category: 'payments',
    path: invoiceLink.buildPath({ invoiceId: id }),
    getText,
  };
}

export function createAmountDueNotification(
  invoice: InvoiceRow,
  titleKey: 'issuedTitle' | 'overdueTitle' | 'reopenedTitle' | 'voidedTitle',
): NewNotification {
  return createPayerNotification(invoice, (language) => ({
    title: billingTranslations[language][titleKey],
    body: billingTranslations[language].formatAmountDue(
      formatInvoiceTitle(invoice, language),
      formatAmount(getRemainingOre(invoice)),
      formatDate(invoice.dueDate, language),
    ),
  }));
}

export function createSurplusNotification(invoice: InvoiceRow, amountOre: number): NewNotification {
  return createPayerNotification(invoice, (language) => ({
    title: billingTranslations[language].surplusTitle,
    body: billingTranslations[language].formatSurplus(
      formatInvoiceTitle(invoice, language),
      formatAmount(amountOre),
    ),
  }));
}

export function createReturnedChargebackNotification(
  invoice: InvoiceRow,
  amountOre: number,
): NewNotification {
  return createPayerNotification(invoice, (language) => ({
    title: billingTranslations[language].returnedChargebackTitle,
    body: billingTranslations[language].formatReturnedChargeback(
      formatInvoiceTitle(invoice, language),
      formatAmount(amountOre),
    ),
  }));
}

/** The recipients are admins, so the text omits the description of a resident's purchase. */
export function createExternalRefundNotification(
  { id, associationId, payeeId, invoiceNumber }: InvoiceRow,
  { amountOre, isChargeback }: { amountOre: number; isChargeback: boolean },
): NewNotification {
  const isAssociationInvoice = payeeId === associationId;
  return {
    associationId,
    recipients: { access: 'manage_finance' },
    category: 'payments',
    path: isAssociationInvoice
      ? associationInvoiceLink.buildPath({ invoiceId: id })
      : accountingLink.buildPath({}),
    getText(language) {
      const texts = billingTranslations[language].externalRefund;
      const amount = formatAmount(amountOre);
      return {
        title: isChargeback ? texts.chargebackTitle : texts.refundTitle,
        body: isAssociationInvoice
          ? texts.formatInvoiceBody(amount, invoiceNumber)
          : texts.formatPurchaseBody(amount),
      };
    },
  };
}
