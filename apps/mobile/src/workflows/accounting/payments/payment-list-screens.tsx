import { formatAmount } from '@brf/contract/values/money';
import {
  listPaymentsEndpoint,
  listReviewItemsEndpoint,
  resolveReviewItemsEndpoint,
  type PaymentSummary,
} from '@brf/contract/workflows/accounting/payments';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { usePagedQuery } from '../../../api/queries.ts';
import { useHasAccess } from '../../../api/session-context.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { TextButton } from '../../../ui/buttons/text-button.tsx';
import { SearchInput } from '../../../ui/inputs/search-input.tsx';
import { SwitchRow } from '../../../ui/inputs/switch-row.tsx';
import { ListRow } from '../../../ui/lists/list-row.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';

function useDescribePayment(): (payment: PaymentSummary) => { title: string; subtitle: string } {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return ({
    amountOre,
    isOutgoing,
    payerName,
    apartmentNumber,
    bookedOn,
    reference,
    reason,
    method,
  }) => ({
    title: joinDetails(
      formatAmount(isOutgoing ? -amountOre : amountOre),
      payerName || (method === 'provider' && t('billing.methods.provider')),
    ),
    subtitle: joinDetails(
      formatDate(bookedOn),
      apartmentNumber === null ? reference : t('common.apartment', { apartmentNumber }),
      reason && t(getLabelKey(`accounting.review.reasons.${reason}`)),
    ),
  });
}

export function AssociationPaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describePayment = useDescribePayment();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listPaymentsEndpoint, { search });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={<SearchInput onSearch={setSearch} />}
        isFiltered={search !== ''}
        renderItem={(payment) => (
          <ListRow
            {...describePayment(payment)}
            onPress={() => navigation.navigate('AssociationPayment', { paymentId: payment.id })}
          />
        )}
        empty={{
          icon: Landmark,
          title: t('accounting.payments.empty'),
          message: t('accounting.payments.emptyHint'),
        }}
      />
    </Screen>
  );
}

export function ReviewItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describePayment = useDescribePayment();
  const canManage = useHasAccess('manage_finance');
  const [search, setSearch] = useState('');
  /** Null unless the treasurer is selecting payments. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const query = usePagedQuery(listReviewItemsEndpoint, { search });
  const resolveItems = useEndpointMutation(resolveReviewItemsEndpoint);

  async function markAsOtherIncome(paymentIds: string[]): Promise<void> {
    await resolveItems({ paymentIds, resolution: 'other_income' });
    setSelectedIds(null);
  }

  const header = (
    <>
      <SearchInput onSearch={setSearch} />
      {canManage && (selectedIds !== null || (query.data?.length ?? 0) > 1) && (
        <TextButton
          label={t(selectedIds === null ? 'accounting.review.selectSeveral' : 'common.cancel')}
          onPress={() => setSelectedIds(selectedIds === null ? [] : null)}
        />
      )}
      {selectedIds !== null && (
        <Button
          label={t('accounting.review.markSelected', { count: selectedIds.length })}
          isDisabled={selectedIds.length === 0}
          onPress={() => markAsOtherIncome(selectedIds)}
          requiresConnection
        />
      )}
    </>
  );
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        isFiltered={search !== ''}
        renderItem={(payment) =>
          selectedIds === null ? (
            <ListRow
              {...describePayment(payment)}
              onPress={() => navigation.navigate('AssociationPayment', { paymentId: payment.id })}
            />
          ) : (
            <SwitchRow
              {...describePayment(payment)}
              value={selectedIds.includes(payment.id)}
              onChange={(isOn) =>
                setSelectedIds(
                  isOn
                    ? [...selectedIds, payment.id]
                    : selectedIds.filter((id) => id !== payment.id),
                )
              }
            />
          )
        }
        empty={{
          icon: ListChecks,
          title: t('accounting.review.empty'),
          message: t('accounting.review.emptyHint'),
        }}
      />
    </Screen>
  );
}
