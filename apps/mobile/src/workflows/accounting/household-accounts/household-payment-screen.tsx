import {
  getHouseholdAccountEndpoint,
  recordHouseholdPaymentEndpoint,
} from '@brf/contract/workflows/accounting/household-accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { ScreenHeader } from '../../../navigation/screen-header.tsx';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { QueryView } from '../../../ui/feedback/query-view.tsx';
import { ListGroup } from '../../../ui/lists/list-row.tsx';
import { PaymentForm } from '../payments/payment-form.tsx';
import { AccountRow } from './account-row.tsx';

export function HouseholdPaymentScreen(): ReactNode {
  const { t } = useTranslation();
  const { householdId, repaymentOre } = useRouteParams<'HouseholdPayment'>();
  const isRepayment = repaymentOre !== undefined;
  const query = useEndpointQuery(getHouseholdAccountEndpoint, { householdId });
  const recordPayment = useEndpointMutation(recordHouseholdPaymentEndpoint);
  return (
    <PaymentForm
      defaultAmountOre={repaymentOre}
      hint={t(isRepayment ? 'accounting.accounts.repaymentHint' : 'accounting.recordPaymentHint')}
      recordPayment={(payment) => recordPayment({ ...payment, householdId, isRepayment })}
    >
      {isRepayment && <ScreenHeader title={t('accounting.accounts.recordRepayment')} />}
      <QueryView query={query}>
        {(account) => (
          <ListGroup>
            <AccountRow account={account} />
          </ListGroup>
        )}
      </QueryView>
    </PaymentForm>
  );
}
