import { previewFeeRunEndpoint } from '@brf/contract/modules/fees';
import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useInvoiceTexts } from '../../core/billing/use-invoice-texts.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Section } from '../../ui/content/section.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';

export function FeeRunScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { formatMonth } = useInvoiceTexts();
  const query = useEndpointQuery(previewFeeRunEndpoint, {});
  return (
    <QueryScreen query={query}>
      {({ month, issuedOn, invoiceCount, totals, changes, hasWayToPay, apartmentsWithoutFee }) => (
        <>
          {!hasWayToPay && <Notice tone="danger" message={t('errors.NO_WAY_TO_PAY')} />}
          {apartmentsWithoutFee.length > 0 && (
            <Notice
              tone="warning"
              message={t('fees.run.withoutFee', { numbers: apartmentsWithoutFee.join(', ') })}
            />
          )}
          <Card>
            <DetailRow
              label={t('fees.run.noticesFor', { month: formatMonth(month) })}
              value={formatNumber(invoiceCount)}
            />
            <DetailRow label={t('fees.run.issuedOn')} value={formatDate(issuedOn)} />
            <DetailRow
              isTotal
              label={t('billing.total')}
              value={formatAmount(totals.reduce((total, { amountOre }) => total + amountOre, 0))}
            />
          </Card>
          <Section title={t('fees.run.byType')}>
            <ListGroup>
              {totals.map(({ account, previousOre, amountOre }) => (
                <ListRow
                  key={account}
                  title={t(getLabelKey(`billing.ledgerAccounts.${account}`))}
                  subtitle={`${formatAmount(previousOre)} → ${formatAmount(amountOre)}`}
                />
              ))}
            </ListGroup>
          </Section>
          {changes.length > 0 && (
            <Section title={t('fees.run.changes')}>
              <ListGroup>
                {changes.map(({ apartmentId, apartmentNumber, previousOre, amountOre }) => (
                  <ListRow
                    key={apartmentId}
                    title={t('common.apartment', { apartmentNumber })}
                    subtitle={`${formatAmount(previousOre)} → ${formatAmount(amountOre)}`}
                    onPress={() => navigation.navigate('ApartmentFees', { apartmentId })}
                  />
                ))}
              </ListGroup>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
