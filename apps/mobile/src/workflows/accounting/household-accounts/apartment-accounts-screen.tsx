import { listHouseholdAccountsEndpoint } from '@brf/contract/workflows/accounting/household-accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../../api/queries.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { ListGroup } from '../../../ui/lists/list-row.tsx';
import { ScrollScreen } from '../../../ui/screens/scroll-screen.tsx';
import { AccountRow } from './account-row.tsx';

/** The balance of each household that has had the apartment. */
export function ApartmentAccountsScreen(): ReactNode {
  const { apartmentId } = useRouteParams<'ApartmentAccounts'>();
  const navigation = useNavigation();
  const query = usePagedQuery(listHouseholdAccountsEndpoint, { apartmentId });
  return (
    <ScrollScreen>
      <QueryView query={query}>
        {(accounts) => (
          <ListGroup>
            {accounts.map((account) => (
              <AccountRow
                key={account.id}
                account={account}
                onPress={() => navigation.navigate('HouseholdAccount', { householdId: account.id })}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
