import {
  confirmPaymentEndpoint,
  getRemainingOre,
  startPaymentEndpoint,
  type Invoice,
} from '@brf/contract/core/billing';
import { formatAmount } from '@brf/contract/values/money';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { ErrorText } from '../../ui/feedback/error-text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';

export function PayButton({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  const { showSuccess } = useFeedback();
  const startPayment = useEndpointMutation(startPaymentEndpoint);
  const confirmPayment = useEndpointMutation(confirmPaymentEndpoint);
  const [isIncomplete, setIsIncomplete] = useState(false);

  async function payInvoice(): Promise<void> {
    setIsIncomplete(false);
    const { authorisationUrl } = await startPayment({ invoiceId: invoice.id });
    if (authorisationUrl !== null) {
      await links.openBrowser(authorisationUrl);
    }
    // The browser's result does not indicate the payment status, so the server fetches it from the provider.
    const { status } = await confirmPayment({ invoiceId: invoice.id });
    if (status === 'paid') {
      showSuccess(t('billing.paid'));
    } else {
      setIsIncomplete(true);
    }
  }

  return (
    <>
      {isIncomplete && (
        <>
          <ErrorText message={t('billing.notCompleted')} />
          {invoice.hasPendingPayment && <Caption>{t('billing.pendingHint')}</Caption>}
          {!invoice.hasPendingPayment && invoice.refunds.length === 0 && (
            <Caption>{t('billing.notChargedHint')}</Caption>
          )}
        </>
      )}
      <Button
        icon={CreditCard}
        label={t('billing.payAmount', { amount: formatAmount(getRemainingOre(invoice)) })}
        onPress={payInvoice}
        requiresConnection
      />
    </>
  );
}
