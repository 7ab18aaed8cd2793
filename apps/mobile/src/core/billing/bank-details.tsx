import { getRemainingOre, type Invoice } from '@brf/contract/core/billing';
import { formatAmount, formatPlainAmount } from '@brf/contract/values/money';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/device-services.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';

interface CopyRowProps {
  label: string;
  value: string;
  /** Shown instead of `value`. */
  title?: string;
}

export function CopyRow({ label, value, title = value }: CopyRowProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  const { showSuccess } = useFeedback();

  async function copyValue(): Promise<void> {
    await system.copyText(value);
    showSuccess(t('billing.copied'));
  }

  return (
    <ListRow
      title={title}
      subtitle={label}
      trailing={
        <IconButton
          icon={Copy}
          colour="primary"
          label={t('billing.copy', { label })}
          onPress={copyValue}
        />
      }
    />
  );
}

export function BankDetails({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  if (invoice.ocr === null || invoice.bankgiro === '') {
    return invoice.isPayableInApp ? null : <Notice message={t('billing.notPayableInApp')} />;
  }
  return (
    <Section title={t('billing.payByBank')}>
      <ListGroup>
        <CopyRow label={t('billing.bankgiro')} value={invoice.bankgiro} />
        <CopyRow label={t('billing.ocr')} value={invoice.ocr} />
        <CopyRow
          label={t('billing.amount')}
          title={formatAmount(getRemainingOre(invoice))}
          value={formatPlainAmount(getRemainingOre(invoice))}
        />
      </ListGroup>
      <Caption>{t('billing.bankHint')}</Caption>
    </Section>
  );
}
