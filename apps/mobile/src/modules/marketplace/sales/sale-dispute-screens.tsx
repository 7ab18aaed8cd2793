import {
  decideSaleDisputeEndpoint,
  getSaleDisputeEndpoint,
  listSaleDisputesEndpoint,
  type SaleDispute,
} from '@brf/contract/modules/marketplace/sales';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../../api/queries.ts';
import { translateName } from '../../../i18n/translate-name.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { Card } from '../../../ui/layout.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';
import { SaleRow, SaleSummary } from './sale-parts.tsx';

export function SaleDisputesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listSaleDisputesEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(sale) => (
          <SaleRow
            sale={sale}
            partyName={translateName(t, sale.buyerName)}
            onPress={() => navigation.navigate('SaleDispute', { saleId: sale.id })}
          />
        )}
        empty={{
          icon: Scale,
          title: t('marketplace.disputes.empty'),
          message: t('marketplace.disputes.emptyHint'),
        }}
      />
    </Screen>
  );
}

function DecisionButtons({ dispute }: { dispute: SaleDispute }): ReactNode {
  const { t } = useTranslation();
  const decideDispute = useEndpointMutation(decideSaleDisputeEndpoint);
  const price = formatAmount(dispute.priceOre);
  if (dispute.involvesCaller) {
    return <Notice tone="warning" message={t('errors.SALE_DISPUTE_INVOLVES_CALLER')} />;
  }
  return (
    <>
      <ConfirmationButton
        variant="secondary"
        label={t('marketplace.disputes.refund')}
        question={t('marketplace.sales.refundQuestion', {
          price,
          name: translateName(t, dispute.buyerName),
        })}
        onConfirm={() => decideDispute({ saleId: dispute.id, decision: 'refund' })}
      />
      <ConfirmationButton
        variant="secondary"
        label={t('marketplace.disputes.payout')}
        question={t('marketplace.disputes.payoutQuestion', {
          price,
          name: translateName(t, dispute.sellerName),
        })}
        onConfirm={() => decideDispute({ saleId: dispute.id, decision: 'payout' })}
      />
    </>
  );
}

export function SaleDisputeScreen(): ReactNode {
  const { t } = useTranslation();
  const { saleId } = useRouteParams<'SaleDispute'>();
  const query = useEndpointQuery(getSaleDisputeEndpoint, { saleId });
  return (
    <QueryScreen
      query={query}
      renderFooter={(dispute) =>
        dispute.status === 'disputed' && <DecisionButtons dispute={dispute} />
      }
    >
      {(dispute) => (
        <>
          <SaleSummary sale={dispute} />
          {dispute.listingDescription !== '' && (
            <Card gap="xs">
              <Text variant="label">{t('marketplace.listing')}</Text>
              <Text selectable>{dispute.listingDescription}</Text>
            </Card>
          )}
        </>
      )}
    </QueryScreen>
  );
}
