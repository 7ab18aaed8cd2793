import { getRemainingOre, invoiceKindRules, type Invoice } from '@brf/contract/core/billing';
import {
  getAssociationInvoiceEndpoint,
  invoiceFilterSchema,
  listAssociationInvoicesEndpoint,
} from '@brf/contract/workflows/accounting';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { InvoiceCard, InvoiceFacts } from '../../core/billing/invoice-parts.tsx';
import { useInvoiceTexts } from '../../core/billing/use-invoice-texts.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { AssociationInvoiceRow } from './association-invoice-row.tsx';

export function AssociationInvoicesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useInvoiceTexts();
  const { month, filter: initialFilter } = useRouteParams<'AssociationInvoices'>();
  const [filter, setFilter] = useState(initialFilter);
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listAssociationInvoicesEndpoint, { month, filter, search });
  const options = invoiceFilterSchema.options.map((value) => ({
    value,
    label: t(`accounting.filters.${value}`),
  }));
  return (
    <Screen>
      <ScreenHeader title={joinDetails(t('accounting.invoices'), month && formatMonth(month))} />
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            <SearchInput onSearch={setSearch} />
            <FilterChips options={options} value={filter} onChange={setFilter} />
          </>
        }
        renderItem={(invoice) => (
          <AssociationInvoiceRow
            invoice={invoice}
            onPress={() => navigation.navigate('AssociationInvoice', { invoiceId: invoice.id })}
          />
        )}
        isFiltered={filter !== 'all' || search !== ''}
        empty={{
          icon: ReceiptText,
          title: t('accounting.noInvoices'),
          message: t('accounting.noInvoicesHint'),
        }}
      />
    </Screen>
  );
}

function InvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invoiceId = invoice.id;
  return (
    <>
      <Button
        label={t('accounting.recordPayment')}
        onPress={() =>
          navigation.navigate('RecordPayment', {
            invoiceId,
            remainingOre: getRemainingOre(invoice),
          })
        }
      />
      <Button
        variant="danger"
        label={t('accounting.voidInvoice')}
        onPress={() => navigation.navigate('VoidInvoice', { invoiceId })}
      />
    </>
  );
}

export function AssociationInvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const canManage = useHasAccess('manage_finance');
  const { invoiceId } = useRouteParams<'AssociationInvoice'>();
  const query = useEndpointQuery(getAssociationInvoiceEndpoint, { invoiceId });
  return (
    <QueryScreen
      query={query}
      renderFooter={(invoice) =>
        canManage &&
        invoice.status === 'open' &&
        invoice.kind !== 'unknown' &&
        invoiceKindRules[invoice.kind].isPayableByBank && <InvoiceActions invoice={invoice} />
      }
    >
      {(invoice) => (
        <>
          <InvoiceCard invoice={invoice} />
          <InvoiceFacts invoice={invoice}>
            {invoice.apartmentNumber !== null && (
              <DetailRow label={t('accounting.apartment')} value={invoice.apartmentNumber} />
            )}
            {invoice.ocr !== null && <DetailRow label={t('billing.ocr')} value={invoice.ocr} />}
          </InvoiceFacts>
        </>
      )}
    </QueryScreen>
  );
}
