import {
  downloadInvoiceEndpoint,
  getInvoiceEndpoint,
  type Invoice,
} from '@brf/contract/core/billing';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { useOpenFile } from '../files/use-open-file.ts';
import { BankDetails } from './bank-details.tsx';
import { InvoiceCard, InvoiceFacts } from './invoice-parts.tsx';
import { PayButton } from './pay-button.tsx';

export function PaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { invoiceId } = useRouteParams<'Payment'>();
  const query = useEndpointQuery(getInvoiceEndpoint, { invoiceId });
  const openPdf = useOpenFile(downloadInvoiceEndpoint);

  function renderFooter(invoice: Invoice): ReactNode {
    if (invoice.status === 'open') {
      return invoice.isPayableInApp && <PayButton key={invoice.id} invoice={invoice} />;
    }
    return (
      invoice.paidOn !== null && (
        <Button
          icon={ReceiptText}
          label={t('billing.showReceipt')}
          onPress={() =>
            openPdf({ invoiceId }, `${t('billing.receipt')} ${invoice.invoiceNumber}.pdf`)
          }
          requiresConnection
        />
      )
    );
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {(invoice) => (
        <>
          {invoice.status === 'open' && invoice.expiresAt !== null && (
            <Notice
              tone="warning"
              icon={Clock}
              message={t('billing.payBefore', { time: formatTime(invoice.expiresAt) })}
            />
          )}
          <InvoiceCard invoice={invoice} />
          <InvoiceFacts invoice={invoice}>
            <DetailRow label={t('billing.payee')} value={translateName(t, invoice.payeeName)} />
          </InvoiceFacts>
          {invoice.status === 'open' && (
            <>
              <BankDetails invoice={invoice} />
              <TextButton
                label={t('billing.showPdf')}
                onPress={() =>
                  openPdf({ invoiceId }, `${t('billing.invoice')} ${invoice.invoiceNumber}.pdf`)
                }
              />
            </>
          )}
        </>
      )}
    </QueryScreen>
  );
}
