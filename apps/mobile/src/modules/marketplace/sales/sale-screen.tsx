import type { Proceeds } from '@brf/contract/core/billing';
import {
  cancelReservationEndpoint,
  confirmSaleDeliveryEndpoint,
  getSaleEndpoint,
  refundSaleEndpoint,
  type Sale,
  type SaleRole,
} from '@brf/contract/modules/marketplace/sales';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useHasAccess, useIsModuleEnabled, useMembership } from '../../../api/session-context.ts';
import { ProceedsCard } from '../../../core/billing/proceeds-card.tsx';
import { translateName } from '../../../i18n/translate-name.ts';
import { ScreenHeader } from '../../../navigation/screen-header.tsx';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../../ui/buttons/confirmation-button.tsx';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../../ui/screens/scroll-screen.tsx';
import { useOpenThread } from '../threads/use-open-thread.ts';
import { SaleSummary } from './sale-parts.tsx';

function useSaleRole(sale: Sale): SaleRole {
  return useMembership().id === sale.buyerMembershipId ? 'buyer' : 'seller';
}

function ReservationActions({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useSaleRole(sale);
  const cancelReservation = useEndpointMutation(cancelReservationEndpoint);
  return (
    <>
      {role === 'buyer' && (
        <Button
          label={t('billing.pay')}
          onPress={() => navigation.navigate('Payment', { invoiceId: sale.invoiceId })}
        />
      )}
      <ConfirmationButton
        variant="danger"
        label={t('marketplace.sales.cancelReservation')}
        question={t('marketplace.sales.cancelReservationQuestion')}
        onConfirm={() => cancelReservation({ saleId: sale.id })}
      />
    </>
  );
}

function PaidSaleActions({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useSaleRole(sale);
  const confirmDelivery = useEndpointMutation(confirmSaleDeliveryEndpoint);
  const refundSale = useEndpointMutation(refundSaleEndpoint);
  const saleId = sale.id;
  if (role === 'seller') {
    return (
      <ConfirmationButton
        variant="danger"
        label={t('marketplace.sales.refund')}
        question={t('marketplace.sales.refundQuestion', {
          price: formatAmount(sale.priceOre),
          name: translateName(t, sale.buyerName),
        })}
        onConfirm={() => refundSale({ saleId })}
      />
    );
  }
  return (
    <>
      <ConfirmationButton
        label={t('marketplace.sales.confirmDelivery')}
        question={t('marketplace.sales.confirmDeliveryQuestion')}
        onConfirm={() => confirmDelivery({ saleId })}
      />
      {sale.status === 'paid' && (
        <Button
          variant="secondary"
          label={t('marketplace.sales.reportProblem')}
          onPress={() => navigation.navigate('SaleProblem', { saleId })}
        />
      )}
    </>
  );
}

function renderActions(sale: Sale): ReactNode {
  if (sale.status === 'reserved') {
    return <ReservationActions sale={sale} />;
  }
  return (sale.status === 'paid' || sale.status === 'disputed') && <PaidSaleActions sale={sale} />;
}

function SaleDetails({ sale }: { sale: Sale & { proceeds: Proceeds | null } }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const role = useSaleRole(sale);
  const isMarketplaceEnabled = useIsModuleEnabled('marketplace');
  const isResident = useHasAccess('resident');
  const openThread = useOpenThread(sale.listingId, sale.buyerMembershipId);
  return (
    <>
      <ScreenHeader title={t(`marketplace.sales.titles.${role}`)} />
      <SaleSummary sale={sale} />
      {sale.proceeds !== null && <ProceedsCard proceeds={sale.proceeds} />}
      <ListGroup>
        {isMarketplaceEnabled && isResident && (
          <>
            <ListRow
              icon={MessageCircle}
              title={t('marketplace.threads.open')}
              onPress={openThread}
            />
            <ListRow
              icon={Tag}
              title={t('marketplace.sales.showListing')}
              onPress={() => navigation.navigate('Listing', { listingId: sale.listingId })}
            />
          </>
        )}
        {role === 'buyer' && (
          <ListRow
            icon={ReceiptText}
            title={t('marketplace.sales.showPayment')}
            onPress={() => navigation.navigate('Payment', { invoiceId: sale.invoiceId })}
          />
        )}
      </ListGroup>
    </>
  );
}

export function SaleScreen(): ReactNode {
  const { saleId } = useRouteParams<'Sale'>();
  const query = useEndpointQuery(getSaleEndpoint, { saleId });
  return (
    <QueryScreen query={query} renderFooter={renderActions}>
      {(sale) => <SaleDetails sale={sale} />}
    </QueryScreen>
  );
}
