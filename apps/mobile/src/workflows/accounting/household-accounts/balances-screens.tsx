import { formatAmount } from '@brf/contract/values/money';
import {
  getReceivablesEndpoint,
  listHouseholdAccountsEndpoint,
} from '@brf/contract/workflows/accounting/household-accounts';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../../api/queries.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { FilterChips } from '../../../ui/inputs/chips.tsx';
import { SearchInput } from '../../../ui/inputs/search-input.tsx';
import { Card } from '../../../ui/layout.tsx';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import { AccountRow } from './account-row.tsx';

const filters = ['all', 'debt', 'credit'] as const;

function Balances({ initialFilter }: { initialFilter: (typeof filters)[number] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useFormatters().getToday();
  const [filter, setFilter] = useState(initialFilter);
  const [search, setSearch] = useState('');
  const { control } = useZodForm(getReceivablesEndpoint.input, { date: today });
  const date = useWatch({ control, name: 'date' });
  const totalsQuery = useEndpointQuery(getReceivablesEndpoint, { date });
  const query = usePagedQuery(listHouseholdAccountsEndpoint, {
    filter,
    search,
    date: date === today ? undefined : date,
  });
  const header = (
    <>
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('accounting.accounts.date')}
        maxDate={today}
      />
      <QueryView query={totalsQuery}>
        {({ receivablesOre, unallocatedOre }) => (
          <Card>
            <DetailRow
              label={t('billing.ledgerAccounts.receivables')}
              value={formatAmount(receivablesOre)}
            />
            <DetailRow
              label={t('billing.ledgerAccounts.unallocated')}
              value={formatAmount(unallocatedOre)}
            />
          </Card>
        )}
      </QueryView>
      <SearchInput onSearch={setSearch} />
      <FilterChips
        options={filters.map((value) => ({
          value,
          label: t(`accounting.accounts.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        isFiltered={filter !== 'all' || search !== ''}
        renderItem={(account) => (
          <AccountRow
            account={account}
            onPress={() => navigation.navigate('HouseholdAccount', { householdId: account.id })}
          />
        )}
        empty={{
          icon: Scale,
          title: t('households.noApartments'),
          message: t('households.noApartmentsHint'),
        }}
      />
    </Screen>
  );
}

export function BalancesScreen(): ReactNode {
  return <Balances initialFilter="all" />;
}

export function CreditBalancesScreen(): ReactNode {
  return <Balances initialFilter="credit" />;
}
