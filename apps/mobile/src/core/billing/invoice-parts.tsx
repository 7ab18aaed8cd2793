import {
  getRemainingOre,
  summariseVat,
  type Invoice,
  type InvoiceSummary,
} from '@brf/contract/core/billing';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../i18n/label-key.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Card, Divider, Row } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { RefundRows } from './refund-rows.tsx';
import { useInvoiceTexts } from './use-invoice-texts.ts';

const statusTones = {
  open: 'warning',
  overdue: 'danger',
  paid: 'primary',
  void: 'neutral',
  refunded: 'neutral',
  unknown: 'neutral',
} as const;

export function InvoiceBadge({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const { t } = useTranslation();
  const isPartlyPaid = invoice.status === 'open' && invoice.paidOre > 0;
  const status = invoice.isOverdue ? 'overdue' : invoice.status;
  return (
    <Badge
      label={t(isPartlyPaid ? 'billing.partlyPaid' : getLabelKey(`billing.statuses.${status}`))}
      tone={statusTones[status]}
    />
  );
}

function InvoicePayments({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      {invoice.credits.map(({ id, isWriteOff, reason, amountOre }) => (
        <DetailRow
          key={id}
          label={t(isWriteOff ? 'billing.writtenOff' : 'billing.credited', { reason })}
          value={formatAmount(amountOre)}
        />
      ))}
      {invoice.payments.map(({ id, method, paidOn, amountOre }) => (
        <DetailRow
          key={id}
          label={`${t(getLabelKey(`billing.methods.${method}`))} ${formatDate(paidOn)}`}
          value={formatAmount(amountOre)}
        />
      ))}
      <RefundRows refunds={invoice.refunds} />
      {invoice.status === 'open' && getRemainingOre(invoice) < invoice.amountOre && (
        <DetailRow
          isTotal
          label={t('billing.remaining')}
          value={formatAmount(getRemainingOre(invoice))}
        />
      )}
    </>
  );
}

/** The title, status, lines and payments of an invoice, followed by `children`. */
export function InvoiceCard({
  invoice,
  children,
}: {
  invoice: Invoice;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const title = useInvoiceTexts().formatTitle(invoice);
  const hasOwnLines = invoice.lines.some(({ description }) => description !== invoice.description);
  return (
    <Card>
      <Row canWrap gap="sm" style={{ justifyContent: 'space-between' }}>
        <Text variant="heading">{title}</Text>
        <InvoiceBadge invoice={invoice} />
      </Row>
      {hasOwnLines &&
        invoice.lines.map(({ description, amountOre }, index) => (
          <DetailRow
            key={index}
            label={description === invoice.description ? title : description}
            value={formatAmount(amountOre)}
          />
        ))}
      <Divider />
      <DetailRow isTotal label={t('billing.total')} value={formatAmount(invoice.amountOre)} />
      {summariseVat(invoice.lines).map(({ percent, vatOre }) => (
        <DetailRow
          key={percent}
          label={t('billing.includedVat', { percent })}
          value={formatAmount(vatOre)}
        />
      ))}
      <InvoicePayments invoice={invoice} />
      {children}
    </Card>
  );
}

export function InvoiceFacts({
  invoice,
  children,
}: {
  invoice: Invoice;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatLocalDate } = useFormatters();
  return (
    <Card>
      {children}
      {invoice.buyerName !== null && (
        <DetailRow label={t('billing.member')} value={translateName(t, invoice.buyerName)} />
      )}
      <DetailRow label={t('billing.dueDate')} value={formatDate(invoice.dueDate)} />
      <DetailRow label={t('billing.invoiceNumber')} value={String(invoice.invoiceNumber)} />
      {invoice.remindedAt !== null && (
        <DetailRow label={t('billing.reminded')} value={formatLocalDate(invoice.remindedAt)} />
      )}
      {invoice.voidReason !== null && (
        <DetailRow label={t('billing.voidReason')} value={invoice.voidReason} />
      )}
    </Card>
  );
}
