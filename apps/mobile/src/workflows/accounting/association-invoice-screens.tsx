import { getRemainingOre, type Invoice } from '@brf/contract/core/billing';
import { formatAmount } from '@brf/contract/values/money';
import {
  getAssociationInvoiceEndpoint,
  invoiceFilterSchema,
  listAssociationInvoicesEndpoint,
  type InvoiceFilter,
} from '@brf/contract/workflows/accounting';
import { sendReminderEndpoint } from '@brf/contract/workflows/accounting/collection';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { InvoiceCard, InvoiceFacts } from '../../core/billing/invoice-parts.tsx';
import { useInvoiceTexts } from '../../core/billing/use-invoice-texts.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import {
  AssociationInvoiceRow,
  type AssociationInvoiceSummary,
} from './association-invoice-row.tsx';

function InvoiceListRow({ invoice }: { invoice: AssociationInvoiceSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <AssociationInvoiceRow
      invoice={invoice}
      onPress={() => navigation.navigate('AssociationInvoice', { invoiceId: invoice.id })}
    />
  );
}

function InvoiceList({
  month,
  filter: initialFilter,
}: {
  month?: string;
  filter: InvoiceFilter;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useInvoiceTexts();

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
        renderItem={(invoice) => <InvoiceListRow invoice={invoice} />}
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

export function AssociationInvoicesScreen(): ReactNode {
  return <InvoiceList {...useRouteParams<'AssociationInvoices'>()} />;
}

export function OverdueInvoicesScreen(): ReactNode {
  return <InvoiceList filter="overdue" />;
}

function InvoiceActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { invoiceId: invoice.id, remainingOre: getRemainingOre(invoice) };
  const sendReminder = useEndpointMutation(sendReminderEndpoint);
  const isOpen = invoice.status === 'open';
  return (
    <>
      {isOpen && (
        <Button
          label={t('accounting.recordPayment')}
          onPress={() => navigation.navigate('RecordPayment', params)}
        />
      )}
      {invoice.isOverdue && (
        <ConfirmationButton
          variant="secondary"
          label={t('accounting.collection.remind')}
          question={t('accounting.collection.remindQuestion')}
          onConfirm={() => sendReminder(params)}
        />
      )}
      <Button
        variant="secondary"
        label={t('accounting.creditInvoice')}
        onPress={() => navigation.navigate('CreditInvoice', params)}
      />
      {isOpen && (
        <Button
          variant="danger"
          label={t('accounting.voidInvoice')}
          onPress={() => navigation.navigate('VoidInvoice', params)}
        />
      )}
    </>
  );
}

export function AssociationInvoiceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_finance');
  const { invoiceId } = useRouteParams<'AssociationInvoice'>();
  const query = useEndpointQuery(getAssociationInvoiceEndpoint, { invoiceId });
  return (
    <QueryScreen query={query}>
      {(invoice) => (
        <>
          <InvoiceCard invoice={invoice} />
          <InvoiceFacts invoice={invoice}>
            {invoice.apartmentNumber !== null && (
              <DetailRow label={t('accounting.apartment')} value={invoice.apartmentNumber} />
            )}
            {invoice.ocr !== null && <DetailRow label={t('billing.ocr')} value={invoice.ocr} />}
          </InvoiceFacts>
          {invoice.payments.map(({ id: paymentId, amountOre }) => (
            <TextButton
              key={paymentId}
              label={t('accounting.showPayment', { amount: formatAmount(amountOre) })}
              onPress={() => navigation.navigate('AssociationPayment', { paymentId })}
            />
          ))}
          {canManage &&
            (invoice.status === 'open' || invoice.status === 'paid') &&
            invoice.ocr !== null && <InvoiceActions invoice={invoice} />}
        </>
      )}
    </QueryScreen>
  );
}
