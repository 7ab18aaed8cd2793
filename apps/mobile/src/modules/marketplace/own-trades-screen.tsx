import { listOwnListingsEndpoint } from '@brf/contract/modules/marketplace';
import { listListingRequestsEndpoint } from '@brf/contract/modules/marketplace/requests';
import { listSalesEndpoint, type SaleRole } from '@brf/contract/modules/marketplace/sales';
import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { translateName } from '../../i18n/translate-name.ts';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { Column } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { ListingGrid } from './listings/listing-grid.tsx';
import { RequestRow } from './requests/request-parts.tsx';
import { SaleRow } from './sales/sale-parts.tsx';

type TradeView = 'listings' | 'sales' | 'purchases' | 'requests';

function OwnListings(): ReactNode {
  return <ListingGrid query={usePagedQuery(listOwnListingsEndpoint, {})} />;
}

function OwnSales({ saleRole }: { saleRole: SaleRole }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listSalesEndpoint, { role: saleRole });
  return (
    <PagedList
      query={query}
      layout="rows"
      renderItem={(sale) => (
        <SaleRow
          sale={sale}
          partyName={translateName(t, saleRole === 'buyer' ? sale.sellerName : sale.buyerName)}
          onPress={() => navigation.navigate('Sale', { saleId: sale.id })}
        />
      )}
      empty={{
        icon: ShoppingBag,
        title: t(`marketplace.sales.empty.${saleRole}.title`),
        message: t(`marketplace.sales.empty.${saleRole}.message`),
      }}
    />
  );
}

function OwnRequests(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listListingRequestsEndpoint, {});
  return (
    <PagedList
      query={query}
      layout="rows"
      renderItem={(request) => <RequestRow request={request} />}
      empty={{
        icon: Handshake,
        title: t('marketplace.requests.empty'),
        message: t('marketplace.requests.emptyHint'),
      }}
    />
  );
}

function Trades({ views }: { views: [TradeView, ...TradeView[]] }): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState(views[0]);
  return (
    <Screen>
      <Column style={{ paddingHorizontal: spacing.lg }}>
        <FilterChips
          options={views.map((value) => ({ value, label: t(`marketplace.own.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Column>
      {view === 'listings' && <OwnListings />}
      {view === 'sales' && <OwnSales saleRole="seller" />}
      {view === 'purchases' && <OwnSales saleRole="buyer" />}
      {view === 'requests' && <OwnRequests />}
    </Screen>
  );
}

export function OwnTradesScreen(): ReactNode {
  return <Trades views={['listings', 'sales', 'purchases', 'requests']} />;
}

/** The views that remain after a move-out. */
export function PaidTradesScreen(): ReactNode {
  return <Trades views={['purchases', 'sales']} />;
}
